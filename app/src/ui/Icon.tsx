import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useColors, type Accent, type Tone } from '@/theme/colors';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: whatever holds it carries the words. */
export function Icon({
  name,
  size = 20,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <Feather aria-hidden name={name} size={size} color={useColors()[tone]} />;
}

export function IconTile({ name, accent }: { name: IconName; accent: Accent }) {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-field border border-edge"
      style={{ backgroundColor: useColors()[accent] }}
    >
      <Icon name={name} tone="onAccent" />
    </View>
  );
}
