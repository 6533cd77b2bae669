import { announceTo, type OrgContext } from '../core/context.ts';
import { literal } from '../db/expressions.ts';
import type { ScoreRow } from '../db/tables.ts';
import { recordHistory } from '../plans/history.ts';
import { updatePlanRow } from '../plans/plan-store.ts';
import { announcePlan } from '../plans/visibility.ts';
import { dropTodos } from '../todos/todo-store.ts';

/** Makes a sent score final: by the member's reply now, or without one at its deadline. */
export async function finaliseScore(ctx: OrgContext, score: ScoreRow, reply: string | null) {
  const at = reply === null ? (score.finalAt ?? ctx.now) : ctx.now;
  const change = { status: 'final', reply, finalAt: at } as const;
  await ctx.db.updateTable('scores').set(change).where('id', '=', score.id).execute();
  await dropTodos(ctx, [score.id]);
  const plan = await updatePlanRow(ctx, score.planId, { status: 'scored', updatedAt: at });
  const actorId = reply === null ? null : score.memberId;
  await recordHistory(ctx, [{ kind: 'scored', plan, actorId, at }]);
  await announcePlan(ctx, plan);
  announceTo(ctx, [plan.scorerId]);
  return { ...score, ...change };
}

export async function finaliseDueScores(ctx: OrgContext): Promise<void> {
  const due = await ctx.db
    .selectFrom('scores')
    .selectAll()
    .where('orgId', '=', ctx.org.id)
    .where('status', '=', literal('sent'))
    .where('finalAt', '<=', ctx.now)
    .execute();
  for (const score of due) await finaliseScore(ctx, score, null);
}
