import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Store } from './store.ts';
import type { Tables } from './tables.ts';

// Every stored integer and sum is a safe JavaScript integer.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const keyOf = (name: string) => sql`hashtextextended(${name}, 0)`;

export function openPostgres(connectionString: string): Store {
  const pool = new pg.Pool({ connectionString, types });
  // An idle connection that drops is replaced on the next query.
  pool.on('error', () => undefined);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    dialect: 'postgres',
    async lock(transaction, scope, part) {
      const locks =
        part === undefined
          ? sql`pg_advisory_xact_lock(${keyOf(scope)})`
          : sql`pg_advisory_xact_lock_shared(${keyOf(scope)}),
                pg_advisory_xact_lock(${keyOf(`${scope}/${part}`)})`;
      await sql`select ${locks}`.execute(transaction);
    },
    snapshot: (read) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(read),
  };
}
