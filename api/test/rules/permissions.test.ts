import { expect, test } from 'vitest';
import { approve, planInput, reject, report, startCompany } from '../support/company.ts';

test('the default roles', async () => {
  const { mara } = await startCompany();
  const deciding = ['plan.create', 'plan.approve', 'team.manage', 'score.give'];
  expect((await mara.get('/roles')).items).toEqual([
    { role: 'member', perms: [] },
    { role: 'leader', perms: deciding },
    { role: 'planAdmin', perms: ['plan.create'] },
    { role: 'templateAdmin', perms: ['library.edit', 'template.edit'] },
    { role: 'owner', perms: deciding },
  ]);
});

test('plan.create reaches the teams that one leads or belongs to, and those below', async () => {
  const company = await startCompany();
  const { owner, admit, sales, support, lead } = company;
  const people = { ...company, admin: await admit('admin', sales.id) };
  await owner.patch(`/users/${people.admin.id}`, { roles: ['planAdmin'] });
  await owner.patch(`/users/${lead.id}`, { departmentId: support.id });
  await owner.patch(`/users/${owner.id}`, { departmentId: support.id });
  for (const [by, planOwner, status] of [
    ['admin', 'head', 200],
    ['admin', 'ivo', 200],
    ['admin', 'outsider', 403],
    ['lead', 'ivo', 200],
    ['lead', 'outsider', 200],
    ['lead', 'head', 403],
    ['owner', 'ivo', 200],
    ['ivo', 'ivo', 403],
  ]) {
    const answer = await people[by].status('POST', '/plans', planInput(people[planOwner].id));
    expect(answer, `${by} for ${planOwner}`).toBe(status);
  }
});

test('team.manage reaches the teams that one leads and those below; else it only invites', async () => {
  const company = await startCompany();
  const { owner, lead, mara, sales } = company;
  expect((await mara.get('/me')).membership.organisation.inviteCode).toBeNull();
  await owner.put('/roles', { items: [{ role: 'member', perms: ['team.manage'] }] });
  expect((await mara.get('/me')).membership.organisation.inviteCode).toHaveLength(8);
  await owner.patch(`/users/${lead.id}`, { departmentId: sales.id });
  for (const [by, team, to, status] of [
    ['lead', 'sales', 'lead', 403],
    ['mara', 'north', 'mara', 403],
    ['head', 'support', 'ivo', 403],
    ['head', 'north', 'ivo', 200],
    ['owner', 'support', 'ivo', 200],
  ]) {
    const url = `/departments/${company[team].id}/handover`;
    const answer = await company[by].status('POST', url, { toUserId: company[to].id });
    expect(answer, `${by} hands over ${team}`).toBe(status);
  }
});

test('a plan’s owner needs no permission for it, except to change who sees it', async () => {
  const { ivo, mara, lead, north } = await startCompany();
  const { id } = await lead.post('/plans', planInput(ivo.id));
  const url = `/plans/${id}`;
  await lead.post(`${url}/submit`);
  await reject(lead, id);
  const plan = await ivo.patch(url, planInput(ivo.id, [[20, 100]]));
  await ivo.post(`${url}/submit`);
  await approve(lead, id);
  await report(ivo, plan, 1);

  const partial = { visibility: 'partial', visibleDeptIds: [north.id] };
  expect(await ivo.status('PATCH', url, partial)).toBe(403);
  await lead.patch(url, partial);
  expect(await ivo.status('PATCH', url, { visibleUserIds: [mara.id] })).toBe(403);
  const batch = { planIndicatorId: plan.indicators[0].id, amount: 1 };
  expect(await lead.status('POST', `${url}/reports`, batch)).toBe(403);
  await ivo.post(`${url}/handover`, { toUserId: mara.id });
  expect((await ivo.post(`${url}/close`)).status).toBe('closed');
});

test('no setting takes the tree, roles or matrix from the owner, or shares the library', async () => {
  const { owner, mara } = await startCompany();
  const set = (role: string, perms: string[]) =>
    owner.status('PUT', '/roles', { items: [{ role, perms }] });
  expect([await set('leader', ['library.edit']), await set('templateAdmin', [])]).toEqual([
    400, 400,
  ]);
  expect(await owner.status('PATCH', `/users/${mara.id}`, { roles: ['owner'] })).toBe(400);
  expect(await set('owner', [])).toBe(200);
  expect((await owner.patch(`/users/${owner.id}`, { roles: [] })).roles).toContain('owner');
  await owner.post('/departments', { name: 'Legal', kind: 'department' });
  expect(await set('owner', ['plan.create'])).toBe(200);
});
