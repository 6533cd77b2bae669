import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Accent } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  accent: Accent;
  icon?: IconName;
  children: ReactNode;
}

/** A sentence that must not be missed. */
export function Notice({ accent, icon = 'info', children }: Props) {
  return (
    <View
      className="flex-row items-start gap-3 rounded-field border border-edge p-3"
      style={{ backgroundColor: useColors()[accent] }}
    >
      <Icon name={icon} tone="onAccent" />
      <Text tone="onAccent" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
