import * as z from 'zod';
import { PACES } from '../pace.ts';
import { byId, id, optionalText, search } from './fields.ts';
import {
  approvalFigures,
  indicatorRow,
  PEOPLE_SORTS,
  personRow,
  results,
  reviewerRow,
  scorerRow,
  summary,
} from './insights-cards.ts';
import {
  count,
  format,
  periodQuery,
  planRow,
  tableOf,
  tableQuery,
  teamRow,
} from './insights-fields.ts';
import { trendRoutes } from './insights-trends.ts';
import type { RouteTable } from './route.ts';

/** Picks the plans behind a figure. Every filter given must hold. */
export const drillDown = periodQuery.extend({
  /**
   * `running`: worst gap first. `waiting`: with reports that wait, the oldest first. `decided`:
   * with a report decided in the last 28 days, the slowest first. `results`: ending in the period,
   * the lowest progress first. `scored`: with a final score, the latest to end first.
   */
  set: z.enum(['running', 'waiting', 'decided', 'results', 'scored']).default('running'),
  only: z.enum(['attention', 'silent', 'forecast', 'reached', 'provisional']).optional(),
  pace: z.enum(PACES).optional(),
  ownerId: id.optional(),
  /** The `id` of a row of `insights/indicators`. */
  indicator: optionalText(200).optional(),
  /** With `waiting` or `decided`. */
  reviewerId: id.optional(),
  scoring: z.enum(['unscored', 'sent', 'final']).optional(),
  /** Final scores in the band that holds this score. */
  band: z.coerce.number<number>().int().min(0).max(100).optional(),
  /** Final scores that this person gave to others. */
  scorerId: id.optional(),
});
export type DrillDown = z.output<typeof drillDown>;

const table = <Row extends z.ZodType>(summary: string, row: Row) => ({
  summary,
  params: byId,
  query: tableQuery,
  response: tableOf(row),
});

/** A team's `insights/` are for its leader, the leaders above and the organisation's owner. */
export const insightRoutes = {
  ...trendRoutes,
  'GET /home/insights': {
    summary: 'Summaries of up to three teams that I lead, the largest first; none for a member',
    response: z.object({ items: z.array(summary) }),
  },
  'GET /departments/:id/insights/summary': {
    summary: 'How a team’s running plans are doing',
    params: byId,
    response: summary,
  },
  'GET /departments/:id/insights/plans': {
    ...table('A team’s running plans, or the plans behind another figure', planRow),
    query: tableQuery.extend(drillDown.shape),
  },
  'GET /departments/:id/insights/teams': table('Direct sub-teams, worst gap first', teamRow),
  'GET /departments/:id/insights/people': {
    summary: 'The people of a team and of those below it',
    params: byId,
    query: tableQuery.extend({
      q: search,
      /** Rows with no data come last in either order; ties go by name. */
      sort: z.enum(PEOPLE_SORTS).default('gap'),
      order: z.enum(['asc', 'desc']).default('asc'),
      only: z.literal('withoutPlan').optional(),
    }),
    /** `withoutPlan` counts the team's people with no running plan, whatever the search. */
    response: tableOf(personRow).extend({ withoutPlan: count }),
  },
  'GET /departments/:id/insights/indicators': table(
    'Running plans’ indicators: library entries, then hand-typed ones, each worst gap first',
    indicatorRow,
  ),
  'GET /departments/:id/insights/approvals': {
    ...table('Reviewers, the one with the oldest waiting report first', reviewerRow),
    response: tableOf(reviewerRow).extend({ team: approvalFigures }),
  },
  'GET /departments/:id/insights/results': {
    summary: 'What the plans that end in a period delivered; as CSV, those plans',
    params: byId,
    query: periodQuery.extend({ format }),
    response: results,
  },
  'GET /departments/:id/insights/scorers': {
    ...table('A period’s scorers, the furthest from the team’s median first', scorerRow),
    query: tableQuery.extend(periodQuery.shape),
  },
} satisfies RouteTable;
