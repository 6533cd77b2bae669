import * as z from 'zod';
import { byId, date, id, search } from './fields.ts';
import {
  count,
  figure,
  format,
  joinedIds,
  overallPace,
  planRow,
  standing,
  tableOf,
  tableQuery,
  teamRow,
} from './insights-fields.ts';
import type { RouteTable } from './route.ts';

// The figures that every member may read.

export const MOST_OVERLAYS = 6;
export const MOST_TREND_WEEKS = 104;
const WEEKS = `Ask for 1 to ${MOST_TREND_WEEKS} weeks.`;

const trendQuery = z.object({
  weeks: z.coerce
    .number<number>(WEEKS)
    .int(WEEKS)
    .min(1, WEEKS)
    .max(MOST_TREND_WEEKS, WEEKS)
    .default(12),
  format,
});

export const trendWeek = z.object({
  /** Its Monday. */
  weekStart: date,
  /** How many plans ran at some time in it. */
  plans: count,
  average: figure,
  expected: figure,
  /** The mean change of the plans that also ran the week before. */
  work: figure,
  /** The rest of the average's change, which comes from plans starting or ending. */
  mix: figure,
});
export type TrendWeek = z.infer<typeof trendWeek>;

const trend = z.object({
  /** Oldest first, the current week last. */
  items: z.array(trendWeek),
  /** How many of the current week's plans have closed. */
  closedThisWeek: count,
  /** The plans that are running now. */
  now: standing.extend({ pace: overallPace }),
});
export type Trend = z.infer<typeof trend>;

const weekPlans = {
  params: byId,
  /** `week` is any day of the week; without it, the plans that are running now. */
  query: tableQuery.extend({ week: date.optional() }),
  response: tableOf(planRow),
};

export const trendRoutes = {
  'GET /team-progress': {
    summary: 'Teams with their average, pace and weekly line',
    query: tableQuery.extend({
      /**
       * `tree`: every team, each before its sub-teams. `mine`: my department, my group, then the
       * others that I lead. `parentId` (its direct sub-teams) or `ids` take the place of either.
       */
      scope: z.enum(['tree', 'mine']).default('tree'),
      parentId: id.optional(),
      ids: joinedIds(50).optional(),
      q: search,
    }),
    response: tableOf(teamRow),
  },
  'GET /departments/:id/trend': {
    summary: 'A team’s weekly average against an even pace',
    params: byId,
    /** `overlay` names teams whose own trends are wanted too. */
    query: trendQuery.extend({ overlay: joinedIds(MOST_OVERLAYS).optional() }),
    response: trend.extend({
      overlays: z.array(z.object({ id, name: z.string(), items: z.array(trendWeek) })),
    }),
  },
  'GET /departments/:id/trend/plans': {
    summary: 'The plans behind one week of a team’s trend, worst gap first',
    ...weekPlans,
  },
  'GET /users/:id/trend': {
    summary: 'The trend of the plans that a person owned in each week',
    params: byId,
    query: trendQuery,
    response: trend,
  },
  'GET /users/:id/trend/plans': {
    summary: 'The plans behind one week of a person’s trend, worst gap first',
    ...weekPlans,
  },
  'GET /users/:id/scores': {
    summary: 'A person’s plans with a score that I may see, the latest to end first',
    params: byId,
    query: tableQuery,
    /** `scores` covers the final ones. */
    response: tableOf(planRow).extend({ scores: z.object({ count, average: figure }) }),
  },
} satisfies RouteTable;
