import { expect, test } from 'vitest';
import { approve, planInput, reject, startCompany } from '../support/company.ts';

const EVERYONE = ['owner', 'head', 'lead', 'ivo', 'mara', 'otherLead', 'outsider'];

/** Who can open the plan. Its list row, reports and feed events must agree with that. */
async function viewersOf(company, id: string, { inFeed = true } = {}) {
  const viewers = [];
  for (const name of EVERYONE) {
    const person = company[name];
    const status = await person.status('GET', `/plans/${id}`);
    const sees = status === 200;
    expect([
      status,
      await person.status('GET', `/plans/${id}/reports`),
      (await person.get('/plans')).items.some((plan) => plan.id === id),
      (await person.get('/feed')).items.some((event) => event.refId === id),
    ]).toEqual([sees ? 200 : 403, status, sees, sees && inFeed]);
    if (sees) viewers.push(name);
  }
  return viewers;
}

test('a draft is its authors’ alone, and a rejected plan also its rejecter’s', async () => {
  const company = await startCompany();
  const { head, lead, ivo } = company;
  const { id } = await head.post('/plans', planInput(ivo.id));
  expect(await viewersOf(company, id, { inFeed: false })).toEqual(['head', 'ivo']);
  await head.post(`/plans/${id}/submit`);
  expect(await viewersOf(company, id)).toEqual(EVERYONE);
  await reject(lead, id);
  expect(await viewersOf(company, id)).toEqual(['head', 'lead', 'ivo']);
  await ivo.post(`/plans/${id}/submit`);
  expect((await ivo.get('/feed')).items).toMatchObject([{ verb: 'planCreated' }]);
});

test('a listed department takes in its sub-teams, as they are at the time of reading', async () => {
  const company = await startCompany();
  const { activePlan, owner, mara, outsider, otherLead, sales, support } = company;
  const { id } = await activePlan(undefined, {
    by: otherLead,
    approver: otherLead,
    ownerId: outsider.id,
    visibility: 'partial',
    visibleDeptIds: [sales.id],
  });
  expect(await viewersOf(company, id)).toEqual(EVERYONE.filter((name) => name !== 'owner'));
  await owner.patch(`/users/${mara.id}`, { departmentId: support.id });
  await owner.patch(`/departments/${company.north.id}`, { parentId: support.id });
  expect(await viewersOf(company, id)).toEqual(['head', 'otherLead', 'outsider']);
});

test('the approver is whoever approved it and whoever decides now; nobody else gets in', async () => {
  const company = await startCompany();
  const { activePlan, owner, mara, outsider, otherLead, north } = company;
  const sharing = { visibility: 'partial', visibleUserIds: [outsider.id] };
  const { id } = await activePlan(undefined, { by: company.head, ...sharing });
  expect(await viewersOf(company, id)).toEqual(['head', 'lead', 'ivo', 'outsider']);
  await owner.patch(`/departments/${north.id}`, { leaderId: otherLead.id });
  await approve(
    mara,
    (await otherLead.post(`/departments/${north.id}/handover`, { toUserId: mara.id })).id,
  );
  expect(await viewersOf(company, id)).toEqual(['head', 'lead', 'ivo', 'mara', 'outsider']);
});

test('the filters: mine, my teams and those below, and all that I see', async () => {
  const company = await startCompany();
  const { activePlan, outsider, otherLead } = company;
  await activePlan(undefined, { title: 'North' });
  await activePlan(undefined, {
    title: 'Support',
    by: otherLead,
    approver: otherLead,
    ownerId: outsider.id,
  });
  for (const [name, filter, titles] of [
    ['ivo', 'mine', ['North']],
    ['mara', 'mine', []],
    ['mara', 'team', ['North']],
    ['head', 'team', ['North']],
    ['owner', 'team', ['Support', 'North']],
    ['mara', 'visible', ['Support', 'North']],
  ]) {
    const { items } = await company[name].get(`/plans?filter=${filter}`);
    expect(
      items.map((plan) => plan.title),
      `${name}, ${filter}`,
    ).toEqual(titles);
  }
});
