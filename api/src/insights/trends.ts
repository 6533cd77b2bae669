import { dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import type { Trend, TrendWeek } from '@pacemark/domain/contract/insights-trends';
import { pointScale } from '@pacemark/domain/decimal';
import { weekOfDay, type CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { runningAmong, tallyOf, worstGapFirst } from '@pacemark/domain/insights/running';
import { points } from '@pacemark/domain/insights/statistics';
import { TrendTally, valuesInWeek, type WeekValue } from '@pacemark/domain/insights/trend';
import { hasEnded } from '@pacemark/domain/plan-rules';
import { nameOf, type Context } from '../core/context.ts';
import { NAMING_COLUMNS, planTable, RUNNING_COLUMNS, toPlanRow } from './plan-rows.ts';
import { plansOfPerson, plansOfTeam } from './seen-plans.ts';
import { answerWith, toCsv, type Columns } from './table.ts';

/** Whose trend it is: a team's or, with an `ownerId`, one person's. */
interface Subject {
  name: string;
  plans: readonly CountedPlan[];
  ownerId?: string;
}

export async function teamSubject(ctx: Context, id: string): Promise<Subject> {
  const team = ctx.org.team(id);
  return { name: team.name, plans: await plansOfTeam(ctx, team) };
}

export async function personSubject(ctx: Context, id: string): Promise<Subject> {
  return { name: nameOf(ctx, id), plans: await plansOfPerson(ctx, id), ownerId: id };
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

const weeksOf = ({ today }: Context, { plans, ownerId }: Subject, weeks: number) =>
  new TrendTally(weeks, dayNumber(today), ownerId).addPlans(plans).weeks();

function runningNow({ today }: Context, { plans, ownerId }: Subject) {
  const owned = ownerId ? plans.filter((plan) => plan.ownerId === ownerId) : plans;
  return runningAmong(owned, dayNumber(today));
}

function describeTrend(ctx: Context, subject: Subject, weeks: number): Trend {
  const today = dayNumber(ctx.today);
  const ended = subject.plans.filter((plan) => hasEnded(plan.status));
  const thisWeek = { week: weekOfDay(today), today, ownerId: subject.ownerId };
  return {
    items: weeksOf(ctx, subject, weeks),
    closedThisWeek: valuesInWeek(ended, thisWeek).length,
    now: tallyOf(runningNow(ctx, subject)).standing(),
  };
}

const exportTrend = (ctx: Context, subject: Subject, weeks: number) =>
  toCsv({
    name: `${subject.name} trend ${ctx.today}`,
    entries: weeksOf(ctx, subject, weeks),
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
    overlays.push({ id, name: other.name, items: weeksOf(ctx, other, weeks) });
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
    const running = runningNow(ctx, subject).sort(worstGapFirst);
    const plans = running.map(({ plan }) => plan);
    return answerWith(planTable(ctx, `${subject.name} plans`, plans, RUNNING_COLUMNS), query);
  }
  const entries = valuesInWeek(subject.plans, {
    week: weekOfDay(dayNumber(query.week)),
    today: dayNumber(ctx.today),
    ownerId: subject.ownerId,
  }).sort(worstGapFirst);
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
