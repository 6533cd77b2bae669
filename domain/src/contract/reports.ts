import * as z from 'zod';
import { limits } from '../limits.ts';
import { attachment } from './attachments.ts';
import {
  amount,
  byId,
  id,
  idList,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  reason,
} from './fields.ts';
import type { RouteTable } from './route.ts';

export const reportInput = z.object({
  planIndicatorId: id,
  amount,
  note: optionalText(limits.note).optional(),
  attachmentIds: idList(limits.attachmentsPerRecord).optional(),
});
export type ReportInput = z.infer<typeof reportInput>;

export const report = z.object({
  id,
  planIndicatorId: id,
  planId: id,
  reporterId: id,
  amount: z.number(),
  note: z.string(),
  attachmentIds: z.array(id),
  status: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: id.nullable(),
  reason: z.string().nullable(),
  createdAt: instant,
  attachments: z.array(attachment),
  reporterName: z.string(),
  reviewerName: z.string().nullable(),
  selfApproved: z.boolean(),
  canTakeBack: z.boolean(),
});
export type Report = z.infer<typeof report>;

export const reportRoutes = {
  'GET /plans/:id/reports': {
    summary: 'A plan’s reports, newest first',
    params: byId,
    query: pageQuery,
    response: pageOf(report),
  },
  'POST /plans/:id/reports': {
    summary: 'Report one batch, for approval',
    params: byId,
    body: reportInput,
    response: report,
  },
  'POST /reports/:id/take-back': {
    summary: 'Take back an approval',
    params: byId,
    body: z.object({ reason }),
    response: z.object({ progress: z.number() }),
  },
} satisfies RouteTable;
