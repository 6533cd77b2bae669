import { namesAny } from '../audience.ts';
import { MOST_TREND_WEEKS } from '../contract/insights-trends.ts';
import type { CountedPlan } from './counted-plan.ts';
import { isProvisional } from './results.ts';
import { runningAmong, tallyOf, type Tally } from './running.ts';
import { TrendTally } from './trend.ts';

/** The plans of one team that everyone sees. Their sums are the same for every viewer. */
class SharedPlans {
  readonly all: readonly CountedPlan[];
  readonly provisional: readonly CountedPlan[];
  private sums: { today: number; running: Tally; weekly: TrendTally } | undefined;

  constructor(plans: readonly CountedPlan[]) {
    this.all = plans;
    this.provisional = plans.filter(isProvisional);
  }

  sumsOn(today: number) {
    if (this.sums?.today !== today) {
      const running = tallyOf(runningAmong(this.provisional, today));
      const weekly = new TrendTally(MOST_TREND_WEEKS, today).addPlans(this.all);
      this.sums = { today, running, weekly };
    }
    return this.sums;
  }
}

/** Those of one team's own plans that one person sees. */
export interface SeenPlans {
  shared: SharedPlans;
  partial: readonly CountedPlan[];
}

/** One team's own counted plans. It never changes: a change to any of them makes a new one. */
export class TeamPlans {
  private readonly shared: SharedPlans;
  private readonly partial: readonly CountedPlan[];
  /** Every person and team that the audience of a partial plan names. */
  private readonly named: ReadonlySet<string>;

  constructor(plans: readonly CountedPlan[]) {
    this.shared = new SharedPlans(plans.filter(({ audience }) => audience === 'all'));
    this.partial = plans.filter(({ audience }) => audience !== 'all');
    this.named = new Set(this.partial.flatMap(({ audience }) => audience));
  }

  /** `principals` are the ids by which an audience can name the person. */
  seenBy(principals: readonly string[]): SeenPlans {
    const partial = principals.some((id) => this.named.has(id))
      ? this.partial.filter(({ audience }) => namesAny(audience, principals))
      : [];
    return { shared: this.shared, partial };
  }
}

const joined = (lists: (readonly CountedPlan[])[]) => ([] as CountedPlan[]).concat(...lists);

export const allOf = (teams: readonly SeenPlans[]) =>
  joined(teams.flatMap(({ shared, partial }) => [shared.all, partial]));

/** The plans that are active or have a report waiting: far fewer, in a team with a past. */
export const provisionalOf = (teams: readonly SeenPlans[]) =>
  joined(
    teams.flatMap(({ shared, partial }) => [shared.provisional, partial.filter(isProvisional)]),
  );

export function runningTallyOf(teams: readonly SeenPlans[], today: number): Tally {
  const tally = tallyOf([]);
  for (const { shared, partial } of teams) {
    tally.addTally(shared.sumsOn(today).running);
    tally.addTally(tallyOf(runningAmong(partial, today)));
  }
  return tally;
}

export function trendTallyOf(teams: readonly SeenPlans[], weeks: number, today: number) {
  const tally = new TrendTally(weeks, today);
  for (const { shared, partial } of teams) {
    tally.addTally(shared.sumsOn(today).weekly);
    tally.addPlans(partial);
  }
  return tally;
}
