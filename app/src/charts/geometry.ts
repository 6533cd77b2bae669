import { curveLinear, curveStepAfter, line } from 'd3-shape';

export interface Spot {
  x: number;
  y: number;
}

/** A value in a chart's own units. With no `y` it is a gap, which is never drawn as 0. */
export interface Datum {
  x: number;
  y: number | null;
}

export interface Scales {
  x: (value: number) => number;
  y: (value: number) => number;
}

export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

/** Maps 0…`max` onto `from`…`to`. A range of one value sits in the middle. */
export const scaleOf = (max: number, from: number, to: number) => (value: number) =>
  from + (to - from) * (max === 0 ? 0.5 : value / max);

export const inOrder = (values: readonly (number | null)[]): Datum[] =>
  values.map((y, x) => ({ x, y }));

export const hasValue = (datum: Datum): datum is Spot => datum.y !== null;

export function pathThrough(data: readonly Datum[], { x, y }: Scales, stepped = false): string {
  const path = line<Datum>()
    .defined(hasValue)
    .curve(stepped ? curveStepAfter : curveLinear)
    .x((datum) => x(datum.x))
    .y((datum) => y(datum.y ?? 0));
  return path(data) ?? '';
}

/** The index of the stop nearest to a pointer. A stop with no `y` is a whole column. */
export function nearestTo(pointer: Spot, stops: readonly Datum[], { x, y }: Scales): number {
  const distances = stops.map((stop) =>
    Math.hypot(x(stop.x) - pointer.x, stop.y === null ? 0 : y(stop.y) - pointer.y),
  );
  return distances.indexOf(Math.min(...distances));
}

export interface AxisLabel {
  at: number;
  text: string;
}

const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 8;

/** Centres each label on its value, inside the chart, and drops any that an earlier one touches. */
export function placeLabels(labels: readonly AxisLabel[], x: Scales['x'], width: number) {
  const placed: { text: string; centre: number; half: number }[] = [];
  for (const { at, text } of labels) {
    const half = (text.length * CHARACTER_WIDTH) / 2;
    const centre = clamp(x(at), half, width - half);
    const isClear = placed.every(
      (other) => Math.abs(other.centre - centre) >= other.half + half + LABEL_GAP,
    );
    if (isClear) placed.push({ text, centre, half });
  }
  return placed;
}
