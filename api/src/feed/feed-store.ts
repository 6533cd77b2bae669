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

/** Removes the events about something that has been undone. */
export async function removeFromFeed({ db }: OrgContext, planId: string, subjectId: string) {
  await db
    .deleteFrom('feedEvents')
    .where('planId', '=', planId)
    .where('subjectId', '=', subjectId)
    .execute();
}
