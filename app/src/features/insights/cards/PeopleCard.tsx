import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useApi } from '@/api/queries';
import { formatNumber } from '@/format/numbers';
import { Segments } from '@/ui/Segments';
import type { TeamRef } from '../drill-down';
import { ExportButton } from '../ExportButton';
import { CardLink, CardLinks, InsightCard, Nothing } from '../InsightCard';
import { useLastAnswer } from '../last-answer';
import { PersonLine } from '../lines';
import { ROWS_IN_CARD } from './TableCard';

const VIEWS = {
  behind: { order: 'asc' },
  ahead: { order: 'desc' },
  withoutPlan: { only: 'withoutPlan' },
} as const;

export function PeopleCard({ team }: { team: TeamRef }) {
  const navigation = useNavigation();
  const [view, setView] = useState<keyof typeof VIEWS>('behind');
  const route = 'GET /departments/:id/insights/people';
  const params = { id: team.id };
  const query = { ...VIEWS[view], limit: ROWS_IN_CARD };
  const read = useApi(route, { params, query }, useLastAnswer());
  const withoutPlan = read.data ? ` · ${formatNumber(read.data.withoutPlan)}` : '';
  const options = [
    { value: 'behind', label: 'Worst gap' },
    { value: 'ahead', label: 'Best gap' },
    { value: 'withoutPlan', label: `No plan${withoutPlan}` },
  ] as const;
  return (
    <InsightCard
      title="Who is ahead or behind?"
      testID="card-people"
      terms={['Progress', 'Gap', 'Score']}
      read={read}
      controls={<Segments label="Show" options={options} value={view} onChange={setView} />}
      actions={
        <ExportButton subject={team.name} rows="people" route={route} request={{ params, query }} />
      }
    >
      {({ items, total }) =>
        total === 0 ? (
          <Nothing
            icon="users"
            title="Nobody"
            hint={
              view === 'withoutPlan' ? 'Everyone has a running plan.' : 'Invite people to the team.'
            }
          />
        ) : (
          <>
            {items.map((person) => (
              <PersonLine key={person.id} person={person} />
            ))}
            <CardLinks>
              <CardLink
                label={`Search and sort all ${formatNumber(total)}`}
                onPress={() => navigation.navigate('TeamPeople', { ...params, ...VIEWS[view] })}
              />
            </CardLinks>
          </>
        )
      }
    </InsightCard>
  );
}
