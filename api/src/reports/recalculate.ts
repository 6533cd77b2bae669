import { sumOf } from '@pacemark/domain/decimal';
import { progressOf } from '@pacemark/domain/progress';
import type { OrgContext } from '../core/context.ts';
import type { PlanRow } from '../db/tables.ts';
import { loadIndicators, updatePlanRow } from '../plans/plan-store.ts';

/** Sums a plan's indicators and progress afresh from its reports, so that they cannot drift. */
export async function recalculatePlan(
  ctx: OrgContext,
  plan: PlanRow,
  alsoChange: Partial<PlanRow> = {},
): Promise<PlanRow> {
  const totals = await ctx.db
    .selectFrom('reports')
    .select(({ fn }) => [
      'planIndicatorId',
      'status',
      fn.sum<number>('amount').as('amount'),
      fn.countAll<number>().as('count'),
    ])
    .where('planId', '=', plan.id)
    .where('status', '!=', 'rejected')
    .groupBy(['planIndicatorId', 'status'])
    .execute();

  const indicators = await loadIndicators(ctx, [plan.id]);
  for (const indicator of indicators) {
    const totalOf = (status: string) =>
      totals.find((total) => total.planIndicatorId === indicator.id && total.status === status);
    const sums = {
      completed: totalOf('approved')?.amount ?? 0,
      approvedBatches: totalOf('approved')?.count ?? 0,
      pending: totalOf('pending')?.amount ?? 0,
    };
    if (sums.completed === indicator.completed && sums.pending === indicator.pending) continue;
    Object.assign(indicator, sums);
    await ctx.db.updateTable('planIndicators').set(sums).where('id', '=', indicator.id).execute();
  }

  const pendingReports = sumOf(totals, ({ status, count }) => (status === 'pending' ? count : 0));
  return updatePlanRow(ctx, plan, {
    progress: progressOf(indicators),
    pendingReports,
    ...alsoChange,
  });
}
