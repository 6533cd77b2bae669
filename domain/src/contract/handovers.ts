import * as z from 'zod';
import { actor, byId, id, noFields } from './fields.ts';
import type { RouteTable } from './route.ts';

export const handover = z.object({
  id,
  kind: z.enum(['team', 'plan']),
  targetId: id,
  fromUserId: id,
  toUserId: id,
  /** One that is withdrawn or lapses ends as `declined`. */
  status: z.enum(['pending', 'accepted', 'declined']),
  to: actor,
  canWithdraw: z.boolean(),
});
export type Handover = z.infer<typeof handover>;

const offer = { params: byId, body: z.object({ toUserId: id }), response: handover };

export const handoverRoutes = {
  'POST /plans/:id/handover': { summary: 'Offer a plan to someone who can see it', ...offer },
  'POST /departments/:id/handover': { summary: 'Offer the lead of a team', ...offer },
  'POST /handovers/:id/withdraw': {
    summary: 'Withdraw a pending handover that I sent',
    params: byId,
    response: noFields,
  },
} satisfies RouteTable;
