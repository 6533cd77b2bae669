import type { Audience } from '@pacemark/domain/audience';
import { notAllowed, unknown } from '@pacemark/domain/refusal';
import { sql, type SqlBool } from 'kysely';
import type { Context, OrgContext } from '../core/context.ts';
import type { PlanRow } from '../db/tables.ts';

/** The one test of whether the viewer sees a row of `plans`, for any query that joins it. */
export function visibleToViewer({ org, viewer }: Pick<Context, 'org' | 'viewer'>) {
  return sql<SqlBool>`(plans."isPublic" = 1 or exists (
    select 1 from "planAudience" where "planAudience"."planId" = plans.id
    and "principalId" in (${sql.join(org.principalsOf(viewer))})))`;
}

/** 404 for a plan of another organisation, 403 for one that the viewer may not see. */
export async function loadVisiblePlan(ctx: Context, id: string): Promise<PlanRow> {
  const plan = await ctx.db
    .selectFrom('plans')
    .selectAll()
    .select(visibleToViewer(ctx).as('visible'))
    .where('id', '=', id)
    .where('orgId', '=', ctx.org.id)
    .executeTakeFirst();
  if (!plan) throw unknown('plan');
  if (!plan.visible) throw notAllowed('This plan is not shared with you.');
  return plan;
}

export const loadPlan = ({ db }: OrgContext, id: string): Promise<PlanRow> =>
  db.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export async function loadAudience(
  { db }: OrgContext,
  plan: Pick<PlanRow, 'id' | 'isPublic'>,
): Promise<Audience> {
  if (plan.isPublic) return 'all';
  const rows = await db
    .selectFrom('planAudience')
    .select('principalId')
    .where('planId', '=', plan.id)
    .execute();
  return rows.map((row) => row.principalId);
}

/** Tells those who see the plan now that it, or something of it, has changed. */
export async function announcePlan(
  ctx: OrgContext,
  plan: Pick<PlanRow, 'id' | 'isPublic' | 'ownerId' | 'departmentId'>,
): Promise<void> {
  const audience = await loadAudience(ctx, plan);
  ctx.changes.push({
    orgId: ctx.org.id,
    ids: [plan.id],
    audience,
    personal: [plan.ownerId],
    teamId: plan.departmentId,
  });
}
