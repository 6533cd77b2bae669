import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  /** Opens the records behind the figure. */
  onPress?: () => void;
}

/** A headline figure over what it measures. */
export function Figure({ value, label, onPress }: Props) {
  const content = (
    <>
      <Text variant="figure">{value}</Text>
      <Text variant="detail">{label}</Text>
    </>
  );
  if (!onPress) return <View>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${value} ${label}`}
      className="min-h-11 min-w-11 active:opacity-60"
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}
