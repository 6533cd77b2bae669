import type { Department } from '@pacemark/domain/contract/teams';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApiPages } from '@/api/queries';
import { dotted } from '@/format/labels';
import { countOf } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { ListPage } from '@/ui/ListPage';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { EmptyState } from '@/ui/states';
import { TeamSheet } from './TeamSheet';

const INDENT = 16;
const DEEPEST_INDENT = 4;

export function TeamTreeScreen() {
  const navigation = useNavigation();
  const { isOwner, rootDepartmentId, organisation } = useMe().membership;
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<Department | 'new' | null>(null);
  const teams = useApiPages('GET /departments', { query: { q } }, { keepPrevious: true });
  const root = teams.data?.find(({ id }) => id === rootDepartmentId);
  const open = (team: Department) =>
    isOwner ? setEditing(team) : navigation.navigate('Team', { id: team.id });
  return (
    <>
      <ListPage
        title="Departments and groups"
        read={teams}
        renderItem={(team) => (
          <View style={{ marginLeft: q ? 0 : Math.min(team.path.length, DEEPEST_INDENT) * INDENT }}>
            <Card accent="well" face="bg-card px-4 py-2.5">
              <Row
                leading={
                  team.kind === 'group' ? (
                    <IconTile name="users" accent="sand" />
                  ) : (
                    <IconTile name="briefcase" accent="blue" />
                  )
                }
                title={team.name}
                detail={`${dotted(team.kind === 'group' ? 'Group' : 'Department', countOf(team.peopleCount, 'person', 'people'))}\nLed by ${team.leader.displayName}`}
                onPress={() => open(team)}
              />
            </Card>
          </View>
        )}
        empty={
          <EmptyState icon="search" title="No team has that name" hint="Try a shorter search." />
        }
        floating={
          isOwner && (
            <Button primary icon="plus" label="Add team" onPress={() => setEditing('new')} />
          )
        }
      >
        <SearchField label="Search teams" onSearch={setQ} />
      </ListPage>
      {editing && (
        <TeamSheet
          team={editing === 'new' ? undefined : editing}
          under={{ id: rootDepartmentId, name: root?.name ?? organisation.name }}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
