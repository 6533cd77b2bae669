import { zodResolver } from '@hookform/resolvers/zod';
import { newDepartment, type Department } from '@pacemark/domain/contract/teams';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { FormText } from '@/ui/form';
import { confirm } from '@/ui/overlays';
import { Sheet } from '@/ui/Sheet';
import { namedPerson, PersonField, TeamField, type Named } from './pickers';

const KINDS = [
  { value: 'department', label: 'Department' },
  { value: 'group', label: 'Group' },
] as const;

interface Props {
  /** The team to edit. Without it, a team is added under `under`. */
  team?: Department;
  under?: Named;
  onClose: () => void;
  onDeleted?: () => void;
}

export function TeamSheet({ team, under, onClose, onDeleted = onClose }: Props) {
  const me = useMe();
  const isUnderRoot = under?.id === me.membership.rootDepartmentId;
  const [kind, setKind] = useState(team?.kind ?? (isUnderRoot ? 'department' : 'group'));
  const [parent, setParent] = useState(team ? team.path.at(-1) : under);
  const [leader, setLeader] = useState(namedPerson(team?.leader ?? me));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: team?.name ?? '' },
    resolver: zodResolver(newDepartment.pick({ name: true })),
  });
  const create = useWrite('POST /departments', { done: 'Team added.' });
  const update = useWrite('PATCH /departments/:id', { done: 'Team saved.' });
  const remove = useWrite('DELETE /departments/:id', { done: 'Team deleted.' });

  const save = handleSubmit(async ({ name }) => {
    const body = { name, kind, parentId: parent?.id, leaderId: leader.id };
    if (await (team ? update.send({ params: { id: team.id }, body }) : create.send({ body })))
      onClose();
  });
  async function deleteTeam({ id, name }: Department) {
    const isSure = await confirm({ title: `Delete ${name}?`, action: 'Delete' });
    if (isSure && (await remove.send({ params: { id } }))) onDeleted();
  }

  return (
    <Sheet
      title={team ? 'Edit team' : 'Add team'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button primary label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormText control={control} name="name" label="Name" autoFocus={!team} />
      <Choice label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {parent && <TeamField label="Part of" value={parent} onChange={setParent} />}
      <PersonField
        label="Leader"
        hint="They approve and score this team’s plans."
        value={leader}
        onChange={setLeader}
      />
      {team && parent && (
        <TextButton label="Delete team" tone="alarm" onPress={() => deleteTeam(team)} />
      )}
    </Sheet>
  );
}
