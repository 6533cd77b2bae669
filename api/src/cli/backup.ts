import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import Database from 'better-sqlite3';
import { APPLIED_MIGRATIONS, requireKnownMigrations } from '../db/migrate.ts';
import { attachmentsIn, databaseIn, PRIVATE_FOLDER } from './data-folder.ts';
import { Failure, tryTo } from './failure.ts';

async function flush(path: string): Promise<void> {
  await using file = await open(path, 'r+');
  await file.sync();
}

/** Files never change, so one that is already there is right. */
async function copyNewFiles(from: string, to: string): Promise<void> {
  await mkdir(to, PRIVATE_FOLDER);
  if (!existsSync(from)) return;
  for (const entry of await readdir(from, { recursive: true, withFileTypes: true })) {
    const source = join(entry.parentPath, entry.name);
    const target = join(to, relative(from, source));
    if (!entry.isFile() || existsSync(target)) continue;
    await mkdir(dirname(target), PRIVATE_FOLDER);
    try {
      await copyFile(source, target, constants.COPYFILE_FICLONE);
      await flush(target);
    } catch (error) {
      // The running server may have removed it since it was listed.
      if (existsSync(source)) throw error;
    }
  }
}

function openSound(folder: string): Database.Database {
  const database = new Database(databaseIn(folder), { readonly: true });
  requireKnownMigrations(database.prepare<[], { name: string }>(APPLIED_MIGRATIONS).all());
  if (database.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
  return database;
}

/** Copies one moment's database, and every file that it names, into a new or empty folder. */
async function copyData(from: string, to: string): Promise<void> {
  if (!existsSync(databaseIn(from))) throw new Failure(`${from} holds no Pacemark database.`);
  const database = await tryTo(`read ${databaseIn(from)}`, () => openSound(from));
  await tryTo(`write to ${to}`, async () => {
    await mkdir(to, PRIVATE_FOLDER);
    if ((await readdir(to)).length > 0) {
      throw new Failure(`${to} is not empty. Give a new or empty folder.`);
    }
    // Before, for files that are removed meanwhile; after, for those that are added.
    await copyNewFiles(attachmentsIn(from), attachmentsIn(to));
    const partial = `${databaseIn(to)}.partial`;
    database.prepare('vacuum into ?').run(partial);
    await copyNewFiles(attachmentsIn(from), attachmentsIn(to));
    // Named last, so that a copy cut short never passes for a whole one.
    await flush(partial);
    await rename(partial, databaseIn(to));
  }).finally(() => database.close());
}

export interface DataOptions {
  data: string;
  databaseUrl?: string;
}

function requireSqlite({ databaseUrl }: DataOptions): void {
  if (!databaseUrl) return;
  throw new Failure('For PostgreSQL, use pg_dump and pg_restore, and copy the attachments folder.');
}

export async function backup(folder: string, options: DataOptions): Promise<void> {
  requireSqlite(options);
  await copyData(options.data, folder);
  console.log(`Backed up ${options.data} to ${folder}.`);
}

export async function restore(folder: string, options: DataOptions): Promise<void> {
  requireSqlite(options);
  await copyData(folder, options.data);
  console.log(`Restored ${folder} to ${options.data}.`);
}
