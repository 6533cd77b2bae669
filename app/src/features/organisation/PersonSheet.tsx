import type { User } from '@pacemark/domain/contract/teams';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api/writes';
import { Button, TextButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { confirm } from '@/ui/overlays';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { TeamField } from './pickers';
import { ROLE_LABELS } from './role-labels';

const ASSIGNABLE = [
  { role: 'leader', detail: 'Given to whoever leads a team.' },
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
  // What was left alone is not sent, since it may have changed meanwhile.
  const changes = {
    ...(roles !== person.roles && { roles }),
    ...(team.id !== person.departmentId && { departmentId: team.id }),
  };

  async function save(access?: { active: boolean }) {
    if (await update.send({ params: { id }, body: { ...changes, ...access } })) onClose();
  }
  async function deactivate() {
    const message =
      'They are signed out, and their to-dos move on. Their history stays, and you can undo this.';
    if (await confirm({ title: `Deactivate ${displayName}?`, message, action: 'Deactivate' }))
      await save({ active: false });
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
      dirty={Object.keys(changes).length > 0}
      onClose={onClose}
      footer={<Button primary label="Save" busy={update.isPending} onPress={() => save()} />}
    >
      {!active && (
        <Notice accent="sand" icon="user-x">
          Deactivated: they cannot sign in. Their history stays.
        </Notice>
      )}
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
      {!active && <Button flat label="Reactivate" onPress={() => save({ active: true })} />}
      {active && !person.roles.includes('owner') && (
        <View className="flex-row flex-wrap justify-between gap-x-4 border-t border-well">
          <TextButton label="Make owner" onPress={passOwnership} />
          <TextButton label="Deactivate" tone="alarm" onPress={deactivate} />
        </View>
      )}
    </Sheet>
  );
}
