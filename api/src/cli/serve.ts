import { constants } from 'node:fs';
import { access, mkdir, mkdtempDisposable } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { STAND_IN_CODE } from '@pacemark/domain/contract/server';
import { consoleCodeSender, mailCodeSender } from '../auth/code-sender.ts';
import { startHousekeeping } from '../core/housekeeping.ts';
import { Relay } from '../core/relay.ts';
import { createServices } from '../core/services.ts';
import { migrate } from '../db/migrate.ts';
import { openPostgres } from '../db/postgres.ts';
import { openSqlite } from '../db/sqlite.ts';
import type { Store } from '../db/store.ts';
import { logFailure } from '../http/problems.ts';
import { buildServer } from '../http/server.ts';
import { seedDemo } from '../sample/demo.ts';
import { ALL_INTERFACES, describeAddresses, LOOPBACK } from './addresses.ts';
import { attachmentsIn, databaseIn, PRIVATE_FOLDER } from './data-folder.ts';
import { tryTo } from './failure.ts';

export interface ServeOptions {
  port: number;
  host?: string;
  data: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  trustProxy?: string[];
  openSignup?: boolean;
  standIn?: boolean;
  demo?: boolean;
}

/** The package's bundle lies as deep as this file, in api/dist/cli, so the path holds for both. */
const WEB_ROOT = join(import.meta.dirname, '../../../app/dist/web');
/** Within the 15 seconds that the app waits. */
const QUERY_TIMEOUT_MS = 12_000;

async function openFile(file: string): Promise<Store> {
  const store = openSqlite(file);
  await migrate(store);
  return store;
}

async function openShared(url: string): Promise<Store> {
  // A migration may take as long as it needs.
  const patient = openPostgres(url);
  await migrate(patient).finally(() => patient.db.destroy());
  return openPostgres(url, { queryTimeoutMs: QUERY_TIMEOUT_MS });
}

async function prepareFolder(folder: string): Promise<void> {
  await mkdir(attachmentsIn(folder), PRIVATE_FOLDER);
  await access(attachmentsIn(folder), constants.W_OK);
}

function whereCodesGo({ standIn, smtpUrl }: ServeOptions): string[] {
  if (standIn)
    return [`This is a stand-in: any address signs in with ${STAND_IN_CODE}, and nothing is kept.`];
  return smtpUrl ? [] : ['Sign-in codes are printed here. Set SMTP_URL to have them mailed.'];
}

export async function serve(options: ServeOptions): Promise<void> {
  const { standIn = false, openSignup = false, smtpUrl, trustProxy, port } = options;
  const databaseUrl = standIn ? undefined : options.databaseUrl;
  const host = options.host ?? (standIn ? LOOPBACK : ALL_INTERFACES);
  // Undone in reverse, whether the server stops or fails to start.
  await using running = new AsyncDisposableStack();

  const folder = standIn
    ? running.use(await mkdtempDisposable(join(tmpdir(), 'pacemark-'))).path
    : options.data;
  await tryTo(`write to the folder ${folder}`, () => prepareFolder(folder));
  const file = standIn ? ':memory:' : databaseIn(folder);
  const store = await (databaseUrl
    ? tryTo('use the PostgreSQL database', () => openShared(databaseUrl))
    : tryTo(`use ${file}`, () => openFile(file)));
  running.defer(() => store.db.destroy());

  const services = createServices(store, {
    standIn,
    openSignup,
    attachmentsDir: attachmentsIn(folder),
    codeSender: smtpUrl ? mailCodeSender(smtpUrl, options.mailFrom) : consoleCodeSender,
    sampleAccounts: [],
  });
  if (options.demo) services.settings.sampleAccounts = await seedDemo(services);

  const app = await buildServer(services, { webRoot: WEB_ROOT, trustProxy });
  const onError = (error: unknown) => logFailure(app.log, error);
  if (databaseUrl) {
    const relay = new Relay(databaseUrl, services.changes, onError);
    running.defer(() => relay.stop());
    await tryTo('listen to the PostgreSQL database', () => relay.start());
  }
  running.defer(startHousekeeping(services, onError));
  running.defer(() => app.close());

  const stopAsked = new Promise((resolve) => {
    // Not `once`: under `npm start`, Ctrl-C arrives twice.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  await tryTo(`listen on ${host}:${port}`, () => app.listen({ port, host }));
  const addresses = describeAddresses(app.server.address() as AddressInfo);
  console.log([...addresses, ...whereCodesGo(options)].join('\n'));
  await stopAsked;
}
