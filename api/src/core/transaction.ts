import type { BaseContext, OrgContext } from './context.ts';
import { newId } from './ids.ts';
import type { Services } from './services.ts';
import { dateAt } from './zoned-time.ts';

export async function transact<Result>(
  services: Services,
  work: (ctx: BaseContext) => Promise<Result>,
): Promise<Result> {
  const changes: BaseContext['changes'] = [];
  const result = await services.store.transaction((db) =>
    work({ services, db, changes, now: services.clock.now() }),
  );
  if (changes.length > 0) services.changes.emit('committed', changes);
  return result;
}

/**
 * Locks an organisation for this transaction. With a `planId` only that plan is held alone, so
 * work on different plans runs side by side, and never beside a change of people or teams.
 */
export async function enterOrganisation(
  base: BaseContext,
  orgId: string,
  planId?: string,
): Promise<OrgContext & { hasDueWork: boolean }> {
  const { services, db } = base;
  await services.store.lock(db, orgId, planId);
  const { directoryVersion, nextDueAt } = await db
    .selectFrom('organisations')
    .select(['directoryVersion', 'nextDueAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const org = await services.directories.within(db, orgId, directoryVersion);
  // Read under the lock, so that a plan's history never runs backwards.
  const now = services.clock.now();
  const hasDueWork = nextDueAt !== null && nextDueAt <= now;
  return { ...base, now, org, today: dateAt(org.timeZone, now), hasDueWork };
}

/** Call after writing to people, teams or roles. It gives `ctx` the new directory. */
export async function reloadDirectory(ctx: OrgContext): Promise<void> {
  const directoryVersion = newId();
  const { db, org, services } = ctx;
  await db
    .updateTable('organisations')
    .set({ directoryVersion })
    .where('id', '=', org.id)
    .execute();
  ctx.org = await services.directories.within(db, org.id, directoryVersion);
  ctx.changes.push({ orgId: org.id, ids: [], audience: 'all', personal: [] });
}

/** Notes that a plan closes, or a score becomes final, at this instant. */
export async function expectDeadline({ db, org }: OrgContext, at: number): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ nextDueAt: at })
    .where('id', '=', org.id)
    .where((eb) => eb('nextDueAt', 'is', null).or('nextDueAt', '>', at))
    .execute();
}
