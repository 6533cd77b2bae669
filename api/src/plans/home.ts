import type { ResponseOf } from '@pacemark/domain/contract/index';
import { meanPoints, sumOf } from '@pacemark/domain/decimal';
import { nameOf, type Context } from '../core/context.ts';
import type { PlanRow } from '../db/tables.ts';
import { myOpenTodos } from '../todos/todo-store.ts';
import { listPlans } from './plan-list.ts';

type Home = ResponseOf<'GET /home'>;
type OwnPlan = Pick<PlanRow, 'id' | 'status' | 'progress' | 'pendingReports' | 'approverId'>;

/** A leader who has no plan of their own, in a company that is under way, needs no prompting. */
async function isFirstToPlan(ctx: Context): Promise<boolean> {
  if (!ctx.org.has(ctx.viewer, 'plan.create')) return false;
  const { items } = await listPlans(ctx, { filter: 'visible', limit: 1 });
  return items.length === 0;
}

/** The next step of the plan that is furthest along, until one has made progress. */
async function nextStepOf(ctx: Context, plans: OwnPlan[]): Promise<Home['nextStep']> {
  if (plans.some((plan) => plan.progress > 0)) return null;
  const mine = (step: 'report' | 'submit', plan?: OwnPlan) =>
    plan && { step, planId: plan.id, waitingFor: null };
  const approvers = (step: 'approveReport' | 'approvePlan', plan?: OwnPlan) =>
    plan && {
      step,
      planId: plan.id,
      waitingFor: plan.approverId === ctx.viewer.id ? null : nameOf(ctx, plan.approverId),
    };
  const inStatus = (...statuses: string[]) => plans.find((plan) => statuses.includes(plan.status));
  const reported = plans.find((plan) => plan.pendingReports > 0);
  const mayStart = plans.length === 0 && (await isFirstToPlan(ctx));
  return (
    approvers('approveReport', reported) ??
    mine('report', inStatus('active')) ??
    approvers('approvePlan', inStatus('pending')) ??
    mine('submit', inStatus('draft', 'rejected')) ??
    (mayStart ? { step: 'create', planId: null, waitingFor: null } : null)
  );
}

export async function describeHome(ctx: Context): Promise<Home> {
  const plans = await ctx.db
    .selectFrom('plans')
    .select(['id', 'status', 'progress', 'pendingReports', 'approverId'])
    .where('ownerId', '=', ctx.viewer.id)
    .orderBy('id', 'desc')
    .execute();
  const { count } = await myOpenTodos(ctx)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const active = plans.filter((plan) => plan.status === 'active');
  const total = sumOf(active, (plan) => plan.progress);
  return {
    activePlans: active.length,
    averageProgress: meanPoints(total, active.length),
    openTodos: count,
    nextStep: await nextStepOf(ctx, plans),
  };
}
