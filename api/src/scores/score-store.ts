import { hasEnded } from '@pacemark/domain/plan-rules';
import type { OrgContext } from '../core/context.ts';
import type { PlanRow } from '../db/tables.ts';

export const findScore = ({ db }: OrgContext, planId: string) =>
  db.selectFrom('scores').selectAll().where('planId', '=', planId).executeTakeFirst();

export async function isScoreSent(ctx: OrgContext, plan: PlanRow): Promise<boolean> {
  const score = hasEnded(plan.status) ? await findScore(ctx, plan.id) : undefined;
  return score !== undefined && score.status !== 'draft';
}
