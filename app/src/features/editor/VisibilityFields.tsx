import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApi } from '@/api/queries';
import { namedPerson, PersonPicker, TeamPicker, type Named } from '@/features/organisation/pickers';
import { Button } from '@/ui/Button';
import { Choice, RemovableChip } from '@/ui/Chips';
import { Field, FieldError } from '@/ui/Field';
import { Section } from '@/ui/Section';
import type { PlanForm, PlanValues } from './plan-form';

const OPTIONS = [
  { value: 'all', label: 'Everyone' },
  { value: 'departments', label: 'Departments' },
  { value: 'people', label: 'People' },
] as const;

interface ListProps {
  form: PlanForm;
  name: 'departments' | 'people';
  label: string;
  hint: string;
}

function Listed({ form, name, label, hint }: ListProps) {
  const { value: listed, onChange } = useController({ control: form.control, name }).field;
  const [isPicking, setPicking] = useState(false);
  const chosenIds = listed.map(({ id }) => id);
  const toggle = (entry: Named) =>
    onChange(
      chosenIds.includes(entry.id)
        ? listed.filter(({ id }) => id !== entry.id)
        : [...listed, entry],
    );
  const picker = { title: `Choose ${name}`, chosenIds, onClose: () => setPicking(false) };
  return (
    <Field label={label} hint={hint}>
      <View className="flex-row flex-wrap gap-2">
        {listed.map((entry) => (
          <RemovableChip key={entry.id} label={entry.name} onRemove={() => toggle(entry)} />
        ))}
        <Button flat icon="plus" label={picker.title} onPress={() => setPicking(true)} />
      </View>
      {isPicking && name === 'people' && (
        <PersonPicker {...picker} onPick={(person) => toggle(namedPerson(person))} />
      )}
      {isPicking && name === 'departments' && (
        <TeamPicker {...picker} onPick={(team) => toggle({ id: team.id, name: team.name })} />
      )}
    </Field>
  );
}

export function VisibilityFields({ form }: { form: PlanForm }) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'visibility' });
  const ownerId = useWatch({ control, name: 'owner.id' });
  const leadersAbove =
    useApi('GET /users/:id', { params: { id: ownerId } }).data?.leadersAbove ?? [];

  function choose(visibility: PlanValues['visibility']) {
    // Nobody has a way round a plan's audience, so the managers are offered first.
    if (field.value === 'all' && form.getValues('people').length === 0) {
      form.setValue('people', leadersAbove.map(namedPerson));
    }
    field.onChange(visibility);
  }

  return (
    <Section title="Visible to">
      <Choice label="Visible to" options={OPTIONS} value={field.value} onChange={choose} />
      {field.value === 'departments' && (
        <Listed
          form={form}
          name="departments"
          label="These departments"
          hint="Their sub-teams see it too."
        />
      )}
      {field.value !== 'all' && (
        <Listed
          form={form}
          name="people"
          label={field.value === 'people' ? 'These people' : 'And these people'}
          hint="Its owner, creator and approver always see it. A leader who is not listed does not, and it is left out of their figures."
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
