import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { Button } from './Button';
import { RemovableChip } from './Chips';
import { Field, type FieldProps } from './Field';

export const pickedEntry = z.object({ id: z.string(), name: z.string() });
type Entry = z.infer<typeof pickedEntry>;

/** A form field that holds picked entries, whose ids must then pass the server's own `rule`. */
export const pickedIds = (rule: z.ZodType<string[], string[]>) =>
  z
    .array(pickedEntry)
    .transform((entries) => entries.map(({ id }) => id))
    .pipe(rule);

interface Props extends FieldProps {
  /** The button that opens the picker, and the picker's title. */
  action: string;
  value: Entry[];
  onChange: (value: Entry[]) => void;
  /** Draws the picker, which calls `toggle` for whatever is picked. */
  children: (
    picker: { title: string; chosenIds: string[]; onClose: () => void },
    toggle: (entry: Entry) => void,
  ) => ReactNode;
}

/** Any number of things from a picker, each shown as a chip that removes it. */
export function PickedField({ action, value, onChange, children, ...field }: Props) {
  const [isPicking, setPicking] = useState(false);
  const chosenIds = value.map(({ id }) => id);
  const toggle = ({ id, name }: Entry) =>
    onChange(
      chosenIds.includes(id) ? value.filter((entry) => entry.id !== id) : [...value, { id, name }],
    );
  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((entry) => (
          <RemovableChip key={entry.id} label={entry.name} onRemove={() => toggle(entry)} />
        ))}
        <Button flat icon="plus" label={action} onPress={() => setPicking(true)} />
      </View>
      {isPicking &&
        children({ title: action, chosenIds, onClose: () => setPicking(false) }, toggle)}
    </Field>
  );
}
