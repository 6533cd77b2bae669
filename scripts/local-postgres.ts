import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findPostgres } from './programs.ts';

const NOBODY = 65534;

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. Unless `durable`, it skips fsync to save time. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  // Directly under /tmp, which an unprivileged user can always reach.
  const folder = await mkdtemp('/tmp/pacemark-postgres-');
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const exec = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { cwd: folder, ...user });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 ${durable ? '' : '-F'}`;
  const start = () => exec('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, 'start');
  const stop = () => exec('pg_ctl', '-w', '-m', 'fast', 'stop');
  await exec('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  async function remove(): Promise<void> {
    await stop();
    await rm(folder, { recursive: true, force: true });
  }
  return {
    /** Append `/` and a database's name. */
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    stop,
    remove,
    [Symbol.asyncDispose]: remove,
  };
}
