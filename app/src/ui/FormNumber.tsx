import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatNumber, fromTyped, toTyped } from '@/format/numbers';
import type { FieldProps } from './Field';
import { FormText } from './form';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A number field of a form. It says how it read the text, whenever that is not as typed. */
export function FormNumber<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const typed: string = useWatch({ control: props.control, name: props.name });
  const value = fromTyped(typed);
  const hint =
    value !== null && toTyped(value) !== typed ? `Read as ${formatNumber(value)}` : props.hint;
  return <FormText {...props} hint={hint} inputMode="decimal" />;
}
