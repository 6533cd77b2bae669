import type { Likes } from '@pacemark/domain/contract/feed';
import { unknown } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import type { FeedEventRow } from '../db/tables.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';
import { postToFeed, removeFromFeed } from './feed-store.ts';

/** A comment and its event share their likes, so the feed and the thread agree. */
export const likeTargetOf = (event: Pick<FeedEventRow, 'id' | 'verb' | 'subjectId'>) =>
  event.verb === 'commented' && event.subjectId ? event.subjectId : event.id;

/** Reads the likes of several targets at once, and gives the way to look each up. */
export async function loadLikes({ db }: Context, targetIds: string[]) {
  const likes = db.selectFrom('likes').select(['targetId', 'userId']);
  const rows = targetIds.length > 0 ? await likes.where('targetId', 'in', targetIds).execute() : [];
  const byTarget = Map.groupBy(rows, (row) => row.targetId);
  return (targetId: string): Likes =>
    Object.fromEntries(byTarget.get(targetId)?.map(({ userId }) => [userId, true]) ?? []);
}

interface Likeable {
  targetId: string;
  planId: string;
  /** Whether the feed tells of a like on it. */
  isNews: boolean;
}

export async function setLike(
  ctx: Context,
  { targetId, planId, isNews }: Likeable,
  liked: boolean,
) {
  const plan = await loadVisiblePlan(ctx, planId);
  const userId = ctx.viewer.id;
  const before = (await loadLikes(ctx, [targetId]))(targetId);
  if (liked === userId in before) return { likes: before };

  const likes = { ...before };
  if (liked) {
    likes[userId] = true;
    await ctx.db.insertInto('likes').values({ targetId, userId, planId }).execute();
    if (isNews)
      await postToFeed(ctx, { verb: 'liked', planId, actorId: userId, subjectId: targetId });
  } else {
    delete likes[userId];
    await ctx.db
      .deleteFrom('likes')
      .where('targetId', '=', targetId)
      .where('userId', '=', userId)
      .execute();
    await removeFromFeed(ctx, planId, targetId, userId);
  }
  await announcePlan(ctx, plan);
  return { likes };
}

export const findEvent = ({ db, org }: Context, id: string) =>
  db
    .selectFrom('feedEvents')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', org.id)
    .executeTakeFirst();

export async function likeEvent(ctx: Context, id: string, liked: boolean) {
  const event = await findEvent(ctx, id);
  if (!event) throw unknown('event');
  const { planId, verb } = event;
  return setLike(ctx, { targetId: likeTargetOf(event), planId, isNews: verb !== 'liked' }, liked);
}
