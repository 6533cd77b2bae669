import { requirePlanAction } from '@pacemark/domain/plan-rules';
import type { Context, OrgContext } from '../core/context.ts';
import { inBatches } from '../db/batches.ts';
import { literal } from '../db/expressions.ts';
import { lapseHandovers } from '../handovers/handover-store.ts';
import { recordHistory } from './history.ts';
import { changePlan } from './plan-store.ts';
import { routePlans } from './routing.ts';
import { loadVisiblePlan } from './visibility.ts';

export async function closePlan(ctx: Context, id: string): Promise<void> {
  const plan = await loadVisiblePlan(ctx, id);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'close');
  await changePlan(
    ctx,
    plan,
    { status: 'closed', closedAt: ctx.now },
    { kind: 'closed', actorId: ctx.viewer.id },
  );
}

/** Each closes at 00:00 after its end date, however late this runs. */
export async function closeDuePlans(ctx: OrgContext): Promise<void> {
  const closed = await ctx.db
    .updateTable('plans')
    .set((eb) => ({
      status: 'closed',
      closedAt: eb.ref('closesAt'),
      updatedAt: eb.ref('closesAt').$notNull(),
    }))
    .where('orgId', '=', ctx.org.id)
    .where('status', '=', literal('active'))
    .where('closesAt', '<=', ctx.now)
    .returning(['id', 'ownerId', 'status', 'progress', 'updatedAt'])
    .execute();
  if (closed.length === 0) return;
  await recordHistory(
    ctx,
    closed.map((plan) => ({ kind: 'closed', plan, actorId: null, at: plan.updatedAt })),
  );
  const ids = closed.map((plan) => plan.id);
  await inBatches(ids, (batch) => routePlans(ctx, batch));
  await lapseHandovers(ctx);
}
