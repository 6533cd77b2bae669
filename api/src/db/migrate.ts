import { Migrator } from 'kysely/migration';
import { migrations } from './migrations/index.ts';
import type { Store } from './store.ts';

export async function migrate({ db, dialect }: Store): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (on: Parameters<typeof up>[0]) => up(on, dialect) }] as const,
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('The migration failed.');
}
