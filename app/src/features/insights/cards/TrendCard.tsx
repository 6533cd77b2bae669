import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useApi } from '@/api/queries';
import { OVERLAY_PENS } from '@/charts/marks';
import { TeamPicker } from '@/features/organisation/pickers';
import { showToast } from '@/ui/overlays';
import { Segments } from '@/ui/Segments';
import type { TeamRef } from '../drill-down';
import { ExportButton } from '../ExportButton';
import { CardLink, CardLinks, InsightCard } from '../InsightCard';
import { useLastAnswer } from '../last-answer';
import { TrendChart } from './TrendChart';

const RANGES = [4, 12, 26, 52].map((value) => ({ value, label: `${value} weeks` }));
const CARD = {
  testID: 'card-trend',
  terms: ['Average', 'Even pace', 'Work', 'Plans starting or ending'],
  hasChart: true,
} as const;

function useWeeks() {
  const [weeks, setWeeks] = useState(12);
  const controls = <Segments label="Range" options={RANGES} value={weeks} onChange={setWeeks} />;
  return { weeks, controls };
}

export function TeamTrendCard({ team }: { team: TeamRef & { subTeamCount: number } }) {
  const navigation = useNavigation();
  const { weeks, controls } = useWeeks();
  const [compared, setCompared] = useState<string[]>([]);
  const [isPicking, setPicking] = useState(false);
  const route = 'GET /departments/:id/trend';
  const request = { params: { id: team.id }, query: { weeks, overlay: compared.join(',') } };
  const read = useApi(route, request, useLastAnswer());

  function toggle({ id }: TeamRef) {
    if (compared.includes(id)) setCompared(compared.filter((other) => other !== id));
    else if (compared.length < OVERLAY_PENS.length) setCompared([...compared, id]);
    else showToast(`Compare up to ${OVERLAY_PENS.length} teams at a time.`, 'failure');
  }
  return (
    <InsightCard
      {...CARD}
      title="Are we moving?"
      read={read}
      controls={controls}
      actions={<ExportButton subject={team.name} rows="trend" route={route} request={request} />}
    >
      {(trend) => (
        <>
          <TrendChart
            trend={trend}
            onOpenWeek={(week) => navigation.navigate('TeamWeek', { id: team.id, week })}
          />
          {team.subTeamCount > 0 && trend.items.some(({ plans }) => plans > 0) && (
            <CardLinks>
              <CardLink label="Compare sub-teams" onPress={() => setPicking(true)} />
            </CardLinks>
          )}
          {isPicking && (
            <TeamPicker
              title="Compare sub-teams"
              only={{ parentId: team.id }}
              chosenIds={compared}
              onPick={toggle}
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </InsightCard>
  );
}

export function PersonTrendCard({ id, name }: { id: string; name: string }) {
  const navigation = useNavigation();
  const { weeks, controls } = useWeeks();
  const route = 'GET /users/:id/trend';
  const request = { params: { id }, query: { weeks } };
  return (
    <InsightCard
      {...CARD}
      title="Weekly progress"
      read={useApi(route, request, useLastAnswer())}
      controls={controls}
      actions={<ExportButton subject={name} rows="trend" route={route} request={request} />}
    >
      {(trend) => (
        <TrendChart
          trend={trend}
          onOpenWeek={(week) => navigation.navigate('MemberWeek', { id, week })}
        />
      )}
    </InsightCard>
  );
}
