import { seesScore } from '@pacemark/domain/audience';
import { HOUR_MS, isoInstant } from '@pacemark/domain/calendar';
import type { PageQuery } from '@pacemark/domain/contract/fields';
import { HOURS_TO_REPLY, type Score, type ScoreInput } from '@pacemark/domain/contract/scores';
import { requirePlanAction } from '@pacemark/domain/plan-rules';
import { notAllowed, unknown, wrongState } from '@pacemark/domain/refusal';
import { actorOf, announceTo, nameOf, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import { expectDeadline } from '../core/transaction.ts';
import { literal } from '../db/expressions.ts';
import type { ScoreRow } from '../db/tables.ts';
import { postToFeed } from '../feed/feed-store.ts';
import { LISTED_COLUMNS, toPlan } from '../plans/plan-list.ts';
import { markRevised } from '../plans/revisions.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { openTodos } from '../todos/todo-store.ts';
import { finaliseScore } from './finalising.ts';
import { findScore } from './score-store.ts';

export function toScore(ctx: Context, row: ScoreRow): Score {
  return {
    id: row.id,
    planId: row.planId,
    memberId: row.memberId,
    leaderId: row.leaderId,
    value: row.value,
    comment: row.comment,
    reply: row.reply,
    status: row.status,
    finalAt: row.finalAt === null ? null : isoInstant(row.finalAt),
    leaderName: nameOf(ctx, row.leaderId),
    selfScored: row.leaderId === row.memberId,
    canReply: row.status === 'sent' && row.memberId === ctx.viewer.id,
  };
}

export async function readScore(ctx: Context, planId: string): Promise<Score> {
  const plan = await loadVisiblePlan(ctx, planId);
  const score = await findScore(ctx, planId);
  if (score && seesScore(ctx.org, ctx.viewer, plan, score)) return toScore(ctx, score);
  // To those who may not see it, a draft is the same as no score.
  if (!score || score.status === 'draft') throw unknown('score');
  throw notAllowed('A score is seen only by the member and the leaders above them.');
}

export async function giveScore(ctx: Context, planId: string, input: ScoreInput): Promise<Score> {
  const plan = await loadVisiblePlan(ctx, planId);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'score');
  const earlier = await findScore(ctx, planId);
  if (earlier && earlier.status !== 'draft') throw wrongState('A sent score cannot be changed.');
  const sending = input.status === 'sent';
  if (sending && plan.pendingReports > 0) {
    throw wrongState('This plan still has reports waiting. They must be decided first.');
  }
  const score: ScoreRow = {
    id: earlier?.id ?? newId(),
    orgId: ctx.org.id,
    planId,
    memberId: plan.ownerId,
    leaderId: ctx.viewer.id,
    ...input,
    reply: null,
    finalAt: sending ? ctx.now + HOURS_TO_REPLY * HOUR_MS : null,
  };
  await ctx.db
    .insertInto('scores')
    .values(score)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(score))
    .execute();
  announceTo(ctx, [ctx.viewer.id]);
  if (score.finalAt !== null) {
    await openTodos(ctx, 'scoreReply', score.id, [score.memberId], planId);
    await postToFeed(ctx, { verb: 'scorePublished', planId, actorId: ctx.viewer.id });
    await announcePlan(ctx, plan);
    await markRevised(ctx, [plan]);
    await expectDeadline(ctx, score.finalAt);
  }
  return toScore(ctx, score);
}

export async function replyToScore(ctx: Context, planId: string, reply: string): Promise<Score> {
  const plan = await loadVisiblePlan(ctx, planId);
  if (plan.ownerId !== ctx.viewer.id) throw notAllowed('Only the member who was scored can reply.');
  const score = await findScore(ctx, planId);
  if (!score || score.status === 'draft') throw wrongState('No score has been sent yet.');
  if (score.status === 'final') throw wrongState('This score is already final.');
  return toScore(ctx, await finaliseScore(ctx, score, reply));
}

export async function listReadyToScore(ctx: Context, { cursor = '', limit }: PageQuery) {
  const rows = await ctx.db
    .selectFrom('plans')
    .leftJoin('scores', 'scores.planId', 'plans.id')
    .select([...LISTED_COLUMNS, 'pendingReports', 'scores.id as draftId'])
    .where('scorerId', '=', ctx.viewer.id)
    .where('plans.status', '=', literal('closed'))
    .where((eb) => eb('scores.id', 'is', null).or('scores.status', '=', 'draft'))
    .where('plans.id', '>', cursor)
    .orderBy('plans.id')
    .limit(limit + 1)
    .execute();
  return mapPage(pageFrom(rows, limit), (row) => ({
    ...toPlan(ctx, row),
    pendingReports: row.pendingReports,
    hasDraft: row.draftId !== null,
  }));
}

async function replyFromTodo(ctx: Context, planId: string | null, reply: string) {
  await replyToScore(ctx, planId ?? '', reply);
  return {};
}

export const scoreReplyDecider: TodoDecider<'scoreReply'> = {
  async describe(ctx, refIds) {
    const scores = await ctx.db
      .selectFrom('scores')
      .innerJoin('plans', 'plans.id', 'scores.planId')
      .select(['scores.id', 'planId', 'title', 'leaderId', 'value', 'comment', 'finalAt'])
      .where('scores.id', 'in', refIds)
      .$narrowType<{ finalAt: number }>()
      .execute();
    return scores.map(({ id, planId, title, leaderId, value, comment, finalAt }) => ({
      refId: id,
      actor: actorOf(ctx, leaderId),
      details: { planId, planTitle: title, value, comment, finalAt: isoInstant(finalAt) },
    }));
  },
  approve: (ctx, { planId }) => replyFromTodo(ctx, planId, 'Agreed'),
  reject: (ctx, { planId }, reason) => replyFromTodo(ctx, planId, reason),
};
