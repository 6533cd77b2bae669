import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { consoleCodeSender, mailCodeSender } from '../auth/code-sender.ts';
import { startHousekeeping } from '../core/housekeeping.ts';
import { createServices } from '../core/services.ts';
import { migrate } from '../db/migrate.ts';
import { openPostgres } from '../db/postgres.ts';
import { openSqlite } from '../db/sqlite.ts';
import { buildServer } from '../http/server.ts';
import { seedDemo } from '../sample/demo.ts';

export interface ServeOptions {
  port: number;
  host?: string;
  data: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  openSignup?: boolean;
  standIn?: boolean;
  demo?: boolean;
}

const WEB_ROOT = join(import.meta.dirname, '../../../app/dist/web');

export async function serve(options: ServeOptions): Promise<void> {
  const { standIn = false, openSignup = false, databaseUrl, smtpUrl } = options;
  const folder = standIn ? await mkdtemp(join(tmpdir(), 'pacemark-')) : options.data;
  const attachmentsDir = join(folder, 'attachments');
  await mkdir(attachmentsDir, { recursive: true, mode: 0o700 });
  const store =
    databaseUrl && !standIn
      ? openPostgres(databaseUrl)
      : openSqlite(standIn ? ':memory:' : join(folder, 'pacemark.db'));
  await migrate(store);

  const codeSender = smtpUrl ? mailCodeSender(smtpUrl, options.mailFrom) : consoleCodeSender;
  const settings = { standIn, openSignup, attachmentsDir, codeSender, sampleAccounts: [] };
  const services = createServices(store, settings);
  if (options.demo) services.settings.sampleAccounts = await seedDemo(services);

  const app = await buildServer(services, { webRoot: WEB_ROOT });
  const stopHousekeeping = startHousekeeping(services, (error) => app.log.error(error));
  await app.listen({ port: options.port, host: options.host ?? '127.0.0.1' });
  const { port } = app.server.address() as AddressInfo;
  console.log(`Pacemark is running at http://localhost:${port}/app/`);

  async function stop(): Promise<void> {
    stopHousekeeping();
    await app.close();
    await store.db.destroy();
    if (standIn) await rm(folder, { recursive: true, force: true });
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
}
