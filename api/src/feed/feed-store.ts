import type { OrgContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { FeedEventRow } from '../db/tables.ts';

/** An event has no audience of its own: it is seen by whoever sees its plan at the time. */
export async function postToFeed(
  { db, org, now }: OrgContext,
  event: Pick<FeedEventRow, 'verb' | 'planId' | 'actorId'> & { subjectId?: string },
): Promise<void> {
  await db
    .insertInto('feedEvents')
    .values({ id: newId(), orgId: org.id, createdAt: now, ...event })
    .execute();
}

/**
 * Removes the events about something that has been undone, with the likes that they were given.
 * With a `likerId`, only that person's like of it is undone.
 */
export async function removeFromFeed(
  ctx: OrgContext,
  planId: string,
  subjectId: string,
  likerId?: string,
): Promise<void> {
  let events = ctx.db
    .deleteFrom('feedEvents')
    .where('planId', '=', planId)
    .where('subjectId', '=', subjectId);
  if (likerId) events = events.where('actorId', '=', likerId).where('verb', '=', 'liked');
  for (const { id, verb } of await events.returning(['id', 'verb']).execute()) {
    await ctx.db.deleteFrom('likes').where('targetId', '=', id).execute();
    if (verb !== 'liked') await removeFromFeed(ctx, planId, id);
  }
}
