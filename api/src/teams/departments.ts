import type { InputOf } from '@pacemark/domain/contract/index';
import type { Directory, Team } from '@pacemark/domain/directory';
import { limits } from '@pacemark/domain/limits';
import { invalid, wrongState } from '@pacemark/domain/refusal';
import { activePerson, requireOwner, type Context, type OrgContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { reloadDirectory } from '../core/transaction.ts';
import { applyDirectoryChange, setRole } from './directory-change.ts';

const EDIT_TREE = 'change departments and groups';

function requireRoomUnder(org: Directory, parentId: string, levels: number): void {
  if (org.lineOf(parentId).length + levels > limits.treeDepth) {
    throw invalid('parentId', `The tree can be at most ${limits.treeDepth} levels deep.`);
  }
}

const levelsOf = (org: Directory, teamId: string): number =>
  1 + Math.max(0, ...org.childrenOf(teamId).map((child) => levelsOf(org, child.id)));

/** Takes the leader role from someone who is about to lead no team. */
async function releaseLeader(ctx: OrgContext, { leaderId }: Team): Promise<void> {
  if (ctx.org.teamsLedBy(leaderId).length === 1) {
    await setRole(ctx, ctx.org.person(leaderId), 'leader', false);
  }
}

/** The caller follows this with `applyDirectoryChange`. */
export async function replaceLeader(ctx: OrgContext, team: Team, leaderId: string) {
  if (leaderId === team.leaderId) return;
  await setRole(ctx, activePerson(ctx, leaderId, 'leaderId'), 'leader', true);
  await releaseLeader(ctx, team);
  await ctx.db.updateTable('departments').set({ leaderId }).where('id', '=', team.id).execute();
}

export async function createDepartment(
  ctx: Context,
  { name, kind, ...input }: InputOf<'POST /departments'>['body'],
): Promise<string> {
  requireOwner(ctx, EDIT_TREE);
  const { org } = ctx;
  if (org.teams.size >= limits.teams) {
    throw invalid('name', `An organisation has at most ${limits.teams} teams.`);
  }
  const parentId = input.parentId ?? org.root.id;
  requireRoomUnder(org, parentId, 1);
  const leader = activePerson(ctx, input.leaderId ?? ctx.viewer.id, 'leaderId');
  const id = newId();
  await ctx.db
    .insertInto('departments')
    .values({ id, orgId: org.id, name, kind, parentId, leaderId: leader.id })
    .execute();
  await setRole(ctx, leader, 'leader', true);
  // The new team is empty, so routing changes only if a leader of others regains the role.
  const regainsRole = !leader.roles.includes('leader') && org.teamsLedBy(leader.id).length > 0;
  await (regainsRole ? applyDirectoryChange(ctx) : reloadDirectory(ctx));
  return id;
}

function checkMove(org: Directory, team: Team, parentId: string): void {
  if (org.lineOf(parentId).some((above) => above.id === team.id)) {
    throw invalid('parentId', 'A team cannot go under itself or under one of its own teams.');
  }
  requireRoomUnder(org, parentId, levelsOf(org, team.id));
}

export async function updateDepartment(
  ctx: Context,
  id: string,
  change: InputOf<'PATCH /departments/:id'>['body'],
): Promise<void> {
  const team = ctx.org.team(id);
  requireOwner(ctx, EDIT_TREE);
  const underRoot = team.parentId === null ? null : ctx.org.root.id;
  const parentId = change.parentId === undefined ? team.parentId : (change.parentId ?? underRoot);
  if (parentId !== null && parentId !== team.parentId) checkMove(ctx.org, team, parentId);
  await ctx.db
    .updateTable('departments')
    .set({ name: change.name ?? team.name, kind: change.kind ?? team.kind, parentId })
    .where('id', '=', id)
    .execute();
  await replaceLeader(ctx, team, change.leaderId ?? team.leaderId);
  await applyDirectoryChange(ctx);
}

export async function deleteDepartment(ctx: Context, id: string): Promise<void> {
  const { db, org } = ctx;
  const team = org.team(id);
  requireOwner(ctx, EDIT_TREE);
  const { parentId } = team;
  if (parentId === null) throw wrongState('The top department cannot be deleted.');
  const hasPlans = await db
    .selectFrom('plans')
    .select('id')
    .where('departmentId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (hasPlans || org.childrenOf(id).length > 0 || org.membersOf(id).length > 0) {
    throw wrongState('Only a team with no people, sub-teams or plans can be deleted.');
  }
  // Only deactivated people can still belong to it.
  await db
    .updateTable('users')
    .set({ departmentId: parentId })
    .where('orgId', '=', org.id)
    .where('departmentId', '=', id)
    .execute();
  await releaseLeader(ctx, team);
  await db.deleteFrom('departments').where('id', '=', id).execute();
  await applyDirectoryChange(ctx);
}
