import { addDays, laterDate } from '@pacemark/domain/calendar';
import { amountScale, weightScale } from '@pacemark/domain/decimal';
import { wrongState } from '@pacemark/domain/refusal';
import { actorOf, nameOf } from '../core/context.ts';
import { expectDeadline } from '../core/transaction.ts';
import { startOfDay } from '../core/zoned-time.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { changePlan, loadIndicators } from './plan-store.ts';
import { loadPlan } from './visibility.ts';

export const planDecider: TodoDecider<'planApproval'> = {
  async describe(ctx, refIds) {
    const plans = await ctx.db.selectFrom('plans').selectAll().where('id', 'in', refIds).execute();
    const indicators = Map.groupBy(await loadIndicators(ctx, refIds), (row) => row.planId);
    return plans.map((plan) => ({
      refId: plan.id,
      actor: actorOf(ctx, plan.submittedBy ?? plan.ownerId),
      details: {
        planId: plan.id,
        planTitle: plan.title,
        ownerName: nameOf(ctx, plan.ownerId),
        startDate: plan.startDate,
        endDate: plan.endDate,
        expired: plan.endDate < ctx.today,
        indicators: (indicators.get(plan.id) ?? []).map(({ name, unit, target, weight }) => ({
          name,
          unit,
          target: amountScale.fromScaled(target),
          weight: weightScale.fromScaled(weight),
        })),
      },
    }));
  },

  async approve(ctx, { refId }) {
    const { viewer, today } = ctx;
    const plan = await loadPlan(ctx, refId);
    if (plan.endDate < today) {
      throw wrongState('This plan’s end date has passed. Reject it, so that it can get new dates.');
    }
    const closesAt = startOfDay(ctx.org.timeZone, addDays(plan.endDate, 1));
    const quietSince = laterDate(plan.startDate, today);
    await changePlan(
      ctx,
      plan,
      { status: 'active', approvedBy: viewer.id, approvedAt: ctx.now, closesAt, quietSince },
      { kind: 'approved', actorId: viewer.id, selfApproved: viewer.id === plan.ownerId },
    );
    await expectDeadline(ctx, closesAt);
    return {};
  },

  async reject(ctx, { refId }, reason) {
    await changePlan(
      ctx,
      await loadPlan(ctx, refId),
      { status: 'rejected', rejectedBy: ctx.viewer.id, rejectionReason: reason },
      { kind: 'rejected', actorId: ctx.viewer.id, reason },
    );
    return {};
  },
};
