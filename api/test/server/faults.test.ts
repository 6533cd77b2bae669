import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { crashRepeatedly } from '../../../scripts/crash-test.ts';
import { transact } from '../../src/core/transaction.ts';
import { report, startCompany } from '../support/company.ts';
import { dialect, newPostgresUrl } from '../support/database.ts';
import { startServer } from '../support/server.ts';
import { upload, uploadRequest } from '../support/uploads.ts';
import { listen, watch } from './support.ts';

/** Collects what the server logs, instead of showing it. */
function captureLog(onTestFinished) {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  return () => write.mock.calls.map(([text]) => String(text)).join('');
}

test('killed amid reports and approvals, the server keeps what it acknowledged', async () => {
  const url = dialect === 'postgres' ? await newPostgresUrl('template0') : undefined;
  const { reports } = await crashRepeatedly(2, url);
  expect(reports).toBeGreaterThan(0);
});

test('stopping lets a request in hand finish, and closes sockets', async () => {
  const { app, signIn } = await startServer();
  const origin = await listen(app);
  const ivo = await signIn('ivo@acme.example');
  const live = await watch(origin, ivo);
  const headers = { authorization: `Bearer ${ivo.token}`, 'content-type': 'application/json' };
  const slow = request(`${origin}/me`, { method: 'PATCH', headers });
  slow.write('{"displayName":');
  await once(app.server, 'request');

  const stopped = app.close();
  await live.closed;
  slow.end('"Ivo Lind"}');
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  await stopped;
});

test('of transactions that arrive together, one that fails undoes only its own work', async () => {
  const { services, ivo, mara, lead } = await startCompany();
  const rename = (person, fails = false) =>
    transact(services, async ({ db }) => {
      await db
        .updateTable('users')
        .set({ displayName: 'New' })
        .where('id', '=', person.id)
        .execute();
      if (fails) throw new Error('Refused');
    });
  const outcomes = await Promise.allSettled([rename(ivo), rename(mara, true), rename(lead)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const users = await Promise.all([ivo, mara, lead].map((person) => person.get('/me')));
  expect(users.map((user) => user.displayName)).toEqual(['New', 'Mara', 'New']);
});

test.runIf(dialect === 'sqlite')(
  'a full database refuses writes with 503, reads on, and recovers',
  async ({ onTestFinished }) => {
    const log = captureLog(onTestFinished);
    const { services, ivo, activePlan } = await startCompany();
    const plan = await activePlan();
    const url = `/plans/${plan.id}/reports`;
    const body = { planIndicatorId: plan.indicators[0].id, amount: 1, note: 'x'.repeat(1000) };
    const capAt = (pages: number) =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(services.store.db);

    await capAt(1);

    const answers = await Promise.all(
      Array.from({ length: 20 }, () => ivo.send('POST', url, body)),
    );
    const refused = answers.filter(({ status }) => status !== 200);
    expect(new Set(refused.map(({ status }) => status))).toEqual(new Set([503]));
    expect(refused[0].body.detail).toContain('disk is full');
    expect(refused[0].headers['retry-after']).toBe('5');
    expect((await ivo.get(url)).items).toHaveLength(answers.length - refused.length);
    expect(log()).not.toContain(ivo.token);

    await capAt(100_000);
    await report(ivo, plan, 1);
  },
);

test.runIf(dialect === 'postgres')(
  'a connection lost within a transaction gives 503, and the next request works',
  async ({ onTestFinished }) => {
    captureLog(onTestFinished);
    const { services, ivo, activePlan } = await startCompany();
    const plan = await activePlan();
    const { store } = services;
    const { lock } = store;
    store.lock = async (transaction) => {
      store.lock = lock;
      const { rows } = await sql`select pg_backend_pid() as pid`.execute(transaction);
      await sql`select pg_terminate_backend(${rows[0].pid}, 5000)`.execute(store.db);
    };
    const body = { planIndicatorId: plan.indicators[0].id, amount: 1 };
    const { status, body: problem } = await ivo.send('POST', `/plans/${plan.id}/reports`, body);
    expect([status, problem.detail]).toEqual([503, expect.stringContaining('database')]);
    await report(ivo, plan, 1);
    expect((await ivo.get(`/plans/${plan.id}`)).pendingReports).toBe(1);
  },
);

test('an unexpected error is logged without the token, and shown without its details', async ({
  onTestFinished,
}) => {
  const log = captureLog(onTestFinished);
  const { services, ivo } = await startCompany();
  services.directories.at = () => {
    throw Object.assign(new Error('Broken inside'), { headers: { authorization: ivo.token } });
  };
  const { status, body } = await ivo.send('GET', `/plans?token=${ivo.token}`);
  expect(status).toBe(500);
  expect(JSON.stringify(body)).not.toContain('Broken inside');
  expect(log()).toContain('Broken inside');
  expect(log()).not.toContain(ivo.token);
});

test('an upload to a full disk gets 503, leaves no file, and works once there is room', async ({
  onTestFinished,
}) => {
  captureLog(onTestFinished);
  const { services, ivo } = await startCompany();
  const noRoom = (...args) =>
    args.at(-1)(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
  const writes = ['write', 'writev'].map((name) => vi.spyOn(fs, name).mockImplementation(noRoom));
  const { status, body } = await ivo
    .send('POST', ...(await uploadRequest()))
    .finally(() => writes.forEach((write) => write.mockRestore()));
  expect([status, body.detail]).toEqual([503, expect.stringContaining('disk is full')]);
  expect(fs.readdirSync(services.settings.attachmentsDir, { recursive: true })).toEqual([
    'incoming',
  ]);
  await upload(ivo);
});
