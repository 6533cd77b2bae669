import type { OrgContext } from '../core/context.ts';
import { literal } from '../db/expressions.ts';
import { nested } from '../db/nested.ts';
import { OPEN } from '../todos/todo-store.ts';

export const PLANS_PER_READ = 100;

const STEP_KINDS = ['approved', 'reportApproved', 'reportTakenBack', 'handedOver'] as const;
const DECISION_KINDS = ['reportApproved', 'reportRejected'] as const;

export type MirrorContext = Pick<OrgContext, 'services' | 'db' | 'org' | 'now'>;

interface RevisedQuery {
  teamId: string;
  afterRevision: number;
  afterId: string;
  decidedAfter: number;
}

/** A team's revised plans with all their parts. One statement sees one moment's data. */
export function selectRevisedPlans(
  { db, services }: MirrorContext,
  { teamId, afterRevision, afterId, decidedAfter }: RevisedQuery,
) {
  const { dialect } = services.store;
  const revised = db
    .selectFrom('planRevisions')
    .select('planId')
    .where('teamId', '=', teamId)
    .where('revision', '>', afterRevision)
    .where('planId', '>', afterId)
    .orderBy('planId')
    .limit(literal(PLANS_PER_READ));
  return db
    .selectFrom('plans')
    .select(['id', 'title', 'ownerId', 'departmentId', 'status', 'startDate', 'endDate'])
    .select(['progress', 'isPublic', 'approvedAt', 'closedAt', 'quietSince', 'pendingReports'])
    .select((eb) => {
      const events = eb.selectFrom('planEvents').whereRef('planEvents.planId', '=', 'plans.id');
      const lastReport = eb
        .selectFrom('reports')
        .select('createdAt')
        .whereRef('planId', '=', 'plans.id')
        .orderBy('reports.id', 'desc')
        .limit(literal(1));
      const steps = events
        .select(['at', 'planEvents.progress', 'planEvents.ownerId'])
        .where('kind', 'in', STEP_KINDS.map(literal))
        .orderBy('seq');
      // From the history, since a take-back overwrites the report's own reviewer.
      const decisions = events
        .innerJoin('reports', 'reports.id', 'planEvents.reportId')
        .select(['actorId', 'createdAt', 'at'])
        .where('plans.updatedAt', '>', decidedAfter)
        .where('kind', 'in', DECISION_KINDS.map(literal))
        .where('at', '>', decidedAfter)
        .$narrowType<{ actorId: string }>();
      const waiting = eb
        .selectFrom('todos')
        .select(['assigneeId', 'createdAt'])
        .whereRef('planId', '=', 'plans.id')
        .where('done', '=', OPEN)
        .where('kind', '=', literal('reportApproval'));
      const indicators = eb
        .selectFrom('planIndicators')
        .select(['planIndicators.id', 'libraryId', 'name', 'unit'])
        .select(['target', 'weight', 'completed', 'pending'])
        .whereRef('planId', '=', 'plans.id')
        .where((is) => is('plans.status', '=', literal('active')).or('pendingReports', '>', 0))
        .orderBy('position');
      const scores = eb
        .selectFrom('scores')
        .select(['value', 'scores.status', 'leaderId', 'finalAt'])
        .whereRef('planId', '=', 'plans.id')
        .where('scores.status', '!=', literal('draft'))
        .$narrowType<{ status: 'sent' | 'final'; finalAt: number }>();
      const audience = eb
        .selectFrom('planAudience')
        .select('principalId')
        .whereRef('planId', '=', 'plans.id');
      return [
        lastReport.as('lastReportAt'),
        nested(dialect, steps).as('steps'),
        nested(dialect, decisions).as('decisions'),
        nested(dialect, waiting).as('waiting'),
        nested(dialect, indicators).as('indicators'),
        nested(dialect, scores).as('scores'),
        nested(dialect, audience).as('audience'),
      ];
    })
    .where('id', 'in', revised)
    .orderBy('id')
    .$narrowType<{ approvedAt: number; quietSince: string }>()
    .execute();
}
export type RevisedPlan = Awaited<ReturnType<typeof selectRevisedPlans>>[number];
