import * as z from 'zod';
import { actor, byId, id, instant, pageOf, pageQuery } from './fields.ts';
import type { RouteTable } from './route.ts';

export const FEED_VERBS = [
  'planCreated',
  'reportApproved',
  'scorePublished',
  'commented',
  'liked',
] as const;
export type FeedVerb = (typeof FEED_VERBS)[number];

/** The people who like something, by id. */
export const likes = z.record(z.string(), z.literal(true));
export type Likes = z.infer<typeof likes>;

export const likeRoute = (what: string) => ({
  summary: `Like ${what}, or undo that`,
  params: byId,
  body: z.object({ liked: z.boolean().default(true) }),
  response: z.object({ likes }),
});

export const feedEvent = z.object({
  id,
  orgId: id,
  actorId: id,
  verb: z.enum(FEED_VERBS),
  /** The plan that it is about. */
  refId: id,
  audience: z.union([z.literal('all'), z.object({ deptIds: z.array(id), userIds: z.array(id) })]),
  likes,
  commentCount: z.number(),
  createdAt: instant,
  actor,
  planTitle: z.string(),
  ownerName: z.string(),
  /** For `reportApproved`. */
  report: z
    .object({
      reporterName: z.string(),
      indicatorName: z.string(),
      unit: z.string(),
      amount: z.number(),
    })
    .nullable(),
  /** For `commented`, and for a `liked` comment. */
  comment: z.string().nullable(),
  /** For `liked`: the kind of event that was liked. */
  liked: z.enum(FEED_VERBS).nullable(),
});
export type FeedEvent = z.infer<typeof feedEvent>;

export const feedRoutes = {
  'GET /feed': {
    summary: 'Activity on the plans that I can see, newest first',
    query: pageQuery,
    response: pageOf(feedEvent),
  },
  'POST /feed/:id/like': likeRoute('an event'),
} satisfies RouteTable;
