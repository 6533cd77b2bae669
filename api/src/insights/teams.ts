import { dayNumber } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { TableQuery, TeamRow } from '@pacemark/domain/contract/insights-fields';
import { sumOf } from '@pacemark/domain/decimal';
import type { Team } from '@pacemark/domain/directory';
import { runningAmong, tallyOf, type Tally } from '@pacemark/domain/insights/running';
import { compareFigures } from '@pacemark/domain/insights/statistics';
import { TrendTally } from '@pacemark/domain/insights/trend';
import { searchable } from '@pacemark/domain/search';
import { nameOf, type Context } from '../core/context.ts';
import { paceCell } from './plan-rows.ts';
import { plansByTeam, type PlansByTeam } from './seen-plans.ts';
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

export const peopleCountOf = ({ org }: Context, team: Team) =>
  sumOf(org.subtreeOf(team.id), ({ id }) => org.membersOf(id).length);

/** Sums a team with all below it, and each team only once however many rows it is part of. */
function rollUp<Sums extends { addTally(other: Sums): void }>(
  { org }: Context,
  ownSumsOf: (teamId: string) => Sums,
) {
  const known = new Map<string, Sums>();
  return function sumsOf(team: Team): Sums {
    let sums = known.get(team.id);
    if (!sums) {
      known.set(team.id, (sums = ownSumsOf(team.id)));
      for (const child of org.childrenOf(team.id)) sums.addTally(sumsOf(child));
    }
    return sums;
  };
}

function tallies(ctx: Context, byTeam: PlansByTeam): (team: Team) => Tally {
  const today = dayNumber(ctx.today);
  return rollUp(ctx, (id) => tallyOf(runningAmong(byTeam.get(id) ?? [], today)));
}

/** The direct sub-teams with their gaps, the worst first, and then by name. */
export function rankSubTeams(ctx: Context, team: Team, byTeam: PlansByTeam) {
  const tallyFor = tallies(ctx, byTeam);
  return ctx.org
    .childrenOf(team.id)
    .map((child) => ({ team: child, gap: tallyFor(child).standing().gap }))
    .sort((a, b) => compareFigures(a.gap, b.gap));
}

function answerWithTeams(
  ctx: Context,
  { name, teams, byTeam }: { name: string; teams: readonly Team[]; byTeam: PlansByTeam },
  query: TableQuery,
) {
  const { org, viewer, today } = ctx;
  const tallyFor = tallies(ctx, byTeam);
  const trendFor = rollUp(ctx, (id) =>
    new TrendTally(WEEKS_IN_LINE, dayNumber(today)).addPlans(byTeam.get(id) ?? []),
  );
  const toRow = (team: Team): TeamRow => ({
    id: team.id,
    name: team.name,
    kind: team.kind,
    parentId: team.parentId,
    depth: org.lineOf(team.id).length - 1,
    leaderName: nameOf(ctx, team.leaderId),
    peopleCount: peopleCountOf(ctx, team),
    subTeamCount: org.childrenOf(team.id).length,
    ...tallyFor(team).standing(),
    line: trendFor(team).averages(),
    seesInsights: org.oversees(viewer, team.id),
  });
  const table = { name: `${name} teams ${today}`, entries: teams, toRow, columns: COLUMNS };
  return answerWith(table, query);
}

export async function listSubTeams(ctx: Context, team: Team, query: TableQuery) {
  const byTeam = await plansByTeam(ctx, ctx.org.childrenOf(team.id));
  const teams = rankSubTeams(ctx, team, byTeam).map((ranked) => ranked.team);
  return answerWithTeams(ctx, { name: team.name, teams, byTeam }, query);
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
  const wanted = searchable(query.q ?? '');
  const teams = teamsAskedFor(ctx, query).filter(
    ({ name }) => wanted === '' || searchable(name).includes(wanted),
  );
  const byTeam = await plansByTeam(ctx, teams);
  return answerWithTeams(ctx, { name: ctx.org.name, teams, byTeam }, query);
}
