import { expect, test } from 'vitest';
import { startCompany } from './support/company.ts';

const feedOf = async (person) => (await person.get('/feed')).items;
const verbsFor = async (person) => (await feedOf(person)).map((event) => event.verb);

test('a plan has one thread, which its events lead to, paged from either end', async () => {
  const { ivo, mara, activePlan } = await startCompany();
  const plan = await activePlan();
  const [created] = await feedOf(mara);
  await mara.post('/comments', { refId: plan.id, text: '  One ' });
  const second = await ivo.post('/comments', { refId: created.id, text: 'Two' });
  await mara.post('/comments', { refId: plan.id, text: '<b>Three</b> 王' });
  expect(second).toMatchObject({ refId: plan.id, authorId: ivo.id });

  async function readAll(query: string) {
    const first = await ivo.get(`/comments?limit=2&${query}`);
    const rest = await ivo.get(`/comments?limit=2&${query}&cursor=${first.nextCursor}`);
    expect(rest.nextCursor).toBeNull();
    return [...first.items, ...rest.items].map((comment) => comment.text);
  }
  const texts = ['One', 'Two', '<b>Three</b> 王'];
  expect(await readAll(`refId=${created.id}`)).toEqual(texts);
  expect(await readAll(`refId=${plan.id}&first=newest`)).toEqual(texts.toReversed());
  expect((await ivo.get(`/plans/${plan.id}`)).commentCount).toBe(3);
  expect((await feedOf(ivo))[0]).toMatchObject({
    verb: 'commented',
    comment: texts[2],
    commentCount: 3,
  });

  const statusFor = (text: string) => ivo.status('POST', '/comments', { refId: plan.id, text });
  expect(await statusFor(' ')).toBe(400);
  expect(await statusFor('x'.repeat(1001))).toBe(400);
  expect(await statusFor('x'.repeat(1000))).toBe(200);
});

test('a like counts once however it is repeated, and undoing it removes its event', async () => {
  const { ivo, mara, lead, activePlan } = await startCompany();
  await activePlan();
  const [created] = await feedOf(mara);
  const like = (person, body?, event = created) => person.post(`/feed/${event.id}/like`, body);

  await Promise.all([like(mara), like(mara), like(mara)]);
  await like(mara, { liked: false });
  expect(await like(mara)).toEqual({ likes: { [mara.id]: true } });
  const [liked] = await feedOf(ivo);
  expect(liked).toMatchObject({ verb: 'liked', liked: 'planCreated', actorId: mara.id });
  await like(ivo, {}, liked);
  await like(lead);
  expect(await verbsFor(ivo)).toEqual(['liked', 'liked', 'planCreated']);

  await like(mara, { liked: false });
  expect(await feedOf(ivo)).toMatchObject([{ actorId: lead.id }, { id: created.id }]);
  expect((await feedOf(ivo))[1].likes).toEqual({ [lead.id]: true });
});

test('a comment and its event share their likes', async () => {
  const { ivo, mara, activePlan } = await startCompany();
  const refId = (await activePlan()).id;
  const comment = await ivo.post('/comments', { refId, text: 'Signed' });
  await mara.post(`/feed/${(await feedOf(mara))[0].id}/like`);
  await ivo.post(`/comments/${comment.id}/like`);
  await ivo.post(`/comments/${comment.id}/like`, { liked: false });

  const likes = { [mara.id]: true };
  expect((await ivo.get(`/comments?refId=${refId}`)).items[0].likes).toEqual(likes);
  expect(await feedOf(ivo)).toMatchObject([
    { verb: 'liked', liked: 'commented', comment: 'Signed' },
    { verb: 'commented', likes },
    { verb: 'planCreated' },
  ]);
});

test('an approval that is taken back leaves the feed with its likes', async () => {
  const { ivo, mara, lead, activePlan, progress, services } = await startCompany();
  const report = await progress(await activePlan(), 5);
  await mara.post(`/feed/${(await feedOf(mara))[0].id}/like`);
  await ivo.post(`/feed/${(await feedOf(ivo))[0].id}/like`);
  await lead.post(`/reports/${report.id}/take-back`, { reason: 'A typing error' });
  expect(await verbsFor(mara)).toEqual(['planCreated']);
  expect(await services.store.db.selectFrom('likes').selectAll().execute()).toEqual([]);
});

test('comments and likes are seen by, and announced to, the plan’s audience alone', async () => {
  const { mara, lead, outsider, north, activePlan, services } = await startCompany();
  const plan = await activePlan();
  const comment = await outsider.post('/comments', { refId: plan.id, text: 'Good luck' });
  await lead.patch(`/plans/${plan.id}`, { visibility: 'partial', visibleDeptIds: [north.id] });
  const announced = [];
  services.changes.on('committed', (changes) => announced.push(...changes));
  await mara.post(`/comments/${comment.id}/like`);
  await mara.post('/comments', { refId: plan.id, text: 'Thanks' });

  const toNorth = { ids: [plan.id], audience: expect.arrayContaining([north.id]) };
  expect(announced).toMatchObject([toNorth, toNorth]);
  expect(await feedOf(outsider)).toEqual([]);
  const [event] = await feedOf(mara);
  expect(await outsider.status('GET', `/comments?refId=${event.id}`)).toBe(403);
});
