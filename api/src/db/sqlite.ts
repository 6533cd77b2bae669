import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { withGroupCommit } from './group-commit.ts';
import type { Store } from './store.ts';
import type { Tables } from './tables.ts';

/** Takes the write lock up front, so that a transaction never fails halfway for want of it. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** SQLite does roll back schema changes, so a migration cut short leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function withStatementCache(database: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, Database.Statement>({
    max: 1000,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Store {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Each checkpoint waits for the disk twice more, so they are made seldom: every 16 MB.
  connection.pragma('wal_autocheckpoint = 4000');
  // Keeps what undoes a savepoint off the disk.
  connection.pragma('temp_store = MEMORY');
  const database = withStatementCache(connection);
  const dialect = new (class extends SqliteDialect {
    override createDriver = () => new ImmediateDriver({ database });
    override createAdapter = () => new TransactionalAdapter();
  })({ database });
  const db = new Kysely<Tables>({ dialect });
  return {
    db,
    dialect: 'sqlite',
    // One transaction runs at a time, so each already holds everything.
    lock: () => Promise.resolve(),
    transaction: withGroupCommit(db),
    snapshot: (read) => db.transaction().setAccessMode('read only').execute(read),
  };
}
