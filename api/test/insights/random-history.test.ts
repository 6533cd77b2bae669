import * as fc from 'fast-check';
import { test } from 'vitest';
import { dialect } from '../support/database.ts';
import { clientOf, startServer } from '../support/server.ts';
import { checkEveryFigure } from './every-figure.ts';
import { startWorld, stepsOf, zones } from './random-history.ts';

const steps = stepsOf(
  {
    ...{ plan: 9, report: 24, decide: 11, wait: 11, score: 7, close: 2, takeBack: 2 },
    ...{ share: 2, handOver: 3, rename: 1, movePerson: 1, moveTeam: 1, changeLeader: 1 },
    toggleLeaver: 1,
  },
  90,
);

// For a longer search: HISTORIES=100 vitest run random-history
const numRuns = Number(process.env.HISTORIES ?? 2);

test(
  'every figure equals a slow calculation from the raw history, for every viewer',
  async () => {
    const history = fc.asyncProperty(
      zones,
      fc.tuple(steps, steps, steps),
      async (zone, chapters) => {
        const { services, people, play } = await startWorld(zone);
        // A second server reads. It is told nothing, so it must notice each change in the database.
        const reader = await startServer({ store: services.store });
        reader.services.clock = services.clock;
        const viewers = () =>
          people.map(({ id, token }) => ({ id, ...clientOf(reader.app, token) }));
        for (const chapter of chapters) {
          for (const step of chapter) {
            await play([step]);
            await viewers()[0].get('/home/insights');
          }
          await checkEveryFigure(services, viewers());
        }
      },
    );
    await fc.assert(history, {
      seed: dialect === 'sqlite' ? 1 : 2,
      numRuns,
      unbiased: true,
      endOnFailure: true,
    });
  },
  60_000 * numRuns,
);
