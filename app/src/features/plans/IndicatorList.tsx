import type { PlanDetail, PlanIndicator } from '@pacemark/domain/contract/plans';
import { View } from 'react-native';
import { PaceBar } from '@/charts/PaceBar';
import { dotted, markOf, PACE_MARKS } from '@/format/labels';
import { formatAmount, formatNumber, formatPercent } from '@/format/numbers';
import { Card } from '@/ui/Card';
import { Strong, Text } from '@/ui/Text';

function Indicator({ plan, indicator }: { plan: PlanDetail; indicator: PlanIndicator }) {
  const { name, unit, weight, target, completed, pending, progress, pace } = indicator;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="min-w-0 shrink">
          <Strong>{name}</Strong> <Text variant="detail">weight {formatNumber(weight)}</Text>
        </Text>
        <Text className="min-w-0 shrink">
          <Strong>{formatNumber(completed)}</Strong> of {formatAmount(target, unit)}
        </Text>
      </View>
      <PaceBar
        animated
        {...indicator}
        expected={plan.expected}
        accent={markOf({ status: plan.status, pace }).accent}
      />
      <Text variant="detail">
        {dotted(
          formatPercent(progress),
          pace && PACE_MARKS[pace].label,
          pending > 0 && `${formatNumber(pending)} more waiting for approval`,
        )}
      </Text>
    </View>
  );
}

export function IndicatorList({ plan }: { plan: PlanDetail }) {
  return (
    <Card face="gap-4 bg-card p-4" testID="plan-indicators">
      {plan.indicators.map((indicator) => (
        <Indicator key={indicator.id} plan={plan} indicator={indicator} />
      ))}
    </Card>
  );
}
