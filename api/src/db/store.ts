import type { Kysely } from 'kysely';
import type { Tables } from './tables.ts';

export type Db = Kysely<Tables>;
export type DialectName = 'sqlite' | 'postgres';

/** A database, with the little that differs between the two kinds. */
export interface Store {
  db: Db;
  dialect: DialectName;
  /**
   * Holds `scope` until the transaction ends: alone or, when `part` is given, that part alone
   * while other transactions hold other parts.
   */
  lock(transaction: Db, scope: string, part?: string): Promise<void>;
  /** Settles once all of `work` is on disk, or none of it is. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs several reads against one moment's data. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
}
