import { sumOf } from '@pacemark/domain/decimal';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatNumber } from '@/format/numbers';
import { useColors, type Accent } from '@/theme/colors';
import { Strong, Text } from '@/ui/Text';

export interface Share {
  label: string;
  count: number;
  accent: Accent;
  onPress: () => void;
}

/** The parts of a whole. Its key says each in words, and opens it. */
export function StackedBar({ shares }: { shares: readonly Share[] }) {
  const colors = useColors();
  const percentOf = (parts: readonly Share[]) =>
    `${(100 * sumOf(parts, ({ count }) => count)) / sumOf(shares, ({ count }) => count)}%`;
  const present = shares.filter(({ count }) => count > 0);
  return (
    <View>
      <View className="overflow-hidden border border-edge bg-well" style={{ borderRadius: 5 }}>
        <Svg aria-hidden width="100%" height={16}>
          {present.map(({ label, accent }, index) => (
            // Each runs on under the next, so that only the line between them shows.
            <Rect
              key={label}
              x={index === 0 ? -1 : percentOf(present.slice(0, index))}
              y={-1}
              width="102%"
              height={18}
              fill={colors[accent]}
              stroke={colors.onAccent}
            />
          ))}
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-1">
        {shares.map(({ label, count, accent, onPress }) => (
          <Pressable
            key={label}
            role="button"
            className="min-h-11 min-w-11 flex-row items-center gap-1 active:opacity-60"
            onPress={onPress}
          >
            <View
              className="h-2.5 w-2.5 rounded-full border border-edge"
              style={{ backgroundColor: colors[accent] }}
            />
            <Text variant="small" tone={count > 0 ? 'ink' : 'quiet'}>
              <Strong>{formatNumber(count)}</Strong> {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
