import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate, localDateOf } from '@/format/dates';
import { useScheme } from '@/theme/colors';
import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange: (date: string) => void;
}

/** Noon, which every day has whatever its clocks do. */
function noonOf(date: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const scheme = useScheme();
  const picker = {
    value: noonOf(value),
    mode: 'date' as const,
    onValueChange: (_event: unknown, picked: Date) => onChange(localDateOf(picked)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true);
  const close = () => setOpen(false);
  return (
    <>
      <PickerField {...field} icon="calendar" value={formatDate(value)} onPress={open} />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={close}
          footer={<Button primary label="Done" onPress={close} />}
        >
          <DateTimePicker {...picker} display="inline" themeVariant={scheme} />
        </Sheet>
      )}
    </>
  );
}
