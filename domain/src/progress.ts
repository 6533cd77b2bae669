/** An indicator in scaled integers: amounts in thousandths, the weight in hundredths. */
export interface Measure {
  target: number;
  weight: number;
  completed: number;
}

/** 100.0 points, in tenths. */
export const FULL_PROGRESS = 1000;

/**
 * Σ(min(completed × stretch / target, 1) × weight) / Σ weight, in tenths of a point.
 * The sum is an exact fraction, rounded half up once. `stretch` projects a forecast.
 */
export function progressOf(
  measures: readonly Measure[],
  stretch: { times: number; over: number } = { times: 1, over: 1 },
): number {
  const times = BigInt(stretch.times);
  const over = BigInt(stretch.over);
  let numerator = 0n;
  let denominator = 1n;
  let weights = 0n;
  for (const measure of measures) {
    const weight = BigInt(measure.weight);
    const target = BigInt(measure.target) * over;
    const completed = BigInt(measure.completed) * times;
    weights += weight;
    if (completed >= target) {
      numerator += weight * denominator;
    } else if (completed > 0n) {
      numerator = numerator * target + weight * completed * denominator;
      denominator *= target;
    }
  }
  if (weights === 0n) return 0;
  denominator *= weights;
  return Number((2n * BigInt(FULL_PROGRESS) * numerator + denominator) / (2n * denominator));
}

/** The progress that a plan would have with `extra` added to each indicator. */
export function progressWith<T extends Measure>(
  measures: readonly T[],
  extra: (measure: T) => number,
): number {
  return progressOf(
    measures.map((measure) => ({
      target: measure.target,
      weight: measure.weight,
      completed: measure.completed + extra(measure),
    })),
  );
}
