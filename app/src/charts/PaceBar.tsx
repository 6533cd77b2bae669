import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, Line, Pattern, Rect } from 'react-native-svg';
import { formatPercent } from '@/format/numbers';
import { useColors, type Accent } from '@/theme/colors';

const HEIGHT = 20;
const BAR = { y: 4.5, height: 11, rx: 3 };
const GLIDE_MS = 450;

interface Props {
  progress: number;
  /** Drawn hatched beyond `progress`. */
  ifApproved?: number;
  /** Drawn as a tick. */
  expected?: number | null;
  accent: Accent;
  /** Glides to a new value. Not for recycled rows, where that would be another record's. */
  animated?: boolean;
}

function Canvas({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height={HEIGHT} style={{ overflow: 'visible' }}>
      {children}
    </Svg>
  );
}

function Glide({ percent, children }: { percent: number; children: ReactNode }) {
  return (
    <Animated.View
      style={{
        position: 'absolute',
        width: `${percent}%`,
        transitionProperty: 'width',
        transitionDuration: useReducedMotion() ? 0 : GLIDE_MS,
        transitionTimingFunction: 'ease-out',
      }}
    >
      <Canvas>{children}</Canvas>
    </Animated.View>
  );
}

/** An outlined bar from 0 to 100. */
export function PaceBar(props: Props) {
  const { progress, ifApproved = progress, expected = null, accent, animated } = props;
  const colors = useColors();
  const hatch = `hatch${useId().replace(/\W/g, '')}`;
  const spoken = [
    `${formatPercent(progress)} done`,
    ifApproved > progress && `${formatPercent(ifApproved)} if approved`,
    expected !== null && `even pace ${formatPercent(expected)}`,
  ];
  const bar = (percent: number, fill: string) =>
    percent > 0 && <Rect {...BAR} width={`${percent}%`} fill={fill} stroke={colors.edge} />;
  const tickAt = `${expected}%`;
  const tick = expected !== null && (
    <Line x1={tickAt} x2={tickAt} y1={0} y2={HEIGHT} stroke={colors.ink} strokeWidth={2} />
  );
  return (
    <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')}>
      <Canvas>
        {bar(100, colors.well)}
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
            {bar(ifApproved, `url(#${hatch})`)}
          </>
        )}
        {!animated && bar(progress, colors[accent])}
        {!animated && tick}
      </Canvas>
      {animated && (
        <>
          <Glide percent={progress}>{progress > 0 && bar(100, colors[accent])}</Glide>
          <View style={StyleSheet.absoluteFill}>
            <Canvas>{tick}</Canvas>
          </View>
        </>
      )}
    </View>
  );
}
