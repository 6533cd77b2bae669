import { limits } from '@pacemark/domain/limits';
import type { DateFieldProps } from './DateField';
import { boxClasses, Field, INPUT_TEXT } from './Field';

/** The browser's own date input, which follows its locale. */
export function DateField({ value, onChange, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        min={limits.earliestDate}
        max={limits.latestDate}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${boxClasses(field.error)} ${INPUT_TEXT} w-full min-w-0`}
      />
    </Field>
  );
}
