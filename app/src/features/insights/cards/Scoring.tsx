import type { Results } from '@pacemark/domain/contract/insights-cards';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ColumnChart } from '@/charts/ColumnChart';
import { Legend } from '@/charts/marks';
import { Readout } from '@/charts/Readout';
import { ScatterChart } from '@/charts/ScatterChart';
import { dotted } from '@/format/labels';
import { countOf, formatNumber, formatPercent } from '@/format/numbers';
import { Strong, Text } from '@/ui/Text';
import { useDrillDown } from '../drill-down';
import { CardLink } from '../InsightCard';
import { ScorerLine } from '../lines';
import { formatLean } from '../wording';
import { ROWS_IN_CARD } from './TableCard';

interface Props {
  teamId: string;
  results: Results;
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Text variant="label" level={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ScoreBands({ teamId, results: { bands, from, to } }: Props) {
  const openPlans = useDrillDown(teamId);
  const columns = bands.map((band) => {
    const label = `${band.from}–${band.to}`;
    return {
      label,
      count: band.count,
      accent: 'violet' as const,
      onPress: () => openPlans({ set: 'results', from, to, band: band.from }, label),
    };
  });
  return (
    <Part title="Final scores">
      <ColumnChart columns={columns} counts="scores" />
    </Part>
  );
}

export function ScoreScatter({ results: { scatter, scores } }: Pick<Props, 'results'>) {
  const navigation = useNavigation();
  const [planId, setPlanId] = useState<string>();
  const plans = [...scatter].sort((a, b) => a.progress - b.progress || a.score - b.score);
  const oddness = plans.map(({ score, progress }) => Math.abs(score - progress));
  // It opens on the score that is furthest from its plan's progress.
  const plan =
    plans.find((each) => each.planId === planId) ?? plans[oddness.indexOf(Math.max(...oddness))];
  if (!plan) return null;
  const outcome = ` for ${formatPercent(plan.progress)} done`;
  const detail = dotted(plan.ownerName, plan.title);
  const sample = plans.length < scores.count && `${plans.length} of the scores shown`;
  return (
    <Part title="Score against progress">
      <ScatterChart
        label={`Score against progress for ${countOf(plans.length, 'plan')}`}
        points={plans.map(({ progress, score }) => ({ x: progress, y: score }))}
        cursor={{
          index: plans.indexOf(plan),
          spoken: `Score ${plan.score}${outcome}. ${detail}`,
          onChange: (index) => setPlanId(plans[index]?.planId),
        }}
      />
      <Legend entries={[{ pen: 'guide', label: dotted('Score equals progress', sample) }]} />
      <Readout
        title={
          <>
            <Strong>Score {plan.score}</Strong>
            {outcome}
          </>
        }
        detail={detail}
        onPress={() => navigation.navigate('Plan', { id: plan.planId })}
      />
    </Part>
  );
}

export function Scorers({ teamId, results }: Props) {
  const navigation = useNavigation();
  const { from, to, scorers, scorerCount, teamMedian, teamMedianCount } = results;
  return (
    <Part title="Is scoring fair?">
      {teamMedian !== null && (
        <Text>
          The team’s scores are typically <Strong>{formatLean(teamMedian)}</Strong> progress, over{' '}
          {countOf(teamMedianCount, 'score')}.
        </Text>
      )}
      {scorers.slice(0, ROWS_IN_CARD).map((row) => (
        <ScorerLine key={row.id} teamId={teamId} period={{ from, to }} row={row} />
      ))}
      {scorerCount === 0 ? (
        <Text variant="detail">
          Scorers are compared once they have given five final scores to others.
        </Text>
      ) : (
        <CardLink
          label={
            scorerCount > ROWS_IN_CARD ? `See all ${formatNumber(scorerCount)}` : 'Open and export'
          }
          onPress={() => navigation.navigate('TeamScorers', { id: teamId, from, to })}
        />
      )}
    </Part>
  );
}
