import type { ApprovalFigures } from '@pacemark/domain/contract/insights-cards';
import type { RequestOf, ResponseOf } from '@pacemark/domain/contract/index';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useApi, type ItemOf } from '@/api/queries';
import { countOf, formatNumber } from '@/format/numbers';
import { Figure } from '@/ui/Figure';
import { useDrillDown, type TeamRef } from '../drill-down';
import { ExportButton } from '../ExportButton';
import { CardLink, CardLinks, Figures, InsightCard, Nothing } from '../InsightCard';
import { APPROVALS, type Table, type TableKey } from '../tables';
import { formatHours } from '../wording';

export const ROWS_IN_CARD = 4;

interface Props<Key extends TableKey> {
  team: TeamRef;
  table: Table<Key>;
  /** What goes above the rows. */
  totals?: (page: ResponseOf<Key>) => ReactNode;
}

export function TableCard<Key extends TableKey>({ team, table, totals }: Props<Key>) {
  const navigation = useNavigation();
  const { route, rows } = table;
  const request = { params: { id: team.id }, query: { limit: ROWS_IN_CARD } } as RequestOf<Key>;
  return (
    <InsightCard
      title={table.question}
      testID={`card-${rows}`}
      terms={table.terms}
      read={useApi(route, request)}
      actions={<ExportButton subject={team.name} rows={rows} route={route} request={request} />}
    >
      {(page) =>
        page.total === 0 ? (
          <Nothing {...table.empty} />
        ) : (
          <>
            {totals?.(page)}
            {page.items.map((row) => (
              <Fragment key={row.id}>
                {table.line(row as ItemOf<Key>, { teamId: team.id })}
              </Fragment>
            ))}
            {page.total > ROWS_IN_CARD && (
              <CardLinks>
                <CardLink
                  label={`See all ${formatNumber(page.total)}`}
                  onPress={() => navigation.navigate(table.screen, { id: team.id })}
                />
              </CardLinks>
            )}
          </>
        )
      }
    </InsightCard>
  );
}

const shortHours = (hours: number | null) => {
  if (hours === null) return 'None';
  return hours < 1 ? '< 1 hour' : formatHours(hours);
};

function ApprovalTotals({ teamId, figures }: { teamId: string; figures: ApprovalFigures }) {
  const openPlans = useDrillDown(teamId);
  const openWaiting = () => openPlans({ set: 'waiting' });
  return (
    <Figures>
      <Figure value={formatNumber(figures.waiting)} label={'waiting\nnow'} onPress={openWaiting} />
      <Figure
        value={shortHours(figures.oldestHours)}
        label={'longest\nwait'}
        onPress={openWaiting}
      />
      <Figure
        value={figures.decided === 0 ? 'No data' : shortHours(figures.medianHours)}
        label={`to decide\n${countOf(figures.decided, 'report')}`}
        onPress={() => openPlans({ set: 'decided' })}
      />
    </Figures>
  );
}

export function ApprovalsCard({ team }: { team: TeamRef }) {
  return (
    <TableCard
      team={team}
      table={APPROVALS}
      totals={(page) => <ApprovalTotals teamId={team.id} figures={page.team} />}
    />
  );
}
