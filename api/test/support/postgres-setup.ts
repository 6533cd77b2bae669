import pg from 'pg';
import { startPostgres } from '../../../scripts/local-postgres.ts';
import { migrate } from '../../src/db/migrate.ts';
import { openPostgres } from '../../src/db/postgres.ts';

/** Starts one PostgreSQL for the run, with a migrated database that each test copies. */
export default async function setup(project) {
  const postgres = await startPostgres();
  const admin = new pg.Client(`${postgres.url}/postgres`);
  await admin.connect();
  await admin.query('create database migrated');
  await admin.end();
  const store = openPostgres(`${postgres.url}/migrated`);
  await migrate(store);
  await store.db.destroy();
  project.provide('postgresUrl', postgres.url);
  return () => postgres.remove();
}
