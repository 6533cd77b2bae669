import type { Summary } from '@pacemark/domain/contract/insights-cards';
import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { PaceBar } from '@/charts/PaceBar';
import { dotted, PACE_MARKS } from '@/format/labels';
import { formatPercent } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Loaded, SkeletonCards } from '@/ui/states';
import { Strong, Text } from '@/ui/Text';
import { Story } from './cards/SummaryCard';
import { Age } from './InsightCard';
import { attentionMarkOf } from './PlanRowCard';
import { countRunning, paceAccent, phrases } from './wording';

function MostUrgent({ plan }: { plan: PlanRow }) {
  const navigation = useNavigation();
  return (
    <View className="mx-4 border-t border-well py-3" testID="most-urgent">
      <Row
        leading={<IconTile name="flag" accent={attentionMarkOf(plan).accent} />}
        title={
          <>
            <Strong>{plan.ownerName}</Strong> needs you most
          </>
        }
        detail={`${plan.title}\n${phrases(...plan.reasons)}`}
        onPress={() => navigation.navigate('Plan', { id: plan.id })}
      />
    </View>
  );
}

function TeamSummary({ summary }: { summary: Summary }) {
  const navigation = useNavigation();
  const { teamId, teamName, story, running, average, expected, overallPace, mostUrgent } = summary;
  const accent = paceAccent(overallPace);
  return (
    <Card accent={accent} face="bg-card" testID="leader-card">
      <Pressable
        role="button"
        className="active:opacity-60"
        onPress={() => navigation.navigate('Team', { id: teamId })}
      >
        <View className="min-h-11 flex-row items-center gap-2 border-b border-edge bg-well px-4 py-2">
          <Text variant="heading" className="min-w-0 flex-1">
            {teamName}
          </Text>
          <View>{overallPace && <Badge {...PACE_MARKS[overallPace]} />}</View>
          <Icon name="chevron-right" />
        </View>
        <View className="gap-1 px-4 py-3">
          <Story story={story} />
          {average !== null && (
            <>
              <PaceBar progress={average} expected={expected} accent={accent} />
              <Text variant="detail">
                {dotted(
                  `${formatPercent(average)} over ${countRunning(running)}`,
                  `even pace ${formatPercent(expected)}`,
                )}
              </Text>
            </>
          )}
        </View>
      </Pressable>
      {mostUrgent && <MostUrgent plan={mostUrgent} />}
    </Card>
  );
}

/** The teams that I lead, each one tap from its page. */
export function LeaderCard() {
  const { leads, isOwner } = useMe().membership;
  const enabled = isOwner || leads.length > 0;
  const read = useApi('GET /home/insights', {}, { enabled });
  if (!enabled) return null;
  return (
    <>
      <Loaded read={read} skeleton={<SkeletonCards count={1} lines={5} />}>
        {({ items }) =>
          items
            .filter(({ running }, index) => index === 0 || running > 0)
            .map((summary) => <TeamSummary key={summary.teamId} summary={summary} />)
        }
      </Loaded>
      <Age read={read} />
    </>
  );
}
