import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import { migrate } from '../../src/db/migrate.ts';
import { openPostgres } from '../../src/db/postgres.ts';
import { openSqlite } from '../../src/db/sqlite.ts';

export const dialect = process.env.TEST_DIALECT;

async function administer(statement: string) {
  const admin = new pg.Client(`${inject('postgresUrl')}/postgres`);
  await admin.connect();
  await admin.query(statement);
  await admin.end();
}

/** The URL of a new PostgreSQL database, dropped when the test ends. `template0` is an empty one. */
export async function newPostgresUrl(template = 'migrated') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template} strategy file_copy`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return `${inject('postgresUrl')}/${name}`;
}

/** An empty, migrated database of this run's kind, closed when the test ends. */
export async function newStore() {
  const store =
    dialect === 'postgres' ? openPostgres(await newPostgresUrl()) : openSqlite(':memory:');
  if (dialect === 'sqlite') await migrate(store);
  onTestFinished(() => store.db.destroy());
  return store;
}
