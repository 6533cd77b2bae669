import { symbol, symbolCircle, symbolDiamond2, symbolSquare, symbolTriangle } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/theme/colors';
import { Text } from '@/ui/Text';
import type { Spot } from './geometry';

/** Each series has a shape as well as a colour, so that colour is never the only signal. */
const PENS = {
  main: { color: 'line1', shape: symbolCircle, dash: undefined },
  second: { color: 'line2', shape: symbolSquare, dash: undefined },
  third: { color: 'line3', shape: symbolTriangle, dash: undefined },
  fourth: { color: 'line4', shape: symbolDiamond2, dash: undefined },
  guide: { color: 'quiet', shape: null, dash: '5 5' },
  forecast: { color: 'line1', shape: null, dash: '0.1 5' },
} as const;
export type Pen = keyof typeof PENS;

/** For series that are laid over the main one. */
export const OVERLAY_PENS = ['second', 'third', 'fourth'] as const;

export function Stroke({ pen, path }: { pen: Pen; path: string }) {
  const { color, dash } = PENS[pen];
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors()[color]}
      strokeWidth={pen === 'guide' ? 1.5 : 2}
      strokeDasharray={dash}
      strokeLinecap={pen === 'guide' ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

/** A hollow point, which fills and grows when chosen. A pen with no shape draws a dash. */
export function Point({ pen, x, y, chosen }: Spot & { pen: Pen; chosen?: boolean }) {
  const colors = useColors();
  const { color, shape } = PENS[pen];
  if (!shape) return <Stroke pen={pen} path={`M${x - 7.5} ${y}h15`} />;
  return (
    <Path
      d={symbol(shape, chosen ? 80 : 32)() ?? ''}
      transform={`translate(${x} ${y})`}
      fill={chosen ? colors[color] : colors.card}
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

export function Legend({ entries }: { entries: readonly { pen: Pen; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(({ pen, label }) => (
        <View key={pen} className="max-w-full flex-row items-center gap-1.5">
          <Svg aria-hidden width={22} height={14}>
            <Stroke pen={pen} path="M1 7H21" />
            {PENS[pen].shape && <Point pen={pen} x={11} y={7} />}
          </Svg>
          <Text variant="small" className="min-w-0 shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
