import { dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import type { Trend, TrendWeek } from '@pacemark/domain/contract/insights-trends';
import { pointScale } from '@pacemark/domain/decimal';
import { weekOfDay, type CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { runningByGap } from '@pacemark/domain/insights/drill-down';
import { runningAmong, tallyOf, worstGapFirst } from '@pacemark/domain/insights/running';
import { points } from '@pacemark/domain/insights/statistics';
import { allOf, provisionalOf, trendTallyOf } from '@pacemark/domain/insights/team-plans';
import { TrendTally, valuesInWeek, type WeekValue } from '@pacemark/domain/insights/trend';

import { nameOf, type Context } from '../core/context.ts';
import { NAMING_COLUMNS, planTable, RUNNING_COLUMNS, toPlanRow } from './plan-rows.ts';
import { plansOfPerson, plansUnder } from './seen-plans.ts';
import { answerWith, toCsv, type Columns } from './table.ts';

/** Whose trend it is: a team's or, with an `ownerId`, one person's. */
interface Subject {
  name: string;
  ownerId?: string;
  /** Those that count in any week. */
  plans: () => readonly CountedPlan[];
  /** At least those that are active now. */
  activePlans: () => readonly CountedPlan[];
  weeks: (count: number) => TrendWeek[];
}

export async function teamSubject(ctx: Context, id: string): Promise<Subject> {
  const team = ctx.org.team(id);
  const seen = await plansUnder(ctx, team);
  return {
    name: team.name,
    plans: () => allOf(seen),
    activePlans: () => provisionalOf(seen),
    weeks: (count) => trendTallyOf(seen, count, dayNumber(ctx.today)).weeks(),
  };
}

export async function personSubject(ctx: Context, ownerId: string): Promise<Subject> {
  const plans = await plansOfPerson(ctx, ownerId);
  return {
    name: nameOf(ctx, ownerId),
    ownerId,
    plans: () => plans,
    activePlans: () => plans.filter((plan) => plan.ownerId === ownerId),
    weeks: (count) => new TrendTally(count, dayNumber(ctx.today), ownerId).addPlans(plans).weeks(),
  };
}

const TREND_COLUMNS: Columns<TrendWeek> = {
  'Week of': (week) => week.weekStart,
  Plans: (week) => week.plans,
  Average: (week) => week.average,
  'Even pace': (week) => week.expected,
  Work: (week) => week.work,
  Mix: (week) => week.mix,
};

const WEEK_COLUMNS: Columns<PlanRow> = {
  ...NAMING_COLUMNS,
  'Progress that week': (row) => row.week?.progress,
  'Even pace that week': (row) => row.week?.expected,
  Change: (row) => row.week?.change,
};

function describeTrend(ctx: Context, subject: Subject, weeks: number): Trend {
  const today = dayNumber(ctx.today);
  const items = subject.weeks(weeks);
  const now = tallyOf(runningAmong(subject.activePlans(), today)).standing();
  // Every running plan counts in the current week, so the rest of that week's have closed.
  return { items, closedThisWeek: Math.max((items.at(-1)?.plans ?? 0) - now.running, 0), now };
}

const exportTrend = (ctx: Context, subject: Subject, weeks: number) =>
  toCsv({
    name: `${subject.name} trend ${ctx.today}`,
    entries: subject.weeks(weeks),
    toRow: (week) => week,
    columns: TREND_COLUMNS,
  });

export async function teamTrend(
  ctx: Context,
  { params, query: { weeks, format, overlay } }: InputOf<'GET /departments/:id/trend'>,
) {
  const subject = await teamSubject(ctx, params.id);
  if (format === 'csv') return exportTrend(ctx, subject, weeks);
  const overlays = [];
  for (const id of new Set(overlay?.split(','))) {
    const other = await teamSubject(ctx, id);
    overlays.push({ id, name: other.name, items: other.weeks(weeks) });
  }
  return { ...describeTrend(ctx, subject, weeks), overlays };
}

export async function personTrend(
  ctx: Context,
  { params, query: { weeks, format } }: InputOf<'GET /users/:id/trend'>,
) {
  const subject = await personSubject(ctx, params.id);
  return (format === 'csv' ? exportTrend : describeTrend)(ctx, subject, weeks);
}

export function listWeekPlans(
  ctx: Context,
  subject: Subject,
  query: InputOf<'GET /departments/:id/trend/plans'>['query'],
) {
  if (query.week === undefined) {
    const plans = runningByGap(subject.activePlans(), dayNumber(ctx.today));
    return answerWith(planTable(ctx, `${subject.name} plans`, plans, RUNNING_COLUMNS), query);
  }
  const values = valuesInWeek(subject.plans(), {
    week: weekOfDay(dayNumber(query.week)),
    today: dayNumber(ctx.today),
    ownerId: subject.ownerId,
  });
  const entries = worstGapFirst(values);
  const toRow = ({ plan, progress, expected, change }: WeekValue): PlanRow => ({
    ...toPlanRow(ctx, plan),
    week: {
      progress: pointScale.fromScaled(progress),
      expected: pointScale.fromScaled(expected),
      change: points(change),
    },
  });
  const name = `${subject.name} week of ${query.week}`;
  return answerWith({ name, entries, toRow, columns: WEEK_COLUMNS }, query);
}
