import type { PlanDetail } from '@pacemark/domain/contract/plans';

export function CommentThread(_props: { plan: PlanDetail }) {
  return null;
}
