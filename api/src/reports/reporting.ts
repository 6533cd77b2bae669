import { laterDate } from '@pacemark/domain/calendar';
import type { ReportInput } from '@pacemark/domain/contract/reports';
import { amountScale } from '@pacemark/domain/decimal';
import { limits } from '@pacemark/domain/limits';
import { requirePlanAction } from '@pacemark/domain/plan-rules';
import { invalid, wrongState } from '@pacemark/domain/refusal';
import { attach } from '../attachments/attachment-store.ts';
import type { Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { PlanRow, ReportRow } from '../db/tables.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';
import { openTodos } from '../todos/todo-store.ts';
import { countReport } from './counting.ts';

async function checkRoom({ db }: Context, report: ReportRow): Promise<void> {
  const indicator = await db
    .selectFrom('planIndicators')
    .select((eb) => [
      'completed',
      'pending',
      eb
        .selectFrom('reports')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('reports.planId', '=', report.planId)
        .as('reportsOnPlan'),
    ])
    .where('id', '=', report.planIndicatorId)
    .where('planId', '=', report.planId)
    .executeTakeFirst();
  if (!indicator) throw invalid('planIndicatorId', 'Choose one of this plan’s indicators.');
  if ((indicator.reportsOnPlan ?? 0) >= limits.reportsPerPlan) {
    throw wrongState(`A plan takes at most ${limits.reportsPerPlan} reports.`);
  }
  const total = indicator.completed + indicator.pending + report.amount;
  if (total >= amountScale.toScaled(limits.indicatorTotal)) {
    throw invalid('amount', 'An indicator’s reports must sum to less than 8 trillion.');
  }
}

export async function createReport(
  ctx: Context,
  planId: string,
  input: ReportInput,
): Promise<{ plan: PlanRow; report: ReportRow }> {
  const plan = await loadVisiblePlan(ctx, planId);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'report');
  const report: ReportRow = {
    id: newId(),
    planId,
    planIndicatorId: input.planIndicatorId,
    reporterId: ctx.viewer.id,
    amount: amountScale.toScaled(input.amount),
    note: input.note ?? '',
    status: 'pending',
    reviewerId: null,
    reason: null,
    createdAt: ctx.now,
    decidedAt: null,
  };
  await checkRoom(ctx, report);
  await ctx.db.insertInto('reports').values(report).execute();
  for (const id of input.attachmentIds ?? []) {
    await attach(ctx, id, { ownerRef: report.id, planId }, 'attachmentIds');
  }
  await countReport(ctx, report, null, { quietSince: laterDate(plan.quietSince ?? '', ctx.today) });
  // The reporter owns the plan, so the report goes wherever the plan's decisions go.
  await openTodos(ctx, 'reportApproval', report.id, [plan.approverId], planId);
  await announcePlan(ctx, plan);
  return { plan, report };
}
