import type { PlanDetail, PlanIndicator } from '@pacemark/domain/contract/plans';
import { amountScale, pointScale, weightScale } from '@pacemark/domain/decimal';
import { elapsedIn, forecastOf, isRunning } from '@pacemark/domain/pace';
import { planActionsOf } from '@pacemark/domain/plan-rules';
import { progressOf, progressWith } from '@pacemark/domain/progress';
import { actorOf, type Context } from '../core/context.ts';
import type { PlanIndicatorRow, PlanRow } from '../db/tables.ts';
import { pendingHandoverOf } from '../handovers/handover-store.ts';
import { myOpenTodos } from '../todos/todo-store.ts';
import { loadHistory } from './history.ts';
import { pacingOf, toPlan } from './plan-list.ts';
import { loadIndicators } from './plan-store.ts';

const ifApproved = (indicators: PlanIndicatorRow[]) =>
  pointScale.fromScaled(progressWith(indicators, (indicator) => indicator.pending));

function toIndicator(ctx: Context, plan: PlanRow, row: PlanIndicatorRow): PlanIndicator {
  const progress = progressOf([row]);
  return {
    id: row.id,
    planId: row.planId,
    libraryId: row.libraryId,
    name: row.name,
    unit: row.unit,
    target: amountScale.fromScaled(row.target),
    weight: weightScale.fromScaled(row.weight),
    completed: amountScale.fromScaled(row.completed),
    approvedBatches: row.approvedBatches,
    pending: amountScale.fromScaled(row.pending),
    progress: pointScale.fromScaled(progress),
    ifApproved: ifApproved([row]),
    pace: pacingOf(ctx, { ...plan, progress }).pace,
  };
}

export async function describePlan(ctx: Context, plan: PlanRow): Promise<PlanDetail> {
  const { org, viewer, today } = ctx;
  const listed = toPlan(ctx, plan);
  const indicators = await loadIndicators(ctx, [plan.id]);
  const forecast = isRunning(plan, today) ? forecastOf(indicators, elapsedIn(plan, today)) : null;
  const todo =
    plan.status === 'pending'
      ? await myOpenTodos(ctx).select('id').where('refId', '=', plan.id).executeTakeFirst()
      : undefined;
  return {
    ...listed,
    indicators: indicators.map((row) => toIndicator(ctx, plan, row)),
    history: await loadHistory(ctx, plan.id),
    forecast: forecast === null ? null : pointScale.fromScaled(forecast),
    ifApproved: ifApproved(indicators),
    pendingReports: plan.pendingReports,
    commentCount: plan.commentCount,
    rejectionReason: plan.rejectionReason,
    approver: actorOf(ctx, plan.approverId),
    visibleDepts: listed.visibleDeptIds.map((id) => ({ id, name: org.team(id).name })),
    visibleUsers: listed.visibleUserIds.map((id) => actorOf(ctx, id)),
    pendingHandover: await pendingHandoverOf(ctx, plan.id),
    todoId: todo?.id ?? null,
    actions: planActionsOf(org, viewer, plan),
  };
}
