import type { Report } from '@pacemark/domain/contract/reports';
import type { Handlers } from '../http/handlers.ts';
import { takeBackApproval } from './report-decider.ts';
import { describeReports, listReports } from './report-list.ts';
import { createReport } from './reporting.ts';

export const reportHandlers = {
  'GET /plans/:id/reports': (ctx, { params, query }) => listReports(ctx, params.id, query),
  'POST /plans/:id/reports': async (ctx, { params, body }) => {
    const { plan, report } = await createReport(ctx, params.id, body);
    const [described] = await describeReports(ctx, plan, [report]);
    return described as Report;
  },
  'POST /reports/:id/take-back': (ctx, { params, body }) =>
    takeBackApproval(ctx, params.id, body.reason),
} satisfies Handlers;
