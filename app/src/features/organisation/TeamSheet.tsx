import { zodResolver } from '@hookform/resolvers/zod';
import { newDepartment, type Department } from '@pacemark/domain/contract/teams';
import { useController, useForm } from 'react-hook-form';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { FormText } from '@/ui/form';
import { confirm } from '@/ui/overlays';
import { pickedEntry } from '@/ui/PickedField';
import { Sheet } from '@/ui/Sheet';
import { namedPerson, PersonField, TeamField, type Named } from './pickers';

const KINDS = [
  { value: 'department', label: 'Department' },
  { value: 'group', label: 'Group' },
] as const;

const teamForm = newDepartment
  .pick({ name: true, kind: true })
  .extend({ parent: pickedEntry.optional(), leader: pickedEntry });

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
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: team?.name ?? '',
      kind: team?.kind ?? (isUnderRoot ? 'department' : 'group'),
      parent: team ? team.path.at(-1) : under,
      leader: namedPerson(team?.leader ?? me),
    },
    resolver: zodResolver(teamForm),
  });
  const kind = useController({ control, name: 'kind' }).field;
  const parent = useController({ control, name: 'parent' }).field;
  const leader = useController({ control, name: 'leader' }).field;
  const create = useWrite('POST /departments', { done: 'Team added.' });
  const update = useWrite('PATCH /departments/:id', { done: 'Team saved.' });
  const remove = useWrite('DELETE /departments/:id', { done: 'Team deleted.' });

  const save = handleSubmit(async ({ parent, leader, ...fields }) => {
    const body = { ...fields, parentId: parent?.id, leaderId: leader.id };
    if (await (team ? update.send({ params: { id: team.id }, body }) : create.send({ body })))
      onClose();
  });
  async function deleteTeam({ id, name }: Department) {
    const isSure = await confirm({
      title: `Delete ${name}?`,
      message: 'Only a team with no people, sub-teams or plans can be deleted.',
      action: 'Delete',
    });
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
      <Choice label="Kind" options={KINDS} value={kind.value} onChange={kind.onChange} />
      {parent.value && (
        <TeamField label="Part of" value={parent.value} onChange={parent.onChange} />
      )}
      <PersonField
        label="Leader"
        hint="They approve and score this team’s plans."
        value={leader.value}
        onChange={leader.onChange}
      />
      {team?.parentId && (
        <TextButton label="Delete team" tone="alarm" onPress={() => deleteTeam(team)} />
      )}
    </Sheet>
  );
}
