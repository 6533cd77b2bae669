import { isoInstant } from '@pacemark/domain/calendar';
import type { FeedEvent } from '@pacemark/domain/contract/feed';
import type { Page, PageQuery } from '@pacemark/domain/contract/fields';
import { amountScale } from '@pacemark/domain/decimal';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import { sharingOf } from '../plans/editing.ts';
import { visibleToViewer } from '../plans/visibility.ts';

/** For each target, the people who like it. */
export async function loadLikes({ db }: Context, targetIds: string[]) {
  const likes = new Map<string, Record<string, true>>();
  if (targetIds.length === 0) return likes;
  const rows = await db
    .selectFrom('likes')
    .select(['targetId', 'userId'])
    .where('targetId', 'in', targetIds)
    .execute();
  for (const [targetId, ofTarget] of Map.groupBy(rows, (row) => row.targetId)) {
    likes.set(targetId, Object.fromEntries(ofTarget.map(({ userId }) => [userId, true])));
  }
  return likes;
}

export async function listFeed(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedEvent>> {
  let events = ctx.db
    .selectFrom('feedEvents as event')
    .innerJoin('plans', 'plans.id', 'event.planId')
    .leftJoin('reports', 'reports.id', 'event.subjectId')
    .leftJoin('planIndicators as indicator', 'indicator.id', 'reports.planIndicatorId')
    .leftJoin('comments', 'comments.id', 'event.subjectId')
    .select(['event.id', 'actorId', 'verb', 'event.planId', 'event.createdAt'])
    .select(['title', 'ownerId', 'visibility', 'visibleDeptIds', 'visibleUserIds', 'commentCount'])
    .select(['reporterId', 'amount', 'indicator.name', 'unit', 'comments.text'])
    .where('event.orgId', '=', ctx.org.id)
    .where(visibleToViewer(ctx));
  if (cursor) events = events.where('event.id', '<', cursor);
  const rows = await events
    .orderBy('event.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageFrom(rows, limit);
  const eventIds = page.items.map((row) => row.id);
  const likes = await loadLikes(ctx, eventIds);

  return mapPage(page, (row) => {
    const { visibility, visibleDeptIds: deptIds, visibleUserIds: userIds } = sharingOf(ctx, row);
    return {
      id: row.id,
      orgId: ctx.org.id,
      actorId: row.actorId,
      verb: row.verb,
      refId: row.planId,
      audience: visibility === 'all' ? 'all' : { deptIds, userIds },
      likes: likes.get(row.id) ?? {},
      commentCount: row.commentCount,
      createdAt: isoInstant(row.createdAt),
      actor: actorOf(ctx, row.actorId),
      planTitle: row.title,
      ownerName: nameOf(ctx, row.ownerId),
      report:
        row.reporterId === null
          ? null
          : {
              reporterName: nameOf(ctx, row.reporterId),
              indicatorName: row.name ?? '',
              unit: row.unit ?? '',
              amount: amountScale.fromScaled(row.amount ?? 0),
            },
      comment: row.text,
    };
  });
}
