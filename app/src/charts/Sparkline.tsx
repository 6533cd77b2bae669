import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/theme/colors';
import { hasValue, inOrder, pathThrough, scaleOf } from './geometry';
import { Stroke } from './marks';

const SIZE = { width: 56, height: 22 };
const DOT = 2.5;

/** Decoration beside the latest value. Always 0 to 100, so that rows can be compared. */
export function Sparkline({ values }: { values: readonly (number | null)[] }) {
  const { line1 } = useColors();
  const x = scaleOf(values.length - 1, DOT, SIZE.width - DOT);
  const y = scaleOf(100, SIZE.height - DOT, DOT);
  const data = inOrder(values);
  const [, ...later] = data.filter(hasValue);
  const last = later.at(-1);
  if (!last) return null;
  return (
    <Svg aria-hidden {...SIZE}>
      <Stroke pen="main" path={pathThrough(data, { x, y })} />
      <Circle cx={x(last.x)} cy={y(last.y)} r={DOT} fill={line1} />
    </Svg>
  );
}
