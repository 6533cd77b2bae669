import type { Handlers } from '../http/handlers.ts';
import { addComment, likeComment, listComments } from './comments.ts';

export const commentHandlers = {
  'GET /comments': (ctx, { query }) => listComments(ctx, query),
  'POST /comments': (ctx, { body }) => addComment(ctx, body.refId, body.text),
  'POST /comments/:id/like': (ctx, { params, body }) => likeComment(ctx, params.id, body.liked),
} satisfies Handlers;
