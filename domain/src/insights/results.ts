import { dayNumber, periodOf, type Period, type PeriodUnit } from '../calendar.ts';
import type { PeriodQuery, ResultPeriod } from '../contract/insights-fields.ts';
import { meanPoints, pointScale, sumOf } from '../decimal.ts';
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

const endDayOf = (plan: CountedPlan) => plan.startDay + plan.days - 1;

export function endingIn(plans: readonly CountedPlan[], { startDate, endDate }: Period) {
  const [first, last] = [dayNumber(startDate), dayNumber(endDate)];
  return plans.filter((plan) => endDayOf(plan) >= first && endDayOf(plan) <= last);
}

export const hasReached = (plan: CountedPlan) => plan.progress === FULL_PROGRESS;
export const isProvisional = (plan: CountedPlan) =>
  plan.status === 'active' || plan.waiting.length > 0;

type ScoredPlan = CountedPlan & { score: SentScore };
export const hasFinalScore = (plan: CountedPlan): plan is ScoredPlan =>
  plan.score?.status === 'final';
export const isSelfScored = ({ score, ownerId }: ScoredPlan) => score.leaderId === ownerId;
export const scoringOf = (plan: CountedPlan) => plan.score?.status ?? 'unscored';

export const bandOf = (value: number) => SCORE_BANDS.find(({ to }) => value <= to);

/** A final score beside its plan's progress. Small, since a year's figures go over many thousands. */
export interface Mark {
  id: string;
  plan: CountedPlan;
  progress: number;
  value: number;
  /** `null` if it was self-scored. */
  scorerId: string | null;
}

export function marksOf(plans: readonly CountedPlan[]): Mark[] {
  const marks: Mark[] = [];
  for (const plan of plans) {
    if (!hasFinalScore(plan)) continue;
    const { id, progress, score } = plan;
    const scorerId = isSelfScored(plan) ? null : score.leaderId;
    marks.push({ id, plan, progress, value: score.value, scorerId });
  }
  return marks;
}

export const meanScoreOf = (marks: readonly Mark[]) => ({
  count: marks.length,
  average: meanOf(marks, ({ value }) => pointScale.toScaled(value)),
});

export function outcomeOf(plans: readonly CountedPlan[]) {
  const scoring = { unscored: 0, sent: 0, final: 0 };
  let [progress, reached, provisional] = [0, 0, false];
  for (const plan of plans) {
    scoring[scoringOf(plan)] += 1;
    progress += plan.progress;
    reached += Number(hasReached(plan));
    provisional ||= isProvisional(plan);
  }
  const average = meanPoints(progress, plans.length);
  const reachedShare = meanPoints(reached * FULL_PROGRESS, plans.length);
  return { plans: plans.length, average, reached, reachedShare, provisional, scoring };
}

export const countBands = (marks: readonly Mark[]) =>
  SCORE_BANDS.map(({ from, to }) => ({
    from,
    to,
    count: sumOf(marks, ({ value }) => Number(value >= from && value <= to)),
  }));

export const lowestProgressFirst = (first: CountedPlan, second: CountedPlan) =>
  first.progress - second.progress || compareIds(first, second);

export const latestToEndFirst = (first: CountedPlan, second: CountedPlan) =>
  endDayOf(second) - endDayOf(first) || compareIds(second, first);

/** All the plans, or as many as a chart can show, at even steps from the lowest to the highest. */
export function scatterOf(marks: readonly Mark[]): Mark[] {
  const count = Math.min(marks.length, MOST_SCATTER_POINTS);
  const step = (marks.length - 1) / Math.max(count - 1, 1);
  // The marks at one spot are sorted only if one of them is shown.
  const spots = new Map<number, Mark[]>();
  for (const mark of marks) addToGroup(spots, mark.progress * 1000 + mark.value, mark);
  const shown: Mark[] = [];
  let passed = 0;
  const nextPlace = () =>
    shown.length < count ? Math.round(shown.length * step) - passed : Infinity;
  for (const spot of Int32Array.from(spots.keys()).sort()) {
    const here = spots.get(spot) ?? [];
    if (nextPlace() < here.length) here.sort(compareIds);
    while (nextPlace() < here.length) shown.push(here[nextPlace()] as Mark);
    passed += here.length;
  }
  return shown;
}

/** Medians of score − progress: the team's, and each scorer's, the furthest from it first. */
export function compareScorers(marks: readonly Mark[]) {
  const all: number[] = [];
  const byScorer = new Map<string, number[]>();
  for (const { scorerId, value, progress } of marks) {
    if (scorerId === null) continue;
    const difference = pointScale.toScaled(value) - progress;
    all.push(difference);
    addToGroup(byScorer, scorerId, difference);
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
