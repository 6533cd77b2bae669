import { DAY_MS, MINUTE_MS } from '@pacemark/domain/calendar';
import { limits } from '@pacemark/domain/limits';
import { describe, expect, test } from 'vitest';
import { foundOrganisation } from '../support/company.ts';
import { startServer } from '../support/server.ts';

const email = 'ivo@acme.example';

async function realServer(options = {}) {
  const server = await startServer({ standIn: false, ...options });
  const { anonymous, codes, services } = server;
  return {
    ...server,
    ask: (address = email) => anonymous.status('POST', '/auth/code', { email: address }),
    verify: (code: string) => anonymous.status('POST', '/auth/verify', { email, code }),
    lastCode: () => codes.at(-1).code,
    wrongCode: () => (codes.at(-1).code === '111111' ? '222222' : '111111'),
    wait: (ms: number) => void (services.clock.heldAt += ms),
  };
}

describe('a code', () => {
  test('has six digits, ignores case and spaces, and works once', async () => {
    const { ask, verify, lastCode } = await realServer();
    await ask('  IVO@Acme.example ');
    expect(lastCode()).toMatch(/^\d{6}$/);
    expect(await verify(` ${lastCode().slice(0, 3)} ${lastCode().slice(3)} `)).toBe(200);
    expect(await verify(lastCode())).toBe(401);
  });

  test('is never 000000 by default', async () => {
    const { verify } = await realServer();
    expect(await verify('000000')).toBe(401);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms gets %i', async (age, status) => {
    const { ask, verify, lastCode, wait } = await realServer();
    await ask();
    wait(age);
    expect(await verify(lastCode())).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries at once gets %i', async (tries, status) => {
    const { ask, verify, lastCode, wrongCode } = await realServer();
    await ask();
    await Promise.all(Array.from({ length: tries }, () => verify(wrongCode())));
    expect(await verify(lastCode())).toBe(status);
  });

  test('is replaced by the next', async () => {
    const { ask, verify, codes } = await realServer();
    await ask();
    await ask();
    expect(await verify(codes[0].code)).toBe(401);
    expect(await verify(codes[1].code)).toBe(200);
  });
});

test('an address gets 5 codes in 10 minutes, even when asked for at once', async () => {
  const { ask, wait } = await realServer();
  const statuses = await Promise.all(Array.from({ length: 7 }, () => ask()));
  expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect(await ask('mara@acme.example')).toBe(200);
  wait(10 * MINUTE_MS);
  expect(await ask()).toBe(200);
});

test('an office gets 300 codes in 10 minutes, whatever address it claims to forward', async () => {
  const { app, ask, anonymous } = await realServer();
  const statuses = await Promise.all(
    Array.from({ length: 300 }, (_, n) => ask(`${n}@acme.example`)),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
  const forwarded = { 'x-forwarded-for': '192.0.2.1' };
  expect((await anonymous.send('POST', '/auth/code', { email }, forwarded)).status).toBe(429);
  const elsewhere = {
    method: 'POST',
    url: '/auth/code',
    payload: { email },
    remoteAddress: '192.0.2.1',
  };
  expect((await app.inject(elsewhere)).statusCode).toBe(200);
});

test('neither code nor token is stored as it is', async () => {
  const { signIn, services, lastCode } = await realServer();
  const { token } = await signIn(email);
  const { db } = services.store;
  const [code] = await db.selectFrom('signInCodes').selectAll().execute();
  expect(Object.values(code)).not.toContain(lastCode());
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
    token,
  );
});

test('a token ends on sign-out, or after 90 days unused', async () => {
  const { signIn, wait } = await realServer();
  const [phone, laptop, tablet] = [await signIn(email), await signIn(email), await signIn(email)];
  await phone.post('/auth/sign-out');
  expect(await phone.status('GET', '/me')).toBe(401);
  wait(89 * DAY_MS);
  await laptop.get('/me');
  wait(DAY_MS);
  expect(await laptop.status('GET', '/me')).toBe(200);
  expect(await tablet.status('GET', '/me')).toBe(401);
});

test.each([
  [false, 403],
  [true, 200],
])('with open sign-up %s, a second organisation gets %i', async (openSignup, status) => {
  const server = await realServer({ openSignup });
  await foundOrganisation(server);
  const other = await server.signIn(email);
  expect(await other.status('POST', '/orgs', { name: 'Globex', timeZone: 'UTC' })).toBe(status);
});

test('guessing invite codes is cut short, for the guesser alone', async () => {
  const server = await realServer();
  const { organisation } = await foundOrganisation(server);
  const guesser = await server.signIn(email);
  for (let guess = 0; guess < limits.joinAttemptsPerTenMinutes; guess++) {
    expect(await guesser.status('POST', '/orgs/join', { inviteCode: `WRONG${guess}` })).toBe(404);
  }
  const right = { inviteCode: organisation.inviteCode };
  const { status, headers } = await guesser.send('POST', '/orgs/join', right);
  expect(status).toBe(429);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  await (await server.signIn('mara@acme.example')).post('/orgs/join', right);
});

test('requests are limited for each person, not for their office', async ({ onTestFinished }) => {
  const { requestsPerMinute } = limits;
  onTestFinished(() => void Object.assign(limits, { requestsPerMinute }));
  Object.assign(limits, { requestsPerMinute: 5 });
  const { signIn, anonymous } = await realServer();
  const [ivo, mara] = [await signIn(email), await signIn('mara@acme.example')];
  const statuses = [];
  for (let n = 0; n < 6; n++) statuses.push(await ivo.status('GET', '/me'));
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  await mara.get('/me');
  for (let n = 0; n < 6; n++) await anonymous.get('/health');
  await anonymous.get('/server');
  expect(await anonymous.status('GET', '/server')).toBe(429);

  const standIn = await startServer();
  for (let n = 0; n < 6; n++) await standIn.anonymous.get('/server');
});
