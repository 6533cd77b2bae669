import { limits } from '@pacemark/domain/limits';
import { planActionsOf, requirePlanAction } from '@pacemark/domain/plan-rules';
import { unknown, wrongState } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import type { PlanRow } from '../db/tables.ts';
import { announcePlan, loadVisiblePlan } from '../plans/visibility.ts';
import { attach, attachmentsOf, detach } from './attachment-store.ts';

const materialsOf = async (ctx: Context, plan: PlanRow) => (await attachmentsOf(ctx, [plan]))(plan);

/** Whoever may edit a plan's title and description keeps its materials too. */
async function loadPlanToChange(ctx: Context, planId: string): Promise<PlanRow> {
  const plan = await loadVisiblePlan(ctx, planId);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'edit');
  await announcePlan(ctx, plan);
  return plan;
}

export async function listMaterials(ctx: Context, planId: string) {
  const plan = await loadVisiblePlan(ctx, planId);
  const canChange = planActionsOf(ctx.org, ctx.viewer, plan).includes('edit');
  return { items: await materialsOf(ctx, plan), nextCursor: null, canChange };
}

export async function addMaterial(ctx: Context, planId: string, attachmentId: string) {
  const plan = await loadPlanToChange(ctx, planId);
  if ((await materialsOf(ctx, plan)).length >= limits.attachmentsPerRecord) {
    throw wrongState(
      `A plan holds at most ${limits.attachmentsPerRecord} files. Remove one first.`,
    );
  }
  return attach(ctx, attachmentId, { ownerRef: planId, planId }, 'attachmentId');
}

export async function removeMaterial(ctx: Context, planId: string, attachmentId: string) {
  await loadPlanToChange(ctx, planId);
  if ((await detach(ctx, planId, attachmentId)) === 0) throw unknown('file');
  return {};
}
