import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/Row';

interface Props {
  title: ReactNode;
  detail: string;
  /** Opens what is behind the values. */
  onPress?: () => void;
}

/** The values under a chart's cursor. They sit below it, where no finger covers them. */
export function Readout(props: Props) {
  return (
    <View testID="readout" className="rounded-field bg-well px-3 py-2">
      <Row {...props} />
    </View>
  );
}
