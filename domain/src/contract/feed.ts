import * as z from 'zod';
import { actor, id, instant, pageOf, pageQuery } from './fields.ts';
import type { RouteTable } from './route.ts';

export const FEED_VERBS = [
  'planCreated',
  'reportApproved',
  'scorePublished',
  'commented',
  'liked',
] as const;
export type FeedVerb = (typeof FEED_VERBS)[number];

export const feedEvent = z.object({
  id,
  orgId: id,
  actorId: id,
  verb: z.enum(FEED_VERBS),
  /** The plan that it is about. */
  refId: id,
  audience: z.union([z.literal('all'), z.object({ deptIds: z.array(id), userIds: z.array(id) })]),
  likes: z.record(z.string(), z.literal(true)),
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
  /** For `commented`. */
  comment: z.string().nullable(),
});
export type FeedEvent = z.infer<typeof feedEvent>;

export const feedRoutes = {
  'GET /feed': {
    summary: 'Activity on the plans that I can see, newest first',
    query: pageQuery,
    response: pageOf(feedEvent),
  },
} satisfies RouteTable;
