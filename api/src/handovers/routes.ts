import type { Handlers } from '../http/handlers.ts';
import { offerPlan, offerTeam, withdrawHandover } from './handovers.ts';

export const handoverHandlers = {
  'POST /plans/:id/handover': (ctx, { params, body }) => offerPlan(ctx, params.id, body.toUserId),
  'POST /departments/:id/handover': (ctx, { params, body }) =>
    offerTeam(ctx, params.id, body.toUserId),
  'POST /handovers/:id/withdraw': async (ctx, { params }) => {
    await withdrawHandover(ctx, params.id);
    return {};
  },
} satisfies Handlers;
