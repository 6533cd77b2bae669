import quickselect from 'quickselect';
import { divideRounded, meanPoints, pointScale, sumOf } from '../decimal.ts';

/** Tenths as the points that are shown. */
export const points = (tenths: number | null) =>
  tenths === null ? null : pointScale.fromScaled(tenths);

export const meanOf = <T>(items: readonly T[], tenthsOf: (item: T) => number) =>
  meanPoints(sumOf(items, tenthsOf), items.length);

/** The median of integers, divided by `unit` and rounded once. It reorders `values`. */
export function medianOf(values: number[], unit = 1): number | null {
  if (values.length === 0) return null;
  const middle = Math.floor(values.length / 2);
  quickselect(values, middle);
  const upper = values[middle] ?? 0;
  const lower =
    values.length % 2 === 1 ? upper : values.slice(0, middle).reduce((a, b) => Math.max(a, b));
  return divideRounded(lower + upper, 2 * unit);
}

/** Orders figures by `direction`, and leaves those with no data last either way. */
export function compareFigures(first: number | null, second: number | null, direction = 1) {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return (first - second) * direction;
}

export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
