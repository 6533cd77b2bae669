import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnreachable } from './outage.ts';

const CONNECT_WITHIN_MS = 5000;
/** Frees the locks of a server that vanished in the middle of a transaction. */
const ABANDONED_AFTER_MS = 30_000;
/** Longer lists and batches vary too much to be worth preparing. */
const MOST_PREPARED_PARAMETERS = 64;
const MOST_PREPARED_STATEMENTS = 500;

// Every stored integer and sum is a safe JavaScript integer.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const connectionTo = (connectionString: string, queryTimeoutMs: number) =>
  ({
    connectionString,
    types,
    application_name: 'pacemark',
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    query_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: ABANDONED_AFTER_MS,
  }) satisfies pg.ClientConfig;

/** Prepares each statement once, and is never used again after its connection has failed. */
function wrap(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let failure: DatabaseUnreachable | undefined;
  // Unheard, this event would end the process.
  client.on('error', (error) => (failure ??= new DatabaseUnreachable(error)));

  function nameOf(text: string, values: unknown[]): string | undefined {
    if (values.length === 0 || values.length > MOST_PREPARED_PARAMETERS) return undefined;
    if (!names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  async function query(text: string, values: unknown[]) {
    if (failure) throw failure;
    try {
      return await client.query({ text, values, name: nameOf(text, values) });
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.severity !== 'FATAL') throw error;
      throw (failure ??= new DatabaseUnreachable(error));
    }
  }

  return {
    // Kysely's type also takes a cursor, which nothing here uses.
    query: query as unknown as PostgresPoolClient['query'],
    release: (destroy) =>
      client.release(destroy || failure !== undefined || names.size > MOST_PREPARED_STATEMENTS),
  };
}

export function openPool(connectionString: string, queryTimeoutMs: number): PostgresPool {
  const pool = new pg.Pool({
    ...connectionTo(connectionString, queryTimeoutMs),
    idleTimeoutMillis: 60_000,
  });
  // An idle connection that drops is replaced on the next query.
  pool.on('error', () => undefined);
  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnreachable(error);
      });
      const known = wrapped.get(client) ?? wrap(client);
      wrapped.set(client, known);
      return known;
    },
  };
}
