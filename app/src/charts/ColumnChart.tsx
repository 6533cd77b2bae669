import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatNumber } from '@/format/numbers';
import { useColors } from '@/theme/colors';
import { Text } from '@/ui/Text';
import type { Share } from './StackedBar';

const TALLEST = 84;

interface Props {
  columns: readonly Share[];
  /** What is counted, for a screen reader: "scores". */
  counts: string;
}

/** Counts side by side. Each column opens what it counts. */
export function ColumnChart({ columns, counts }: Props) {
  const colors = useColors();
  const most = Math.max(1, ...columns.map(({ count }) => count));
  const tallest = columns.some(({ count }) => count > 0) ? TALLEST : 0;
  return (
    <View className="flex-row">
      {columns.map(({ label, count, accent, onPress }) => {
        const height = count === 0 ? 0 : Math.max(4, (TALLEST * count) / most);
        return (
          <Pressable
            key={label}
            role="button"
            aria-label={`${formatNumber(count)}, ${label} ${counts}`}
            className="flex-1 gap-1 active:opacity-60"
            // From the top, so that a label of two lines does not lift its column.
            style={{ paddingTop: tallest - height }}
            onPress={onPress}
          >
            <Text variant="detail" strong tone="ink" className="text-center">
              {formatNumber(count)}
            </Text>
            <View className="border-b border-edge">
              <Svg aria-hidden width="100%" height={height}>
                <Rect
                  x="14%"
                  y={0.5}
                  width="72%"
                  height={height + 4}
                  rx={4}
                  fill={colors[accent]}
                  stroke={colors.edge}
                />
              </Svg>
            </View>
            <Text variant="small" className="text-center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
