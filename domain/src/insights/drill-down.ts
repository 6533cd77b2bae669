import { dateOfDay } from '../calendar.ts';
import type { DrillDown } from '../contract/insights.ts';
import { isRecent } from './approvals.ts';
import { compareIds, type CountedPlan, type WaitingReport } from './counted-plan.ts';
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
  forecastFor,
  needsAttention,
  runningAmong,
  worstGapFirst,
  type RunningPlan,
} from './running.ts';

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
    forecast: whileRunning((running) => forecastFor(running) !== null),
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

/** The plans that have any wait, the longest first. */
function byLongestWait(plans: CountedPlan[], waitsOf: (plan: CountedPlan) => number[]) {
  const found = [];
  for (const plan of plans) {
    const waits = waitsOf(plan);
    if (waits.length > 0) found.push({ plan, longest: Math.max(...waits) });
  }
  found.sort((a, b) => b.longest - a.longest || compareIds(a.plan, b.plan));
  return found.map(({ plan }) => plan);
}

/** The plans behind a figure, in the order that their list is shown in. */
export function plansBehind(
  counted: readonly CountedPlan[],
  query: DrillDown,
  { today, now }: Moment,
): CountedPlan[] {
  const tests = testsOf(query, today);
  const plans = counted.filter((plan) => tests.every((test) => test(plan)));
  const isWanted = ({ reviewerId }: WaitingReport) =>
    query.reviewerId === undefined || reviewerId === query.reviewerId;
  switch (query.set) {
    case 'running':
      return runningAmong(plans, today)
        .sort(worstGapFirst)
        .map(({ plan }) => plan);
    case 'waiting':
      return byLongestWait(plans, ({ waiting }) =>
        waiting.filter(isWanted).map(({ sentAt }) => now - sentAt),
      );
    case 'decided':
      return byLongestWait(plans, ({ decisions }) =>
        decisions
          .filter((decision) => isWanted(decision) && isRecent(decision, now))
          .map(({ sentAt, decidedAt }) => decidedAt - sentAt),
      );
    case 'results':
      return endingIn(plans, resultPeriodOf(query, dateOfDay(today))).sort(lowestProgressFirst);
    case 'scored':
      return plans.filter(hasFinalScore).sort(latestToEndFirst);
  }
}
