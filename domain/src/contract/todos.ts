import * as z from 'zod';
import { PACES } from '../pace.ts';
import { attachment } from './attachments.ts';
import { actor, byId, date, id, instant, pageOf, pageQuery, reason } from './fields.ts';
import type { RouteTable } from './route.ts';

const common = {
  id,
  assigneeId: id,
  refId: id,
  done: z.boolean(),
  createdAt: instant,
  /** Who is asking. */
  actor,
};

const todoOf = <Kind extends string, Details extends z.ZodRawShape>(kind: Kind, details: Details) =>
  z.object({ ...common, kind: z.literal(kind), details: z.object(details) });

const ofPlan = { planId: id, planTitle: z.string() };

/** `details` holds enough to decide the item without opening it. */
export const todo = z.discriminatedUnion('kind', [
  todoOf('planApproval', {
    ...ofPlan,
    ownerName: z.string(),
    startDate: date,
    endDate: date,
    /** Its end date has passed, so it can only be rejected. */
    expired: z.boolean(),
    indicators: z.array(
      z.object({ name: z.string(), unit: z.string(), target: z.number(), weight: z.number() }),
    ),
  }),
  todoOf('reportApproval', {
    ...ofPlan,
    indicatorName: z.string(),
    unit: z.string(),
    target: z.number(),
    completed: z.number(),
    amount: z.number(),
    note: z.string(),
    attachments: z.array(attachment),
    progress: z.number(),
    /** The plan's progress if this report alone is approved. */
    ifApproved: z.number(),
    expected: z.number().nullable(),
    pace: z.enum(PACES).nullable(),
  }),
  todoOf('scoreReply', { ...ofPlan, value: z.number(), comment: z.string(), finalAt: instant }),
  todoOf('joinRequest', {
    email: z.string(),
    /** The team that invited them, or else the one to offer first. */
    departmentId: id,
    departmentName: z.string(),
  }),
  todoOf('handover', { kind: z.enum(['team', 'plan']), targetId: id, targetName: z.string() }),
  todoOf('minutes', { title: z.string(), date: instant, minutes: z.string() }),
]);
export type Todo = z.infer<typeof todo>;
export type TodoKind = Todo['kind'];
export type TodoOf<Kind extends TodoKind> = Extract<Todo, { kind: Kind }>;

const outcome = z.object({
  /** For a report: its plan's progress after the decision. */
  progress: z.number().optional(),
});
export type TodoOutcome = z.infer<typeof outcome>;

export const todoRoutes = {
  'GET /todos': {
    summary: 'My open to-dos, by kind and then oldest first',
    query: pageQuery,
    response: pageOf(todo).extend({ counts: z.record(z.string(), z.number()) }),
  },
  'POST /todos/:id/approve': {
    summary: 'Approve, accept, agree or confirm',
    params: byId,
    body: z.object({ departmentId: id.optional() }),
    response: outcome,
  },
  'POST /todos/:id/reject': {
    summary: 'Reject or decline, with a reason',
    params: byId,
    body: z.object({ reason }),
    response: outcome,
  },
} satisfies RouteTable;
