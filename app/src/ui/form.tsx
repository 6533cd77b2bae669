import {
  get,
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ApiError } from '@/api/client';
import { DateField } from './DateField';
import { TextField, type FieldProps, type TextFieldProps } from './Field';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a form. Numbers are text too, read by `typedNumber` in the form's schema. */
export function FormText<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & TextFieldProps,
) {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps,
) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Puts the server's complaints beside the form's fields. Returns whether any had a field. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { errors }: ApiError,
): boolean {
  const placed = errors.filter(({ field }) => get(form.getValues(), field) !== undefined);
  for (const { field, message } of placed) form.setError(field as FieldPath<Values>, { message });
  return placed.length > 0;
}
