import type { Summary } from '@pacemark/domain/contract/insights-cards';
import { PACES } from '@pacemark/domain/pace';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useApi } from '@/api/queries';
import { StackedBar } from '@/charts/StackedBar';
import { PACE_MARKS } from '@/format/labels';
import { countOf, formatNumber, formatPercent } from '@/format/numbers';
import { IconButton } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { showToast } from '@/ui/overlays';
import { Strong, Text } from '@/ui/Text';
import { useDrillDown, type TeamRef } from '../drill-down';
import { CardLink, CardLinks, Figures, InsightCard } from '../InsightCard';

export function Story({ story }: Pick<Summary, 'story'>) {
  return (
    <Text>
      {story.map(({ text, strong }) => (strong ? <Strong key={text}>{text}</Strong> : text))}
    </Text>
  );
}

async function copySummary(text: string) {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast('Summary copied.');
  else showToast('The summary could not be copied.', 'failure');
}

function Standing({ summary }: { summary: Summary }) {
  const openPlans = useDrillDown(summary.teamId);
  const { running, average, expected, forecast, forecastCount, pace } = summary;
  const shares = PACES.map((each) => ({
    label: PACE_MARKS[each].label.toLowerCase(),
    accent: PACE_MARKS[each].accent,
    count: pace[each],
    onPress: () => openPlans({ pace: each }),
  }));
  return (
    <>
      <Figures>
        <Figure
          value={formatPercent(average)}
          label={`progress\n${countOf(running, 'plan')}`}
          onPress={() => openPlans()}
        />
        <Figure
          value={formatPercent(expected)}
          label={'even pace\nby today'}
          onPress={() => openPlans()}
        />
        <Figure
          value={formatPercent(forecast)}
          label={`at this pace\n${countOf(forecastCount, 'plan')}`}
          onPress={() => openPlans({ only: 'forecast' })}
        />
      </Figures>
      <View className="-mb-3">
        <StackedBar shares={shares} />
      </View>
    </>
  );
}

function Loose({ summary }: { summary: Summary }) {
  const openPlans = useDrillDown(summary.teamId);
  const { waiting, silent, ifApproved, average } = summary;
  if (waiting + silent === 0) return null;
  const outcome = ifApproved === average ? '' : `: ${formatPercent(ifApproved)} if approved`;
  return (
    <CardLinks>
      {waiting > 0 && (
        <CardLink
          label={`${formatNumber(waiting)} waiting${outcome}`}
          onPress={() => openPlans({ set: 'waiting' })}
        />
      )}
      {silent > 0 && (
        <CardLink
          label={`${formatNumber(silent)} silent`}
          onPress={() => openPlans({ only: 'silent' })}
        />
      )}
    </CardLinks>
  );
}

export function SummaryCard({ team }: { team: TeamRef }) {
  const navigation = useNavigation();
  const read = useApi('GET /departments/:id/insights/summary', { params: { id: team.id } });
  const copyText = read.data?.copyText;
  return (
    <InsightCard
      title="How are we doing?"
      testID="card-summary"
      terms={['Progress', 'Even pace', 'At this pace', 'On track', 'Behind', 'At risk', 'Silent']}
      read={read}
      actions={
        copyText && (
          <IconButton icon="copy" label="Copy summary" onPress={() => copySummary(copyText)} />
        )
      }
    >
      {(summary) => (
        <>
          <Story story={summary.story} />
          {summary.running > 0 ? (
            <Standing summary={summary} />
          ) : (
            <>
              <Text variant="detail">
                Figures appear once a plan is approved and its start date has come.
              </Text>
              <CardLinks>
                <CardLink
                  label="Open Plans"
                  onPress={() => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true })}
                />
              </CardLinks>
            </>
          )}
          <Loose summary={summary} />
        </>
      )}
    </InsightCard>
  );
}
