import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, Pattern, Rect } from 'react-native-svg';
import { formatPercent } from '@/format/numbers';
import { useColors, type Accent } from '@/theme/colors';

const HEIGHT = 20;
const BAR = { y: 4.5, height: 11 };

interface Props {
  progress: number;
  /** Drawn hatched beyond `progress`. */
  ifApproved?: number;
  /** Drawn as a tick. */
  expected?: number | null;
  accent: Accent;
}

/** An outlined bar from 0 to 100. */
export function PaceBar({ progress, ifApproved = progress, expected = null, accent }: Props) {
  const colors = useColors();
  const hatch = `hatch${useId().replace(/\W/g, '')}`;
  const outline = { ...BAR, stroke: colors.edge };
  const spoken = [
    `${formatPercent(progress)} done`,
    ifApproved > progress && `${formatPercent(ifApproved)} if approved`,
    expected !== null && `even pace ${formatPercent(expected)}`,
  ];
  return (
    <View role="img" aria-label={spoken.filter(Boolean).join(', ')}>
      <Svg width="100%" height={HEIGHT} style={{ overflow: 'visible' }}>
        <Rect width="100%" rx={3} fill={colors.well} {...outline} />
        {ifApproved > progress && (
          <>
            <Defs>
              <Pattern
                id={hatch}
                width={5}
                height={5}
                patternUnits="userSpaceOnUse"
                patternTransform="rotate(45)"
              >
                <Line x1={1} y1={0} x2={1} y2={5} stroke={colors.quiet} strokeWidth={1.2} />
              </Pattern>
            </Defs>
            <Rect width={`${ifApproved}%`} rx={3} fill={`url(#${hatch})`} {...outline} />
          </>
        )}
        {progress > 0 && <Rect width={`${progress}%`} rx={3} fill={colors[accent]} {...outline} />}
        {expected !== null && (
          <Line
            x1={`${expected}%`}
            x2={`${expected}%`}
            y1={0}
            y2={HEIGHT}
            stroke={colors.ink}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
