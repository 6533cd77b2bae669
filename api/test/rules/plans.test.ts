import { expect, test } from 'vitest';
import {
  approve,
  planInput,
  reject,
  report,
  startCompany,
  todoFor,
  todosOf,
} from '../support/company.ts';

test('a plan is submitted only when its weights sum to exactly 100', async () => {
  const { lead, ivo } = await startCompany();
  for (const [weights, answer] of [
    [[33.4, 33.3, 33.3], { status: 'pending' }],
    [[60, 30], { status: 400, detail: expect.stringContaining('10 remaining') }],
    [[60, 50], { status: 400, detail: expect.stringContaining('10 over') }],
  ]) {
    const indicators = weights.map((weight) => [10, weight]);
    const { id } = await lead.post('/plans', planInput(ivo.id, indicators));
    expect((await lead.send('POST', `/plans/${id}/submit`)).body).toMatchObject(answer);
  }
});

test('a plan that breaks a rule is refused at the field', async () => {
  const { lead, ivo } = await startCompany();
  for (const [field, indicators, fields] of [
    ['indicators', []],
    ['indicators.0.target', [[0, 100]]],
    ['indicators.0.target', [[1e12, 100]]],
    ['indicators.0.target', [[1.0001, 100]]],
    ['indicators.0.weight', [[10, 0.5]]],
    ['indicators.0.weight', [[10, 33.333]]],
    ['endDate', undefined, { endDate: '2026-12-31' }],
    ['endDate', undefined, { endDate: '2027-02-29' }],
    ['visibility', undefined, { visibility: 'partial', visibleDeptIds: [] }],
  ]) {
    const answer = await lead.send('POST', '/plans', planInput(ivo.id, indicators, fields));
    expect(answer, field).toMatchObject({ status: 400, body: { errors: [{ field }] } });
  }
});

test('terms lock on submission and unlock on rejection; the words and audience never do', async () => {
  const { lead, ivo, north } = await startCompany();
  const { id } = await lead.post('/plans', planInput(ivo.id));
  const url = `/plans/${id}`;
  const changes = [
    { indicators: planInput(ivo.id, [[5, 100]]).indicators },
    { startDate: '2027-01-02' },
    { endDate: '2027-04-30' },
    { title: 'New', description: 'New' },
    { visibility: 'partial', visibleDeptIds: [north.id] },
  ];
  async function tryAll() {
    const statuses = [];
    for (const change of changes) statuses.push(await lead.status('PATCH', url, change));
    return statuses;
  }
  await lead.post(`${url}/submit`);
  expect(await tryAll()).toEqual([409, 409, 409, 200, 200]);
  await reject(lead, id, 'Aim higher');
  expect(await ivo.get(url)).toMatchObject({ status: 'rejected', rejectionReason: 'Aim higher' });
  expect(await tryAll()).toEqual([200, 200, 200, 200, 200]);
  await ivo.post(`${url}/submit`);
  await approve(lead, id);
  expect(await lead.status('PATCH', url, { endDate: '2027-05-31' })).toBe(409);
  expect(await todosOf(lead)).toEqual([]);
});

test('a plan’s department is its owner’s at submission', async () => {
  const { owner, otherLead, ivo, north, support } = await startCompany();
  const move = (team) => owner.patch(`/users/${ivo.id}`, { departmentId: team.id });
  const { id } = await owner.post('/plans', planInput(ivo.id));
  await move(support);
  await ivo.post(`/plans/${id}/submit`);
  await move(north);
  await approve(otherLead, id);
  expect((await ivo.get(`/plans/${id}`)).departmentId).toBe(support.id);
});

test('a pending plan can be withdrawn by its sender, and a draft deleted; an active one neither', async () => {
  const { activePlan, lead, ivo } = await startCompany();
  const { id } = await lead.post('/plans', planInput(ivo.id));
  await lead.post(`/plans/${id}/submit`);
  const todo = await todoFor(lead, id);
  expect(await lead.status('DELETE', `/plans/${id}`)).toBe(409);
  expect(await ivo.status('POST', `/plans/${id}/withdraw`)).toBe(403);
  expect((await lead.post(`/plans/${id}/withdraw`)).status).toBe('draft');
  expect(await lead.status('POST', `/todos/${todo.id}/approve`)).toBe(409);
  await lead.delete(`/plans/${id}`);
  expect(await ivo.status('GET', `/plans/${id}`)).toBe(404);
  const active = `/plans/${(await activePlan()).id}`;
  expect(await lead.status('POST', `${active}/withdraw`)).toBe(409);
  expect(await lead.status('DELETE', active)).toBe(409);
});

test.each([
  ['at that instant', '2027-04-01T07:00:00Z'],
  ['days later', '2027-04-09T00:00:00Z'],
])('a Los Angeles plan closed at its midnight, when next asked %s', async (_when, now) => {
  const company = await startCompany({ timeZone: 'America/Los_Angeles' });
  const { activePlan, progress, setNow, ivo, lead } = company;
  const plan = await activePlan();
  const url = `/plans/${plan.id}`;
  await progress(plan, 4);
  setNow('2027-04-01T06:59:59.999Z');
  const lastMinute = await report(ivo, plan, 1);

  setNow(now);
  const late = { planIndicatorId: plan.indicators[0].id, amount: 1 };
  expect(await ivo.status('POST', `${url}/reports`, late)).toBe(409);
  const closed = await ivo.get(url);
  expect(closed).toMatchObject({ status: 'closed', progress: 40 });
  expect(closed.history.filter((event) => event.kind === 'closed')).toMatchObject([
    { at: '2027-04-01T07:00:00.000Z', date: '2027-04-01', actorId: null },
  ]);
  expect(await approve(lead, lastMinute.id)).toEqual({ progress: 50 });
});

test('a plan cannot be approved after its end date, and its approver is told what to do', async () => {
  const { lead, ivo, setNow } = await startCompany();
  const { id } = await lead.post('/plans', planInput(ivo.id));
  await lead.post(`/plans/${id}/submit`);
  setNow('2027-04-01T00:00:00Z');
  const answer = await lead.send('POST', `/todos/${(await todoFor(lead, id)).id}/approve`);
  expect(answer).toMatchObject({ status: 409, body: { detail: expect.stringMatching(/Reject/) } });
  await reject(lead, id);
});

test('Home prompts for a first plan only while there is none to see', async () => {
  const { head, ivo, activePlan } = await startCompany();
  expect((await head.get('/home')).nextStep).toMatchObject({ step: 'create' });
  expect((await ivo.get('/home')).nextStep).toBeNull();
  const plan = await activePlan();
  expect((await head.get('/home')).nextStep).toBeNull();
  expect((await ivo.get('/home')).nextStep).toMatchObject({ step: 'report', planId: plan.id });
});
