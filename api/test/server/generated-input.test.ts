import { routes } from '@pacemark/domain/contract/index';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setScene } from '../permissions/scene.ts';
import { breakOnePart, fitting } from './generated-input.ts';

/** Set these for a longer search. */
const RUNS = Number(process.env.FUZZ_RUNS ?? 24);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

const rowFiles = import.meta.glob('../permissions/*.rows.ts', { eager: true, import: 'default' });
const examples = Object.assign({}, ...Object.values(rowFiles));

/** These can leave nobody signed in, so each gets a scene to itself. */
const DISRUPTIVE = ['PUT /stand-in', 'POST /auth/sign-out', 'PATCH /users/:id'];
const groups = Map.groupBy(Object.keys(routes), (key) =>
  DISRUPTIVE.includes(key)
    ? key
    : `${key.startsWith('GET') ? 'reading' : 'writing'} ${/^\S+ \/[a-o]/.test(key) ? 'a–o' : 'p–z'}`,
);

/** Gives real ids: mostly from the table that a field's name points to, and some from any. */
async function realIds({ db }) {
  const byTable = new Map();
  for (const { name, columns } of await db.introspection.getTables()) {
    if (name.startsWith('kysely') || !columns.some((column) => column.name === 'id')) continue;
    const rows = await db.selectFrom(name).select('id').orderBy('id').execute();
    if (rows.length > 0)
      byTable.set(name.toLowerCase(), fc.constantFrom(...rows.map(({ id }) => id)));
  }
  const any = fc.oneof(...byTable.values());
  const aliases = [
    [/user|owner|leader|attendee/, 'users'],
    [/dept|parent/, 'departments'],
    [/^ref/, 'plans'],
    [/^indicator|library/, 'libraryindicators'],
  ];
  return (field: string) => {
    const name = field.replace(/Ids?$/, '').toLowerCase();
    const table =
      aliases.find(([pattern]) => pattern.test(name))?.[1] ??
      [...byTable.keys()].find((each) => each.startsWith(name));
    return fc.oneof(
      { arbitrary: byTable.get(table) ?? any, weight: 5 },
      { arbitrary: any, weight: 1 },
    );
  };
}

/** A request known to be good, with some parts generated from the schemas and perhaps one broken. */
function requestsFor(path: string, operation, [exampleUrl, exampleBody], ids) {
  const { pathname, searchParams } = new URL(exampleUrl, 'http://localhost');
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  };
  const bodySchema = operation.requestBody?.content['application/json']?.schema;

  function vary(schema, example) {
    const generated = fitting(schema, '', ids);
    const partly = generated.chain((value) => fc.subarray(Object.entries(value)));
    const mixed = fc.oneof(
      generated,
      partly.map((fields) => ({ ...example, ...Object.fromEntries(fields) })),
    );
    return fc.oneof(mixed, mixed, mixed.chain(breakOnePart));
  }
  const otherRecord = ids(path.split('/')[1]).map((id) => path.replace(/{\w+}/g, id));
  const noRecord = fc
    .constantFrom('%00', '%ED%A0%80', 'x'.repeat(200), 'none')
    .map((id) => path.replace(/{\w+}/g, id));
  return fc.record({
    pathname: fc.oneof(
      { arbitrary: fc.constant(pathname), weight: 5 },
      { arbitrary: otherRecord, weight: 4 },
      { arbitrary: noRecord, weight: 1 },
    ),
    query:
      parameters.length > 0 ? vary(querySchema, Object.fromEntries(searchParams)) : fc.constant({}),
    body: bodySchema ? vary(bodySchema, exampleBody) : fc.constant(exampleBody),
  });
}

const queryString = (query) =>
  new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [
      name,
      typeof value === 'object' ? JSON.stringify(value) : String(value),
    ]),
  );

test.each([...groups])(
  'generated input gives no 500: %s',
  async (_name, keys) => {
    const scene = await setScene();
    const { paths } = await scene.anonymous.get('/openapi.json');
    const known = new Map();
    for (const key of keys) known.set(key, await examples[key].request(scene));
    const ids = await realIds(scene.services.store);
    const callers = [
      scene.owner,
      scene.lead,
      scene.ivo,
      scene.mara,
      scene.callers.applicant,
      await scene.signIn('new@acme.example'),
    ];

    const faults = [];
    let accepted = 0;
    for (const key of keys) {
      const [method, path] = key.replace(/:(\w+)/g, '{$1}').split(' ');
      const requests = requestsFor(path, paths[path][method.toLowerCase()], known.get(key), ids);
      const headers = { 'content-type': 'application/json', ...known.get(key)[2] };
      const sample = await fc.sample(requests, { numRuns: RUNS, seed: SEED });
      for (const [run, request] of sample.entries()) {
        const url = `${request.pathname}?${queryString(request.query)}`;
        const isRaw =
          request.body instanceof FormData ||
          Buffer.isBuffer(request.body) ||
          known.get(key)[2]?.['content-type'];
        const payload = isRaw ? request.body : JSON.stringify(request.body);
        // Whoever is refused for who they are passes the request on, so that it reaches its handler.
        for (const turn of callers.keys()) {
          const { status, body } = await callers[((run % 3) + turn) % callers.length].send(
            method,
            url,
            payload,
            headers,
          );
          if (status === 200) accepted++;
          const readsWell =
            status === 200 ||
            !/Invalid |expected |undefined|\[object/.test(body.detail ?? 'undefined');
          if (status >= 500 || !readsWell)
            faults.push(`${status} ${body.detail} ← ${method} ${url} ${payload}`.slice(0, 600));
          if (status !== 403 && !(status === 409 && path.startsWith('/orgs'))) break;
        }
      }
    }
    expect(faults).toEqual([]);
    expect(accepted).toBeGreaterThan(0);
  },
  600_000,
);
