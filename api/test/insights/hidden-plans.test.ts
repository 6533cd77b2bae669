import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listen, untilTold, watch } from '../server/support.ts';
import { startWorld, stepsOf, zones } from './random-history.ts';

const onPlans = { plan: 6, report: 10, decide: 5, score: 3, close: 2, takeBack: 1, rename: 1 };
const rounds = fc.array(fc.tuple(stepsOf({ ...onPlans, wait: 8 }, 25), stepsOf(onPlans, 25)), {
  minLength: 2,
  maxLength: 2,
});

const EVER = 'from=2020-01-01&to=2040-01-01';
const CARDS = ['summary?', 'teams?', 'people?', 'indicators?', 'approvals?', `results?${EVER}`];
const SETS = ['running', 'waiting', 'decided', 'results', 'scored'];

async function allSentTo(viewer, { rootId, north, ivo }) {
  const ofTeam = (id: string) =>
    [
      ...['trend?', 'trend/plans?', ...CARDS.map((card) => `insights/${card}`)],
      ...SETS.map((set) => `insights/plans?set=${set}&${EVER}`),
    ].map((path) => `/departments/${id}/${path}`);
  const tables = [...ofTeam(rootId), ...ofTeam(north.id), '/team-progress?'];
  const urls = [
    ...['/plans', '/plans?filter=team', '/feed', '/home', '/home/insights', '/todos'],
    ...['/scores/ready', `/users/${ivo.id}/trend`, `/users/${ivo.id}/scores`],
    ...tables.flatMap((url) => [url, `${url}&format=csv`]),
  ];
  const sent = {};
  for (const url of urls) sent[url] = (await viewer.send('GET', url)).body;
  return sent;
}

test('adding or changing hidden plans changes nothing that others are sent', async () => {
  const property = fc.asyncProperty(zones, rounds, async (zone, played) => {
    const world = await startWorld(zone);
    const { owner, head, mara, lead, play, reserved } = world;
    const outsiders = [owner, head, mara];
    const origin = await listen(world.app);
    const sockets = await Promise.all([...outsiders, lead].map((one) => watch(origin, one)));
    const snapshot = (viewers) => Promise.all(viewers.map((viewer) => allSentTo(viewer, world)));
    for (const [openSteps, hiddenSteps] of played) {
      await play(openSteps);
      const [ofInsider, ...before] = await snapshot([lead, ...outsiders]);
      await play(hiddenSteps, { aimedAtReserved: true });
      expect(await snapshot(outsiders)).toEqual(before);
      expect(await allSentTo(lead, world)).not.toEqual(ofInsider);
    }
    for (const id of reserved) await untilTold(sockets.at(-1), id);
    // Messages keep their order, so any about a hidden plan has arrived before this one.
    const { id } = await owner.post('/library', { name: 'Last', defaultTarget: 1 });
    for (const socket of sockets.slice(0, -1)) {
      await untilTold(socket, id);
      expect(socket.toldIds().filter((told) => reserved.has(told))).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 1, unbiased: true, endOnFailure: true });
});
