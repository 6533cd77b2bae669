import type { User } from '@pacemark/domain/contract/teams';
import { useState } from 'react';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { confirm } from '@/ui/overlays';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { TeamField } from './pickers';
import { ROLE_LABELS } from './role-labels';

const ASSIGNABLE = [
  { role: 'leader', detail: 'Comes by itself with leading a team.' },
  { role: 'planAdmin', detail: 'Makes plans for their team.' },
  { role: 'templateAdmin', detail: 'Keeps the library and the templates.' },
] as const;

/** The owner's controls over one person. */
export function PersonSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const [roles, setRoles] = useState(person.roles);
  const [team, setTeam] = useState({ id: person.departmentId, name: person.departmentName });
  const update = useWrite('PATCH /users/:id', { done: 'Saved.' });
  const ownership = useWrite('POST /orgs/ownership', {
    done: `${person.displayName} is now the owner.`,
  });
  const { id, displayName, active } = person;

  async function change(body: Parameters<typeof update.send>[0]['body']) {
    if (await update.send({ params: { id }, body })) onClose();
  }
  async function deactivate() {
    const message =
      'They are signed out, and their to-dos move on. Their history stays, and you can undo this.';
    if (await confirm({ title: `Deactivate ${displayName}?`, message, action: 'Deactivate' }))
      await change({ active: false });
  }
  async function passOwnership() {
    const message =
      'They take over the tree, the roles and the permissions. Only they can give it back.';
    const isSure = await confirm({
      title: `Make ${displayName} the owner?`,
      message,
      action: 'Pass it on',
    });
    if (isSure && (await ownership.send({ body: { toUserId: id } }))) onClose();
  }

  return (
    <Sheet
      title={displayName}
      dirty={roles !== person.roles || team.id !== person.departmentId}
      onClose={onClose}
      footer={
        <Button
          primary
          label="Save"
          busy={update.isPending}
          onPress={() => change({ roles, departmentId: team.id })}
        />
      }
    >
      <TeamField label="Department" value={team} onChange={setTeam} />
      <Field label="Roles">
        {ASSIGNABLE.map(({ role, detail }) => (
          <Row
            key={role}
            title={ROLE_LABELS[role]}
            detail={detail}
            checked={roles.includes(role)}
            onPress={() =>
              setRoles(
                roles.includes(role) ? roles.filter((held) => held !== role) : [...roles, role],
              )
            }
          />
        ))}
      </Field>
      {!active && <TextButton label="Reactivate" onPress={() => change({ active: true })} />}
      {active && !person.roles.includes('owner') && (
        <Field label="Access">
          <TextButton label="Make owner of the organisation" onPress={passOwnership} />
          <TextButton label="Deactivate" tone="alarm" onPress={deactivate} />
        </Field>
      )}
    </Sheet>
  );
}
