import type { Permission, Role } from '@pacemark/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { useOpeningRead } from '@/api/opening-read';
import { useApi } from '@/api/queries';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/Button';
import { FormPage } from '@/ui/FormPage';
import { Page, UnloadedPage } from '@/ui/Page';
import { useUnsavedGuard } from '@/ui/unsaved-guard';
import { PermissionGrid, type Matrix } from './PermissionGrid';

const TITLE = 'Role permissions';

function MatrixEditor({ saved }: { saved: Matrix }) {
  const navigation = useNavigation();
  const [matrix, setMatrix] = useState(saved);
  const update = useWrite('PUT /roles', { done: 'Permissions saved.' });
  const isSaved = matrix === saved;
  const leave = useUnsavedGuard(!isSaved);

  function toggle(role: Role, permission: Permission) {
    const toggled = (perms: Permission[]) =>
      perms.includes(permission)
        ? perms.filter((held) => held !== permission)
        : [...perms, permission];
    setMatrix(matrix.map((row) => (row.role === role ? { role, perms: toggled(row.perms) } : row)));
  }
  async function save() {
    if (await update.send({ body: { items: matrix } })) leave(() => navigation.goBack());
  }

  return (
    <FormPage
      title={TITLE}
      subtitle="Tick what each role may do. Everyone is a member."
      footer={
        <Button primary label="Save" disabled={isSaved} busy={update.isPending} onPress={save} />
      }
    >
      <PermissionGrid matrix={matrix} onToggle={toggle} />
    </FormPage>
  );
}

export function RolePermissionsScreen() {
  const { isOwner } = useMe().membership;
  const read = useOpeningRead(useApi('GET /roles', {}));
  if (!read.data) return <UnloadedPage title={TITLE} width="form" read={read} />;
  if (isOwner) return <MatrixEditor saved={read.data.items} />;
  return (
    <Page title={TITLE} width="form" subtitle="Only the organisation’s owner changes these.">
      <PermissionGrid matrix={read.data.items} />
    </Page>
  );
}
