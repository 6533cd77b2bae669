import type { PlanRow } from '@pacemark/domain/contract/insights-fields';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { PaceBar } from '@/charts/PaceBar';
import { formatPeriod } from '@/format/dates';
import { dotted, markOf, type Mark } from '@/format/labels';
import { countOf, formatChange, formatNumber, formatPercent } from '@/format/numbers';
import { Badge } from '@/ui/Badge';
import { PressableCard } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { phrases } from './wording';

const SILENT: Mark = { label: 'Silent', accent: 'sand' };

/** A plan that keeps pace and needs attention only for its silence is marked as that. */
export const attentionMarkOf = (plan: PlanRow) =>
  plan.silent && plan.pace === 'onTrack' ? SILENT : markOf(plan);

function footnoteOf({ week, score, weakest, forecast }: PlanRow, showForecast: boolean): string {
  if (week) {
    return week.change === null ? 'New that week' : `${formatChange(week.change)} that week`;
  }
  if (score) {
    return dotted(
      `Score ${score.value}`,
      score.selfScored ? 'self-scored' : `by ${score.scorerName}`,
      score.status === 'sent' && 'not final yet',
    );
  }
  if (showForecast && forecast !== null) return `${formatPercent(forecast)} at this pace`;
  if (!weakest) return '';
  const { name, completed, target } = weakest;
  return `Weakest: ${name}, ${formatNumber(completed)} of ${formatNumber(target)}`;
}

/** A plan behind a figure, with why it needs attention if it does. */
export function PlanRowCard({ plan, showForecast }: { plan: PlanRow; showForecast?: boolean }) {
  const navigation = useNavigation();
  const { today } = useMe().membership;
  const { week, reasons, pendingReports } = plan;
  const mark = attentionMarkOf(plan);
  const { progress, expected } = week ?? plan;
  const isWaiting = !week && pendingReports > 0;
  return (
    <PressableCard
      accent={mark.accent}
      face="gap-1 bg-card p-4"
      testID="plan-row"
      onPress={() => navigation.navigate('Plan', { id: plan.id })}
    >
      <View className="flex-row gap-2">
        <Text variant="heading" className="min-w-0 flex-1">
          {plan.title}
        </Text>
        <Badge {...mark} />
      </View>
      <Text variant="detail">
        <Text variant="detail" strong tone="ink">
          {plan.ownerName}
        </Text>
        {' · '}
        {!week && reasons.length > 0
          ? phrases(...reasons)
          : dotted(plan.departmentName, formatPeriod(plan, today))}
      </Text>
      <PaceBar
        progress={progress}
        expected={expected}
        ifApproved={isWaiting ? plan.ifApproved : progress}
        accent={mark.accent}
      />
      <View className="flex-row gap-3">
        <View className="flex-1 pt-0.5">
          <Text variant="detail">{footnoteOf(plan, showForecast === true)}</Text>
          {isWaiting && (
            <Text variant="detail">
              {dotted(
                `${countOf(pendingReports, 'report')} waiting`,
                plan.ifApproved > progress && `${formatPercent(plan.ifApproved)} if approved`,
              )}
            </Text>
          )}
        </View>
        <Text strong>{formatPercent(progress)}</Text>
      </View>
    </PressableCard>
  );
}
