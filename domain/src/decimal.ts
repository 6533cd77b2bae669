/** Converts between a decimal as people write it and the integer that is stored and summed. */
export interface Scale {
  decimals: number;
  toScaled: (value: number) => number;
  fromScaled: (scaled: number) => number;
  /** Whether the value has no more decimals than the scale keeps. */
  holds: (value: number) => boolean;
}

function scale(decimals: number): Scale {
  const factor = 10 ** decimals;
  const toScaled = (value: number) => Math.round(value * factor);
  const fromScaled = (scaled: number) => scaled / factor;
  return {
    decimals,
    toScaled,
    fromScaled,
    holds: (value) => fromScaled(toScaled(value)) === value,
  };
}

/** Targets and amounts, in thousandths. */
export const amountScale = scale(3);
/** Weights, in hundredths. */
export const weightScale = scale(2);
/** Progress, gaps and averages, in tenths of a point. */
export const pointScale = scale(1);

/** The quotient of two safe integers, rounded half away from zero. The divisor is positive. */
export function divideRounded(dividend: number, divisor: number): number {
  const size = Math.abs(dividend);
  const remainder = size % divisor;
  const rounded = (size - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
  return dividend < 0 && rounded > 0 ? -rounded : rounded;
}

/** The mean of figures summed in tenths, as points. Nothing to average is `null`, never 0. */
export function meanPoints(sumOfTenths: number, count: number): number | null {
  return count === 0 ? null : pointScale.fromScaled(divideRounded(sumOfTenths, count));
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}
