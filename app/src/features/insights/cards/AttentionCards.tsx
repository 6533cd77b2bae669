import { View } from 'react-native';
import { useApi } from '@/api/queries';
import { formatNumber } from '@/format/numbers';
import { Card } from '@/ui/Card';
import { SectionLabel } from '@/ui/Section';
import { Loaded, SkeletonCards } from '@/ui/states';
import { useDrillDown, type TeamRef } from '../drill-down';
import { Age, CardLink, Nothing } from '../InsightCard';
import { PlanRowCard } from '../PlanRowCard';

const SHOWN = 3;

export function AttentionCards({ team }: { team: TeamRef }) {
  const openPlans = useDrillDown(team.id);
  const read = useApi('GET /departments/:id/insights/plans', {
    params: { id: team.id },
    query: { only: 'attention', limit: SHOWN },
  });
  const total = read.data?.total;
  return (
    <View className="-mt-3" testID="card-attention">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <SectionLabel title="Who needs me today?" />
        {total ? (
          <CardLink
            label={total > SHOWN ? `See all ${formatNumber(total)}` : 'See list'}
            onPress={() => openPlans({ only: 'attention' })}
          />
        ) : null}
      </View>
      <View className="gap-3">
        <Loaded read={read} skeleton={<SkeletonCards count={1} lines={4} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Card accent="green">
                <Nothing
                  icon="check-circle"
                  title="Nobody, today"
                  hint="No running plan is behind, at risk or silent."
                />
              </Card>
            ) : (
              items.map((plan) => <PlanRowCard key={plan.id} plan={plan} />)
            )
          }
        </Loaded>
        <Age read={read} />
      </View>
    </View>
  );
}
