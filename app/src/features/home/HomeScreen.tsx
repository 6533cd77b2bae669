import type { ResponseOf } from '@pacemark/domain/contract/index';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi, useApiPages } from '@/api/queries';
import { FeedRow } from '@/features/feed/FeedRow';
import { LeaderCard } from '@/features/insights/LeaderCard';
import { UnsentItems } from '@/features/outbox/UnsentItems';
import { dotted } from '@/format/labels';
import { formatNumber, formatPercent } from '@/format/numbers';
import { Card } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { ListPage } from '@/ui/ListPage';
import { SectionLabel } from '@/ui/Section';
import { EmptyState, Loaded, SkeletonCards } from '@/ui/states';
import { NextStepCard } from './NextStepCard';

function SummaryCard({ activePlans, averageProgress, openTodos }: ResponseOf<'GET /home'>) {
  const navigation = useNavigation();
  const openMyPlans = () =>
    navigation.navigate('Tabs', { screen: 'Plans', params: { filter: 'mine' } });
  return (
    <Card testID="home-summary" face="flex-row flex-wrap justify-between gap-3 bg-card p-4">
      <Figure
        value={formatNumber(activePlans)}
        label={activePlans === 1 ? 'active plan' : 'active plans'}
        onPress={openMyPlans}
      />
      <Figure
        value={formatPercent(averageProgress)}
        label="average progress"
        onPress={openMyPlans}
      />
      <Figure
        value={formatNumber(openTodos)}
        label={openTodos === 1 ? 'open to-do' : 'open to-dos'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Todos' })}
      />
    </Card>
  );
}

export function HomeScreen() {
  const { displayName, membership } = useMe();
  const home = useApi('GET /home', {});
  const feed = useApiPages('GET /feed', { query: { limit: 20 } });
  // The feed then says what is wrong, once for the whole screen.
  const isUnreachable =
    !home.data && !feed.data && (feed.error !== null || feed.isWaitingForNetwork);
  return (
    <ListPage
      title="Home"
      subtitle={dotted(displayName, membership.departmentName)}
      read={feed}
      renderItem={(event) => <FeedRow event={event} />}
      empty={<EmptyState icon="activity" title="No activity yet — create your first plan." />}
    >
      <View className="gap-3">
        {!isUnreachable && (
          <Loaded read={home} skeleton={<SkeletonCards count={1} lines={2} />}>
            {(summary) => <SummaryCard {...summary} />}
          </Loaded>
        )}
        <UnsentItems />

        {home.data?.nextStep && <NextStepCard {...home.data.nextStep} />}
        {!isUnreachable && <LeaderCard />}
      </View>
      {!isUnreachable && (
        <View className="-mb-1 pt-2">
          <SectionLabel title="Activity" />
        </View>
      )}
    </ListPage>
  );
}
