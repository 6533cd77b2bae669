import type { UpdateObject } from 'kysely';
import type { OrgContext } from '../core/context.ts';
import type { PlanRow, Tables } from '../db/tables.ts';
import { lapseHandovers } from '../handovers/handover-store.ts';
import { recordHistory, type Happening } from './history.ts';
import { markRevised } from './revisions.ts';
import { routePlans } from './routing.ts';

/** Writes to a plan's row, and returns the plan as it then is. */
export async function updatePlanRow(
  ctx: OrgContext,
  id: string,
  change: UpdateObject<Tables, 'plans'>,
): Promise<PlanRow> {
  const plan = await ctx.db
    .updateTable('plans')
    .set({ updatedAt: ctx.now, ...change })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await markRevised(ctx, [plan]);
  return plan;
}

/** Changes a plan in a way that can alter who decides or sees it, and follows that through. */
export async function changePlan(
  ctx: OrgContext,
  plan: PlanRow,
  change: Partial<PlanRow>,
  happening?: Omit<Happening, 'plan'>,
): Promise<void> {
  const changed = await updatePlanRow(ctx, plan.id, change);
  if (happening) await recordHistory(ctx, [{ ...happening, plan: changed }]);
  await routePlans(ctx, [plan.id]);
  await lapseHandovers(ctx, plan.id);
}

export const loadIndicators = ({ db }: OrgContext, planIds: readonly string[]) =>
  db
    .selectFrom('planIndicators')
    .selectAll()
    .where('planId', 'in', planIds)
    .orderBy('planId')
    .orderBy('position')
    .execute();
