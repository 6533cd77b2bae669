import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate, localDateOf } from '@/format/dates';
import { localTimeOf, momentOf } from '@/format/local-time';
import { useScheme } from '@/theme/colors';
import { Button } from './Button';
import { PickerField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD`, or `HH:MM` for a time. */
  value: string;
  onChange: (value: string) => void;
}

// Every day has a noon whatever its clocks do, and 15 January has every time of day.
const MODES = {
  date: {
    toMoment: (date: string) => momentOf(date, '12:00'),
    fromMoment: localDateOf,
    format: formatDate,
    icon: 'calendar',
    display: 'inline',
  },
  time: {
    toMoment: (time: string) => momentOf('2001-01-15', time),
    fromMoment: localTimeOf,
    format: String,
    icon: 'clock',
    display: 'spinner',
  },
} as const;

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const scheme = useScheme();
  const { toMoment, fromMoment, format, icon, display } = MODES[mode];
  const picker = {
    value: toMoment(value),
    mode,
    onValueChange: (_event: unknown, picked: Date) => onChange(fromMoment(picked)),
  };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true);
  const close = () => setOpen(false);
  return (
    <>
      <PickerField {...field} icon={icon} value={format(value)} onPress={open} />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={close}
          footer={<Button primary label="Done" onPress={close} />}
        >
          <DateTimePicker {...picker} display={display} themeVariant={scheme} />
        </Sheet>
      )}
    </>
  );
}
