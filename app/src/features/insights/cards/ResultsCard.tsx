import type { Results } from '@pacemark/domain/contract/insights-cards';
import type { PeriodQuery } from '@pacemark/domain/contract/insights-fields';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { StackedBar } from '@/charts/StackedBar';
import { formatPeriod } from '@/format/dates';
import { countOf, formatNumber, formatPercent, formatPoints } from '@/format/numbers';
import { Figure } from '@/ui/Figure';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';
import { Columns } from '../Columns';
import { useDrillDown, type PlanQuery, type TeamRef } from '../drill-down';
import { ExportButton } from '../ExportButton';
import { CardLink, Figures, InsightCard, Nothing } from '../InsightCard';
import { useLastAnswer } from '../last-answer';
import { PERIOD_LABELS, PeriodSheet } from './PeriodSheet';
import { ScoreBands, Scorers, ScoreScatter } from './Scoring';

const ROUTE = 'GET /departments/:id/insights/results';
const QUARTERS = ['lastQuarter', 'thisQuarter'] as const;
const SCORING = [
  { key: 'final', accent: 'violet' },
  { key: 'sent', accent: 'yellow' },
  { key: 'unscored', accent: 'sand' },
] as const;

function Delivered({ teamId, results }: { teamId: string; results: Results }) {
  const { today } = useMe().membership;
  const openPlans = useDrillDown(teamId);
  const { from, to, plans, average, reached, reachedShare, provisional, scores, scoring } = results;
  const opens = (query?: PlanQuery) => () => openPlans({ set: 'results', from, to, ...query });
  const dates = formatPeriod({ startDate: from, endDate: to }, today);
  if (plans === 0) {
    return <Nothing icon="award" title="No data" hint={`No plan ends in ${dates}.`} />;
  }
  return (
    <View className="max-w-[480px] gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{dates}</Text>
        {provisional && (
          <View className="-my-3">
            <CardLink label="Provisional" onPress={opens({ only: 'provisional' })} />
          </View>
        )}
      </View>
      <Figures>
        <Figure
          value={formatPercent(average)}
          label={`delivered\n${countOf(plans, 'plan')}`}
          onPress={opens()}
        />
        <Figure
          value={formatPercent(reachedShare)}
          label={`reached 100%\n${formatNumber(reached)} of ${formatNumber(plans)}`}
          onPress={opens({ only: 'reached' })}
        />
        <Figure
          value={scores.average === null ? 'No data' : formatPoints(scores.average)}
          label={`mean score\n${formatNumber(scores.count)} final`}
          onPress={opens({ scoring: 'final' })}
        />
      </Figures>
      <StackedBar
        shares={SCORING.map(({ key, accent }) => ({
          label: key,
          accent,
          count: scoring[key],
          onPress: opens({ scoring: key }),
        }))}
      />
      {scores.count > 0 && <ScoreBands teamId={teamId} results={results} />}
    </View>
  );
}

export function ResultsCard({ team }: { team: TeamRef }) {
  const { today } = useMe().membership;
  const [chosen, setChosen] = useState<PeriodQuery>();
  const [isChoosing, setChoosing] = useState(false);
  const params = { id: team.id };
  // It opens on the quarter that has ended, unless the team is too new to have one.
  const last = useApi(ROUTE, { params, query: { period: 'lastQuarter' } }, { enabled: !chosen });
  const query = chosen ?? { period: last.data?.plans === 0 ? 'thisQuarter' : 'lastQuarter' };
  const read = useApi(ROUTE, { params, query }, useLastAnswer());
  const quarter = QUARTERS.find((period) => period === query.period);
  const other = query.period ? PERIOD_LABELS[query.period] : 'Custom';
  const options = [
    ...QUARTERS.map((value) => ({ value, label: PERIOD_LABELS[value] })),
    { value: undefined, label: `${quarter ? 'Other' : other}…` },
  ];
  const controls = (
    <View className="w-full max-w-[480px]">
      <Segments
        label="Period"
        options={options}
        value={quarter}
        onChange={(period) => (period ? setChosen({ period }) : setChoosing(true))}
      />
      {isChoosing && (
        <PeriodSheet
          period={query.period}
          from={read.data?.from ?? today}
          to={read.data?.to ?? today}
          onChoose={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
  return (
    <InsightCard
      title="What did we deliver?"
      testID="card-results"
      terms={['Delivered', 'Reached', 'Provisional', 'Score', 'Scorers']}
      read={read}
      controls={controls}
      hasChart
      actions={
        <ExportButton
          subject={team.name}
          rows="results"
          route={ROUTE}
          request={{ params, query }}
        />
      }
    >
      {(results) => (
        <View className="pt-2">
          <Columns>
            <Delivered teamId={team.id} results={results} />
            {results.scores.count > 0 && <ScoreScatter results={results} />}
            {results.scores.count > 0 && <Scorers teamId={team.id} results={results} />}
          </Columns>
        </View>
      )}
    </InsightCard>
  );
}
