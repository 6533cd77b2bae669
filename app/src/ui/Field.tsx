import type { ReactNode, Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string | undefined;
  /** The form shows the error itself, where there is more room than under this field. */
  errorElsewhere?: boolean;
  hint?: string | undefined;
  className?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" tone="alarm">
      {message}
    </Text>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  errorElsewhere,
  hint,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="detail" strong tone="ink">
        {label}
      </Text>
      {children}
      {!errorElsewhere && <FieldError message={error} />}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}

export const boxClasses = (error?: string) =>
  `min-h-12 rounded-field border-2 bg-paper px-3 ${error ? 'border-alarm' : 'border-edge focus:border-link'}`;
// 17, since Safari zooms in on a smaller field.
export const INPUT_TEXT = 'font-regular text-heading text-ink';

const THREE_LINES = 90;

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField(props: TextFieldProps) {
  const { label, error, errorElsewhere, hint, className, ...input } = props;
  return (
    <Field {...{ label, error, errorElsewhere, hint, className }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={useColors().quiet}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        style={input.multiline && { minHeight: THREE_LINES }}
        className={`${boxClasses(error)} ${INPUT_TEXT} py-2.5`}
        {...input}
      />
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({ value, icon = 'chevron-down', onPress, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value}`}
        className={`${boxClasses(field.error)} flex-row items-center gap-2 py-2 active:opacity-60`}
        onPress={onPress}
      >
        <Text variant="heading" strong={false} className="flex-1">
          {value}
        </Text>
        <Icon name={icon} tone="quiet" />
      </Pressable>
    </Field>
  );
}
