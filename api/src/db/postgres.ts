import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { openPool } from './postgres-pool.ts';
import type { Store } from './store.ts';
import type { Tables } from './tables.ts';

const LOCK_WHOLE = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';
const LOCK_PART = `select pg_advisory_xact_lock_shared(hashtextextended($1, 0)),
  pg_advisory_xact_lock(hashtextextended($2, 0))`;

/** A statement unanswered after `queryTimeoutMs` counts as a lost database; 0 waits for ever. */
export function openPostgres(connectionString: string, { queryTimeoutMs = 0 } = {}): Store {
  const pool = openPool(connectionString, queryTimeoutMs);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    dialect: 'postgres',
    async lock(transaction, scope, part) {
      await transaction.executeQuery(
        part === undefined
          ? CompiledQuery.raw(LOCK_WHOLE, [scope])
          : CompiledQuery.raw(LOCK_PART, [scope, `${scope}/${part}`]),
      );
    },
    transaction: (work) => db.transaction().execute(work),
    snapshot: (read) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(read),
  };
}
