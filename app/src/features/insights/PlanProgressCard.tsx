import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { PaceBar } from '@/charts/PaceBar';
import { markOf } from '@/format/labels';
import { formatPercent } from '@/format/numbers';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function PlanProgressCard({ plan }: { plan: PlanDetail }) {
  return (
    <Card testID="plan-progress">
      <Text variant="heading" level={2}>
        {formatPercent(plan.progress)} done
      </Text>
      <PaceBar {...plan} accent={markOf(plan).accent} />
    </Card>
  );
}
