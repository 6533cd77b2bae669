import { isoInstant } from '@pacemark/domain/calendar';
import type { PlanEvent, PlanEventKind } from '@pacemark/domain/contract/plans';
import { pointScale } from '@pacemark/domain/decimal';
import { nameOf, type OrgContext } from '../core/context.ts';
import { dateAt } from '../core/zoned-time.ts';
import { inBatches } from '../db/batches.ts';
import { flag, type PlanEventRow, type PlanRow } from '../db/tables.ts';

export interface Happening {
  kind: PlanEventKind;
  /** The plan as it is just after. */
  plan: Pick<PlanRow, 'id' | 'ownerId' | 'status' | 'progress'>;
  actorId: string | null;
  /** Now, unless a deadline did it earlier. */
  at?: number;
  reportId?: string;
  reason?: string;
  selfApproved?: boolean;
}

/** The only writer of the append-only history. */
export async function recordHistory(ctx: OrgContext, happenings: Happening[]): Promise<void> {
  const rows = happenings.map(
    ({ kind, plan, actorId, at, reportId, reason, selfApproved }): PlanEventRow => ({
      planId: plan.id,
      at: at ?? ctx.now,
      kind,
      actorId,
      ownerId: plan.ownerId,
      reportId: reportId ?? null,
      reason: reason ?? null,
      selfApproved: flag(selfApproved ?? false),
      status: plan.status,
      progress: plan.progress,
    }),
  );
  await inBatches(rows, (batch) => ctx.db.insertInto('planEvents').values(batch).execute());
}

export async function loadHistory(ctx: OrgContext, planId: string): Promise<PlanEvent[]> {
  const rows = await ctx.db
    .selectFrom('planEvents')
    .selectAll()
    .where('planId', '=', planId)
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({
    kind: row.kind,
    at: isoInstant(row.at),
    date: dateAt(ctx.org.timeZone, row.at),
    actorId: row.actorId,
    actorName: row.actorId && nameOf(ctx, row.actorId),
    reportId: row.reportId,
    reason: row.reason,
    selfApproved: row.selfApproved === 1,
    status: row.status,
    progress: pointScale.fromScaled(row.progress),
  }));
}

/** Only the history knows who held the plan when each of these reports was approved. */
export async function selfApprovedAmong(ctx: OrgContext, planId: string, reportIds: string[]) {
  if (reportIds.length === 0) return [];
  const events = await ctx.db
    .selectFrom('planEvents')
    .select('reportId')
    .where('planId', '=', planId)
    .where('selfApproved', '=', 1)
    .where('reportId', 'in', reportIds)
    .execute();
  return events.map(({ reportId }) => reportId);
}
