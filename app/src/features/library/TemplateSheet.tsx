import { zodResolver } from '@hookform/resolvers/zod';
import { templateInput, type PlanTemplate } from '@pacemark/domain/contract/library';
import { useController, useForm } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { FormText } from '@/ui/form';
import { confirm } from '@/ui/overlays';
import { PickedField, pickedIds } from '@/ui/PickedField';
import { Sheet } from '@/ui/Sheet';
import { IndicatorPicker } from './pickers';
import { labelInTemplate } from './summaries';

const templateForm = templateInput.extend({
  indicatorIds: pickedIds(templateInput.shape.indicatorIds),
});

interface Props {
  /** The template to edit. Without it, one is added. */
  template?: PlanTemplate;
  onClose: () => void;
}

export function TemplateSheet({ template, onClose }: Props) {
  const { name = '', indicators = [] } = template ?? {};
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name,
      indicatorIds: indicators.map((entry) => ({ id: entry.id, name: labelInTemplate(entry) })),
    },
    resolver: zodResolver(templateForm),
  });
  const { field, fieldState } = useController({ control, name: 'indicatorIds' });
  const create = useWrite('POST /templates', { done: 'Template saved.' });
  const update = useWrite('PATCH /templates/:id', { done: 'Template saved.' });
  const remove = useWrite('DELETE /templates/:id', { done: 'Template deleted.' });

  const save = handleSubmit(async (body) => {
    const saved = template
      ? update.send({ params: { id: template.id }, body })
      : create.send({ body });
    if (await saved) onClose();
  });
  async function deleteTemplate(id: string) {
    const message = 'Plans that started from it stay as they are.';
    const isSure = await confirm({ title: `Delete ${name}?`, message, action: 'Delete' });
    if (isSure && (await remove.send({ params: { id } }))) onClose();
  }

  return (
    <Sheet
      title={template ? 'Edit template' : 'New template'}
      dirty={formState.isDirty}
      footer={<Button primary label="Save" busy={formState.isSubmitting} onPress={save} />}
      onClose={onClose}
    >
      <FormText control={control} name="name" label="Name" autoFocus={!template} />
      <PickedField
        label="Indicators"
        hint="A plan starts with their weights spread evenly."
        error={fieldState.error?.message}
        action="Choose indicators"
        value={field.value}
        onChange={field.onChange}
      >
        {(picker, toggle) => <IndicatorPicker {...picker} onPick={toggle} />}
      </PickedField>
      {template && (
        <TextButton
          label="Delete template"
          tone="alarm"
          onPress={() => deleteTemplate(template.id)}
        />
      )}
    </Sheet>
  );
}
