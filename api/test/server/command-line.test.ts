import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { buildServerBundle } from '../../../scripts/build-server.ts';
import { freePort } from '../../../scripts/local-postgres.ts';
import { ROOT } from '../../../scripts/run.ts';
import { spawnPacemark } from '../../../scripts/server-process.ts';
import { describeAddresses } from '../../src/cli/addresses.ts';
import { migrate, NewerDatabase } from '../../src/db/migrate.ts';
import { openSqlite } from '../../src/db/sqlite.ts';
import { approve, foundOrganisation, report } from '../support/company.ts';
import { dialect, newStore } from '../support/database.ts';
import { newFolder, ownActivePlan, runServer } from './support.ts';

const entry = [join(ROOT, manifest.bin.pacemark)];
const pacemark = (args: string[], env = {}) => spawnPacemark(args, { entry, env }).ended;

async function expectOneLine(args: string[], message: string, env = {}) {
  const { code, stderr } = await pacemark(args, env);
  // In a checkout the web app may not have been built, which draws a warning of its own.
  const lines = stderr
    .trimEnd()
    .split('\n')
    .filter((line) => !line.includes('dist/web'));
  expect(lines).toEqual([expect.stringContaining(message)]);
  expect(stderr).not.toContain('secret');
  expect(code).toBe(1);
}

async function markAsNewer({ db }) {
  await sql`insert into kysely_migration values ('999-future', '2100-01-01T00:00:00.000Z')`.execute(
    db,
  );
}

async function everyRow(folder: string) {
  await using db = openSqlite(join(folder, 'pacemark.db')).db;
  const tables = await db.introspection.getTables();
  const rows = tables.map(async ({ name }) => [
    name,
    await db.selectFrom(name).selectAll().execute(),
  ]);
  return Object.fromEntries(await Promise.all(rows));
}

test('a database from a newer release is refused', async () => {
  const store = await newStore();
  await markAsNewer(store);
  await expect(migrate(store)).rejects.toThrow(NewerDatabase);
});

describe.runIf(dialect === 'sqlite')('the bundled command', () => {
  test.beforeAll(buildServerBundle);

  test('gives its version, and names a variable for every flag', async () => {
    const [version, help] = await Promise.all([
      pacemark(['--version']),
      pacemark(['serve', '--help']),
    ]);
    expect(version.stdout.trim()).toBe(manifest.version);
    const flags = help.stdout.split(/^ {2}(?=--)/m).slice(1);
    expect(flags.length).toBeGreaterThan(5);
    for (const flag of flags) expect(flag).toMatch(/env:\s+(PACEMARK_\w+|SMTP_URL)/);
  });

  test('says in one line why it cannot start', async () => {
    const folder = await newFolder();
    await writeFile(join(folder, 'file'), '');
    await mkdir(join(folder, 'junk'));
    await writeFile(join(folder, 'junk/pacemark.db'), 'x'.repeat(5000));
    const taken = createServer().listen(0, '127.0.0.1');
    await once(taken, 'listening');
    onTestFinished(() => void taken.close());
    const serve = (data: string, ...flags: string[]) => [
      'serve',
      '--host',
      '127.0.0.1',
      '--data',
      join(folder, data),
      ...flags,
    ];
    const nobody = `postgres://me:secret@127.0.0.1:${await freePort()}/pacemark`;
    await Promise.all([
      expectOneLine(serve('a', '--port', String(taken.address().port)), 'the port is taken'),
      expectOneLine(serve('b'), 'must be a number', { PACEMARK_PORT: 'eighty' }),
      expectOneLine(serve('file/c'), 'Cannot write to the folder'),
      expectOneLine(serve('junk'), 'file is not a database'),
      expectOneLine(serve('d', '--database-url', 'me:secret@host'), 'must be a URL such as'),
      expectOneLine(serve('e', '--database-url', nobody), 'Cannot use the PostgreSQL database'),
      expectOneLine(['backup', join(folder, 'f')], 'pg_dump', { PACEMARK_DATABASE_URL: nobody }),
      expectOneLine(['restore', folder, '--data', join(folder, 'g')], 'holds no Pacemark database'),
    ]);
  });

  test('leaves a newer release’s database byte for byte as it was', async () => {
    const folder = await newFolder();
    const file = join(folder, 'pacemark.db');
    const store = openSqlite(file);
    await migrate(store);
    await markAsNewer(store);
    await store.db.destroy();
    const before = await readFile(file);
    await expectOneLine(['serve', '--host', '127.0.0.1', '--data', folder], 'from a newer release');
    expect((await readFile(file)).equals(before)).toBe(true);
  });

  test('mails codes through an SMTP server, and reads settings from the environment', async () => {
    const mails = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
      async onData(stream, { envelope }, done) {
        mails.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const data = await newFolder();
    const env = {
      SMTP_URL: `smtp://me:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      PACEMARK_DATA: data,
      PACEMARK_MAIL_FROM: 'plans@acme.example',
      PACEMARK_STAND_IN: 'false',
      PACEMARK_DATABASE_URL: '',
      PACEMARK_TRUST_PROXY: '127.0.0.1',
    };
    const { anonymous, stop } = await runServer([], { entry, env });
    expect((await anonymous.get('/server')).codesGoTo).toBe('mail');

    const email = 'ivo@acme.example';
    await anonymous.post('/auth/code', { email }, { 'x-forwarded-for': '192.0.2.9, 192.0.2.1' });
    expect(mails).toEqual([
      { to: email, text: expect.stringContaining('From: plans@acme.example') },
    ]);
    const [, code] = /code is (\d{6})/.exec(mails[0].text);
    await anonymous.post('/auth/verify', { email, code });

    await new Promise((resolve) => smtp.close(resolve));
    expect(await anonymous.status('POST', '/auth/code', { email })).toBe(503);
    const ended = await stop();
    expect(ended.code).toBe(0);
    expect(ended.stdout).not.toContain(code);
    expect((await everyRow(data)).signInCodes[0].clientAddress).toBe('192.0.2.1');
  });

  test('backs up a server under load, and restores equal data', async () => {
    const folder = await newFolder();
    const [live, busy, quiet, fromBusy, fromQuiet] = ['a', 'b', 'c', 'd', 'e'].map((name) =>
      join(folder, name),
    );
    const server = await runServer(['--data', live], { entry });
    const { owner } = await foundOrganisation(server);
    const plan = await ownActivePlan(owner, [[1000, 100]]);
    const form = new FormData();
    form.set('file', new Blob(['Signed contract']), 'contract.txt');
    const file = await owner.post('/attachments', form);
    const approved = [];
    const work = async () => {
      const { id } = await report(owner, plan, 1);
      await approve(owner, id);
      approved.push(id);
    };
    await work();

    const approvedBefore = [...approved];
    let backup;
    void pacemark(['backup', busy, '--data', live]).then((ended) => (backup = ended));
    while (!backup) await Promise.all([work(), work()]);
    expect(backup.code).toBe(0);
    await pacemark(['backup', quiet, '--data', live]);
    await server.stop();
    await Promise.all([
      pacemark(['restore', busy, '--data', fromBusy]),
      pacemark(['restore', quiet, '--data', fromQuiet]),
      expectOneLine(['restore', busy, '--data', live], 'is not empty'),
    ]);
    expect(await everyRow(fromQuiet)).toEqual(await everyRow(live));

    const kept = (await everyRow(fromBusy)).reports.filter(({ status }) => status === 'approved');
    expect(kept.map(({ id }) => id)).toEqual(expect.arrayContaining(approvedBefore));
    const restored = (await runServer(['--data', fromBusy], { entry })).as(owner);
    expect((await restored.get(`/plans/${plan.id}`)).progress).toBe(kept.length / 10);
    expect(await restored.get(file.url)).toBe('Signed contract');
  });

  test('names an address for phones only when they can reach it', () => {
    const at = (address: string) => describeAddresses({ address, port: 4700, family: 'IPv4' });
    expect(at('127.0.0.1')).toEqual(['Pacemark is running at http://localhost:4700/app/']);
    expect(at('192.0.2.1')).toEqual(['Pacemark is running at http://192.0.2.1:4700/app/']);
    expect(at('0.0.0.0')[0]).toBe('Pacemark is running at http://localhost:4700/app/');
  });
});
