import type { Handlers } from '../http/handlers.ts';
import { listFeed } from './feed.ts';

export const feedHandlers = {
  'GET /feed': (ctx, { query }) => listFeed(ctx, query),
} satisfies Handlers;
