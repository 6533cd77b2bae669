import { expect, test } from 'vitest';
import { startServer } from '../support/server.ts';
import { setScene } from './scene.ts';

const files = import.meta.glob('./*.rows.ts', { eager: true, import: 'default' });
const table = Object.assign({}, ...Object.values(files));

/** Reads Fastify's own routing tree, so that a route added in any way is found. */
function servedRoutes(app): string[] {
  const trail: string[] = [];
  return app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, segment, methods] = /^(.*?)[├└]── (\S+)(?: \((.*)\))?$/.exec(line) ?? [];
      if (!segment) return [];
      trail.splice(indent.length / 4, Infinity, segment);
      return (methods?.split(', ') ?? []).map((method) => `${method} ${trail.join('')}`);
    })
    .filter((route) => !/^(HEAD|OPTIONS) /.test(route));
}

test('the table has a row for every route', async () => {
  const { app } = await startServer();
  await app.ready();
  expect(Object.keys(table).sort()).toEqual(servedRoutes(app).sort());
});

test.each(Object.keys(table))('%s', async (key) => {
  const scene = await setScene();
  const [method] = key.split(' ');
  const [url, body, headers] = await table[key].request(scene);
  const statuses = [];
  for (const caller of Object.values(scene.callers)) {
    statuses.push((await caller.send(method, url, body, headers)).status);
  }
  expect(statuses).toEqual(table[key].expect);
});
