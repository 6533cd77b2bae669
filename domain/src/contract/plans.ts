import * as z from 'zod';
import { limits } from '../limits.ts';
import { PACES } from '../pace.ts';
import { PLAN_ACTIONS, PLAN_STATUSES } from '../plan-rules.ts';
import type { FieldError } from '../refusal.ts';
import {
  actor,
  amount,
  byId,
  date,
  id,
  idList,
  instant,
  noFields,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  search,
  weight,
} from './fields.ts';
import { handover } from './handovers.ts';
import type { RouteTable } from './route.ts';

const visibility = z.enum(['all', 'partial'], 'Choose who sees the plan.');
const status = z.enum(PLAN_STATUSES);

export const indicatorInput = z.object({
  libraryId: id.nullish(),
  name: requiredText(limits.name, 'Enter the indicator’s name.'),
  unit: optionalText(limits.unit),
  target: amount,
  weight,
});
export type IndicatorInput = z.infer<typeof indicatorInput>;

export const planInput = z.object({
  title: requiredText(limits.title, 'Enter a title.'),
  description: optionalText(limits.description).optional(),
  ownerId: id,
  startDate: date,
  endDate: date,
  visibility,
  visibleDeptIds: idList(limits.listedPerPlan).optional(),
  visibleUserIds: idList(limits.listedPerPlan).optional(),
  indicators: z
    .array(indicatorInput)
    .min(1, 'Add at least one indicator.')
    .max(limits.indicatorsPerPlan, `A plan has at most ${limits.indicatorsPerPlan} indicators.`),
});
export type PlanInput = z.infer<typeof planInput>;

/** The rules that span several fields, for the editor and the server alike. */
export function planConflicts(
  plan: Pick<
    PlanInput,
    'startDate' | 'endDate' | 'visibility' | 'visibleDeptIds' | 'visibleUserIds'
  >,
): FieldError[] {
  const conflicts: FieldError[] = [];
  if (plan.endDate < plan.startDate) {
    conflicts.push({ field: 'endDate', message: 'The end date cannot be before the start date.' });
  }
  if (
    plan.visibility === 'partial' &&
    !plan.visibleDeptIds?.length &&
    !plan.visibleUserIds?.length
  ) {
    conflicts.push({ field: 'visibility', message: 'Choose at least one department or person.' });
  }
  return conflicts;
}

export const plan = z.object({
  id,
  orgId: id,
  title: z.string(),
  description: z.string(),
  ownerId: id,
  departmentId: id,
  startDate: date,
  endDate: date,
  status,
  visibility,
  visibleDeptIds: z.array(id),
  visibleUserIds: z.array(id),
  progress: z.number(),
  createdBy: id,
  updatedAt: instant,
  ownerName: z.string(),
  departmentName: z.string(),
  /** Where an even pace would be. This and `pace` are `null` unless the plan is running. */
  expected: z.number().nullable(),
  pace: z.enum(PACES).nullable(),
});
export type Plan = z.infer<typeof plan>;

export const planIndicator = z.object({
  id,
  planId: id,
  libraryId: id.nullable(),
  name: z.string(),
  unit: z.string(),
  target: z.number(),
  weight: z.number(),
  completed: z.number(),
  approvedBatches: z.number(),
  /** The sum of its reports that wait for approval. */
  pending: z.number(),
  progress: z.number(),
  ifApproved: z.number(),
  pace: z.enum(PACES).nullable(),
});
export type PlanIndicator = z.infer<typeof planIndicator>;

export const PLAN_EVENTS = [
  'created',
  'submitted',
  'withdrawn',
  'approved',
  'rejected',
  'handedOver',
  'closed',
  'scored',
  'reportApproved',
  'reportRejected',
  'reportTakenBack',
] as const;
export type PlanEventKind = (typeof PLAN_EVENTS)[number];

const planEvent = z.object({
  kind: z.enum(PLAN_EVENTS),
  at: instant,
  /** The day of `at` in the organisation's time zone. */
  date,
  /** `null` when a deadline did it. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  reportId: id.nullable(),
  reason: z.string().nullable(),
  /** Whether the actor decided their own plan or report. */
  selfApproved: z.boolean(),
  /** The plan's status and progress just after. */
  status,
  progress: z.number(),
});
export type PlanEvent = z.infer<typeof planEvent>;

export const planDetail = plan.extend({
  indicators: z.array(planIndicator),
  /** Oldest first. */
  history: z.array(planEvent),
  forecast: z.number().nullable(),
  ifApproved: z.number(),
  pendingReports: z.number(),
  commentCount: z.number(),
  rejectionReason: z.string().nullable(),
  /** Who decides it and its reports now. */
  approver: actor,
  visibleDepts: z.array(z.object({ id, name: z.string() })),
  visibleUsers: z.array(actor),
  pendingHandover: handover.nullable(),
  /** My to-do to approve this plan, if I have one. */
  todoId: id.nullable(),
  actions: z.array(z.enum(PLAN_ACTIONS)),
});
export type PlanDetail = z.infer<typeof planDetail>;

const step = (summary: string) => ({ summary, params: byId, response: planDetail });

export const planRoutes = {
  'GET /plans': {
    summary: 'Plans that I can see, newest first',
    query: pageQuery.extend({
      filter: z.enum(['mine', 'team', 'visible']).default('visible'),
      ownerId: id.optional(),
      status: status.optional(),
      q: search,
    }),
    response: pageOf(plan),
  },
  'POST /plans': { summary: 'Create a draft', body: planInput, response: planDetail },
  'GET /plans/:id': step('One plan, with its indicators and history'),
  'PATCH /plans/:id': { ...step('Edit a plan'), body: planInput.partial() },
  'DELETE /plans/:id': {
    summary: 'Delete a draft or rejected plan',
    params: byId,
    response: noFields,
  },
  'POST /plans/:id/submit': step('Send a plan for approval'),
  'POST /plans/:id/withdraw': step('Turn a pending plan back into a draft'),
  'POST /plans/:id/close': step('Close an active plan early'),
  'GET /home': {
    summary: 'My summary',
    response: z.object({
      activePlans: z.number(),
      averageProgress: z.number().nullable(),
      openTodos: z.number(),
      /** The way to my first approved report; `null` once I have one. */
      nextStep: z
        .object({
          step: z.enum(['create', 'submit', 'approvePlan', 'report', 'approveReport']),
          planId: id.nullable(),
          /** Who has to act, when that is someone else. */
          waitingFor: z.string().nullable(),
        })
        .nullable(),
    }),
  },
} satisfies RouteTable;
