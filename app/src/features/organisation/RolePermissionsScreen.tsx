import type { ResponseOf } from '@pacemark/domain/contract/index';
import { FIXED_PERMISSION, type Permission, type Role } from '@pacemark/domain/permissions';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chips';
import { FormPage } from '@/ui/FormPage';
import { Page, UnloadedPage } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useUnsavedGuard } from '@/ui/unsaved-guard';
import { PERMISSION_LABELS, ROLE_LABELS } from './role-labels';

type Matrix = ResponseOf<'GET /roles'>['items'];

const TITLE = 'Role permissions';
const SHOWN = Object.keys(PERMISSION_LABELS) as Permission[];

interface GridProps {
  matrix: Matrix;
  onToggle?: (role: Role, permission: Permission) => void;
}

function Grid({ matrix, onToggle }: GridProps) {
  const holdersOf = (permission: Permission) =>
    matrix.filter(({ perms }) => perms.includes(permission)).map(({ role }) => ROLE_LABELS[role]);
  return (
    <RowGroup>
      {SHOWN.map((permission) => (
        <View
          key={permission}
          role="group"
          aria-label={PERMISSION_LABELS[permission].title}
          className="gap-2 pb-1"
        >
          <Row {...PERMISSION_LABELS[permission]} />
          {onToggle && permission !== FIXED_PERMISSION ? (
            <View className="flex-row flex-wrap gap-2">
              {matrix.map(({ role, perms }) => (
                <Chip
                  key={role}
                  label={ROLE_LABELS[role]}
                  chosen={perms.includes(permission)}
                  onPress={() => onToggle(role, permission)}
                />
              ))}
            </View>
          ) : (
            <Text>{holdersOf(permission).join(', ') || 'No role'}</Text>
          )}
        </View>
      ))}
    </RowGroup>
  );
}

function MatrixEditor({ saved }: { saved: Matrix }) {
  const [edited, setEdited] = useState<Matrix | null>(null);
  const [isSaved, setSaved] = useState(true);
  const update = useWrite('PUT /roles', { done: 'Permissions saved.' });
  const matrix = edited ?? saved;
  useUnsavedGuard(!isSaved);

  function toggle(role: Role, permission: Permission) {
    const toggled = (perms: Permission[]) =>
      perms.includes(permission)
        ? perms.filter((held) => held !== permission)
        : [...perms, permission];
    setEdited(matrix.map((row) => (row.role === role ? { role, perms: toggled(row.perms) } : row)));
    setSaved(false);
  }
  const save = async () => setSaved(Boolean(await update.send({ body: { items: matrix } })));

  return (
    <FormPage
      title={TITLE}
      subtitle="Open to-dos move to whoever may then decide them."
      footer={
        <Button primary label="Save" disabled={isSaved} busy={update.isPending} onPress={save} />
      }
    >
      <Grid matrix={matrix} onToggle={toggle} />
    </FormPage>
  );
}

export function RolePermissionsScreen() {
  const { isOwner } = useMe().membership;
  const read = useApi('GET /roles', {});
  if (!read.data) return <UnloadedPage title={TITLE} width="form" read={read} />;
  if (isOwner) return <MatrixEditor saved={read.data.items} />;
  return (
    <Page title={TITLE} width="form" subtitle="Only the organisation’s owner changes these.">
      <Grid matrix={read.data.items} />
    </Page>
  );
}
