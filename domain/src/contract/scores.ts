import * as z from 'zod';
import { limits } from '../limits.ts';
import { byId, id, instant, optionalText, pageOf, pageQuery, requiredText } from './fields.ts';
import { plan } from './plans.ts';
import type { RouteTable } from './route.ts';

export const HOURS_TO_REPLY = 72;

const WHOLE_SCORE = 'Enter a whole number from 0 to 100.';
export const scoreInput = z.object({
  value: z.number(WHOLE_SCORE).int(WHOLE_SCORE).min(0, WHOLE_SCORE).max(100, WHOLE_SCORE),
  comment: optionalText(limits.description),
  status: z.enum(['draft', 'sent']),
});
export type ScoreInput = z.infer<typeof scoreInput>;

export const replyInput = z.object({ reply: requiredText(limits.note, 'Enter your reply.') });

export const score = z.object({
  id,
  planId: id,
  memberId: id,
  leaderId: id,
  value: z.number(),
  comment: z.string(),
  reply: z.string().nullable(),
  status: z.enum(['draft', 'sent', 'final']),
  /** When it became final or, while it is sent, when it will without a reply. */
  finalAt: instant.nullable(),
  leaderName: z.string(),
  selfScored: z.boolean(),
  canReply: z.boolean(),
});
export type Score = z.infer<typeof score>;

export const scoreRoutes = {
  'GET /plans/:id/score': {
    summary: 'A plan’s score (404 while there is none)',
    params: byId,
    response: score,
  },
  'POST /plans/:id/score': {
    summary: 'Save or send the score of a closed plan',
    params: byId,
    body: scoreInput,
    response: score,
  },
  'POST /plans/:id/score/reply': {
    summary: 'Reply to my score, once, which makes it final',
    params: byId,
    body: replyInput,
    response: score,
  },
  'GET /scores/ready': {
    summary: 'Closed plans that wait for my score, oldest first',
    query: pageQuery,
    response: pageOf(plan.extend({ pendingReports: z.number(), hasDraft: z.boolean() })),
  },
} satisfies RouteTable;
