import { dateOfDay, DAY_MS, dayNumber, daysBetween } from '@pacemark/domain/calendar';
import type { CountedPlan, Run } from '@pacemark/domain/insights/counted-plan';
import { indicatorGroupOf } from '@pacemark/domain/insights/indicators';
import { runOf } from '@pacemark/domain/insights/trend';
import { progressWith } from '@pacemark/domain/progress';
import { startOfDay } from '../core/zoned-time.ts';
import type { Db } from '../db/store.ts';
import { OPEN } from '../todos/todo-store.ts';

const NONE: readonly never[] = [];

const byPlan = <Row extends { planId: string }>(rows: Row[]) =>
  Map.groupBy(rows, (row) => row.planId);

const selectPlans = (db: Db, ids: readonly string[]) =>
  db
    .selectFrom('plans')
    .select(['id', 'title', 'ownerId', 'departmentId', 'status', 'startDate', 'endDate'])
    .select(['progress', 'isPublic', 'approvedAt', 'closedAt', 'quietSince', 'pendingReports'])
    .select((eb) =>
      eb
        .selectFrom('reports')
        .select('createdAt')
        .whereRef('planId', '=', 'plans.id')
        .orderBy('reports.id', 'desc')
        .limit(1)
        .as('lastReportAt'),
    )
    .where('id', 'in', ids)
    .$narrowType<{ approvedAt: number; quietSince: string }>()
    .execute();
type Row = Awaited<ReturnType<typeof selectPlans>>[number];

async function selectParts(db: Db, ids: readonly string[], decidedAfter: number) {
  const steps = await db
    .selectFrom('planEvents')
    .select(['planId', 'at', 'progress', 'ownerId'])
    .where('planId', 'in', ids)
    .where('kind', 'in', ['approved', 'reportApproved', 'reportTakenBack', 'handedOver'])
    .orderBy('planId')
    .orderBy('seq')
    .execute();
  // From the history, since a take-back overwrites the report's own reviewer.
  const decisions = await db
    .selectFrom('planEvents')
    .innerJoin('reports', 'reports.id', 'planEvents.reportId')
    .select(['planEvents.planId', 'actorId', 'createdAt', 'at'])
    .where('planEvents.planId', 'in', (eb) =>
      eb
        .selectFrom('plans')
        .select('plans.id')
        .where('plans.id', 'in', ids)
        .where('updatedAt', '>', decidedAfter),
    )
    .where('kind', 'in', ['reportApproved', 'reportRejected'])
    .where('at', '>', decidedAfter)
    .$narrowType<{ actorId: string }>()
    .execute();
  const waiting = await db
    .selectFrom('todos')
    .select(['planId', 'assigneeId', 'createdAt'])
    .where('planId', 'in', ids)
    .where('done', '=', OPEN)
    .where('kind', '=', 'reportApproval')
    .$narrowType<{ planId: string }>()
    .execute();
  const indicators = await db
    .selectFrom('planIndicators')
    .innerJoin('plans', 'plans.id', 'planIndicators.planId')
    .selectAll('planIndicators')
    .where('plans.id', 'in', ids)
    .where((eb) => eb('status', '=', 'active').or('pendingReports', '>', 0))
    .orderBy('position')
    .execute();
  const scores = await db
    .selectFrom('scores')
    .select(['planId', 'value', 'status', 'leaderId', 'finalAt'])
    .where('planId', 'in', ids)
    .where('status', '!=', 'draft')
    .$narrowType<{ status: 'sent' | 'final'; finalAt: number }>()
    .execute();
  const audiences = await db
    .selectFrom('planAudience')
    .selectAll()
    .where('planId', 'in', ids)
    .execute();
  return {
    steps: byPlan(steps),
    decisions: byPlan(decisions),
    waiting: byPlan(waiting),
    indicators: byPlan(indicators),
    scores: byPlan(scores),
    audiences: byPlan(audiences),
  };
}
type Parts = Awaited<ReturnType<typeof selectParts>>;

const dayFinders = new Map<string, (instant: number) => number>();

/** `dateAt` as a day number. A history asks for the same few days very many times. */
function dayFinderFor(zone: string): (instant: number) => number {
  let dayAt = dayFinders.get(zone);
  if (!dayAt) {
    const starts = new Map<number, number>();
    const startOf = (day: number) => {
      let start = starts.get(day);
      if (start === undefined) starts.set(day, (start = startOfDay(zone, dateOfDay(day))));
      return start;
    };
    dayAt = (instant) => {
      const utcDay = Math.floor(instant / DAY_MS);
      if (instant < startOf(utcDay)) return utcDay - 1;
      return instant < startOf(utcDay + 1) ? utcDay : utcDay + 1;
    };
    dayFinders.set(zone, dayAt);
  }
  return dayAt;
}

function toRun(zone: string, row: Row, parts: Parts): Run | null {
  const dayAt = dayFinderFor(zone);
  const { closedAt } = row;
  const beganAt = Math.max(row.approvedAt, startOfDay(zone, row.startDate));
  if (closedAt !== null && closedAt <= beganAt) return null;
  return runOf(
    {
      firstDay: dayAt(beganAt),
      lastDay: closedAt === null ? null : dayAt(closedAt - 1),
      closedDay: closedAt === null ? null : dayAt(closedAt),
    },
    (parts.steps.get(row.id) ?? NONE).map(({ at, progress, ownerId }) => ({
      day: dayAt(at),
      progress,
      ownerId,
    })),
  );
}

function toCountedPlan(zone: string, row: Row, parts: Parts): CountedPlan {
  const { id, lastReportAt } = row;
  const indicators = parts.indicators.get(id) ?? NONE;
  const score = parts.scores.get(id)?.[0];
  return {
    id,
    title: row.title,
    ownerId: row.ownerId,
    departmentId: row.departmentId,
    status: row.status,
    audience: row.isPublic ? 'all' : (parts.audiences.get(id) ?? []).map((one) => one.principalId),
    startDate: row.startDate,
    endDate: row.endDate,
    startDay: dayNumber(row.startDate),
    days: daysBetween(row.startDate, row.endDate) + 1,
    progress: row.progress,
    ifApproved:
      row.pendingReports > 0 ? progressWith(indicators, ({ pending }) => pending) : row.progress,
    run: toRun(zone, row, parts),
    quietSinceDay: dayNumber(row.quietSince),
    lastReportDay: lastReportAt === null ? null : dayFinderFor(zone)(lastReportAt),
    indicators:
      row.status === 'active'
        ? indicators.map((indicator) => {
            const { libraryId, name, unit, target, weight, completed } = indicator;
            const group = indicatorGroupOf(indicator);
            return { group, libraryId, name, unit, target, weight, completed };
          })
        : NONE,
    waiting:
      parts.waiting
        .get(id)
        ?.map(({ assigneeId, createdAt }) => ({ reviewerId: assigneeId, sentAt: createdAt })) ??
      NONE,
    decisions:
      parts.decisions.get(id)?.map(({ actorId, createdAt, at }) => ({
        reviewerId: actorId,
        sentAt: createdAt,
        decidedAt: at,
      })) ?? NONE,
    score: score
      ? {
          value: score.value,
          status: score.status,
          leaderId: score.leaderId,
          finalAt: score.finalAt,
        }
      : null,
  };
}

/** Reads a few hundred approved plans at most, from their records and their history. */
export async function loadCountedPlans(
  db: Db,
  ids: readonly string[],
  { timeZone, decidedAfter }: { timeZone: string; decidedAfter: number },
): Promise<CountedPlan[]> {
  const rows = await selectPlans(db, ids);
  const parts = await selectParts(db, ids, decidedAfter);
  return rows.map((row) => toCountedPlan(timeZone, row, parts));
}
