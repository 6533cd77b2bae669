import { divideRounded, meanPoints, pointScale, sumOf } from '../decimal.ts';

/** Tenths as the points that are shown. */
export const points = (tenths: number | null) =>
  tenths === null ? null : pointScale.fromScaled(tenths);

export const meanOf = <T>(items: readonly T[], tenthsOf: (item: T) => number) =>
  meanPoints(sumOf(items, tenthsOf), items.length);

/** The median of integers, divided by `unit` and rounded once. */
export function medianOf(values: readonly number[], unit = 1): number | null {
  const sorted = Float64Array.from(values).sort();
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : divideRounded(lower + upper, 2 * unit);
}

/** Orders figures by `direction`, and leaves those with no data last either way. */
export function compareFigures(first: number | null, second: number | null, direction = 1) {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return (first - second) * direction;
}

export function addToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
