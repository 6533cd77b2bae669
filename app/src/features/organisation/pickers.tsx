import type { RequestOf } from '@pacemark/domain/contract/index';
import type { Department, User } from '@pacemark/domain/contract/teams';
import { useState } from 'react';
import { countOf } from '@/format/numbers';
import { dotted } from '@/format/labels';
import { Avatar } from '@/ui/Avatar';
import { PickerField, type FieldProps } from '@/ui/Field';
import { PickerSheet, type PickerProps } from '@/ui/PickerSheet';

type OnlyPeople = { only?: RequestOf<'GET /users'>['query'] };
type OnlyTeams = { only?: RequestOf<'GET /departments'>['query'] };

export function PersonPicker(picker: PickerProps<User> & OnlyPeople) {
  return (
    <PickerSheet
      {...picker}
      route="GET /users"
      whenEmpty="There is nobody else who can be chosen here."
      describe={(person) => ({
        title: person.displayName,
        detail: person.departmentName,
        leading: <Avatar person={person} />,
      })}
    />
  );
}

export function TeamPicker(picker: PickerProps<Department> & OnlyTeams) {
  return (
    <PickerSheet
      {...picker}
      route="GET /departments"
      whenEmpty="There is no team that can be chosen here."
      describe={({ name, path, peopleCount }) => ({
        title: name,
        detail: dotted(
          path.at(-1) && `In ${path.at(-1)?.name}`,
          countOf(peopleCount, 'person', 'people'),
        ),
      })}
    />
  );
}

export interface Named {
  id: string;
  name: string;
}
type NamedField = FieldProps & { value: Named; onChange: (value: Named) => void };

export function TeamField({ value, onChange, only, ...field }: NamedField & OnlyTeams) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField {...field} value={value.name} onPress={() => setOpen(true)} />
      {isOpen && (
        <TeamPicker
          title={field.label}
          only={only}
          onPick={({ id, name }) => onChange({ id, name })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export const namedPerson = ({ id, displayName }: { id: string; displayName: string }): Named => ({
  id,
  name: displayName,
});

export function PersonField({ value, onChange, only, ...field }: NamedField & OnlyPeople) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField {...field} value={value.name} onPress={() => setOpen(true)} />
      {isOpen && (
        <PersonPicker
          title={field.label}
          only={only}
          onPick={(person) => onChange(namedPerson(person))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
