import type { Handlers } from '../http/handlers.ts';
import { giveScore, listReadyToScore, readScore, replyToScore } from './scores.ts';

export const scoreHandlers = {
  'GET /plans/:id/score': (ctx, { params }) => readScore(ctx, params.id),
  'POST /plans/:id/score': (ctx, { params, body }) => giveScore(ctx, params.id, body),
  'POST /plans/:id/score/reply': (ctx, { params, body }) =>
    replyToScore(ctx, params.id, body.reply),
  'GET /scores/ready': (ctx, { query }) => listReadyToScore(ctx, query),
} satisfies Handlers;
