import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/theme/layout';

/** Equal columns on a wide screen, and a stack on a narrow one. */
export function Columns({ children, tight }: { children: ReactNode; tight?: boolean }) {
  const isWide = useIsWide();
  return (
    <View className={isWide ? 'flex-row gap-6' : tight ? 'gap-3' : 'gap-6'}>
      {Children.map(
        children,
        (child) => child && <View className={isWide ? 'flex-1' : ''}>{child}</View>,
      )}
    </View>
  );
}
