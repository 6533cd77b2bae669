import { sumOf, weightScale } from './decimal.ts';

/** "10 remaining" or "10 over", or `null` when the weights sum to exactly 100. */
export function weightGap(weights: readonly number[]): string | null {
  const gap = weightScale.toScaled(100) - sumOf(weights, weightScale.toScaled);
  if (gap === 0) return null;
  return `${weightScale.fromScaled(Math.abs(gap))} ${gap > 0 ? 'remaining' : 'over'}`;
}

/** Why these weights cannot be submitted, or `null` when they can. */
export function weightRefusal(weights: readonly number[]): string | null {
  const gap = weightGap(weights);
  return gap && `Weights must sum to 100: ${gap}.`;
}

/** Whole weights, as equal as can be, that sum to 100. */
export function spreadWeights(count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => Math.floor(100 / count) + (index < 100 % count ? 1 : 0),
  );
}
