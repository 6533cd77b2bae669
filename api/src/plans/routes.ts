import type { Context } from '../core/context.ts';
import type { Handlers } from '../http/handlers.ts';
import { closePlan } from './closing.ts';
import { createPlan, deletePlan, editPlan } from './editing.ts';
import { describeHome } from './home.ts';
import { describePlan } from './plan-detail.ts';
import { listPlans } from './plan-list.ts';
import { submitPlan, withdrawPlan } from './submitting.ts';
import { loadPlan, loadVisiblePlan } from './visibility.ts';

/** The plan as its changer left it, even if they have just put it out of their own sight. */
const asLeft = async (ctx: Context, id: string) => describePlan(ctx, await loadPlan(ctx, id));

const step =
  (useCase: (ctx: Context, id: string) => Promise<void>) =>
  async (ctx: Context, { params }: { params: { id: string } }) => {
    await useCase(ctx, params.id);
    return asLeft(ctx, params.id);
  };

export const planHandlers = {
  'GET /plans': (ctx, { query }) => listPlans(ctx, query),
  'POST /plans': async (ctx, { body }) => asLeft(ctx, await createPlan(ctx, body)),
  'GET /plans/:id': async (ctx, { params }) =>
    describePlan(ctx, await loadVisiblePlan(ctx, params.id)),
  'PATCH /plans/:id': async (ctx, { params, body }) => {
    await editPlan(ctx, params.id, body);
    return asLeft(ctx, params.id);
  },
  'DELETE /plans/:id': async (ctx, { params }) => {
    await deletePlan(ctx, params.id);
    return {};
  },
  'POST /plans/:id/submit': step(submitPlan),
  'POST /plans/:id/withdraw': step(withdrawPlan),
  'POST /plans/:id/close': step(closePlan),
  'GET /home': describeHome,
} satisfies Handlers;
