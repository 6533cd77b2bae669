import { periodOf, type Period, type PeriodUnit } from '../calendar.ts';
import type { PeriodQuery, ResultPeriod } from '../contract/insights-fields.ts';
import { pointScale } from '../decimal.ts';
import { FULL_PROGRESS } from '../progress.ts';
import { invalid } from '../refusal.ts';
import { compareIds, type CountedPlan, type SentScore } from './counted-plan.ts';
import { addToGroup, meanOf, medianOf } from './statistics.ts';

const PERIODS: Record<ResultPeriod, [PeriodUnit, number]> = {
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisQuarter: ['quarter', 0],
  lastQuarter: ['quarter', -1],
  thisYear: ['year', 0],
  lastYear: ['year', -1],
};

export const SCORE_BANDS = [
  { from: 0, to: 59 },
  { from: 60, to: 69 },
  { from: 70, to: 79 },
  { from: 80, to: 89 },
  { from: 90, to: 100 },
] as const;

/** Fewer say more about the plans than about the scorer. */
const SCORES_TO_COMPARE = 5;
const MOST_SCATTER_POINTS = 200;

export function resultPeriodOf({ period, from, to }: PeriodQuery, today: string): Period {
  if (from === undefined && to === undefined) {
    return periodOf(today, ...PERIODS[period ?? 'thisQuarter']);
  }
  if (period) throw invalid('period', 'Give a period or dates, not both.');
  if (from === undefined) throw invalid('from', 'Give the first day too.');
  if (to === undefined) throw invalid('to', 'Give the last day too.');
  if (to < from) throw invalid('to', 'The last day cannot be before the first.');
  return { startDate: from, endDate: to };
}

export const endingIn = (plans: readonly CountedPlan[], { startDate, endDate }: Period) =>
  plans.filter((plan) => plan.endDate >= startDate && plan.endDate <= endDate);

export const hasReached = (plan: CountedPlan) => plan.progress === FULL_PROGRESS;
export const isProvisional = (plan: CountedPlan) =>
  plan.status === 'active' || plan.waiting.length > 0;

export type ScoredPlan = CountedPlan & { score: SentScore };
export const hasFinalScore = (plan: CountedPlan): plan is ScoredPlan =>
  plan.score?.status === 'final';
export const isSelfScored = ({ score, ownerId }: ScoredPlan) => score.leaderId === ownerId;
export const scoringOf = (plan: CountedPlan) => plan.score?.status ?? 'unscored';

export const bandOf = (value: number) => SCORE_BANDS.find(({ to }) => value <= to);

export function finalScoresOf(plans: readonly CountedPlan[]) {
  const scored = plans.filter(hasFinalScore);
  const average = meanOf(scored, ({ score }) => pointScale.toScaled(score.value));
  return { count: scored.length, average };
}

export const lowestProgressFirst = (first: CountedPlan, second: CountedPlan) =>
  first.progress - second.progress || compareIds(first, second);

export const latestToEndFirst = (first: CountedPlan, second: CountedPlan) =>
  second.startDay + second.days - (first.startDay + first.days) || compareIds(second, first);

/** All the plans, or as many as a chart can show, at even steps from the lowest to the highest. */
export function scatterOf(scored: readonly ScoredPlan[]): ScoredPlan[] {
  const sorted = [...scored].sort(
    (a, b) => a.progress - b.progress || a.score.value - b.score.value || compareIds(a, b),
  );
  if (sorted.length <= MOST_SCATTER_POINTS) return sorted;
  const step = (sorted.length - 1) / (MOST_SCATTER_POINTS - 1);
  return Array.from(
    { length: MOST_SCATTER_POINTS },
    (_, index) => sorted[Math.round(index * step)] as ScoredPlan,
  );
}

/** Medians of score − progress: the team's, and each scorer's, the furthest from it first. */
export function compareScorers(scored: readonly ScoredPlan[]) {
  const all: number[] = [];
  const byScorer = new Map<string, number[]>();
  for (const plan of scored) {
    if (isSelfScored(plan)) continue;
    const difference = pointScale.toScaled(plan.score.value) - plan.progress;
    all.push(difference);
    addToGroup(byScorer, plan.score.leaderId, difference);
  }
  const teamMedian = medianOf(all);
  const scorers = [...byScorer]
    .filter(([, differences]) => differences.length >= SCORES_TO_COMPARE)
    .map(([id, differences]) => {
      const median = medianOf(differences) ?? 0;
      return { id, count: differences.length, median, fromTeam: median - (teamMedian ?? 0) };
    })
    .sort((a, b) => Math.abs(b.fromTeam) - Math.abs(a.fromTeam) || compareIds(a, b));
  return { teamMedian, count: all.length, scorers };
}
export type Scorer = ReturnType<typeof compareScorers>['scorers'][number];
