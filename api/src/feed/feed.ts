import { isoInstant } from '@pacemark/domain/calendar';
import type { FeedEvent } from '@pacemark/domain/contract/feed';
import type { Page, PageQuery } from '@pacemark/domain/contract/fields';
import { amountScale } from '@pacemark/domain/decimal';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import { literal } from '../db/expressions.ts';
import { sharingOf } from '../plans/editing.ts';
import { visibleToViewer } from '../plans/visibility.ts';
import { likeTargetOf, loadLikes } from './likes.ts';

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
    .leftJoin('feedEvents as liked', 'liked.id', 'event.subjectId')
    .select(['event.id', 'event.actorId', 'event.verb', 'event.planId', 'event.createdAt'])
    .select(['event.subjectId', 'liked.verb as likedVerb'])
    .select(['title', 'ownerId', 'visibility', 'visibleDeptIds', 'visibleUserIds', 'commentCount'])
    .select(['reporterId', 'amount', 'indicator.name', 'unit', 'comments.text'])
    .where('event.orgId', '=', ctx.org.id)
    .where(visibleToViewer(ctx));
  if (cursor) events = events.where('event.id', '<', cursor);
  const rows = await events
    .orderBy('event.id', 'desc')
    // With a parameter here, PostgreSQL plans these joins anew on every request.
    .limit(literal(limit + 1))
    .execute();
  const page = pageFrom(rows, limit);
  const likesOf = await loadLikes(ctx, page.items.map(likeTargetOf));

  return mapPage(page, (row) => {
    const { visibility, visibleDeptIds: deptIds, visibleUserIds: userIds } = sharingOf(ctx, row);
    return {
      id: row.id,
      orgId: ctx.org.id,
      actorId: row.actorId,
      verb: row.verb,
      refId: row.planId,
      audience: visibility === 'all' ? 'all' : { deptIds, userIds },
      likes: likesOf(likeTargetOf(row)),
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
      liked: row.verb === 'liked' ? (row.likedVerb ?? 'commented') : null,
    };
  });
}
