import { weightScale } from '@pacemark/domain/decimal';
import { requirePlanAction } from '@pacemark/domain/plan-rules';
import { invalid } from '@pacemark/domain/refusal';
import { approverOf } from '@pacemark/domain/routing';
import { weightRefusal } from '@pacemark/domain/weights';
import type { Context } from '../core/context.ts';
import { postToFeed } from '../feed/feed-store.ts';
import { dropTodos, openTodos } from '../todos/todo-store.ts';
import { ownerInReach } from './editing.ts';
import { changePlan, loadIndicators } from './plan-store.ts';
import { loadVisiblePlan } from './visibility.ts';

export async function submitPlan(ctx: Context, id: string): Promise<void> {
  const { org, viewer } = ctx;
  const plan = await loadVisiblePlan(ctx, id);
  requirePlanAction(org, viewer, plan, 'submit');
  const { departmentId } = plan.ownerId === viewer.id ? viewer : ownerInReach(ctx, plan.ownerId);
  const indicators = await loadIndicators(ctx, [id]);
  const refusal = weightRefusal(indicators.map(({ weight }) => weightScale.fromScaled(weight)));
  if (refusal) throw invalid('indicators', refusal);

  const approverId = approverOf(org, { ownerId: plan.ownerId, departmentId });
  await openTodos(ctx, 'planApproval', id, [approverId], id);
  await changePlan(
    ctx,
    plan,
    {
      status: 'pending',
      departmentId,
      submittedBy: viewer.id,
      rejectedBy: null,
      rejectionReason: null,
    },
    { kind: 'submitted', actorId: viewer.id },
  );
  const isFirstSubmission = plan.submittedBy === null;
  if (isFirstSubmission) {
    await postToFeed(ctx, { verb: 'planCreated', planId: id, actorId: plan.createdBy });
  }
}

export async function withdrawPlan(ctx: Context, id: string): Promise<void> {
  const plan = await loadVisiblePlan(ctx, id);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'withdraw');
  await dropTodos(ctx, [id]);
  await changePlan(ctx, plan, { status: 'draft' }, { kind: 'withdrawn', actorId: ctx.viewer.id });
}
