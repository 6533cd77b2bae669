import type { Department } from '@pacemark/domain/contract/teams';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useApiPages } from '@/api/queries';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Loaded, ShowMore, SkeletonCards } from '@/ui/states';
import { Nothing } from './InsightCard';
import { TeamLine } from './lines';

const PAGE = { limit: 10 };

/** The people of this very team. Those of its sub-teams are on their pages. */
export function Members({ team }: { team: Department }) {
  const navigation = useNavigation();
  const read = useApiPages('GET /users', { query: { departmentId: team.id, ...PAGE } });
  const hint = team.peopleCount > 0 ? 'Its people are in its sub-teams.' : 'Nobody has joined yet.';
  return (
    <Section
      title={team.subTeamCount > 0 ? 'Direct members' : 'Members'}
      count={team.memberIds.length}
    >
      <Loaded read={read} skeleton={<SkeletonCards count={1} />}>
        {(people) =>
          people.length === 0 ? (
            <Card accent="well">
              <Nothing icon="users" title="No members" hint={hint} />
            </Card>
          ) : (
            <View testID="members">
              <RowGroup>
                {people.map((person) => (
                  <Row
                    key={person.id}
                    leading={<Avatar person={person} />}
                    title={person.displayName}
                    detail={person.id === team.leaderId ? 'Leader' : null}
                    onPress={() => navigation.navigate('Member', { id: person.id })}
                  />
                ))}
              </RowGroup>
            </View>
          )
        }
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}

/** For those who do not oversee the team, and so have no "Which group lags?" card. */
export function SubTeams({ team }: { team: Department }) {
  const read = useApiPages('GET /team-progress', { query: { parentId: team.id, ...PAGE } });
  return (
    <Section title="Sub-teams" count={team.subTeamCount}>
      <Loaded read={read} skeleton={<SkeletonCards count={1} />}>
        {(teams) => (
          <RowGroup>
            {teams.map((row) => (
              <TeamLine key={row.id} team={row} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}
