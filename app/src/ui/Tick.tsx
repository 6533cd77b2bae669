import { View } from 'react-native';
import { Icon } from './Icon';

/** The box of a checkbox, or the circle of a radio button. Its control carries the state. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${round ? 'rounded-full' : 'rounded-badge'} ${checked ? 'border-ink bg-ink' : 'border-edge bg-paper'}`}
    >
      {checked && <Icon name="check" size={16} tone="paper" />}
    </View>
  );
}
