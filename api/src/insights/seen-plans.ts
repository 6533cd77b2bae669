import { isInAudience, seesScore } from '@pacemark/domain/audience';
import type { Team } from '@pacemark/domain/directory';
import type { CountedPlan } from '@pacemark/domain/insights/counted-plan';
import { notAllowed } from '@pacemark/domain/refusal';
import type { Context } from '../core/context.ts';
import { mirroredPlans } from './plan-mirror.ts';

// Every figure gets its plans from this file, so none can count a plan that is hidden.

export type PlansByTeam = ReadonlyMap<string, readonly CountedPlan[]>;

async function seenIn(ctx: Context, teamIds: readonly string[]): Promise<PlansByTeam> {
  const { org, viewer } = ctx;
  const byTeam = new Map<string, CountedPlan[]>();
  for (const [teamId, plans] of await mirroredPlans(ctx, teamIds)) {
    const seen = [...plans.values()].filter((plan) => isInAudience(org, viewer, plan.audience));
    byTeam.set(teamId, seen);
  }
  return byTeam;
}

/** The counted plans of these teams and of all below them, each under its own team. */
export function plansByTeam(ctx: Context, teams: readonly Team[]): Promise<PlansByTeam> {
  const ids = new Set<string>();
  for (const team of teams) {
    if (!ids.has(team.id)) for (const { id } of ctx.org.subtreeOf(team.id)) ids.add(id);
  }
  return seenIn(ctx, [...ids]);
}

export const allOf = (byTeam: PlansByTeam) => ([] as CountedPlan[]).concat(...byTeam.values());

export const plansOfTeam = async (ctx: Context, team: Team) =>
  allOf(await plansByTeam(ctx, [team]));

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
  return allOf(byTeam).filter((plan) => heldIds.has(plan.id));
}

export const seenScoreOf = ({ org, viewer }: Context, plan: CountedPlan) =>
  plan.score && seesScore(org, viewer, plan, plan.score) ? plan.score : null;

/** For any figure about scores: a score that the viewer may not see is no score. */
export const withSeenScores = (ctx: Context, plans: readonly CountedPlan[]) =>
  plans.map((plan) => (seenScoreOf(ctx, plan) === plan.score ? plan : { ...plan, score: null }));

export function overseenTeam({ org, viewer }: Context, teamId: string): Team {
  const team = org.team(teamId);
  if (!org.oversees(viewer, teamId)) {
    throw notAllowed('These figures are for the team’s leader and the leaders above.');
  }
  return team;
}
