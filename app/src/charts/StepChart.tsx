import { pathThrough, type Spot } from './geometry';
import { Point, Stroke } from './marks';
import { Plot, type PlotProps } from './Plot';

interface Props extends PlotProps {
  days: number;
  /** The value from each day on, in order. The line ends at the last. */
  steps: readonly Spot[];
  /** Where the line is heading on the last day. */
  forecast: number | null;
}

/** A value that rises in steps, against an even climb from 0 to 100. */
export function StepChart({ days, steps, forecast, ...plot }: Props) {
  const origin = { x: 0, y: 0 };
  const last = steps.at(-1) ?? origin;
  const chosen = steps[plot.cursor?.index ?? -1] ?? last;
  return (
    <Plot {...plot} xMax={days} stops={steps.map(({ x }) => ({ x, y: null }))}>
      {(scales) => (
        <>
          <Stroke pen="guide" path={pathThrough([origin, { x: days, y: 100 }], scales)} />
          {forecast !== null && (
            <Stroke pen="forecast" path={pathThrough([last, { x: days, y: forecast }], scales)} />
          )}
          <Stroke pen="main" path={pathThrough([origin, ...steps], scales, true)} />
          <Point pen="main" x={scales.x(last.x)} y={scales.y(last.y)} />
          <Point pen="main" x={scales.x(chosen.x)} y={scales.y(chosen.y)} chosen />
        </>
      )}
    </Plot>
  );
}
