import { describe, expect, test } from 'vitest';
import {
  approve,
  foundOrganisation,
  planInput,
  reject,
  report,
  startCompany,
  todoFor,
  todosOf,
} from '../support/company.ts';
import { startServer } from '../support/server.ts';

const rolesOf = async (person) => (await person.get('/me')).roles;

test('a new organisation has one root department, led by its creator, and no activity', async () => {
  const { owner, organisation } = await foundOrganisation(
    await startServer(),
    'Acme',
    'Etc/GMT-13',
  );
  expect((await owner.get('/departments')).items).toMatchObject([
    { name: 'Acme', parentId: null, leaderId: owner.id, memberIds: [owner.id] },
  ]);
  expect(await owner.get('/me')).toMatchObject({
    roles: ['member', 'leader', 'planAdmin', 'templateAdmin', 'owner'],
    membership: { today: '2027-02-16' },
  });
  expect((await owner.get('/feed')).items).toEqual([]);
  expect(organisation.inviteCode).toMatch(/^[^0O1IL5S]{8}$/);
});

describe('the tree', () => {
  test('puts a new team under the root with its creator as leader, and refuses cycles', async () => {
    const { owner, rootId, sales, north } = await startCompany();
    expect(await owner.post('/departments', { name: 'Legal', kind: 'department' })).toMatchObject({
      parentId: rootId,
      leaderId: owner.id,
    });
    for (const [id, parentId] of [
      [sales.id, sales.id],
      [sales.id, north.id],
      [rootId, north.id],
    ]) {
      expect(await owner.status('PATCH', `/departments/${id}`, { parentId })).toBe(400);
    }
  });

  test('lets go only of an empty team with no plans', async () => {
    const { owner, rootId, sales, north, head, ivo } = await startCompany();
    const remove = (id: string) => owner.status('DELETE', `/departments/${id}`);
    const add = (name: string) => owner.post('/departments', { name, kind: 'group' });
    const move = (person, departmentId) => owner.patch(`/users/${person.id}`, { departmentId });
    const [empty, withPlan] = [await add('Empty'), await add('With a plan')];
    await move(head, rootId);
    await move(ivo, withPlan.id);
    await owner.post('/plans', planInput(ivo.id));
    await move(ivo, north.id);
    for (const id of [rootId, sales.id, north.id, withPlan.id]) expect(await remove(id)).toBe(409);
    expect(await remove(empty.id)).toBe(200);
  });

  test('gives the leader role with a team and takes it with the last, moving nobody', async () => {
    const { owner, north, support, lead, ivo } = await startCompany();
    const appoint = (team, leaderId) => owner.patch(`/departments/${team.id}`, { leaderId });
    await appoint(support, ivo.id);
    await appoint(north, ivo.id);
    expect(await rolesOf(lead)).toEqual(['member']);
    await appoint(north, lead.id);
    expect(await ivo.get('/me')).toMatchObject({
      roles: ['member', 'leader'],
      departmentId: north.id,
    });
    await appoint(support, lead.id);
    expect(await rolesOf(ivo)).toEqual(['member']);
  });
});

describe('joining', () => {
  test('takes the code in any case, waits on the owner, and lands in the chosen team', async () => {
    const { signIn, organisation, owner, lead, north } = await startCompany();
    const zoe = await signIn('zoe@acme.example');
    const inviteCode = ` ${organisation.inviteCode.toLowerCase()} `;
    const { id } = await zoe.post('/orgs/join', { inviteCode });
    expect(await zoe.get('/me')).toMatchObject({ orgId: null, joinRequest: { status: 'pending' } });
    expect(await todosOf(lead)).toEqual([]);
    await approve(owner, id, { departmentId: north.id });
    expect(await zoe.get('/me')).toMatchObject({ departmentId: north.id, roles: ['member'] });
  });

  test('by a team’s link asks its leader too, within their reach; one decision ends both', async () => {
    const { signIn, organisation, owner, lead, north, sales } = await startCompany();
    const zoe = await signIn('zoe@acme.example');
    const { inviteCode } = organisation;
    const { id } = await zoe.post('/orgs/join', { inviteCode, departmentId: north.id });
    const [owners, leaders] = [await todoFor(owner, id), await todoFor(lead, id)];
    const admit = (person, todo, departmentId) =>
      person.status('POST', `/todos/${todo.id}/approve`, { departmentId });
    expect(await admit(lead, leaders, sales.id)).toBe(403);
    expect(await admit(lead, leaders, north.id)).toBe(200);
    expect(await admit(owner, owners, sales.id)).toBe(409);
    expect((await zoe.get('/me')).departmentId).toBe(north.id);
  });

  test('can be rejected, cancelled and tried again, but not with a replaced code', async () => {
    const server = await startServer();
    const { owner, organisation } = await foundOrganisation(server);
    const zoe = await server.signIn('zoe@acme.example');
    const code = { inviteCode: organisation.inviteCode };
    await reject(owner, (await zoe.post('/orgs/join', code)).id, 'Who are you?');
    expect((await zoe.get('/me')).joinRequest).toMatchObject({
      status: 'rejected',
      reason: 'Who are you?',
    });
    await zoe.post('/orgs/join', code);
    await zoe.post('/orgs/join/cancel');
    expect(await todosOf(owner)).toEqual([]);
    const { inviteCode } = await owner.post('/orgs/invite-code');
    expect(await zoe.status('POST', '/orgs/join', code)).toBe(404);
    expect(await zoe.status('POST', '/orgs/join', { inviteCode })).toBe(200);
  });
});

describe('deactivating a leaver', () => {
  test('ends their sign-in, moves their to-dos on and keeps their history, until undone', async () => {
    const { activePlan, signIn, owner, head, lead, ivo, mara, north } = await startCompany();
    const plan = await activePlan();
    const pending = await report(ivo, plan, 1);
    await lead.post(`/departments/${north.id}/handover`, { toUserId: mara.id });
    await ivo.post(`/plans/${plan.id}/handover`, { toUserId: lead.id });

    await owner.patch(`/users/${lead.id}`, { active: false });
    expect(await lead.status('GET', '/me')).toBe(401);
    expect(await todosOf(head)).toMatchObject([{ refId: pending.id }]);
    expect(await todosOf(mara)).toEqual([]);
    const { history, pendingHandover } = await ivo.get(`/plans/${plan.id}`);
    expect([history.at(-1).actorId, pendingHandover]).toEqual([lead.id, null]);

    await owner.patch(`/users/${lead.id}`, { active: true });
    expect(await lead.status('GET', '/me')).toBe(401);
    expect(await todosOf(await signIn(lead.email))).toMatchObject([{ refId: pending.id }]);
  });

  test('lets their leader, and no colleague, hand over or close their plans', async () => {
    const { activePlan, owner, lead, otherLead, ivo, mara } = await startCompany();
    const [kept, ended] = [await activePlan(), await activePlan()];
    const close = (person) => person.status('POST', `/plans/${ended.id}/close`);
    expect(await close(lead)).toBe(403);
    await owner.patch(`/users/${ivo.id}`, { active: false });
    expect([await close(mara), await close(otherLead), await close(lead)]).toEqual([403, 403, 200]);
    await approve(mara, (await lead.post(`/plans/${kept.id}/handover`, { toUserId: mara.id })).id);
    expect((await mara.get('/plans?filter=mine')).items).toMatchObject([{ id: kept.id }]);
    expect(await lead.status('POST', '/plans', planInput(ivo.id))).toBe(400);
  });

  test('is refused for the owner, who can pass ownership on with its to-dos', async () => {
    const { signIn, organisation, owner, head } = await startCompany();
    const zoe = await signIn('zoe@acme.example');
    const request = await zoe.post('/orgs/join', { inviteCode: organisation.inviteCode });
    const deactivateOwner = (by) => by.status('PATCH', `/users/${owner.id}`, { active: false });
    expect(await deactivateOwner(owner)).toBe(409);
    await owner.post('/orgs/ownership', { toUserId: head.id });
    expect(await rolesOf(owner)).not.toContain('owner');
    expect(await rolesOf(head)).toContain('owner');
    expect(await todosOf(head)).toMatchObject([{ refId: request.id }]);
    expect([await deactivateOwner(owner), await deactivateOwner(head)]).toEqual([403, 200]);
  });
});
