import { dateOfDay, dayNumber } from '@pacemark/domain/calendar';
import type { Directory } from '@pacemark/domain/directory';
import type { CountedIndicator, CountedPlan, Run } from '@pacemark/domain/insights/counted-plan';
import { indicatorGroupOf } from '@pacemark/domain/insights/indicators';
import { weakestOf } from '@pacemark/domain/insights/running';
import { runOf } from '@pacemark/domain/insights/trend';
import { progressWith } from '@pacemark/domain/progress';
import { dayAt, startOfDay } from '../core/zoned-time.ts';
import { fromJson } from '../db/tables.ts';
import type { RevisedPlan } from './revised-plans.ts';

const NONE: readonly never[] = [];
const orNone = <Item>(items: Item[]) => (items.length > 0 ? items : NONE);

function toRun(zone: string, row: RevisedPlan): Run | null {
  const { closedAt } = row;
  const beganAt = Math.max(row.approvedAt, startOfDay(zone, row.startDate));
  if (closedAt !== null && closedAt <= beganAt) return null;
  return runOf(
    {
      firstDay: dayAt(zone, beganAt),
      lastDay: closedAt === null ? null : dayAt(zone, closedAt - 1),
      closedDay: closedAt === null ? null : dayAt(zone, closedAt),
    },
    fromJson(row.steps).map(({ at, progress, ownerId }) => ({
      day: dayAt(zone, at),
      progress,
      ownerId,
    })),
  );
}

function toCountedIndicator(row: Omit<CountedIndicator, 'group'> & { id: string }) {
  const { libraryId, name, unit, target, weight, completed } = row;
  return { group: indicatorGroupOf(row), libraryId, name, unit, target, weight, completed };
}

export function toCountedPlan(org: Directory, row: RevisedPlan): CountedPlan {
  const { lastReportAt } = row;
  // Plans share the directory's own strings, which saves memory and makes look-ups quicker.
  const shared = (id: string) => (org.people.get(id) ?? org.teams.get(id))?.id ?? id;
  const indicators = fromJson(row.indicators);
  const counted = row.status === 'active' ? indicators.map(toCountedIndicator) : NONE;
  const [score] = fromJson(row.scores);
  const [startDay, endDay] = [dayNumber(row.startDate), dayNumber(row.endDate)];
  return {
    id: row.id,
    title: row.title,
    ownerId: shared(row.ownerId),
    departmentId: shared(row.departmentId),
    status: row.status,
    audience: row.isPublic ? 'all' : fromJson(row.audience).map((one) => shared(one.principalId)),
    startDate: dateOfDay(startDay),
    endDate: dateOfDay(endDay),
    startDay,
    days: endDay - startDay + 1,
    progress: row.progress,
    ifApproved:
      row.pendingReports > 0 ? progressWith(indicators, ({ pending }) => pending) : row.progress,
    run: toRun(org.timeZone, row),
    quietSinceDay: dayNumber(row.quietSince),
    lastReportDay: lastReportAt === null ? null : dayAt(org.timeZone, lastReportAt),
    indicators: counted,
    weakest: weakestOf(counted),
    waiting: orNone(
      fromJson(row.waiting).map(({ assigneeId, createdAt }) => ({
        reviewerId: shared(assigneeId),
        sentAt: createdAt,
      })),
    ),
    decisions: orNone(
      fromJson(row.decisions).map(({ actorId, createdAt, at }) => ({
        reviewerId: shared(actorId),
        sentAt: createdAt,
        decidedAt: at,
      })),
    ),
    score: score ? { ...score, leaderId: shared(score.leaderId) } : null,
    standing: null,
  };
}
