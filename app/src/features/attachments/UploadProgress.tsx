import { View } from 'react-native';
import { Text } from '@/ui/Text';

export function UploadProgress({ fraction }: { fraction: number }) {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3"
    >
      <View className="h-3 flex-1 overflow-hidden rounded-full border border-edge bg-well">
        <View className="h-full bg-blue" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="detail">Uploading {percent}%</Text>
    </View>
  );
}
