import { DAY_MS } from '@pacemark/domain/calendar';
import { routes } from '@pacemark/domain/contract/index';
import { limits } from '@pacemark/domain/limits';
import { describe, expect, test } from 'vitest';
import { planInput, startCompany, todoFor } from '../support/company.ts';
import { clientOf, startServer } from '../support/server.ts';
import { listen, watch } from './support.ts';

describe('an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'first' };
  async function scene() {
    const company = await startCompany();
    const plan = await company.activePlan(undefined, { endDate: '2027-12-31' });
    const url = `/plans/${plan.id}/reports`;
    const body = { planIndicatorId: plan.indicators[0].id, amount: 2 };
    const stored = async () => (await company.ivo.get(url)).items.length;
    return { ...company, url, body, stored };
  }

  test('makes repeats, even at once, give the first answer and do nothing', async () => {
    const { ivo, lead, url, body, stored } = await scene();
    const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => ivo.post(url, body, key)));
    expect(repeats).toEqual([first, first, first]);
    expect(await stored()).toBe(1);
    // The same key is another key in someone else's hands.
    const approval = `/todos/${(await todoFor(lead, first.id)).id}/approve`;
    expect(await lead.post(approval, {}, key)).toEqual({ progress: 20 });
    expect(await lead.post(approval, {}, key)).toEqual({ progress: 20 });
    expect(await lead.status('POST', approval, {})).toBe(409);
  });

  test('is refused with another request, and not spent by a refusal', async () => {
    const { ivo, url, body, stored } = await scene();
    expect((await ivo.send('POST', url, { ...body, planIndicatorId: 'x' }, key)).status).toBe(400);
    await ivo.post(url, body, key);
    expect((await ivo.send('POST', url, { ...body, amount: 3 }, key)).status).toBe(422);
    const long = { 'idempotency-key': 'k'.repeat(limits.idempotencyKey + 1) };
    expect((await ivo.send('POST', url, body, long)).status).toBe(400);
    expect(await stored()).toBe(1);
  });

  test('holds on a new server for 90 days', async () => {
    const { ivo, url, body, services } = await scene();
    const first = await ivo.post(url, body, key);
    const next = await startServer({ store: services.store });
    const again = () => clientOf(next.app, ivo.token).post(url, body, key);
    next.services.clock.heldAt += 90 * DAY_MS - 1;
    expect(await again()).toEqual(first);
    next.services.clock.heldAt += 1;
    expect((await again()).id).not.toBe(first.id);
  });
});

test('a 400 names the field and the cause in plain words', async () => {
  const { lead, ivo } = await startCompany();
  const plan = (fields) => ['POST', '/plans', planInput(ivo.id, undefined, fields)];
  const json = { 'content-type': 'application/json' };
  for (const [request, status, detail] of [
    [plan({ title: ' ' }), 400, 'Enter a title.'],
    [plan({ endDate: '2027-02-30' }), 400, 'End date: Enter a real date, as YYYY-MM-DD.'],
    [plan({ ownerId: 7 }), 400, 'Owner: Choose one.'],
    [['GET', '/plans?filter=all'], 400, 'Filter: Choose one of: mine, team, visible.'],
    [plan({ indicators: 'many' }), 400, 'Indicators: This must be a list.'],
    [plan({ indicators: undefined }), 400, 'Indicators: This is required.'],
    [
      [
        'POST',
        '/plans',
        planInput(ivo.id, [
          [1, 50],
          [1, 101],
        ]),
      ],
      400,
      'Indicator 2, weight: Enter a weight from 1 to 100.',
    ],
    [
      ['PATCH', '/me', { reminderPrefs: { dueSoonDays: 8 } }],
      400,
      'Reminder prefs, due soon days: Enter at most 7.',
    ],
    [['GET', '/plans?limit=201'], 400, 'Limit: Ask for at most 200.'],
    [['POST', '/plans', []], 400, 'The request’s body: This must be a JSON object.'],
    [['POST', '/plans', '{"title"', json], 400, 'The request’s body is not valid JSON.'],
    [
      ['POST', '/plans', 'a', { 'content-type': 'text/plain' }],
      415,
      'Send the request’s body as application/json.',
    ],
    [plan({ title: 'x'.repeat(limits.bodyBytes) }), 413, 'A request can hold at most 256 KB.'],
    [['GET', '/plans/%zz'], 400, 'This address is not valid.'],
  ]) {
    const { body, headers } = await lead.send(...request);
    expect(body).toMatchObject({ status, detail });
    expect(headers['content-type']).toContain('application/problem+json');
  }
  expect((await ivo.send('POST', '/auth/sign-out', '', json)).status).toBe(200);
});

test('OpenAPI describes every route, its input and who needs a token', async () => {
  const { anonymous } = await startServer();
  const { openapi, paths } = await anonymous.get('/openapi.json');
  expect(openapi).toBe('3.1.0');
  for (const [key, route] of Object.entries(routes)) {
    const [method, path] = key.replace(/:(\w+)/g, '{$1}').split(' ');
    const operation = paths[path][method.toLowerCase()];
    expect(operation.summary, key).toBe(route.summary);
    expect(operation.security, key).toEqual(route.access === 'public' ? [] : [{ bearer: [] }]);
    expect(Object.keys(operation.responses), key).toEqual(['200', 'default']);
  }
  const { schema } = paths['/plans/{id}/reports'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['planIndicatorId', 'amount']);
  expect(schema.properties.amount).toMatchObject({ type: 'number', exclusiveMinimum: 0 });
});

describe('the stand-in’s switches', () => {
  test('forbid writes, delay answers and move the clock', async () => {
    const { anonymous, ivo, activePlan } = await startCompany();
    const plan = await activePlan();
    await anonymous.put('/stand-in', { forbid: true, latencyMs: 100, now: '2027-04-01T00:00:00Z' });
    const started = performance.now();
    expect(await ivo.status('PATCH', '/me', { displayName: 'I' })).toBe(403);
    expect(performance.now() - started).toBeGreaterThan(90);
    expect((await ivo.get(`/plans/${plan.id}`)).status).toBe('closed');
    await anonymous.put('/stand-in', { forbid: false, latencyMs: 0 });
    await ivo.patch('/me', { displayName: 'I' });
  });

  test('drop connections and sockets while offline', async () => {
    const { app, anonymous, signIn } = await startServer();
    const origin = await listen(app);
    const live = await watch(origin, await signIn('ivo@acme.example'));
    await anonymous.put('/stand-in', { offline: true });
    await live.closed;
    await expect(fetch(`${origin}/health`)).rejects.toThrow();
    await anonymous.put('/stand-in', { offline: false });
    expect((await fetch(`${origin}/health`)).status).toBe(200);
  });

  test('do not exist on a real server', async () => {
    const { anonymous } = await startServer({ standIn: false });
    expect(await anonymous.status('PUT', '/stand-in', { offline: true })).toBe(404);
  });
});
