import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';
import type { DialectName } from './store.ts';
import type { Json } from './tables.ts';

/** A subquery's rows as one column, so that a record and its parts take one statement. */
export function nested<Tables, From extends keyof Tables, Row>(
  dialect: DialectName,
  rows: SelectQueryBuilder<Tables, From, Row>,
): RawBuilder<Json<Row[]>> {
  return sql`cast(${{ postgres, sqlite }[dialect].jsonArrayFrom(rows)} as text)`;
}
