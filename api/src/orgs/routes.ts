import type { Handlers } from '../http/handlers.ts';
import { askToJoin, cancelJoinRequest } from './join-requests.ts';
import { createOrganisation, passOwnership, replaceInviteCode } from './organisations.ts';

export const orgHandlers = {
  'POST /orgs': (ctx, { body }) => createOrganisation(ctx, ctx.userId, body),
  'POST /orgs/join': (ctx, { body }) => askToJoin(ctx, ctx.userId, body),
  'POST /orgs/join/cancel': async (ctx) => {
    await cancelJoinRequest(ctx, ctx.userId);
    return {};
  },
  'POST /orgs/invite-code': replaceInviteCode,
  'POST /orgs/ownership': (ctx, { body }) => passOwnership(ctx, body.toUserId),
} satisfies Handlers;
