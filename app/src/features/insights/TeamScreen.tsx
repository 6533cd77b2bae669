import type { Department } from '@pacemark/domain/contract/teams';
import { View } from 'react-native';
import { useApi } from '@/api/queries';
import { TeamActions } from '@/features/organisation/TeamActions';
import { dotted } from '@/format/labels';
import type { WithParams } from '@/navigation/screen-table';
import { Later } from '@/ui/Later';
import { Page, UnloadedPage } from '@/ui/Page';
import { AttentionCards } from './cards/AttentionCards';
import { PeopleCard } from './cards/PeopleCard';
import { ResultsCard } from './cards/ResultsCard';
import { SummaryCard } from './cards/SummaryCard';
import { ApprovalsCard, TableCard } from './cards/TableCard';
import { TeamTrendCard } from './cards/TrendCard';
import { Columns } from './Columns';
import { Members, SubTeams } from './Members';
import { INDICATORS, TEAMS } from './tables';
import { countPeople } from './wording';

function Dashboard({ team }: { team: Department }) {
  const hasSubTeams = team.subTeamCount > 0;
  const people = <PeopleCard team={team} />;
  return (
    <>
      <Columns>
        <View className="gap-6">
          <SummaryCard team={team} />
          <AttentionCards team={team} />
        </View>
        <View className="grow gap-6">
          <Later>
            <TeamTrendCard team={team} />
            {hasSubTeams ? <TableCard team={team} table={TEAMS} /> : people}
          </Later>
        </View>
      </Columns>
      <Later>
        <Columns>
          {hasSubTeams && people}
          <TableCard team={team} table={INDICATORS} />
          <ApprovalsCard team={team} />
        </Columns>
        <ResultsCard team={team} />
      </Later>
    </>
  );
}

export function TeamScreen({ route }: WithParams<{ id: string }>) {
  const read = useApi('GET /departments/:id', { params: { id: route.params.id } });
  const team = read.data;
  if (!team) return <UnloadedPage title="Team" width="dashboard" read={read} />;
  const oversees = team.actions.includes('seeInsights');
  const parent = team.path.at(-1);
  return (
    <Page
      width={oversees ? 'dashboard' : 'list'}
      title={team.name}
      subtitle={dotted(
        countPeople(team.peopleCount),
        `led by ${team.leader.displayName}`,
        team.path.length > 1 && `in ${parent?.name}`,
      )}
    >
      {oversees ? <Dashboard team={team} /> : <TeamTrendCard team={team} />}
      {!oversees && team.subTeamCount > 0 && <SubTeams team={team} />}
      <Later>
        <Members team={team} />
        <TeamActions teamId={team.id} />
      </Later>
    </Page>
  );
}
