import type { Kysely } from 'kysely';
import type { DialectName } from '../store.ts';
import { createCore } from './001-core.ts';
import { createRevisions } from './002-revisions.ts';

/** Run in order of name. One that has been released is never edited. */
export const migrations: Record<
  string,
  (db: Kysely<unknown>, dialect: DialectName) => Promise<void>
> = {
  '001-core': createCore,
  '002-revisions': createRevisions,
};
