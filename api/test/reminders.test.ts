import { expect, test } from 'vitest';
import { approve, planInput, report, startCompany } from './support/company.ts';
import { START } from './support/server.ts';

test('a plan is due soon at 09:00 in the organisation’s zone, summer time included', async () => {
  const { activePlan, ivo, lead, setNow } = await startCompany({ timeZone: 'America/Los_Angeles' });
  const later = await activePlan(undefined, { endDate: '2027-03-31' });
  const sooner = await activePlan(undefined, { endDate: '2027-03-17' });
  await lead.post('/plans', planInput(ivo.id));
  async function instantsWith(dueSoonDays: number) {
    await ivo.patch('/me', { reminderPrefs: { dueSoonDays } });
    return (await ivo.get('/reminders')).dueSoon.map(({ planId, at }) => [planId, at]);
  }
  // The clocks go forward on 14 March.
  expect(await instantsWith(4)).toEqual([
    [sooner.id, '2027-03-13T17:00:00.000Z'],
    [later.id, '2027-03-27T16:00:00.000Z'],
  ]);
  expect((await instantsWith(3))[0]).toEqual([sooner.id, '2027-03-14T16:00:00.000Z']);
  setNow('2027-03-17T16:00:00Z');
  expect(await instantsWith(0)).toEqual([[later.id, '2027-03-31T16:00:00.000Z']]);
  await ivo.post(`/plans/${later.id}/close`);
  expect(await instantsWith(0)).toEqual([]);
  expect((await lead.get('/reminders')).dueSoon).toEqual([]);
});

test('my open to-dos come newest first, with what each is about', async () => {
  const { activePlan, ivo, lead } = await startCompany();
  const plan = await activePlan();
  const { id } = await report(ivo, plan, 1);
  await ivo.post('/meetings', {
    title: 'Weekly',
    date: START,
    attendeeIds: [lead.id],
    minutes: 'X',
  });
  await lead.patch('/me', { reminderPrefs: { dailyDigest: true } });
  expect(await lead.get('/reminders')).toMatchObject({
    dailyDigest: true,
    openTodos: 2,
    todos: [
      { kind: 'minutes', title: 'Weekly', planId: null },
      { kind: 'reportApproval', title: plan.title, planId: plan.id, refId: id },
    ],
  });
  await approve(lead, id);
  expect((await lead.get('/reminders')).todos).toMatchObject([{ kind: 'minutes' }]);
  expect(await ivo.get('/reminders')).toMatchObject({ activePlans: 1, todos: [] });
});
