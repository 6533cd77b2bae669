import * as z from 'zod';
import { limits } from '../limits.ts';
import { likeRoute, likes } from './feed.ts';
import { actor, id, instant, pageOf, pageQuery, requiredText } from './fields.ts';
import type { RouteTable } from './route.ts';

export const commentText = requiredText(limits.note, 'Write a comment.');

export const comment = z.object({
  id,
  /** The plan whose thread it is in. */
  refId: id,
  authorId: id,
  text: z.string(),
  createdAt: instant,
  author: actor,
  likes,
});
export type Comment = z.infer<typeof comment>;

export const commentRoutes = {
  'GET /comments': {
    summary: 'The thread of a plan. `refId` is the plan, or a feed event about it',
    query: pageQuery.extend({ refId: id, first: z.enum(['oldest', 'newest']).default('oldest') }),
    response: pageOf(comment),
  },
  'POST /comments': {
    summary: 'Comment on a plan. `refId` is the plan, or a feed event about it',
    body: z.object({ refId: id, text: commentText }),
    response: comment,
  },
  'POST /comments/:id/like': likeRoute('a comment'),
} satisfies RouteTable;
