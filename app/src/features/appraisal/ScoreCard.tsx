import type { PlanDetail } from '@pacemark/domain/contract/plans';

export function ScoreCard(_props: { plan: PlanDetail }) {
  return null;
}
