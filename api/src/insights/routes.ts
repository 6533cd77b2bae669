import type { Team } from '@pacemark/domain/directory';
import type { Context } from '../core/context.ts';
import type { Handlers } from '../http/handlers.ts';
import { listReviewers } from './approvals.ts';
import { listPlansBehind } from './drill-down.ts';
import { listIndicators } from './indicators.ts';
import { listPeople, listScoreHistory } from './people.ts';
import { describeResults, exportResults, listScorers } from './results.ts';
import { overseenTeam } from './seen-plans.ts';
import { summarise, summariseForHome } from './summary.ts';
import { listSubTeams, listTeamProgress } from './teams.ts';
import { listWeekPlans, personSubject, personTrend, teamSubject, teamTrend } from './trends.ts';

const forLeaders =
  <Query, Answer>(read: (ctx: Context, team: Team, query: Query) => Answer) =>
  (ctx: Context, { params, query }: { params: { id: string }; query: Query }) =>
    read(ctx, overseenTeam(ctx, params.id), query);

export const insightHandlers = {
  'GET /team-progress': (ctx, { query }) => listTeamProgress(ctx, query),
  'GET /departments/:id/trend': teamTrend,
  'GET /departments/:id/trend/plans': async (ctx, { params, query }) =>
    listWeekPlans(ctx, await teamSubject(ctx, params.id), query),
  'GET /users/:id/trend': personTrend,
  'GET /users/:id/trend/plans': async (ctx, { params, query }) =>
    listWeekPlans(ctx, await personSubject(ctx, params.id), query),
  'GET /users/:id/scores': listScoreHistory,

  'GET /home/insights': summariseForHome,
  'GET /departments/:id/insights/summary': (ctx, { params }) =>
    summarise(ctx, overseenTeam(ctx, params.id)),
  'GET /departments/:id/insights/plans': forLeaders(listPlansBehind),
  'GET /departments/:id/insights/teams': forLeaders(listSubTeams),
  'GET /departments/:id/insights/people': forLeaders(listPeople),
  'GET /departments/:id/insights/indicators': forLeaders(listIndicators),
  'GET /departments/:id/insights/approvals': forLeaders(listReviewers),
  'GET /departments/:id/insights/results': (ctx, { params, query }) => {
    const read = query.format === 'csv' ? exportResults : describeResults;
    return read(ctx, overseenTeam(ctx, params.id), query);
  },
  'GET /departments/:id/insights/scorers': forLeaders(listScorers),
} satisfies Handlers;
