import type { PlanDetail } from '@pacemark/domain/contract/plans';

export function PlanMaterials(_props: { plan: PlanDetail }) {
  return null;
}
