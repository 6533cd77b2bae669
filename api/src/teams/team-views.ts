import { isInAudience } from '@pacemark/domain/audience';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { Department, User } from '@pacemark/domain/contract/teams';

import type { Person, Team } from '@pacemark/domain/directory';
import { matching } from '@pacemark/domain/search';
import { actorOf, type Context } from '../core/context.ts';
import { mapPage, pageThrough } from '../core/paging.ts';
import { loadAudience, loadVisiblePlan } from '../plans/visibility.ts';

function actionsOn({ org, viewer }: Context, team: Team): Department['actions'] {
  const isOwner = viewer.id === org.ownerId;
  const manages = org.canManage(viewer, team.id);
  const invitesToOwnTeam = viewer.departmentId === team.id && org.has(viewer, 'team.manage');
  return [
    ...(isOwner ? (['edit'] as const) : []),
    ...(isOwner || manages || invitesToOwnTeam ? (['invite'] as const) : []),
    ...(manages ? (['handOver'] as const) : []),
    ...(org.oversees(viewer, team.id) ? (['seeInsights'] as const) : []),
  ];
}

export function toDepartment(ctx: Context, team: Team): Department {
  const { org } = ctx;
  const above = org.lineOf(team.id).slice(1).reverse();
  return {
    ...team,
    orgId: org.id,
    memberIds: org.membersOf(team.id).map((person) => person.id),
    leader: actorOf(ctx, team.leaderId),
    path: above.map(({ id, name }) => ({ id, name })),
    peopleCount: org.peopleUnder(team.id),
    subTeamCount: org.childrenOf(team.id).length,
    actions: actionsOn(ctx, team),
  };
}

export function listDepartments(ctx: Context, query: InputOf<'GET /departments'>['query']) {
  const { org, viewer } = ctx;
  const teams = query.parentId
    ? org.childrenOf(org.team(query.parentId).id)
    : org.subtreeOf(org.root.id);
  const matches = matching(query.q);
  const inReach = (team: Team) =>
    !query.reach || viewer.id === org.ownerId || org.canManage(viewer, team.id);
  const page = pageThrough(teams, query, (team) => matches(team) && inReach(team));
  return mapPage(page, (team) => toDepartment(ctx, team));
}

export function toUser({ org }: Context, person: Person): User {
  const departmentName = org.team(person.departmentId).name;
  return { ...person, roles: [...person.roles], orgId: org.id, departmentName };
}

export function describeUser(ctx: Context, id: string) {
  const person = ctx.org.person(id);
  const leaderIds = new Set(ctx.org.lineOf(person.departmentId).map((team) => team.leaderId));
  const leadersAbove = [...leaderIds]
    .filter((leaderId) => leaderId !== id && ctx.org.person(leaderId).active)
    .map((leaderId) => actorOf(ctx, leaderId));
  return { ...toUser(ctx, person), leadersAbove };
}

export async function listUsers(ctx: Context, query: InputOf<'GET /users'>['query']) {
  const { org, viewer } = ctx;
  const teamId = query.departmentId && org.team(query.departmentId).id;
  const audience = query.seesPlanId
    ? await loadAudience(ctx, await loadVisiblePlan(ctx, query.seesPlanId))
    : null;
  const matches = matching(query.q);
  const page = pageThrough(
    teamId && query.status === 'active' ? org.membersOf(teamId) : org.people.values(),
    query,
    (person) =>
      (!teamId || person.departmentId === teamId) &&
      (query.status === 'any' || person.active === (query.status === 'active')) &&
      matches(person) &&
      (!query.reach || org.canPlanIn(viewer, person.departmentId)) &&
      (!audience || isInAudience(org, person, audience)),
  );
  return mapPage(page, (person) => toUser(ctx, person));
}
