import { divideRounded } from '../decimal.ts';
import { expectedOf, forecastOf, isSilent, paceOf, type Elapsed, type Pace } from '../pace.ts';
import { FULL_PROGRESS, progressOf } from '../progress.ts';
import { compareIds, type CountedIndicator, type CountedPlan } from './counted-plan.ts';
import { mapRanking, ranked } from './ranking.ts';
import { points } from './statistics.ts';

/** A running plan as it stands on one day. */
export interface RunningPlan extends Elapsed {
  plan: CountedPlan;
  today: number;
  expected: number;
  gap: number;
  pace: Pace;
  forecast: number | null;
  quietDays: number;
  silent: boolean;
}

export const elapsedOn = ({ startDay, days }: CountedPlan, day: number): Elapsed => ({
  days,
  elapsed: Math.min(Math.max(day - startDay, 0), days),
});

function standingOn(plan: CountedPlan, today: number): RunningPlan {
  const { days, elapsed } = elapsedOn(plan, today);
  const expected = expectedOf({ days, elapsed });
  const quietDays = today - plan.quietSinceDay;
  return {
    plan,
    today,
    days,
    elapsed,
    expected,
    gap: plan.progress - expected,
    pace: paceOf(plan.progress, expected),
    forecast: forecastOf(plan.indicators, { days, elapsed }),
    quietDays,
    silent: isSilent(plan.progress, quietDays),
  };
}

export function asRunning(plan: CountedPlan, today: number): RunningPlan | null {
  if (plan.status !== 'active' || plan.startDay > today) return null;
  // A changed plan is a new object, so only the date can outdate its standing.
  if (plan.standing?.today !== today) plan.standing = standingOn(plan, today);
  return plan.standing;
}

export function runningAmong(plans: readonly CountedPlan[], today: number): RunningPlan[] {
  const found: RunningPlan[] = [];
  for (const plan of plans) {
    const running = asRunning(plan, today);
    if (running) found.push(running);
  }
  return found;
}

export const isLagging = (pace: Pace) => pace === 'behind' || pace === 'atRisk';
export const needsAttention = ({ pace, silent }: RunningPlan) => silent || isLagging(pace);

export function worstGapFirst<Entry extends { plan: CountedPlan; gap: number }>(entries: Entry[]) {
  // Keys made together lie together in memory, and sort faster than the scattered plans.
  const keyed = entries.map((entry) => ({ entry, gap: entry.gap, id: entry.plan.id }));
  const ranking = ranked(keyed, (a, b) => a.gap - b.gap || compareIds(a, b));
  return mapRanking(ranking, ({ entry }) => entry);
}

/** The unmet indicator with the least progress; of equals, the heaviest. */
export function weakestOf(indicators: readonly CountedIndicator[]): CountedPlan['weakest'] {
  return indicators
    .map((indicator) => ({ indicator, progress: progressOf([indicator]) }))
    .filter(({ progress }) => progress < FULL_PROGRESS)
    .sort((a, b) => a.progress - b.progress || b.indicator.weight - a.indicator.weight)[0];
}

/** Sums over plans, which add up across teams where averages would not. */
export class Tally {
  plans = 0;
  progress = 0;
  expected = 0;

  add({ plan, expected }: RunningPlan): void {
    this.plans += 1;
    this.progress += plan.progress;
    this.expected += expected;
  }

  addTally({ plans, progress, expected }: Tally): void {
    this.plans += plans;
    this.progress += progress;
    this.expected += expected;
  }

  /** The gap is taken between the rounded averages, so that what is shown adds up. */
  standing() {
    const { plans: running } = this;
    if (running === 0) return { running, average: null, expected: null, gap: null, pace: null };
    const average = divideRounded(this.progress, running);
    const expected = divideRounded(this.expected, running);
    return {
      running,
      average: points(average),
      expected: points(expected),
      gap: points(average - expected),
      pace: paceOf(average, expected),
    };
  }
}

export function tallyOf(plans: readonly RunningPlan[]): Tally {
  const tally = new Tally();
  for (const running of plans) tally.add(running);
  return tally;
}
