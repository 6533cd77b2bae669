import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of a few short options in one line, quiet enough to sit inside a card. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            className="min-h-11 max-w-full grow justify-center py-0.5 active:opacity-60"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`rounded-full border border-edge px-1.5 py-[7px] ${chosen ? 'bg-ink' : 'bg-card'}`}
            >
              <Text variant="small" strong tone={chosen ? 'paper' : 'ink'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
