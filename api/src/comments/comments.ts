import { isoInstant } from '@pacemark/domain/calendar';
import type { Comment } from '@pacemark/domain/contract/comments';
import type { Likes } from '@pacemark/domain/contract/feed';
import type { InputOf } from '@pacemark/domain/contract/index';
import { unknown } from '@pacemark/domain/refusal';
import { actorOf, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import type { Tables } from '../db/tables.ts';
import { postToFeed } from '../feed/feed-store.ts';
import { findEvent, loadLikes, setLike } from '../feed/likes.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';

const toComment = (ctx: Context, row: Tables['comments'], likes: Likes): Comment => ({
  id: row.id,
  refId: row.planId,
  authorId: row.authorId,
  text: row.text,
  createdAt: isoInstant(row.createdAt),
  author: actorOf(ctx, row.authorId),
  likes,
});

/** A plan has one thread, which each event about the plan also leads to. */
const planOfThread = async (ctx: Context, refId: string) =>
  loadVisiblePlan(ctx, (await findEvent(ctx, refId))?.planId ?? refId);

export async function listComments(
  ctx: Context,
  { refId, first, cursor, limit }: InputOf<'GET /comments'>['query'],
) {
  const plan = await planOfThread(ctx, refId);
  const isOldestFirst = first === 'oldest';
  let comments = ctx.db.selectFrom('comments').selectAll().where('planId', '=', plan.id);
  if (cursor) comments = comments.where('id', isOldestFirst ? '>' : '<', cursor);
  const rows = await comments
    .orderBy('id', isOldestFirst ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageFrom(rows, limit);
  const ids = page.items.map((row) => row.id);
  const likesOf = await loadLikes(ctx, ids);
  return mapPage(page, (row) => toComment(ctx, row, likesOf(row.id)));
}

export async function addComment(ctx: Context, refId: string, text: string): Promise<Comment> {
  const plan = await planOfThread(ctx, refId);
  const authorId = ctx.viewer.id;
  const row = { id: newId(), planId: plan.id, authorId, text, createdAt: ctx.now };
  await ctx.db.insertInto('comments').values(row).execute();
  await ctx.db
    .updateTable('plans')
    .set((eb) => ({ commentCount: eb('commentCount', '+', 1) }))
    .where('id', '=', plan.id)
    .execute();
  await postToFeed(ctx, {
    verb: 'commented',
    planId: plan.id,
    actorId: authorId,
    subjectId: row.id,
  });
  await announcePlan(ctx, plan);
  return toComment(ctx, row, {});
}

export async function likeComment(ctx: Context, id: string, liked: boolean) {
  const comment = await ctx.db
    .selectFrom('comments')
    .select('planId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!comment) throw unknown('comment');
  return setLike(ctx, { targetId: id, planId: comment.planId, isNews: true }, liked);
}
