import { expect, test } from 'vitest';
import { approve, foundOrganisation, todoFor, todosOf } from './support/company.ts';
import { START, startServer } from './support/server.ts';

/** The author records a meeting that P and Q attended. The owner has no part in it. */
async function startMeeting() {
  const { owner, admit } = await foundOrganisation(await startServer());
  const [author, p, q] = [await admit('author'), await admit('p'), await admit('q')];
  const input = { title: 'Weekly', date: START, attendeeIds: [p.id, q.id], minutes: 'Ship it.' };
  const { id } = await author.post('/meetings', input);
  const url = `/meetings/${id}`;
  const state = async () => ({
    confirmed: Object.keys((await author.get(url)).confirmations),
    todos: [(await todosOf(p)).length, (await todosOf(q)).length],
  });
  return { owner, author, p, q, input, id, url, state };
}

test('each attendee confirms the minutes for themself, and cannot reject them', async () => {
  const { p, q, id, url, state } = await startMeeting();
  await approve(p, id);
  expect(await p.get(url)).toMatchObject({ confirmations: { [p.id]: START }, todoId: null });
  const { todoId } = await q.get(url);
  expect(await q.status('POST', `/todos/${todoId}/reject`, { reason: 'No' })).toBe(409);
  expect(await state()).toEqual({ confirmed: [p.id], todos: [0, 1] });
});

test('new minutes must be confirmed again, and not from a to-do that showed the old', async () => {
  const { author, p, q, input, id, url, state } = await startMeeting();
  await approve(p, id);
  const stale = await todoFor(q, id);
  await author.patch(url, { ...input, title: 'Weekly review' });
  expect(await state()).toEqual({ confirmed: [p.id], todos: [0, 1] });
  await author.patch(url, { minutes: 'Do not ship it.' });
  expect(await q.status('POST', `/todos/${stale.id}/approve`)).toBe(409);
  expect(await state()).toEqual({ confirmed: [], todos: [1, 1] });
});

test('a meeting is seen by its creator and attendees, and no longer by one taken off it', async () => {
  const { owner, author, p, q, url, state } = await startMeeting();
  await author.patch(url, { attendeeIds: [p.id] });
  const sight = async (person) => [
    await person.status('GET', url),
    (await person.get('/meetings')).items.length,
  ];
  for (const person of [author, p]) expect(await sight(person)).toEqual([200, 1]);
  for (const person of [owner, q]) expect(await sight(person)).toEqual([403, 0]);
  expect((await state()).todos).toEqual([1, 0]);
});

test('a deactivated attendee stays on the record, and has one to-do on coming back', async () => {
  const server = await startServer();
  const { owner, admit } = await foundOrganisation(server);
  const leaver = await admit('leaver');
  const input = { title: 'Weekly', date: START, attendeeIds: [leaver.id], minutes: 'First' };
  const [edited, untouched] = [
    await owner.post('/meetings', input),
    await owner.post('/meetings', input),
  ];
  await owner.patch(`/users/${leaver.id}`, { active: false });
  expect(await owner.status('POST', '/meetings', input)).toBe(400);
  const { attendees } = await owner.patch(`/meetings/${edited.id}`, { ...input, minutes: 'New' });
  expect(attendees).toMatchObject([{ id: leaver.id, active: false }]);
  const open = server.services.store.db.selectFrom('todos').selectAll().where('done', '=', 0);
  expect(await open.execute()).toEqual([]);

  for (let times = 0; times < 2; times++)
    await owner.patch(`/users/${leaver.id}`, { active: true });
  const todos = await todosOf(await server.signIn(leaver.email));
  expect(todos.map((todo) => todo.refId).sort()).toEqual([edited.id, untouched.id]);
});

test('meetings are listed by date, the latest first, across pages', async () => {
  const { author, input } = await startMeeting();
  for (const date of ['2027-03-01T10:00:00+02:00', '2027-01-05T09:00:00Z', START]) {
    await author.post('/meetings', { ...input, date, attendeeIds: [author.id] });
  }
  const first = await author.get('/meetings?limit=2');
  const second = await author.get(`/meetings?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((meeting) => meeting.date)).toEqual([
    '2027-03-01T08:00:00.000Z',
    START,
    START,
    '2027-01-05T09:00:00.000Z',
  ]);
  expect(second.nextCursor).toBeNull();
});

test('bad input is refused at its field', async () => {
  const { author, input } = await startMeeting();
  for (const [field, value] of [
    ['title', ' '],
    ['date', '2027-02-30T09:00:00Z'],
    ['date', '0027-02-03T09:00:00Z'],
    ['attendeeIds', []],
    ['minutes', ''],
  ]) {
    const answer = await author.send('POST', '/meetings', { ...input, [field]: value });
    expect(answer).toMatchObject({ status: 400, body: { errors: [{ field }] } });
  }
});
