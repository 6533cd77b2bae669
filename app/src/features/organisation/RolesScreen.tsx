import type { User } from '@pacemark/domain/contract/teams';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApiPages } from '@/api/queries';
import { dotted } from '@/format/labels';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListPage } from '@/ui/ListPage';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { EmptyState } from '@/ui/states';
import { PersonSheet } from './PersonSheet';
import { describeRoles } from './role-labels';

export function RolesScreen() {
  const navigation = useNavigation();
  const { isOwner } = useMe().membership;
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<User | null>(null);
  const people = useApiPages('GET /users', { query: { q, status: 'any' } }, { keepPrevious: true });
  return (
    <>
      <ListPage
        title="People and roles"
        subtitle={
          isOwner
            ? 'Choose a person to change their roles, team or access.'
            : 'Only the organisation’s owner changes these.'
        }
        read={people}
        renderItem={(person) => (
          <Card accent="well" face="bg-card px-4 py-2.5">
            <Row
              leading={<Avatar person={person} />}
              title={person.displayName}
              detail={dotted(person.departmentName, describeRoles(person.roles))}
              trailing={!person.active && <Badge label="Deactivated" accent="sand" />}
              onPress={() =>
                isOwner ? setEditing(person) : navigation.navigate('Member', { id: person.id })
              }
            />
          </Card>
        )}
        empty={
          <EmptyState icon="search" title="Nobody has that name" hint="Try a shorter search." />
        }
      >
        <View className="-my-3">
          <TextButton
            label="What each role may do"
            onPress={() => navigation.navigate('RolePermissions')}
          />
        </View>
        <SearchField label="Search people" onSearch={setQ} />
      </ListPage>
      {editing && <PersonSheet person={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
