import { paceOf } from '../pace.ts';
import { FULL_PROGRESS } from '../progress.ts';
import { compareIds, type CountedIndicator, type CountedPlan } from './counted-plan.ts';
import type { RunningPlan } from './running.ts';

export const indicatorGroupOf = (indicator: {
  id: string;
  libraryId: string | null;
  unit: string;
}) => (indicator.libraryId === null ? indicator.id : `${indicator.libraryId}:${indicator.unit}`);

// Many targets together can pass the largest integer that a number holds exactly.
interface Sums {
  indicator: CountedIndicator;
  lastPlan: CountedPlan | null;
  plans: number;
  target: bigint;
  completed: bigint;
  surplus: bigint;
  expected: bigint;
}

const share = (part: bigint, whole: bigint) => Number((2n * part + whole) / (2n * whole));

function figuresOf({ indicator, lastPlan, plans, target, completed, ...sums }: Sums) {
  const progress = share((completed - sums.surplus) * BigInt(FULL_PROGRESS), target);
  const expected = share(sums.expected, target);
  return {
    id: indicator.group,
    indicator,
    planTitle: indicator.libraryId === null ? (lastPlan?.title ?? null) : null,
    plans,
    progress,
    expected,
    gap: progress - expected,
    pace: paceOf(progress, expected),
    completed: Number(completed),
    target: Number(target),
  };
}
export type IndicatorGroup = ReturnType<typeof figuresOf>;

/** Library entries first, since only they can be weak in many plans; then worst gap first. */
export function groupIndicators(running: readonly RunningPlan[]): IndicatorGroup[] {
  const groups = new Map<string, Sums>();
  for (const { plan, expected } of running) {
    for (const indicator of plan.indicators) {
      let sums = groups.get(indicator.group);
      if (!sums) {
        sums = {
          indicator,
          lastPlan: null,
          plans: 0,
          target: 0n,
          completed: 0n,
          surplus: 0n,
          expected: 0n,
        };
        groups.set(indicator.group, sums);
      }
      const { target, completed } = indicator;
      if (sums.lastPlan !== plan) sums.plans += 1;
      sums.lastPlan = plan;
      sums.target += BigInt(target);
      sums.completed += BigInt(completed);
      if (completed > target) sums.surplus += BigInt(completed - target);
      sums.expected += BigInt(target) * BigInt(expected);
    }
  }
  const handTyped = ({ indicator }: IndicatorGroup) => Number(indicator.libraryId === null);
  return [...groups.values()]
    .map(figuresOf)
    .sort((a, b) => handTyped(a) - handTyped(b) || a.gap - b.gap || compareIds(a, b));
}
