import { expect, test } from 'vitest';
import { approve, reject, report, startCompany, todosOf } from '../support/company.ts';

const score = (status: string, value = 87) => ({ value, comment: 'Steady work', status });

/** Ivo's plan, closed with one report approved. */
async function startAppraisal(sharing = (_company) => ({})) {
  const company = await startCompany();
  const plan = await company.activePlan(undefined, sharing(company));
  const approved = await company.progress(plan, 5);
  await company.ivo.post(`/plans/${plan.id}/close`);
  return { ...company, approved, planUrl: `/plans/${plan.id}`, url: `/plans/${plan.id}/score` };
}

test('a score is sent once the plan has closed and no report is pending', async () => {
  const { activePlan, ivo, lead, head } = await startCompany();
  const plan = await activePlan();
  const pending = await report(ivo, plan, 1);
  const give = (by, body) => by.status('POST', `/plans/${plan.id}/score`, body);
  expect(await give(lead, score('draft'))).toBe(409);
  await ivo.post(`/plans/${plan.id}/close`);
  expect([await give(lead, score('draft')), await give(lead, score('sent'))]).toEqual([200, 409]);
  await approve(lead, pending.id);
  for (const value of [-1, 101, 87.5]) expect(await give(lead, score('sent', value))).toBe(400);
  for (const other of [ivo, head]) expect(await give(other, score('sent'))).toBe(403);
  expect((await lead.get('/scores/ready')).items).toMatchObject([{ id: plan.id, hasDraft: true }]);
  expect(await give(lead, score('sent'))).toBe(200);
  expect((await lead.get('/scores/ready')).items).toEqual([]);
});

test('a sent score cannot be changed, nor the reports under it; one reply makes it final', async () => {
  const { ivo, lead, approved, url, planUrl } = await startAppraisal();
  await lead.post(url, score('sent'));
  for (const status of ['draft', 'sent']) {
    expect(await lead.status('POST', url, score(status, 10))).toBe(409);
  }
  expect(await lead.status('POST', `/reports/${approved.id}/take-back`, { reason: 'X' })).toBe(409);
  expect(await lead.status('POST', `${url}/reply`, { reply: 'Thanks' })).toBe(403);
  await ivo.post(`${url}/reply`, { reply: 'Thanks' });
  expect(await ivo.status('POST', `${url}/reply`, { reply: 'But' })).toBe(409);
  expect(await lead.get(url)).toMatchObject({ value: 87, reply: 'Thanks', status: 'final' });
  expect([(await ivo.get(planUrl)).status, await todosOf(ivo)]).toEqual(['scored', []]);
});

test.each([
  [approve, 'Agreed'],
  [(person, id) => reject(person, id, 'March is missing'), 'March is missing'],
])('deciding the to-do is the reply (%#)', async (decide, reply) => {
  const { ivo, lead, url } = await startAppraisal();
  await decide(ivo, (await lead.post(url, score('sent'))).id);
  expect(await ivo.get(url)).toMatchObject({ reply, status: 'final' });
});

test('without a reply it is final after exactly 72 hours', async () => {
  const { ivo, lead, url, planUrl, setNow } = await startAppraisal();
  await lead.post(url, score('sent'));
  setNow('2027-02-18T11:59:59.999Z');
  expect((await ivo.get(url)).status).toBe('sent');
  setNow('2027-02-18T12:00:00Z');
  expect(await ivo.status('POST', `${url}/reply`, { reply: 'Late' })).toBe(409);
  expect(await ivo.get(url)).toMatchObject({ status: 'final', reply: null });
  expect([(await ivo.get(planUrl)).status, await todosOf(ivo)]).toEqual(['scored', []]);
});

test.each([
  ['to all', () => ({}), ['owner', 'head', 'lead']],
  ['to North', (c) => ({ visibility: 'partial', visibleDeptIds: [c.north.id] }), ['lead']],
])('the score of a plan open %s is seen above the member', async (_to, sharing, leaders) => {
  const appraisal = await startAppraisal(sharing);
  const { lead, mara, url } = appraisal;
  async function readers() {
    const names = [];
    for (const name of ['owner', 'head', 'lead', 'ivo', 'mara', 'otherLead']) {
      if ((await appraisal[name].status('GET', url)) === 200) names.push(name);
    }
    return names;
  }
  await lead.post(url, score('draft'));
  expect(await readers()).toEqual(leaders);
  await lead.post(url, score('sent'));
  expect(await readers()).toEqual([...leaders, 'ivo']);
  const { items } = await mara.get('/feed');
  expect(items[0].verb).toBe('scorePublished');
  expect(JSON.stringify(items)).not.toMatch(/:87\b|Steady work/);
});
