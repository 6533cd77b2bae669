import { Fragment } from 'react';
import { hasValue, inOrder, pathThrough } from './geometry';
import { Point, Stroke, type Pen } from './marks';
import { Plot, type PlotProps } from './Plot';

/** Points closer together than this would hide their lines, so some are left out. */
const POINT_SPACING = { alone: 14, among: 44 };

export interface Series {
  pen: Pen;
  values: readonly (number | null)[];
}

/** Evenly spaced series of equal length, the last drawn on top. `null` leaves a gap. */
export function LineChart({ series, ...plot }: PlotProps & { series: readonly Series[] }) {
  const stops = (series[0]?.values ?? []).map((_, x) => ({ x, y: null }));
  const pointed = series.filter(({ pen }) => pen !== 'guide');
  const spacing = POINT_SPACING[pointed.length > 1 ? 'among' : 'alone'];
  return (
    <Plot {...plot} xMax={stops.length - 1} stops={stops}>
      {(scales) =>
        series.map(({ pen, values }) => {
          const data = inOrder(values);
          const every = Math.ceil(spacing / (scales.x(1) - scales.x(0)));
          const hasRoom = (x: number) => (values.length - 1 - x) % every === 0;
          const isChosen = (x: number) => x === plot.cursor?.index;
          const isAlone = (x: number) => (values[x - 1] ?? values[x + 1] ?? null) === null;
          return (
            <Fragment key={pen}>
              <Stroke pen={pen} path={pathThrough(data, scales)} />
              {data
                .filter(hasValue)
                .filter(({ x }) => isAlone(x) || (pen !== 'guide' && (hasRoom(x) || isChosen(x))))
                .map(({ x, y }) => (
                  <Point key={x} pen={pen} x={scales.x(x)} y={scales.y(y)} chosen={isChosen(x)} />
                ))}
            </Fragment>
          );
        })
      }
    </Plot>
  );
}
