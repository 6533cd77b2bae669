import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const PILL =
  'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-[22px] border border-edge px-4 py-1.5 active:opacity-60';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, chosen, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      className={`${PILL} ${chosen ? 'bg-ink' : 'bg-card'}`}
      onPress={onPress}
    >
      <Text variant="detail" strong tone={chosen ? 'paper' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoiceProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips of which exactly one is chosen. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Something that has been picked, and goes when pressed. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Remove ${label}`}
      className={`${PILL} bg-well`}
      onPress={onRemove}
    >
      <Text variant="detail" strong tone="ink" className="shrink">
        {label}
      </Text>
      <Icon name="x" size={14} />
    </Pressable>
  );
}
