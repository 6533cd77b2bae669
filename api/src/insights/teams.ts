import { dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { TableQuery, TeamRow } from '@pacemark/domain/contract/insights-fields';

import type { Team } from '@pacemark/domain/directory';

import { compareFigures } from '@pacemark/domain/insights/statistics';
import { runningTallyOf, trendTallyOf } from '@pacemark/domain/insights/team-plans';
import { matching } from '@pacemark/domain/search';
import { nameOf, type Context } from '../core/context.ts';
import { paceCell } from './plan-rows.ts';
import { loadPlansUnder, type PlansUnder } from './seen-plans.ts';
import { answerWith, type Columns } from './table.ts';

const WEEKS_IN_LINE = 12;

export const STANDING_COLUMNS: Columns<
  Pick<TeamRow, 'running' | 'average' | 'expected' | 'gap' | 'pace'>
> = {
  'Running plans': (row) => row.running,
  Average: (row) => row.average,
  'Even pace': (row) => row.expected,
  Gap: (row) => row.gap,
  Pace: paceCell,
};

const COLUMNS: Columns<TeamRow> = {
  Team: (row) => row.name,
  Leader: (row) => row.leaderName,
  People: (row) => row.peopleCount,
  ...STANDING_COLUMNS,
};

/** The direct sub-teams with their gaps, the worst first, and then by name. */
export function rankSubTeams({ org, today }: Context, team: Team, plansUnder: PlansUnder) {
  return org
    .childrenOf(team.id)
    .map((child) => ({
      team: child,
      gap: runningTallyOf(plansUnder(child), dayNumber(today)).standing().gap,
    }))
    .sort((a, b) => compareFigures(a.gap, b.gap));
}

function answerWithTeams(
  ctx: Context,
  { name, teams, plansUnder }: { name: string; teams: readonly Team[]; plansUnder: PlansUnder },
  query: TableQuery,
) {
  const { org, viewer } = ctx;
  const today = dayNumber(ctx.today);
  function toRow(team: Team): TeamRow {
    const plans = plansUnder(team);
    return {
      id: team.id,
      name: team.name,
      kind: team.kind,
      parentId: team.parentId,
      depth: org.lineOf(team.id).length - 1,
      leaderName: nameOf(ctx, team.leaderId),
      peopleCount: org.peopleUnder(team.id),
      subTeamCount: org.childrenOf(team.id).length,
      ...runningTallyOf(plans, today).standing(),
      line: trendTallyOf(plans, WEEKS_IN_LINE, today)
        .weeks()
        .map(({ average }) => average),
      seesInsights: org.oversees(viewer, team.id),
    };
  }
  const table = { name: `${name} teams ${ctx.today}`, entries: teams, toRow, columns: COLUMNS };
  return answerWith(table, query);
}

export async function listSubTeams(ctx: Context, team: Team, query: TableQuery) {
  const plansUnder = await loadPlansUnder(ctx, ctx.org.childrenOf(team.id));
  const teams = rankSubTeams(ctx, team, plansUnder).map((ranked) => ranked.team);
  return answerWithTeams(ctx, { name: team.name, teams, plansUnder }, query);
}

/** The nearest department at or above me, my own team, and the teams that I lead. */
function myTeams({ org, viewer }: Context): Team[] {
  const department = org.lineOf(viewer.departmentId).find(({ kind }) => kind === 'department');
  const own = org.team(viewer.departmentId);
  return [...new Set([department ?? own, own, ...org.teamsLedBy(viewer.id)])];
}

type ProgressQuery = InputOf<'GET /team-progress'>['query'];

function teamsAskedFor(ctx: Context, { ids, parentId, scope }: ProgressQuery): readonly Team[] {
  const { org } = ctx;
  if (ids) return ids.split(',').map((id) => org.team(id));
  if (parentId) return org.childrenOf(org.team(parentId).id);
  return scope === 'mine' ? myTeams(ctx) : org.subtreeOf(org.root.id);
}

export async function listTeamProgress(ctx: Context, query: ProgressQuery) {
  const teams = teamsAskedFor(ctx, query).filter(matching(query.q));
  const plansUnder = await loadPlansUnder(ctx, teams);
  return answerWithTeams(ctx, { name: ctx.org.name, teams, plansUnder }, query);
}
