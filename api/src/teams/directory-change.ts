import type { Person } from '@pacemark/domain/directory';
import { tidyRoles, type Role } from '@pacemark/domain/permissions';
import { reroutedTeams } from '@pacemark/domain/routing';
import { announceTo, type OrgContext } from '../core/context.ts';
import { reloadDirectory } from '../core/transaction.ts';
import { inBatches } from '../db/batches.ts';
import { toJson } from '../db/tables.ts';
import { lapseHandovers } from '../handovers/handover-store.ts';
import { rerouteJoinRequests } from '../orgs/join-requests.ts';
import { routeTeams } from '../plans/routing.ts';

/** Follows a change of leader, tree, role or permission: whatever it reaches is routed again. */
export async function applyDirectoryChange(ctx: OrgContext): Promise<void> {
  const before = ctx.org;
  await reloadDirectory(ctx);
  await inBatches(reroutedTeams(before, ctx.org), (teamIds) => routeTeams(ctx, teamIds));
  await rerouteJoinRequests(ctx);
  await lapseHandovers(ctx);
}

export async function setRoles(ctx: OrgContext, person: Person, roles: readonly Role[]) {
  await ctx.db
    .updateTable('users')
    .set({ roles: toJson(tidyRoles(roles)) })
    .where('id', '=', person.id)
    .execute();
  announceTo(ctx, [person.id]);
}

export function setRole(ctx: OrgContext, person: Person, role: Role, held: boolean) {
  const others = person.roles.filter((other) => other !== role);
  return setRoles(ctx, person, held ? [...others, role] : others);
}
