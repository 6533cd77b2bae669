import { dateOfDay } from '../calendar.ts';
import type { DrillDown } from '../contract/insights.ts';
import { isRecent } from './approvals.ts';
import { compareIds, type CountedPlan, type WaitingReport } from './counted-plan.ts';
import { mapRanking, ranked, type Ranking } from './ranking.ts';
import {
  bandOf,
  endingIn,
  hasFinalScore,
  hasReached,
  isProvisional,
  isSelfScored,
  latestToEndFirst,
  lowestProgressFirst,
  resultPeriodOf,
  scoringOf,
} from './results.ts';
import {
  asRunning,
  needsAttention,
  runningAmong,
  worstGapFirst,
  type RunningPlan,
} from './running.ts';
import { allOf, provisionalOf, type SeenPlans } from './team-plans.ts';

interface Moment {
  today: number;
  now: number;
}
type Test = (plan: CountedPlan) => boolean;

function testsOf(query: DrillDown, today: number): Test[] {
  const { only, pace, ownerId, indicator, scoring, band, scorerId } = query;
  const whileRunning =
    (test: (running: RunningPlan) => boolean): Test =>
    (plan) => {
      const running = asRunning(plan, today);
      return running !== null && test(running);
    };
  const named = {
    attention: whileRunning(needsAttention),
    silent: whileRunning(({ silent }) => silent),
    forecast: whileRunning(({ forecast }) => forecast !== null),
    reached: hasReached,
    provisional: isProvisional,
  };
  const tests: Test[] = [];
  if (ownerId) tests.push((plan) => plan.ownerId === ownerId);
  if (only) tests.push(named[only]);
  if (pace) tests.push(whileRunning((running) => running.pace === pace));
  if (indicator) tests.push((plan) => plan.indicators.some(({ group }) => group === indicator));
  if (scoring) tests.push((plan) => scoringOf(plan) === scoring);
  if (band !== undefined) {
    tests.push((plan) => hasFinalScore(plan) && bandOf(plan.score.value) === bandOf(band));
  }
  if (scorerId) {
    tests.push(
      (plan) => hasFinalScore(plan) && plan.score.leaderId === scorerId && !isSelfScored(plan),
    );
  }
  return tests;
}

const planOf = ({ plan }: { plan: CountedPlan }) => plan;

/** The plans that have any wait, the longest first. `waitOf` gives `null` for one to leave out. */
function byLongestWait<Report>(
  plans: readonly CountedPlan[],
  reportsOf: (plan: CountedPlan) => readonly Report[],
  waitOf: (report: Report) => number | null,
) {
  const found = [];
  for (const plan of plans) {
    let longest = -Infinity;
    for (const report of reportsOf(plan)) longest = Math.max(longest, waitOf(report) ?? longest);
    if (longest > -Infinity) found.push({ plan, longest });
  }
  const ranking = ranked(found, (a, b) => b.longest - a.longest || compareIds(a.plan, b.plan));
  return mapRanking(ranking, planOf);
}

export const runningByGap = (plans: readonly CountedPlan[], today: number) =>
  mapRanking(worstGapFirst(runningAmong(plans, today)), planOf);

/** The plans behind a figure, in the order that their list is shown in. */
export function plansBehind(
  teams: readonly SeenPlans[],
  query: DrillDown,
  { today, now }: Moment,
): Ranking<CountedPlan> {
  const counted = ['running', 'waiting'].includes(query.set) ? provisionalOf(teams) : allOf(teams);
  const plans = testsOf(query, today).reduce((kept, test) => kept.filter(test), counted);
  const isWanted = ({ reviewerId }: WaitingReport) =>
    query.reviewerId === undefined || reviewerId === query.reviewerId;
  switch (query.set) {
    case 'running':
      return runningByGap(plans, today);
    case 'waiting':
      return byLongestWait(
        plans,
        ({ waiting }) => waiting,
        (report) => (isWanted(report) ? now - report.sentAt : null),
      );
    case 'decided':
      return byLongestWait(
        plans,
        ({ decisions }) => decisions,
        (report) =>
          isWanted(report) && isRecent(report, now) ? report.decidedAt - report.sentAt : null,
      );
    case 'results':
      return ranked(endingIn(plans, resultPeriodOf(query, dateOfDay(today))), lowestProgressFirst);
    case 'scored':
      return ranked<CountedPlan>(plans.filter(hasFinalScore), latestToEndFirst);
  }
}
