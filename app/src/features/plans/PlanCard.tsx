import type { Plan } from '@pacemark/domain/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { PaceBar } from '@/charts/PaceBar';
import { formatPeriod } from '@/format/dates';
import { dotted, markOf, PACE_MARKS, STATUS_MARKS } from '@/format/labels';
import { formatPercent } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { PressableCard } from '@/ui/Card';
import { Text } from '@/ui/Text';

export const PlanCard = memo(function PlanCard({ plan }: { plan: Plan }) {
  const navigation = useNavigation();
  const { today } = useMe().membership;
  const { accent } = markOf(plan);
  return (
    <PressableCard
      accent={accent}
      face="gap-1 bg-card p-4"
      onPress={() => navigation.navigate('Plan', { id: plan.id })}
    >
      <View className="flex-row gap-2">
        <Text variant="heading" className="flex-1">
          {plan.title}
        </Text>
        <Badge {...STATUS_MARKS[plan.status]} />
      </View>
      <Text variant="detail">{dotted(plan.ownerName, formatPeriod(plan, today))}</Text>
      <PaceBar progress={plan.progress} expected={plan.expected} accent={accent} />
      <View className="flex-row items-center gap-2">
        <Text variant="detail" className="flex-1">
          {dotted(
            plan.pace && PACE_MARKS[plan.pace].label,
            plan.departmentName,
            plan.visibility === 'partial' && 'Limited visibility',
          )}
        </Text>
        <Text strong>{formatPercent(plan.progress)}</Text>
      </View>
    </PressableCard>
  );
});
