import { sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { migrations } from './migrations/index.ts';
import type { Store } from './store.ts';

export class NewerDatabase extends Error {
  constructor() {
    super(
      'This database is from a newer release of Pacemark, and was left as it is. Upgrade Pacemark to use it.',
    );
  }
}

export function requireKnownMigrations(applied: { name: string }[]): void {
  if (applied.some(({ name }) => !(name in migrations))) throw new NewerDatabase();
}

export const APPLIED_MIGRATIONS = `select name from ${DEFAULT_MIGRATION_TABLE}`;

/** All or nothing, and under a lock, so that servers which start together take turns. */
export async function migrate({ db, dialect }: Store): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (on: Parameters<typeof up>[0]) => up(on, dialect) }] as const,
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const applied = sql.raw<{ name: string }>(APPLIED_MIGRATIONS).execute(db);
  requireKnownMigrations((await applied.catch(() => null))?.rows ?? []);
  throw error instanceof Error ? error : new Error('The migration failed.');
}
