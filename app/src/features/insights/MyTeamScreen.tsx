import { addDays, weekStartOf } from '@pacemark/domain/calendar';
import type { TeamRow } from '@pacemark/domain/contract/insights-fields';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi, useApiPages } from '@/api/queries';
import { LineChart } from '@/charts/LineChart';
import { TeamActions } from '@/features/organisation/TeamActions';
import { dotted, PACE_MARKS } from '@/format/labels';
import { formatPercent } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, PressableCard } from '@/ui/Card';
import { ListPage } from '@/ui/ListPage';
import { SearchField } from '@/ui/SearchField';
import { SectionLabel } from '@/ui/Section';
import { EmptyState, Loaded, SkeletonCards } from '@/ui/states';
import { Text } from '@/ui/Text';
import { weekLabels } from './cards/TrendChart';
import { Columns } from './Columns';
import { ExportButton } from './ExportButton';
import { Age } from './InsightCard';
import { useLastAnswer } from './last-answer';
import { TeamLine } from './lines';
import { countPeople, countRunning, formatGap, paceAccent } from './wording';

const INDENT = 14;
const DEEPEST_INDENT = 3;
const SEARCH_FROM = 8;

function OwnTeam({ team, relation }: { team: TeamRow; relation: string }) {
  const navigation = useNavigation();
  const thisWeek = weekStartOf(useMe().membership.today);
  const { id, name, peopleCount, running, average, gap, pace, line } = team;
  const weekStarts = line.map((_, week) => addDays(thisWeek, 7 * (week + 1 - line.length)));
  return (
    <PressableCard
      accent={paceAccent(pace)}
      className="grow"
      testID="own-team"
      onPress={() => navigation.navigate('Team', { id })}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label">{relation}</Text>
        {pace && <Badge {...PACE_MARKS[pace]} />}
      </View>
      <View className="grow flex-row gap-3">
        <View className="flex-1">
          <Text variant="figure">{name}</Text>
          <Text variant="detail">{dotted(countPeople(peopleCount), countRunning(running))}</Text>
        </View>
        <View className="items-end">
          <Text variant="figure">{formatPercent(average)}</Text>
          {gap !== null && <Text variant="detail">{formatGap(gap)}</Text>}
        </View>
      </View>
      {line.some((value) => value !== null) && (
        <LineChart
          height={104}
          label={`Weekly average: ${line.map(formatPercent).join(', ')}`}
          series={[{ pen: 'main', values: line }]}
          xLabels={weekLabels(weekStarts)}
        />
      )}
    </PressableCard>
  );
}

function OwnTeams() {
  const { departmentId } = useMe();
  const read = useApi('GET /team-progress', { query: { scope: 'mine', limit: 2 } });
  const relationOf = ({ id, kind }: TeamRow, index: number) => {
    if (index === 0) return 'My department';
    return id === departmentId ? `My ${kind}` : 'I lead';
  };
  return (
    <>
      <Loaded read={read} skeleton={<SkeletonCards count={1} lines={6} />}>
        {({ items }) => (
          <Columns tight>
            {items.map((team, index) => (
              <OwnTeam key={team.id} team={team} relation={relationOf(team, index)} />
            ))}
          </Columns>
        )}
      </Loaded>
      <Age read={read} />
    </>
  );
}

export function MyTeamScreen() {
  const navigation = useNavigation();
  const { departmentId, membership } = useMe();
  // The search field sets it as it appears, and so stays however few teams then match.
  const [q, setQ] = useState<string>();
  const route = 'GET /team-progress';
  const request = { query: { q } };
  const tree = useApiPages(route, request, useLastAnswer());
  const total = tree.firstPage?.total;
  return (
    <ListPage
      title="My team"
      actions={
        <Button
          flat
          icon="calendar"
          label="Meetings"
          onPress={() => navigation.navigate('Meetings')}
        />
      }
      read={tree}
      renderItem={(team) => (
        <View style={{ marginLeft: q ? 0 : INDENT * Math.min(team.depth, DEEPEST_INDENT) }}>
          <Card accent={team.pace ? paceAccent(team.pace) : 'well'} face="bg-card px-4 py-3">
            <TeamLine team={team} />
          </Card>
        </View>
      )}
      empty={
        <EmptyState icon="search" title="No team has that name" hint="Try a shorter search." />
      }
    >
      <OwnTeams />
      <TeamActions teamId={membership.leads[0]?.id ?? departmentId} />
      <View className="-mb-3 flex-row items-center justify-between">
        <SectionLabel title="All teams" count={total} />
        <ExportButton
          subject={membership.organisation.name}
          rows="teams"
          route={route}
          request={request}
        />
      </View>
      {(q !== undefined || (total ?? 0) >= SEARCH_FROM) && (
        <SearchField label="Search teams" onSearch={setQ} />
      )}
    </ListPage>
  );
}
