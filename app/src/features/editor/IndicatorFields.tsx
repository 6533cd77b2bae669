import { sumOf, weightScale } from '@pacemark/domain/decimal';
import { limits } from '@pacemark/domain/limits';
import { spreadWeights, weightGap } from '@pacemark/domain/weights';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatNumber, fromTyped, toTyped } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { Button, IconButton, TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/Field';
import { FormText } from '@/ui/form';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { blankIndicator, typedWeights, type PlanForm } from './plan-form';

function NumberInput({
  form,
  index,
  part,
  label,
}: {
  form: PlanForm;
  index: number;
  part: 'target' | 'weight';
  label: string;
}) {
  const name = `indicators.${index}.${part}` as const;
  const typed = useWatch({ control: form.control, name });
  const value = fromTyped(typed);
  const hint =
    value !== null && toTyped(value) !== typed ? `Read as ${formatNumber(value)}` : undefined;
  return (
    <FormText
      control={form.control}
      name={name}
      label={label}
      hint={hint}
      inputMode="decimal"
      className="flex-1"
    />
  );
}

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
  return (
    <Card accent="well" face="gap-3 bg-card p-4" testID={`indicator-${index}`}>
      <View className="-mr-2 flex-row gap-1">
        <FormText
          control={control}
          name={`indicators.${index}.name`}
          label="What to measure"
          placeholder="Customer visits"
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
        <NumberInput form={form} index={index} part="target" label="Target" />
        <FormText
          control={control}
          name={`indicators.${index}.unit`}
          label="Unit"
          placeholder="visits"
          autoCapitalize="none"
          className="flex-1"
        />
        <NumberInput form={form} index={index} part="weight" label="Weight" />
      </View>
    </Card>
  );
}

export function IndicatorFields({ form }: { form: PlanForm }) {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'indicators' });
  const error = useFormState({ control, name: 'indicators' }).errors.indicators;

  function add() {
    const used = sumOf(typedWeights(form.getValues('indicators')), weightScale.toScaled);
    const remaining = weightScale.fromScaled(weightScale.toScaled(100) - used);
    append(blankIndicator(remaining >= 1 ? toTyped(remaining) : ''));
  }
  const spread = () =>
    spreadWeights(fields.length).forEach((weight, index) =>
      form.setValue(`indicators.${index}.weight`, toTyped(weight), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );

  return (
    <Section title="Indicators" count={fields.length}>
      {fields.map(({ id }, index) => (
        <IndicatorCard key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <FieldError message={error?.root?.message ?? error?.message} />
      {fields.length < limits.indicatorsPerPlan && (
        <Button flat icon="plus" label="Add indicator" onPress={add} />
      )}
      {fields.length > 1 && <TextButton label="Spread weights evenly" onPress={spread} />}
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
