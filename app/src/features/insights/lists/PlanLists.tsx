import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useApi, useApiPages, type PagedRead } from '@/api/queries';
import { formatDay, formatPeriod } from '@/format/dates';
import { dotted } from '@/format/labels';
import { countOf } from '@/format/numbers';
import type { WithParams } from '@/navigation/screen-table';
import { ListPage } from '@/ui/ListPage';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { DEFINITIONS } from '../definitions';
import { describeDrillDown, type DrillDownParams } from '../drill-down';
import { ExportButton } from '../ExportButton';
import { Age } from '../InsightCard';
import { PlanRowCard } from '../PlanRowCard';
import { useTeamName } from './TableScreens';

interface Props {
  title: string;
  explanation: string;
  /** Whose plans, and of when. */
  about: string;
  read: PagedRead<PlanRow> & { firstPage: { total: number } | undefined };
  actions: ReactNode;
  showForecast?: boolean;
}

function PlanList({ explanation, about, showForecast, ...page }: Props) {
  const total = page.read.firstPage?.total;
  return (
    <ListPage
      {...page}
      subtitle={dotted(about, total !== undefined && countOf(total, 'plan'))}
      renderItem={(plan) => <PlanRowCard plan={plan} showForecast={showForecast} />}
      empty={<EmptyState icon="target" title="No plans" hint="None that you can see fits this." />}
    >
      <Text variant="detail">{explanation}</Text>
      <Age read={page.read} />
    </ListPage>
  );
}

export function TeamPlansScreen({ route }: WithParams<DrillDownParams>) {
  const { today } = useMe().membership;
  const { id, name, ...query } = route.params;
  const teamName = useTeamName(id);
  const key = 'GET /departments/:id/insights/plans';
  const request = { params: { id }, query };
  const { from, to } = query;
  return (
    <PlanList
      {...describeDrillDown(query, name)}
      about={dotted(teamName, from && to && formatPeriod({ startDate: from, endDate: to }, today))}
      read={useApiPages(key, request)}
      actions={<ExportButton subject={teamName} rows="plans" route={key} request={request} />}
      showForecast={query.only === 'forecast'}
    />
  );
}

export interface WeekParams {
  id: string;
  week: string;
}

function WeekPlans(props: WeekParams & { of: 'departments' | 'users'; name: string }) {
  const { id, week, of, name } = props;
  const key = `GET /${of}/:id/trend/plans` as const;
  const request = { params: { id }, query: { week } };
  return (
    <PlanList
      title={`Week of ${formatDay(week)}`}
      explanation={DEFINITIONS.Average}
      about={name}
      read={useApiPages(key, request)}
      actions={<ExportButton subject={name} rows="plans" route={key} request={request} />}
    />
  );
}

export function TeamWeekScreen({ route: { params } }: WithParams<WeekParams>) {
  return <WeekPlans {...params} of="departments" name={useTeamName(params.id)} />;
}

export function MemberWeekScreen({ route: { params } }: WithParams<WeekParams>) {
  const person = useApi('GET /users/:id', { params: { id: params.id } }).data;
  return <WeekPlans {...params} of="users" name={person?.displayName ?? ''} />;
}
