import { dateOfDay } from '../calendar.ts';
import type { TrendWeek } from '../contract/insights-trends.ts';
import { divideRounded } from '../decimal.ts';
import { expectedOf } from '../pace.ts';
import { mondayOf, weekOfDay, type CountedPlan, type Run } from './counted-plan.ts';
import { elapsedOn } from './running.ts';
import { points } from './statistics.ts';

/** A plan's progress and owner just after something happened to it. */
export interface Step {
  day: number;
  progress: number;
  ownerId: string;
}

/** Folds a plan's history, oldest first, into what it stood at as each week ended. */
export function runOf(
  days: Pick<Run, 'firstDay' | 'lastDay' | 'closedDay'>,
  steps: readonly Step[],
): Run {
  const firstWeek = weekOfDay(days.firstDay);
  const lastWeek = days.lastDay === null ? Infinity : weekOfDay(days.lastDay);
  const weekly = [0];
  const formerOwners = [];
  let ownerId = steps[0]?.ownerId ?? '';
  for (const step of steps) {
    const week = Math.max(weekOfDay(step.day), firstWeek);
    if (step.ownerId !== ownerId) formerOwners.push({ ownerId, untilWeek: week });
    ownerId = step.ownerId;
    if (week > lastWeek) continue;
    while (weekly.length <= week - firstWeek) weekly.push(weekly.at(-1) ?? 0);
    weekly.fill(step.progress, week - firstWeek);
  }
  const { firstDay, lastDay, closedDay } = days;
  return { firstDay, lastDay, closedDay, weekly, formerOwners };
}

export interface WeekValue {
  plan: CountedPlan;
  progress: number;
  expected: number;
  gap: number;
  /** Since the week before; `null` if it did not count then. */
  change: number | null;
}

const ownerIn = (plan: CountedPlan, run: Run, week: number) =>
  run.formerOwners.find(({ untilWeek }) => week < untilWeek)?.ownerId ?? plan.ownerId;

interface Window {
  firstWeek: number;
  lastWeek: number;
  today: number;
  /** Keeps the weeks that ended with this person as the owner. */
  ownerId?: string | undefined;
}

/** Visits each week of the window in which a plan counts. The one place that says which do. */
function visitWeeks(
  plans: readonly CountedPlan[],
  { firstWeek, lastWeek, today, ownerId }: Window,
  visit: (week: number, value: WeekValue) => void,
): void {
  for (const plan of plans) {
    const { run } = plan;
    if (!run || run.firstDay > today) continue;
    const began = weekOfDay(run.firstDay);
    const last = Math.min(lastWeek, weekOfDay(Math.min(run.lastDay ?? today, today)));
    const latestDay = Math.min(run.closedDay ?? today, today);
    let before: number | null = null;
    for (let week = Math.max(began, firstWeek - 1); week <= last; week++) {
      const counts = ownerId === undefined || ownerIn(plan, run, week) === ownerId;
      const progress = run.weekly[Math.min(week - began, run.weekly.length - 1)] ?? 0;
      if (counts && week >= firstWeek) {
        const expected = expectedOf(elapsedOn(plan, Math.min(mondayOf(week + 1), latestDay)));
        const change = before === null ? null : progress - before;
        visit(week, { plan, progress, expected, gap: progress - expected, change });
      }
      before = counts ? progress : null;
    }
  }
}

export function valuesInWeek(
  plans: readonly CountedPlan[],
  { week, today, ownerId }: { week: number } & Pick<Window, 'today' | 'ownerId'>,
): WeekValue[] {
  const values: WeekValue[] = [];
  const window = { firstWeek: week, lastWeek: week, today, ownerId };
  visitWeeks(plans, window, (_week, value) => values.push(value));
  return values;
}

const SUMS = ['plans', 'progress', 'expected', 'continuing', 'change'] as const;
type WeekSums = Record<(typeof SUMS)[number], number>;

const mean = (sum: number, count: number) => (count === 0 ? null : divideRounded(sum, count));

/** Weekly sums over plans for the latest weeks, and for the one before, to compare the oldest with. */
export class TrendTally {
  private readonly window: Window;
  private readonly sums: WeekSums[];

  constructor(weeks: number, today: number, ownerId?: string) {
    const lastWeek = weekOfDay(today);
    this.window = { firstWeek: lastWeek - weeks, lastWeek, today, ownerId };
    this.sums = [];
    while (this.sums.length <= weeks) {
      this.sums.push({ plans: 0, progress: 0, expected: 0, continuing: 0, change: 0 });
    }
  }

  addPlans(plans: readonly CountedPlan[]): this {
    visitWeeks(plans, this.window, (week, { progress, expected, change }) => {
      const sums = this.sums[week - this.window.firstWeek] as WeekSums;
      sums.plans += 1;
      sums.progress += progress;
      sums.expected += expected;
      if (change === null) return;
      sums.continuing += 1;
      sums.change += change;
    });
    return this;
  }

  /** `other` covers the same weeks. */
  addTally(other: TrendTally): void {
    this.sums.forEach((sums, index) => {
      for (const name of SUMS) sums[name] += other.sums[index]?.[name] ?? 0;
    });
  }

  averages(): (number | null)[] {
    return this.sums.slice(1).map((sums) => points(mean(sums.progress, sums.plans)));
  }

  weeks(): TrendWeek[] {
    return this.sums.slice(1).map((sums, index) => {
      const before = this.sums[index] as WeekSums;
      const average = mean(sums.progress, sums.plans);
      const averageBefore = mean(before.progress, before.plans);
      const work = mean(sums.change, sums.continuing);
      const isSplit = work !== null && average !== null && averageBefore !== null;
      return {
        weekStart: dateOfDay(mondayOf(this.window.firstWeek + index + 1)),
        plans: sums.plans,
        average: points(average),
        expected: points(mean(sums.expected, sums.plans)),
        work: points(work),
        mix: isSplit ? points(average - averageBefore - work) : null,
      };
    });
  }
}
