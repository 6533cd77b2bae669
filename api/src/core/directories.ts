import { Directory, type Person } from '@pacemark/domain/directory';
import { LRUCache } from 'lru-cache';
import type { Db, Store } from '../db/store.ts';
import { fromJson } from '../db/tables.ts';

const { compare } = new Intl.Collator('en', { numeric: true });

export async function loadDirectory(db: Db, orgId: string): Promise<Directory> {
  const facts = await db
    .selectFrom('organisations')
    .select(['id', 'name', 'ownerId', 'timeZone', 'roleMatrix'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarUrl', 'departmentId', 'roles', 'active'])
    .where('orgId', '=', orgId)
    .$narrowType<{ departmentId: string }>()
    .execute();
  const teams = await db
    .selectFrom('departments')
    .select(['id', 'name', 'parentId', 'kind', 'leaderId'])
    .where('orgId', '=', orgId)
    .execute();

  const people = users.map((user): Person => ({
    ...user,
    roles: fromJson(user.roles),
    active: user.active === 1,
  }));
  people.sort((a, b) => compare(a.displayName, b.displayName) || compare(a.id, b.id));
  teams.sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id));
  return new Directory(facts, fromJson(facts.roleMatrix), people, teams);
}

/**
 * Keeps each organisation's directory in memory. Every request reads the current version from
 * the database, so a kept directory is never used once any server has changed it.
 */
export class Directories {
  private readonly store: Store;
  private readonly kept = new LRUCache<string, { version: string; directory: Directory }>({
    max: 200,
  });
  private readonly loading = new Map<string, Promise<Directory>>();

  constructor(store: Store) {
    this.store = store;
  }

  /** For a read. Requests that arrive together share one load. */
  async at(orgId: string, version: string): Promise<Directory> {
    const kept = this.kept.get(orgId);
    if (kept?.version === version) return kept.directory;
    let loading = this.loading.get(version);
    if (!loading) {
      loading = this.store
        .snapshot((db) => loadDirectory(db, orgId))
        .finally(() => this.loading.delete(version));
      this.loading.set(version, loading);
    }
    return loading.then((directory) => this.keep(version, directory));
  }

  /** For a transaction, which must not wait on another connection. */
  async within(transaction: Db, orgId: string, version: string): Promise<Directory> {
    const kept = this.kept.get(orgId);
    if (kept?.version === version) return kept.directory;
    return this.keep(version, await loadDirectory(transaction, orgId));
  }

  private keep(version: string, directory: Directory): Directory {
    this.kept.set(directory.id, { version, directory });
    return directory;
  }
}
