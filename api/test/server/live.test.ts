import { LIVE_SIGNED_OUT } from '@pacemark/domain/contract/live';
import { limits } from '@pacemark/domain/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foundOrganisation, planInput, startCompany } from '../support/company.ts';
import { startServer } from '../support/server.ts';
import { listen, openSocket, untilTold, watch } from './support.ts';

test('only those who may see a plan are told of it', async () => {
  const company = await startCompany();
  const { app, north, ivo, mara, lead, outsider, owner, activePlan, progress } = company;
  const { owner: stranger } = await foundOrganisation(company, 'Globex');
  const origin = await listen(app);
  const watching = [ivo, mara, outsider, owner, stranger].map((person) => watch(origin, person));
  const [ivos, maras, outsiders, owners, strangers] = await Promise.all(watching);

  const draft = await lead.post('/plans', planInput(ivo.id));
  const partial = await activePlan(undefined, {
    visibility: 'partial',
    visibleDeptIds: [north.id],
  });
  await progress(partial, 5);
  // Messages keep their order, so once these arrive nothing earlier is still on its way.
  const open = await activePlan();
  const foreign = await stranger.post('/plans', planInput(stranger.id));
  for (const live of [ivos, maras, outsiders, owners]) await untilTold(live, open.id);
  await untilTold(strangers, foreign.id);

  const told = (live) => new Set(live.toldIds());
  expect(told(ivos)).toEqual(new Set([draft.id, partial.id, open.id]));
  expect(told(maras)).toEqual(new Set([partial.id, open.id]));
  expect(told(outsiders)).toEqual(new Set([open.id]));
  expect(told(owners)).toEqual(new Set([open.id]));
  expect(told(strangers)).toEqual(new Set([foreign.id]));
  const personal = { type: 'changed', ids: [], personal: true, withinMs: 0 };
  expect(ivos.messages).toContainEqual(personal);
  expect(maras.messages).not.toContainEqual(personal);
});

test('in a crowd, onlookers get longer to catch up, and the leaders above the plan do not', async () => {
  const { app, admit, ivo, mara, head, otherLead, activePlan } = await startCompany();
  const origin = await listen(app);
  const plan = await activePlan();
  for (let index = 0; index < 17; index++) await watch(origin, await admit(`crowd${index}`));
  const watching = await Promise.all([head, mara, otherLead].map((one) => watch(origin, one)));
  await ivo.post('/comments', { refId: plan.id, text: 'On it' });
  for (const live of watching) await untilTold(live, plan.id);
  const withinMs = (live) => live.messages.find(({ ids }) => ids.includes(plan.id)).withinMs;
  expect(watching.map(withinMs)).toEqual([800, 1000, 1000]);
});

test('who watches a plan is told ahead of the crowd, unless it is hidden from them', async () => {
  const { app, north, ivo, mara, head, outsider, activePlan } = await startCompany();
  const origin = await listen(app);
  const open = await activePlan();
  const partial = await activePlan(undefined, {
    visibility: 'partial',
    visibleDeptIds: [north.id],
  });
  const people = [mara, outsider, head];
  const [maras, outsiders, heads] = await Promise.all(people.map((one) => watch(origin, one)));
  await maras.send({ watching: [partial.id] });
  await maras.send('a heartbeat');
  await maras.send({ watching: Array(limits.watchedPerSocket + 1).fill(open.id) });
  await outsiders.send({ watching: [partial.id] });

  // With these timers held, the pause that the first change begins does not end.
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  for (const { id } of [open, partial, open])
    await ivo.post('/comments', { refId: id, text: 'Hi' });
  const changed = (live) => live.messages.slice(1).map(({ ids }) => ids);
  const delivered = async () => {
    // Messages follow a read of the database, and come before a later pong.
    for (let turn = 0; turn < 20; turn++) await ivo.get('/me');
    for (const live of [maras, outsiders, heads]) await live.send('a heartbeat');
  };
  await delivered();
  expect(changed(maras)).toEqual([[open.id], [partial.id]]);
  expect(changed(outsiders)).toEqual([[open.id]]);
  expect(changed(heads)).toEqual([[open.id]]);

  vi.advanceTimersByTime(100);
  await delivered();
  expect(changed(outsiders)).toEqual([[open.id], [open.id]]);
});

test('signing out closes that token’s socket, and deactivation all of a person’s', async () => {
  const { app, signIn, ivo, owner, activePlan } = await startCompany();
  const origin = await listen(app);
  const phone = await watch(origin, ivo);
  const laptop = await watch(origin, await signIn(ivo.email));
  await ivo.post('/auth/sign-out');
  expect(await phone.closed).toBe(LIVE_SIGNED_OUT);
  await untilTold(laptop, (await activePlan()).id);
  await owner.patch(`/users/${ivo.id}`, { active: false });
  expect(await laptop.closed).toBe(LIVE_SIGNED_OUT);
});

test('a bad greeting, or one socket too many, is turned away', async () => {
  const { app, signIn } = await startServer();
  const origin = await listen(app);
  expect(await openSocket(origin, '{"token":"wrong"}').closed).toBe(LIVE_SIGNED_OUT);
  expect(await openSocket(origin, 'hello').closed).toBe(1008);
  expect(await openSocket(origin, 'x'.repeat(2000)).closed).toBe(1009);

  const ivo = await signIn('ivo@acme.example');
  await Promise.all(Array.from({ length: limits.socketsPerPerson }, () => watch(origin, ivo)));
  expect(await openSocket(origin, JSON.stringify({ token: ivo.token })).closed).toBe(1013);
  await watch(origin, await signIn('mara@acme.example'));
});
