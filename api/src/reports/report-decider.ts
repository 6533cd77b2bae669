import type { PlanEventKind } from '@pacemark/domain/contract/plans';
import { amountScale, pointScale } from '@pacemark/domain/decimal';
import { progressWith } from '@pacemark/domain/progress';
import { notAllowed, unknown, wrongState } from '@pacemark/domain/refusal';
import { approverOf } from '@pacemark/domain/routing';
import { attachmentsOf } from '../attachments/attachment-store.ts';
import { actorOf, type Context } from '../core/context.ts';
import type { PlanRow, ReportRow } from '../db/tables.ts';
import { postToFeed, removeFromFeed } from '../feed/feed-store.ts';
import { recordHistory } from '../plans/history.ts';
import { pacingOf } from '../plans/plan-list.ts';
import { changePlan, loadIndicators } from '../plans/plan-store.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';
import { isScoreSent } from '../scores/score-store.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { countReport } from './counting.ts';

async function decide(
  ctx: Context,
  reportId: string,
  kind: PlanEventKind,
  change: Pick<ReportRow, 'status'> & { reason?: string; decidedAt?: number },
) {
  const actorId = ctx.viewer.id;
  const was = kind === 'reportTakenBack' ? 'approved' : 'pending';
  const report = await ctx.db
    .updateTable('reports')
    .set({ ...change, reviewerId: actorId })
    .where('id', '=', reportId)
    .where('status', '=', was)
    .returningAll()
    .executeTakeFirstOrThrow();
  const plan = await countReport(ctx, report, was);
  const selfApproved =
    change.status === 'approved' && [report.reporterId, plan.ownerId].includes(actorId);
  await recordHistory(ctx, [
    { kind, plan, actorId, reportId, reason: change.reason, selfApproved },
  ]);
  // A former owner's report can have a reviewer who saw the plan for that report alone.
  await (actorId === plan.approverId ? announcePlan(ctx, plan) : changePlan(ctx, plan, {}));
  return { planId: plan.id, progress: pointScale.fromScaled(plan.progress) };
}

export const reportDecider: TodoDecider<'reportApproval'> = {
  async describe(ctx, refIds) {
    const reports = await ctx.db
      .selectFrom('reports')
      .innerJoin('plans', 'plans.id', 'reports.planId')
      .select(['reports.id', 'planId', 'planIndicatorId', 'reporterId', 'amount', 'note'])
      .select(['title', 'plans.status', 'startDate', 'endDate', 'progress'])
      .where('reports.id', 'in', refIds)
      .execute();
    const planIds = reports.map((report) => report.planId);
    const indicatorsByPlan = Map.groupBy(await loadIndicators(ctx, planIds), (row) => row.planId);
    const attached = await attachmentsOf(ctx, reports);
    return reports.flatMap((report) => {
      const indicators = indicatorsByPlan.get(report.planId) ?? [];
      const reported = indicators.find(({ id }) => id === report.planIndicatorId);
      if (!reported) return [];
      const ifApproved = progressWith(indicators, (each) =>
        each === reported ? report.amount : 0,
      );
      const details = {
        planId: report.planId,
        planTitle: report.title,
        indicatorName: reported.name,
        unit: reported.unit,
        target: amountScale.fromScaled(reported.target),
        completed: amountScale.fromScaled(reported.completed),
        amount: amountScale.fromScaled(report.amount),
        note: report.note,
        attachments: attached(report),
        progress: pointScale.fromScaled(report.progress),
        ifApproved: pointScale.fromScaled(ifApproved),
        ...pacingOf(ctx, report),
      };
      return [{ refId: report.id, actor: actorOf(ctx, report.reporterId), details }];
    });
  },

  async approve(ctx, { refId }) {
    const change = { status: 'approved', decidedAt: ctx.now } as const;
    const { planId, progress } = await decide(ctx, refId, 'reportApproved', change);
    const actorId = ctx.viewer.id;
    await postToFeed(ctx, { verb: 'reportApproved', planId, actorId, subjectId: refId });
    return { progress };
  },

  async reject(ctx, { refId }, reason) {
    const change = { status: 'rejected', reason, decidedAt: ctx.now } as const;
    const { progress } = await decide(ctx, refId, 'reportRejected', change);
    return { progress };
  },
};

export const decidesReport = ({ org, viewer }: Context, plan: PlanRow, report: ReportRow) =>
  viewer.id === approverOf(org, plan, report.reporterId);

export async function takeBackApproval(ctx: Context, id: string, reason: string) {
  const report = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!report) throw unknown('report');
  const plan = await loadVisiblePlan(ctx, report.planId);
  if (!decidesReport(ctx, plan, report)) {
    throw notAllowed('Only whoever decides this plan’s reports can take an approval back.');
  }
  if (report.status !== 'approved') throw wrongState('This report is not approved.');
  if (await isScoreSent(ctx, plan)) {
    throw wrongState('This plan’s score has been sent, so its reports stand.');
  }
  await removeFromFeed(ctx, plan.id, id);
  const { progress } = await decide(ctx, id, 'reportTakenBack', { status: 'rejected', reason });
  return { progress };
}
