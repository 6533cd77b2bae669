import type { RequestOf } from '@pacemark/domain/contract/index';
import type { ReactNode } from 'react';
import { useApi, useApiPages, type ItemOf, type PagedKey } from '@/api/queries';
import type { WithParams } from '@/navigation/screen-table';
import { Card } from '@/ui/Card';
import { ListPage } from '@/ui/ListPage';
import { EmptyState } from '@/ui/states';
import { ExportButton } from '../ExportButton';
import { Age, ExplainButton } from '../InsightCard';
import { useLastAnswer } from '../last-answer';
import { ScorerLine, type Place } from '../lines';
import { APPROVALS, INDICATORS, TEAMS, type Table, type TableKey } from '../tables';

export const useTeamName = (id: string) =>
  useApi('GET /departments/:id', { params: { id } }).data?.name ?? '';

type ListKey = Extract<PagedKey, `GET /departments/:id/insights/${string}`>;

interface Props<Key extends ListKey> extends Pick<
  Table<TableKey>,
  'rows' | 'question' | 'terms' | 'empty'
> {
  teamId: string;
  route: Key;
  query?: RequestOf<Key>['query'];
  line: (row: ItemOf<Key>, place: Place) => ReactNode;
  /** Filters, above the rows. */
  children?: ReactNode;
}

/** All the rows of one of a team's tables. */
export function TablePage<Key extends ListKey>(props: Props<Key>) {
  const { teamId, route, query = {}, rows, question, terms, empty, line, children } = props;
  const teamName = useTeamName(teamId);
  const request = { params: { id: teamId }, query } as RequestOf<Key>;
  const read = useApiPages(route, request, useLastAnswer());
  return (
    <ListPage<ItemOf<Key> & { id: string }>
      title={question}
      subtitle={teamName}
      actions={
        <>
          <ExportButton subject={teamName} rows={rows} route={route} request={request} />
          <ExplainButton title={question} terms={terms} />
        </>
      }
      read={read as never}
      renderItem={(row) => (
        <Card accent="well" face="bg-card px-4 py-2.5">
          {line(row, { teamId, inFull: true })}
        </Card>
      )}
      empty={<EmptyState {...empty} />}
    >
      <Age read={read} />
      {children}
    </ListPage>
  );
}

type OfTeam = WithParams<{ id: string }>;

export const SubTeamsScreen = ({ route }: OfTeam) => (
  <TablePage {...TEAMS} teamId={route.params.id} />
);
export const IndicatorsScreen = ({ route }: OfTeam) => (
  <TablePage {...INDICATORS} teamId={route.params.id} />
);
export const ApprovalsScreen = ({ route }: OfTeam) => (
  <TablePage {...APPROVALS} teamId={route.params.id} />
);

export interface ScorersParams {
  id: string;
  from: string;
  to: string;
}

export function ScorersScreen({ route }: WithParams<ScorersParams>) {
  const { id, ...period } = route.params;
  return (
    <TablePage
      teamId={id}
      route="GET /departments/:id/insights/scorers"
      query={period}
      rows="scorers"
      question="Is scoring fair?"
      terms={['Scorers', 'Score']}
      empty={{ icon: 'award', title: 'No data', hint: 'Nobody gave five final scores then.' }}
      line={(row) => <ScorerLine teamId={id} period={period} row={row} />}
    />
  );
}
