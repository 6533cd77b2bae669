import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';
import { Button } from './Button';
import { FormText } from './form';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  explanation?: string;
  label: string;
  initial?: string;
  rule: z.ZodType<string, string>;
  input?: TextInputProps;
  action: string;
  /** The sheet closes when this gives something truthy, and otherwise keeps the text. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one piece of text, such as a reason or a name. */
export function TextSheet(props: Props) {
  const { title, explanation, label, initial = '', rule, input, action, onSubmit, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: initial },
    resolver: zodResolver(z.object({ text: rule })),
  });
  const submit = handleSubmit(async ({ text }) => {
    if (await onSubmit(text)) onClose();
  });
  return (
    <Sheet
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button primary label={action} busy={formState.isSubmitting} onPress={submit} />}
    >
      {explanation ? <Text tone="quiet">{explanation}</Text> : null}
      <FormText
        control={control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={() => void submit()}
        {...input}
      />
    </Sheet>
  );
}
