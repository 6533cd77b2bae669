import { seesScore } from '@pacemark/domain/audience';
import type { Team } from '@pacemark/domain/directory';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { allOf, provisionalOf, type SeenPlans } from '@pacemark/domain/insights/team-plans';
import { notAllowed } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import { mirroredPlans } from './plan-mirror.ts';

// Every figure gets its plans from this file, so none can count a plan that is hidden.

/** Gives the counted plans of a team and of all below it, team by team. */
export type PlansUnder = (team: Team) => SeenPlans[];

async function seenIn(ctx: Context, teamIds: readonly string[]) {
  const principals = ctx.org.principalsOf(ctx.viewer);
  const byTeam = new Map<string, SeenPlans>();
  for (const [teamId, plans] of await mirroredPlans(ctx, teamIds)) {
    byTeam.set(teamId, plans.seenBy(principals));
  }
  return byTeam;
}

/** Reads the plans once, for any figure about these teams or those below them. */
export async function loadPlansUnder(ctx: Context, teams: readonly Team[]): Promise<PlansUnder> {
  const { org } = ctx;
  const ids = new Set<string>();
  for (const team of teams) {
    if (!ids.has(team.id)) for (const { id } of org.subtreeOf(team.id)) ids.add(id);
  }
  const byTeam = await seenIn(ctx, [...ids]);
  return (team) =>
    org
      .subtreeOf(team.id)
      .map(({ id }) => byTeam.get(id))
      .filter((seen) => seen !== undefined);
}

export const plansUnder = async (ctx: Context, team: Team) =>
  (await loadPlansUnder(ctx, [team]))(team);

export const plansOfTeam = async (ctx: Context, team: Team) => allOf(await plansUnder(ctx, team));

export const provisionalPlansOf = async (ctx: Context, team: Team) =>
  provisionalOf(await plansUnder(ctx, team));

/** The counted plans that a person owns or once owned, in any team. */
export async function plansOfPerson(ctx: Context, personId: string): Promise<CountedPlan[]> {
  const { db, org } = ctx;
  const { id } = org.person(personId);
  const held = await db
    .selectFrom('plans')
    .select(['id', 'departmentId'])
    .where('ownerId', '=', id)
    .union(
      db
        .selectFrom('handovers')
        .innerJoin('plans', 'plans.id', 'handovers.targetId')
        .select(['plans.id', 'departmentId'])
        .where('holderId', '=', id),
    )
    .execute();
  const heldIds = new Set(held.map((plan) => plan.id));
  const byTeam = await seenIn(ctx, [...new Set(held.map((plan) => plan.departmentId))]);
  return allOf([...byTeam.values()]).filter((plan) => heldIds.has(plan.id));
}

export const seenScoreOf = ({ org, viewer }: Context, plan: CountedPlan) =>
  plan.score && seesScore(org, viewer, plan, plan.score) ? plan.score : null;

/** Whoever oversees a team sees every sent score in it, so its figures need not ask of each. */
export function overseenTeam({ org, viewer }: Context, teamId: string): Team {
  const team = org.team(teamId);
  if (!org.oversees(viewer, teamId)) {
    throw notAllowed('These figures are for the team’s leader and the leaders above.');
  }
  return team;
}
