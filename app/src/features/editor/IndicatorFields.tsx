import type { PlanTemplate } from '@pacemark/domain/contract/library';
import { limits } from '@pacemark/domain/limits';
import { spreadWeights, weightGap } from '@pacemark/domain/weights';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { IndicatorPicker, TemplatePicker } from '@/features/library/pickers';
import { toTyped } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { Button, IconButton, TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/Field';
import { FormText } from '@/ui/form';
import { FormNumber } from '@/ui/FormNumber';
import { confirm } from '@/ui/overlays';
import { Section } from '@/ui/Section';
import { SideBySide } from '@/ui/SideBySide';
import { Text } from '@/ui/Text';
import { copiesOf, isBlank, toggleCopy } from './library-copies';
import { blankIndicator, remainingWeight, typedWeights, type PlanForm } from './plan-form';

const NARROW_FIELDS = { target: 'Target', unit: 'Unit', weight: 'Weight' };

function IndicatorCard({
  form,
  index,
  onRemove,
}: {
  form: PlanForm;
  index: number;
  onRemove: () => void;
}) {
  const { control } = form;
  const errors = useFormState({ control, name: `indicators.${index}` }).errors.indicators?.[index];
  return (
    <Card accent="well" face="gap-3 bg-card p-4" testID={`indicator-${index}`}>
      <View className="-mr-2 flex-row gap-1">
        <FormText
          control={control}
          name={`indicators.${index}.name`}
          label="What to measure"
          placeholder="e.g. Customer visits"
          className="flex-1"
        />
        <View className="pt-6">
          <IconButton
            icon="trash-2"
            label={`Remove indicator ${index + 1}`}
            tone="quiet"
            onPress={onRemove}
          />
        </View>
      </View>
      <View className="flex-row gap-2">
        <FormNumber
          control={control}
          name={`indicators.${index}.target`}
          label="Target"
          errorElsewhere
          className="flex-1"
        />
        <FormText
          control={control}
          name={`indicators.${index}.unit`}
          label="Unit"
          errorElsewhere

          autoCapitalize="none"
          className="flex-1"
        />
        <FormNumber
          control={control}
          name={`indicators.${index}.weight`}
          label="Weight"
          errorElsewhere
          className="flex-1"
        />
      </View>
      {Object.entries(NARROW_FIELDS).map(([name, label]) => {
        const message = errors?.[name as keyof typeof NARROW_FIELDS]?.message;
        return <FieldError key={name} message={message && `${label}: ${message}`} />;
      })}
    </Card>
  );
}

export function IndicatorFields({ form }: { form: PlanForm }) {
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'indicators' });
  const error = useFormState({ control, name: 'indicators' }).errors.indicators;
  const [picking, setPicking] = useState<'indicator' | 'template' | null>(null);
  const current = () => form.getValues('indicators');
  const stopPicking = () => setPicking(null);

  const spread = () =>
    spreadWeights(fields.length).forEach((weight, index) =>
      form.setValue(`indicators.${index}.weight`, toTyped(weight), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );
  async function applyTemplate(template: PlanTemplate) {
    const title = `Replace these indicators with those of ${template.name}?`;
    if (!current().every(isBlank) && !(await confirm({ title, action: 'Replace' }))) return;
    replace(copiesOf(template.indicators));
    if (form.getValues('title') === '') form.setValue('title', template.name);
  }

  return (
    <Section title="Indicators" count={fields.length}>
      {fields.map(({ id }, index) => (
        <IndicatorCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < limits.indicatorsPerPlan && (
        <SideBySide>
          <Button
            flat
            icon="book-open"
            label="From library"
            onPress={() => setPicking('indicator')}
          />
          <Button
            flat
            icon="plus"
            label="Add indicator"
            onPress={() => append(blankIndicator(remainingWeight(current())))}
          />
        </SideBySide>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextButton label="Use a template" onPress={() => setPicking('template')} />
        {fields.length > 1 && <TextButton label="Spread weights evenly" onPress={spread} />}
      </View>
      {picking === 'indicator' && (
        <IndicatorPicker
          title="Add from the library"
          chosenIds={fields.flatMap(({ libraryId }) => libraryId ?? [])}
          onPick={(entry) => replace(toggleCopy(current(), entry))}
          onClose={stopPicking}
        />
      )}
      {picking === 'template' && (
        <TemplatePicker
          title="Use a template"
          onPick={(template) => void applyTemplate(template)}
          onClose={stopPicking}
        />
      )}
    </Section>
  );
}

/** Follows the weights as they are typed. */
export function WeightHint({ form }: { form: PlanForm }) {
  const gap = weightGap(typedWeights(useWatch({ control: form.control, name: 'indicators' })));
  return (
    <View role="status" className="flex-row items-center justify-between gap-2">
      <Text variant="detail" className="shrink">
        Weights must sum to 100
      </Text>
      <Badge label={gap ?? '100 of 100'} accent={gap ? 'yellow' : 'green'} />
    </View>
  );
}
