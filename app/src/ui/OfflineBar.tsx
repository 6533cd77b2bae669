import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar() {
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 border-b border-edge bg-yellow py-1"
    >
      <Icon name="wifi-off" size={14} tone="onAccent" />
      <Text variant="detail" strong tone="onAccent">
        Offline
      </Text>
    </View>
  );
}
