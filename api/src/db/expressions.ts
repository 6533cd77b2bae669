import { searchable } from '@pacemark/domain/search';
import { sql, type SqlBool } from 'kysely';

/** Whether a column of `searchable` text holds `query` as a literal substring. */
export function contains(column: string, query: string) {
  const pattern = `%${searchable(query).replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** A constant written into the statement: a partial index is not chosen for a parameter. */
export const literal = <const Value extends string | number>(value: Value) => sql.lit<Value>(value);
