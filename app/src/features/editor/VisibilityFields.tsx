import { useController, useWatch } from 'react-hook-form';
import { useApi } from '@/api/queries';
import { namedPerson, PersonPicker, TeamPicker } from '@/features/organisation/pickers';
import { Choice } from '@/ui/Chips';
import { FieldError } from '@/ui/Field';
import { PickedField } from '@/ui/PickedField';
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
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <PickedField
      label={label}
      hint={hint}
      action={`Choose ${name}`}
      value={value}
      onChange={onChange}
    >
      {(picker, toggle) =>
        name === 'people' ? (
          <PersonPicker {...picker} onPick={(person) => toggle(namedPerson(person))} />
        ) : (
          <TeamPicker {...picker} onPick={toggle} />
        )
      }
    </PickedField>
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
