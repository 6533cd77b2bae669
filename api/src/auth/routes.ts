import type { Handlers } from '../http/handlers.ts';
import { describeMe, updateMe } from './me.ts';
import { endSessions } from './sessions.ts';
import { requestCode, verifyCode } from './sign-in.ts';

export const authHandlers = {
  'POST /auth/code': async ({ services, clientAddress }, { body }) => {
    await requestCode(services, body.email, clientAddress);
    return {};
  },
  'POST /auth/verify': ({ services }, { body }) => verifyCode(services, body.email, body.code),
  'POST /auth/sign-out': async (ctx) => {
    await endSessions(ctx, 'tokenHash', ctx.tokenHash);
    return {};
  },
  'GET /me': (ctx) => describeMe(ctx, ctx.userId),
  'PATCH /me': async (ctx, { body }) => {
    await updateMe(ctx, ctx.userId, body);
    return describeMe(ctx, ctx.userId);
  },
} satisfies Handlers;
