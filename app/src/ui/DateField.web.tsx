import { limits } from '@pacemark/domain/limits';
import type { DateFieldProps } from './DateField';
import { boxClasses, Field, INPUT_TEXT } from './Field';

/** The browser's own date or time input, which follows its locale. */
export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        {...(mode === 'date' && { min: limits.earliestDate, max: limits.latestDate })}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`${boxClasses(field.error)} ${INPUT_TEXT} w-full min-w-0`}
      />
    </Field>
  );
}
