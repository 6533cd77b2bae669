import { isoInstant } from '@pacemark/domain/calendar';
import type { PageQuery } from '@pacemark/domain/contract/fields';
import type { Report } from '@pacemark/domain/contract/reports';
import { amountScale } from '@pacemark/domain/decimal';
import { attachmentsOf } from '../attachments/attachment-store.ts';
import { nameOf, type Context } from '../core/context.ts';
import { pageFrom } from '../core/paging.ts';
import type { PlanRow, ReportRow } from '../db/tables.ts';
import { selfApprovedAmong } from '../plans/history.ts';
import { loadVisiblePlan } from '../plans/visibility.ts';
import { isScoreSent } from '../scores/score-store.ts';
import { decidesReport } from './report-decider.ts';

export async function describeReports(ctx: Context, plan: PlanRow, rows: ReportRow[]) {
  const standsForGood = await isScoreSent(ctx, plan);
  const attached = await attachmentsOf(ctx, rows);
  const approvedIds = rows.filter(({ status }) => status === 'approved').map(({ id }) => id);
  const selfApprovedIds = await selfApprovedAmong(ctx, plan.id, approvedIds);
  return rows.map((row): Report => ({
    id: row.id,
    planIndicatorId: row.planIndicatorId,
    planId: row.planId,
    reporterId: row.reporterId,
    amount: amountScale.fromScaled(row.amount),
    note: row.note,
    attachmentIds: attached(row).map(({ id }) => id),
    attachments: attached(row),
    status: row.status,
    reviewerId: row.reviewerId,
    reason: row.reason,
    createdAt: isoInstant(row.createdAt),
    reporterName: nameOf(ctx, row.reporterId),
    reviewerName: row.reviewerId && nameOf(ctx, row.reviewerId),
    selfApproved: selfApprovedIds.includes(row.id),
    canTakeBack: row.status === 'approved' && !standsForGood && decidesReport(ctx, plan, row),
  }));
}

export async function listReports(ctx: Context, planId: string, { cursor, limit }: PageQuery) {
  const plan = await loadVisiblePlan(ctx, planId);
  let reports = ctx.db.selectFrom('reports').selectAll().where('planId', '=', planId);
  if (cursor) reports = reports.where('id', '<', cursor);
  const rows = await reports
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageFrom(rows, limit);
  return { items: await describeReports(ctx, plan, items), nextCursor };
}
