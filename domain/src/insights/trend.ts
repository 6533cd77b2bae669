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

interface WeekSums {
  plans: number;
  progress: number;
  expected: number;
  /** The plans that also counted the week before, and their change since. */
  continuing: number;
  change: number;
}

const mean = (sum: number, count: number) => (count === 0 ? null : divideRounded(sum, count));

/** Weekly sums over plans for the latest weeks, and for the one before, to compare the oldest with. */
export class TrendTally {
  private readonly window: Window;
  /** The current week first, and only as far back as has been needed. */
  private readonly sums: WeekSums[] = [];

  constructor(weeks: number, today: number, ownerId?: string) {
    const lastWeek = weekOfDay(today);
    this.window = { firstWeek: lastWeek - weeks, lastWeek, today, ownerId };
  }

  private sumsOf(week: number): WeekSums {
    const weeksAgo = this.window.lastWeek - week;
    while (this.sums.length <= weeksAgo) {
      this.sums.push({ plans: 0, progress: 0, expected: 0, continuing: 0, change: 0 });
    }
    return this.sums[weeksAgo] as WeekSums;
  }

  addPlans(plans: readonly CountedPlan[]): this {
    visitWeeks(plans, this.window, (week, { progress, expected, change }) => {
      const sums = this.sumsOf(week);
      sums.plans += 1;
      sums.progress += progress;
      sums.expected += expected;
      if (change === null) return;
      sums.continuing += 1;
      sums.change += change;
    });
    return this;
  }

  /** `other` is of the same day, and goes at least as far back. */
  addTally(other: TrendTally): void {
    const { firstWeek, lastWeek } = this.window;
    const oldest = Math.max(firstWeek, lastWeek - other.sums.length + 1);
    for (let week = lastWeek; week >= oldest; week--) {
      const sums = this.sumsOf(week);
      const added = other.sumsOf(week);
      sums.plans += added.plans;
      sums.progress += added.progress;
      sums.expected += added.expected;
      sums.continuing += added.continuing;
      sums.change += added.change;
    }
  }

  weeks(): TrendWeek[] {
    const { firstWeek, lastWeek } = this.window;
    return Array.from({ length: lastWeek - firstWeek }, (_, index) => {
      const week = firstWeek + index + 1;
      const sums = this.sumsOf(week);
      const before = this.sumsOf(week - 1);
      const average = mean(sums.progress, sums.plans);
      const averageBefore = mean(before.progress, before.plans);
      const work = mean(sums.change, sums.continuing);
      const isSplit = work !== null && average !== null && averageBefore !== null;
      return {
        weekStart: dateOfDay(mondayOf(week)),
        plans: sums.plans,
        average: points(average),
        expected: points(mean(sums.expected, sums.plans)),
        work: points(work),
        mix: isSplit ? points(average - averageBefore - work) : null,
      };
    });
  }
}
