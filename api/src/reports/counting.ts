import { progressOf } from '@pacemark/domain/progress';
import type { OrgContext } from '../core/context.ts';
import type { PlanRow, ReportRow } from '../db/tables.ts';
import { loadIndicators, updatePlanRow } from '../plans/plan-store.ts';

/**
 * Counts a report under its present status instead of `was`, and works out the plan's progress
 * again. The sums are integers and the plan is locked, so they always equal its reports.
 */
export async function countReport(
  ctx: OrgContext,
  { planId, planIndicatorId, amount, status }: ReportRow,
  was: ReportRow['status'] | null,
  alsoChange: Partial<PlanRow> = {},
): Promise<PlanRow> {
  const gained = (kind: ReportRow['status']) => Number(status === kind) - Number(was === kind);
  await ctx.db
    .updateTable('planIndicators')
    .set((eb) => ({
      completed: eb('completed', '+', amount * gained('approved')),
      approvedBatches: eb('approvedBatches', '+', gained('approved')),
      pending: eb('pending', '+', amount * gained('pending')),
    }))
    .where('id', '=', planIndicatorId)
    .execute();
  const progress = progressOf(await loadIndicators(ctx, [planId]));
  return updatePlanRow(ctx, planId, {
    progress,
    pendingReports: (eb) => eb('pendingReports', '+', gained('pending')),
    ...alsoChange,
  });
}
