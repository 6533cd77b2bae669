import { dayNumber, isoInstant } from '@pacemark/domain/calendar';
import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import { amountScale, pointScale } from '@pacemark/domain/decimal';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import type { Ranking } from '@pacemark/domain/insights/ranking';
import { asRunning } from '@pacemark/domain/insights/running';
import { points } from '@pacemark/domain/insights/statistics';
import { daysLeftOf, reasonsFor } from '@pacemark/domain/insights/wording';
import { nameOf, type Context } from '../core/context.ts';
import { seenScoreOf } from './seen-plans.ts';
import type { Columns, Table } from './table.ts';

function describeWeakest({ weakest }: CountedPlan): PlanRow['weakest'] {
  if (!weakest) return null;
  const { name, unit, completed, target } = weakest.indicator;
  return {
    name,
    unit,
    completed: amountScale.fromScaled(completed),
    target: amountScale.fromScaled(target),
    progress: pointScale.fromScaled(weakest.progress),
  };
}

function describeScore(ctx: Context, plan: CountedPlan): PlanRow['score'] {
  const score = seenScoreOf(ctx, plan);
  return (
    score && {
      value: score.value,
      status: score.status,
      scorerId: score.leaderId,
      scorerName: nameOf(ctx, score.leaderId),
      selfScored: score.leaderId === plan.ownerId,
      finalAt: isoInstant(score.finalAt),
    }
  );
}

export function toPlanRow(ctx: Context, plan: CountedPlan): PlanRow {
  const running = asRunning(plan, dayNumber(ctx.today));
  return {
    id: plan.id,
    title: plan.title,
    ownerId: plan.ownerId,
    ownerName: nameOf(ctx, plan.ownerId),
    departmentId: plan.departmentId,
    departmentName: ctx.org.team(plan.departmentId).name,
    status: plan.status,
    startDate: plan.startDate,
    endDate: plan.endDate,
    progress: pointScale.fromScaled(plan.progress),
    expected: running && points(running.expected),
    gap: running && points(running.gap),
    pace: running && running.pace,
    forecast: running && points(running.forecast),
    ifApproved: pointScale.fromScaled(plan.ifApproved),
    pendingReports: plan.waiting.length,
    silent: running?.silent ?? false,
    quietDays: running && running.quietDays,
    daysLeft: running && daysLeftOf(running),
    weakest: running && describeWeakest(plan),
    reasons: running ? reasonsFor(running) : [],
    score: describeScore(ctx, plan),
    week: null,
  };
}

const PACE_WORDS = { done: 'Done', onTrack: 'On track', behind: 'Behind', atRisk: 'At risk' };
export const paceCell = ({ pace }: Pick<PlanRow, 'pace'>) => pace && PACE_WORDS[pace];

export const NAMING_COLUMNS: Columns<PlanRow> = {
  Plan: (row) => row.title,
  Owner: (row) => row.ownerName,
  Team: (row) => row.departmentName,
  Start: (row) => row.startDate,
  End: (row) => row.endDate,
};

export const RUNNING_COLUMNS: Columns<PlanRow> = {
  ...NAMING_COLUMNS,
  Progress: (row) => row.progress,
  'Even pace': (row) => row.expected,
  Gap: (row) => row.gap,
  Pace: paceCell,
  'At this pace': (row) => row.forecast,
  'If approved': (row) => row.ifApproved,
  'Reports waiting': (row) => row.pendingReports,
  Silent: (row) => row.silent,
  'Days without a report': (row) => row.quietDays,
  'Weakest indicator': (row) => row.weakest?.name,
};

export const RESULT_COLUMNS: Columns<PlanRow> = {
  ...NAMING_COLUMNS,
  Status: (row) => row.status,
  Progress: (row) => row.progress,
  'Reports waiting': (row) => row.pendingReports,
  Score: (row) => row.score?.value,
  'Score status': (row) => row.score?.status ?? 'unscored',
  Scorer: (row) => row.score?.scorerName,
  'Self-scored': (row) => row.score?.selfScored,
};

export const planTable = (
  ctx: Context,
  name: string,
  entries: Ranking<CountedPlan>,
  columns: Columns<PlanRow>,
): Table<CountedPlan, PlanRow> => ({
  name: `${name} ${ctx.today}`,
  entries,
  toRow: (plan) => toPlanRow(ctx, plan),
  columns,
});
