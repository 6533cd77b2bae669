import { zodResolver } from '@hookform/resolvers/zod';
import { amount } from '@pacemark/domain/contract/fields';
import { libraryInput, type LibraryIndicator } from '@pacemark/domain/contract/library';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ApiError } from '@/api/client';
import { useWrite } from '@/api/writes';
import { toTyped, typedNumber } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { FormText, showFieldErrors } from '@/ui/form';
import { FormNumber } from '@/ui/FormNumber';
import { showToast } from '@/ui/overlays';
import { Sheet } from '@/ui/Sheet';
import { SideBySide } from '@/ui/SideBySide';
import { Text } from '@/ui/Text';

const indicatorForm = libraryInput.extend({ defaultTarget: typedNumber(amount) });

interface Props {
  /** The entry to edit. Without it, one is added. */
  entry?: LibraryIndicator;
  onClose: () => void;
}

export function IndicatorSheet({ entry, onClose }: Props) {
  const { name = '', unit = '', category = '', description = '' } = entry ?? {};
  const defaultTarget = entry ? toTyped(entry.defaultTarget) : '';
  const form = useForm({
    defaultValues: { name, defaultTarget, unit, category, description },
    resolver: zodResolver(indicatorForm),
  });
  const { control, formState } = form;
  const options = { onError: (error: ApiError) => void showFieldErrors(form, error) };
  const create = useWrite('POST /library', options);
  const update = useWrite('PATCH /library/:id', options);

  const saveAs = (done: string, change: { archived?: boolean } = {}) =>
    form.handleSubmit(async (values) => {
      const body = { ...values, ...change };
      const saved = entry ? update.send({ params: { id: entry.id }, body }) : create.send({ body });
      if (!(await saved)) return;
      showToast(done);
      onClose();
    });

  const footer = (
    <SideBySide>
      {entry && (
        <Button
          label={entry.archived ? 'Restore' : 'Archive'}
          disabled={formState.isSubmitting}
          onPress={saveAs(entry.archived ? 'Indicator restored.' : 'Indicator archived.', {
            archived: !entry.archived,
          })}
        />
      )}
      <Button
        primary
        label="Save"
        busy={formState.isSubmitting}
        onPress={saveAs('Indicator saved.')}
      />
    </SideBySide>
  );
  return (
    <Sheet
      title={entry ? 'Edit indicator' : 'New indicator'}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {entry && <Text tone="quiet">Plans that already use it keep their own copy.</Text>}
      <FormText control={control} name="name" label="Name" autoFocus={!entry} />
      <View className="flex-row gap-3">
        <FormNumber
          control={control}
          name="defaultTarget"
          label="Default target"
          className="flex-1"
        />
        <FormText
          control={control}
          name="unit"
          label="Unit (optional)"
          autoCapitalize="none"
          className="flex-1"
        />
      </View>
      <FormText control={control} name="category" label="Category (optional)" />
      <FormText control={control} name="description" label="Description (optional)" multiline />
    </Sheet>
  );
}
