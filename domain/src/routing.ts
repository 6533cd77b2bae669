import type { Directory } from './directory.ts';

interface RoutedPlan {
  ownerId: string;
  departmentId: string;
}

/**
 * Who decides: the nearest leader, from the plan's team upwards, who has the permission and no
 * stake in the outcome. Past the root it is the organisation's owner, even for their own items.
 */
function deciderOf(
  org: Directory,
  plan: RoutedPlan,
  permission: 'plan.approve' | 'score.give',
  reporterId?: string,
): string {
  const team = org
    .lineOf(plan.departmentId)
    .find(
      ({ leaderId }) =>
        leaderId !== plan.ownerId &&
        leaderId !== reporterId &&
        org.has(org.person(leaderId), permission),
    );
  return team?.leaderId ?? org.ownerId;
}

/** Who decides the plan itself or, given its reporter, one of its reports. */
export const approverOf = (org: Directory, plan: RoutedPlan, reporterId?: string) =>
  deciderOf(org, plan, 'plan.approve', reporterId);

export const scorerOf = (org: Directory, plan: RoutedPlan) => deciderOf(org, plan, 'score.give');

/** All that the rule above reads of the organisation, for any plan of this team. */
const routeFrom = (org: Directory, teamId: string) =>
  JSON.stringify([
    org.ownerId,
    org.lineOf(teamId).map(({ leaderId }) => {
      const leader = org.person(leaderId);
      return [leaderId, org.has(leader, 'plan.approve'), org.has(leader, 'score.give')];
    }),
  ]);

/** The teams whose plans may be decided or scored by someone else after a change. */
export const reroutedTeams = (before: Directory, after: Directory) =>
  [...after.teams.keys()].filter(
    (id) => before.teams.has(id) && routeFrom(before, id) !== routeFrom(after, id),
  );

/** Who is asked to admit an applicant: the owner, and the leader of the team that invited them. */
export function admittersOf(org: Directory, teamId: string | null): string[] {
  const leader = teamId === null ? null : org.person(org.team(teamId).leaderId);
  const asksLeader = leader && leader.id !== org.ownerId && org.has(leader, 'team.manage');
  return asksLeader ? [org.ownerId, leader.id] : [org.ownerId];
}
