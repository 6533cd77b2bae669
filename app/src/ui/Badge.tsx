import { View } from 'react-native';
import type { Mark } from '@/format/labels';
import { useColors } from '@/theme/colors';
import { Text } from './Text';

export function Badge({ label, accent }: Mark) {
  return (
    <View
      className="self-start rounded-badge border border-edge px-2 py-0.5"
      style={{ backgroundColor: useColors()[accent] }}
    >
      <Text variant="small" strong tone="onAccent">
        {label}
      </Text>
    </View>
  );
}
