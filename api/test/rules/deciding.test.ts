import { describe, expect, test } from 'vitest';
import {
  approve,
  foundOrganisation,
  planInput,
  report,
  startCompany,
  todoFor,
  todosOf,
} from '../support/company.ts';
import { startServer } from '../support/server.ts';

const DECIDERS = ['lead', 'head', 'otherLead', 'owner', 'ivo', 'mara'];

/** The names of those who find the record in this list of theirs. */
async function holdersOf(company, url: string, id: string) {
  const holders = [];
  for (const name of DECIDERS) {
    const { items = [] } = (await company[name].send('GET', url)).body;
    if (items.some((item) => item.id === id || item.refId === id)) holders.push(name);
  }
  return holders;
}

const setLeader = (c, team, person) =>
  c.owner.patch(`/departments/${team.id}`, { leaderId: person.id });

describe('one rule routes Ivo’s plan, report and scoring, and routes them again', () => {
  test.each([
    ['with nothing changed', 'lead', async () => {}],
    ['when the team gets another leader', 'mara', (c) => setLeader(c, c.north, c.mara)],
    ['when Ivo becomes the team’s leader', 'head', (c) => setLeader(c, c.north, c.ivo)],
    [
      'when Ivo leads the team and the one above',
      'owner',
      (c) => setLeader(c, c.north, c.ivo).then(() => setLeader(c, c.sales, c.ivo)),
    ],
    [
      'when the leader loses the role',
      'head',
      (c) => c.owner.patch(`/users/${c.lead.id}`, { roles: [] }),
    ],
    [
      'when no role has the permissions',
      'owner',
      (c) =>
        c.owner.put('/roles', { items: ['leader', 'owner'].map((role) => ({ role, perms: [] })) }),
    ],
    [
      'when the leader is deactivated and the team moves',
      'otherLead',
      async (c) => {
        await c.owner.patch(`/users/${c.lead.id}`, { active: false });
        await c.owner.patch(`/departments/${c.north.id}`, { parentId: c.support.id });
      },
    ],
    [
      'when Ivo moves to another team',
      'lead',
      (c) => c.owner.patch(`/users/${c.ivo.id}`, { departmentId: c.support.id }),
    ],
  ])('%s, they go to %s', async (_change, decider, change) => {
    const company = await startCompany();
    const { activePlan, lead, ivo } = company;
    const pending = await lead.post('/plans', planInput(ivo.id));
    await lead.post(`/plans/${pending.id}/submit`);
    const closed = await activePlan();
    const batch = await report(ivo, closed, 1);
    await ivo.post(`/plans/${closed.id}/close`);

    await change(company);
    expect(await holdersOf(company, '/todos', pending.id)).toEqual([decider]);
    expect(await holdersOf(company, '/todos', batch.id)).toEqual([decider]);
    expect(await holdersOf(company, '/scores/ready', closed.id)).toEqual([decider]);
    expect(await approve(company[decider], batch.id)).toEqual({ progress: 10 });
  });
});

test('only the assignee decides, and only once', async () => {
  const { activePlan, ivo, lead, head, otherLead, owner } = await startCompany();
  const plan = await activePlan();
  const url = `/todos/${(await todoFor(lead, (await report(ivo, plan, 5)).id)).id}`;
  for (const other of [otherLead, head, owner, ivo]) {
    expect(await other.status('POST', `${url}/approve`)).toBe(403);
  }
  expect(await ivo.get(`/plans/${plan.id}`)).toMatchObject({ progress: 0, pendingReports: 1 });
  expect(await lead.status('POST', `${url}/reject`, { reason: ' ' })).toBe(400);
  await lead.post(`${url}/approve`);
  expect(await lead.status('POST', `${url}/reject`, { reason: 'After all' })).toBe(409);
  expect((await ivo.get(`/plans/${plan.id}`)).progress).toBe(50);
});

test('the organisation’s only person plans, approves, reports and scores, shown as such', async () => {
  const { owner } = await foundOrganisation(await startServer());
  const plan = await owner.post('/plans', planInput(owner.id));
  const url = `/plans/${plan.id}`;
  await owner.post(`${url}/submit`);
  await approve(owner, plan.id);
  await approve(owner, (await report(owner, plan, 5)).id);
  const { history } = await owner.post(`${url}/close`);
  const own = history.filter((event) => event.selfApproved).map((event) => event.kind);
  expect(own).toEqual(['approved', 'reportApproved']);
  const score = await owner.post(`${url}/score`, { value: 90, comment: '', status: 'sent' });
  expect(score.selfScored).toBe(true);
});

describe('handing over', () => {
  const handPlan = async (plan, from, to) =>
    approve(to, (await from.post(`/plans/${plan.id}/handover`, { toUserId: to.id })).id);

  test('a team moves its one pending report, and none of the three approved', async () => {
    const { activePlan, progress, north, ivo, lead, mara } = await startCompany();
    const plan = await activePlan();
    for (let batch = 0; batch < 3; batch++) await progress(plan, 1);
    const pending = await report(ivo, plan, 1);
    const offer = await lead.post(`/departments/${north.id}/handover`, { toUserId: mara.id });
    await approve(mara, offer.id);
    expect(await todosOf(mara)).toMatchObject([{ refId: pending.id }]);
    expect(await todosOf(lead)).toEqual([]);
    expect((await ivo.get(`/departments/${north.id}`)).leaderId).toBe(mara.id);
  });

  test('a plan keeps its department, and neither holder decides its reports', async () => {
    const company = await startCompany();
    const { activePlan, north, ivo, lead, outsider } = company;
    const plan = await activePlan();
    const batch = await report(ivo, plan, 1);
    await handPlan(plan, ivo, lead);
    expect(await holdersOf(company, '/todos', batch.id)).toEqual(['head']);
    await handPlan(plan, lead, outsider);
    expect((await outsider.get('/plans?filter=mine')).items).toMatchObject([
      { id: plan.id, departmentId: north.id },
    ]);
    await setLeader(company, north, ivo);
    expect(await holdersOf(company, '/todos', batch.id)).toEqual(['head']);
    expect(await holdersOf(company, '/todos', (await report(outsider, plan, 1)).id)).toEqual([
      'ivo',
    ]);
  });

  test('a report is self-approved by who held the plan then, whoever holds it now', async () => {
    const { activePlan, north, ivo, head, owner } = await startCompany();
    const plan = await activePlan();
    const url = `/plans/${plan.id}`;
    for (const id of [north.id, north.parentId]) await setLeader({ owner }, { id }, owner);
    const [before, during] = [await report(ivo, plan, 1), await report(ivo, plan, 2)];
    await approve(owner, before.id);
    await handPlan(plan, ivo, owner);
    await approve(owner, during.id);

    const marks = async () => (await head.get(`${url}/reports`)).items;
    const wanted = [
      { id: during.id, selfApproved: true },
      { id: before.id, selfApproved: false },
    ];
    expect(await marks()).toMatchObject(wanted);
    await handPlan(plan, owner, ivo);
    expect(await marks()).toMatchObject(wanted);
  });

  test('happens one at a time, to someone who sees the plan, and not after its close', async () => {
    const { activePlan, north, ivo, mara, outsider } = await startCompany();
    const plan = await activePlan(undefined, { visibility: 'partial', visibleDeptIds: [north.id] });
    const offer = (to) => ivo.send('POST', `/plans/${plan.id}/handover`, { toUserId: to.id });
    expect((await offer(outsider)).status).toBe(400);

    const { body: declined } = await offer(mara);
    expect((await offer(mara)).status).toBe(409);
    const todo = await todoFor(mara, declined.id);
    await mara.post(`/todos/${todo.id}/reject`, { reason: 'Too busy' });
    await ivo.post(`/handovers/${(await offer(mara)).body.id}/withdraw`);
    expect(await todosOf(mara)).toEqual([]);

    expect((await offer(mara)).status).toBe(200);
    expect((await ivo.post(`/plans/${plan.id}/close`)).ownerId).toBe(ivo.id);
    expect([await todosOf(mara), (await offer(mara)).status]).toEqual([[], 409]);
  });
});
