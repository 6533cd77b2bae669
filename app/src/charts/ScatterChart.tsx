import { Circle } from 'react-native-svg';
import { useColors } from '@/theme/colors';
import { pathThrough, type Spot } from './geometry';
import { Stroke } from './marks';
import { Plot, type PlotProps } from './Plot';

const X_LABELS = [0, 100, 50, 25, 75].map((at) => ({ at, text: `${at}%` }));
const DIAGONAL = [0, 100].map((value) => ({ x: value, y: value }));

/** Points from 0 to 100 both ways, around the line on which the two are equal. */
export function ScatterChart({
  points,
  ...plot
}: Omit<PlotProps, 'xLabels'> & { points: readonly Spot[] }) {
  const { violet, edge, line4, ink } = useColors();
  const chosen = points[plot.cursor?.index ?? -1];
  return (
    <Plot {...plot} xLabels={X_LABELS} xMax={100} stops={points}>
      {(scales) => {
        const at = ({ x, y }: Spot) => ({ cx: scales.x(x), cy: scales.y(y) });
        return (
          <>
            <Stroke pen="guide" path={pathThrough(DIAGONAL, scales)} />
            {points.map((point, index) => (
              <Circle key={index} {...at(point)} r={4} fill={violet} stroke={edge} />
            ))}
            {chosen && <Circle {...at(chosen)} r={6.5} fill={line4} stroke={ink} strokeWidth={2} />}
          </>
        );
      }}
    </Plot>
  );
}
