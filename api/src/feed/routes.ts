import type { Handlers } from '../http/handlers.ts';
import { listFeed } from './feed.ts';
import { likeEvent } from './likes.ts';

export const feedHandlers = {
  'GET /feed': (ctx, { query }) => listFeed(ctx, query),
  'POST /feed/:id/like': (ctx, { params, body }) => likeEvent(ctx, params.id, body.liked),
} satisfies Handlers;
