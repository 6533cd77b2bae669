import { sql, type Kysely } from 'kysely';
import type { DialectName } from '../store.ts';
import { columnTypes } from './column-types.ts';

export async function createRevisions(db: Kysely<unknown>, dialect: DialectName): Promise<void> {
  const { id } = columnTypes[dialect];
  const statements = [
    `create table "teamRevisions" ("teamId" ${id} primary key, revision bigint not null)`,
    `create table "planRevisions" (
      "planId" ${id} primary key, "teamId" ${id} not null, revision bigint not null)`,
    `create index revisions_by_team on "planRevisions" ("teamId", revision)`,
    `create index handovers_by_holder on handovers ("holderId")`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
