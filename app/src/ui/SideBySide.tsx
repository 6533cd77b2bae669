import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useShareOfRow } from '@/theme/layout';

interface Props {
  children: ReactNode;
  /** What each needs at the usual text size. */
  leastWidth?: number;
}

/** Buttons or fields in equal shares of a row, or below one another when they do not fit. */
export function SideBySide({ children, leastWidth = 112 }: Props) {
  const share = useShareOfRow(leastWidth);
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}
