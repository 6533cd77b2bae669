import { notSignedIn } from '@pacemark/domain/refusal';
import type { Context, OrgContext } from './context.ts';
import { settleOrganisation } from './deadlines.ts';
import type { Services } from './services.ts';
import { enterOrganisation, transact } from './transaction.ts';
import { dateAt } from './zoned-time.ts';

export interface MemberRef {
  userId: string;
  orgId: string;
}

function asMember(ctx: OrgContext, userId: string): Context {
  const viewer = ctx.org.person(userId);
  if (!viewer.active) throw notSignedIn();
  return { ...ctx, viewer };
}

/** The context for a read. Whatever has fallen due is done first. */
export async function readAsMember(
  services: Services,
  member: MemberRef & { directoryVersion: string; nextDueAt: number | null },
): Promise<Context> {
  const now = services.clock.now();
  if (member.nextDueAt !== null && member.nextDueAt <= now) {
    await settleOrganisation(services, member.orgId);
  }
  const org = await services.directories.at(member.orgId, member.directoryVersion);
  const today = dateAt(org.timeZone, now);
  return asMember({ services, db: services.store.db, changes: [], now, org, today }, member.userId);
}

/**
 * Runs one use case as one transaction. Give the `planId` when it writes to that plan's records
 * alone; without it the whole organisation is locked, which is always safe.
 */
export async function writeAsMember<Result>(
  services: Services,
  { userId, orgId, planId }: MemberRef & { planId?: string | undefined },
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const done = await transact(services, async (base) => {
      const ctx = await enterOrganisation(base, orgId, planId);
      return ctx.hasDueWork ? null : { result: await work(asMember(ctx, userId)) };
    });
    if (done) return done.result;
    // In a transaction of its own, so that it stands even if the use case is refused.
    await settleOrganisation(services, orgId);
  }
}
