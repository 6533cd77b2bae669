import type { JoinRequest } from '@pacemark/domain/contract/account';
import type { InputOf } from '@pacemark/domain/contract/index';
import { tidyRoles } from '@pacemark/domain/permissions';
import { invalid, notAllowed, Refusal, wrongState } from '@pacemark/domain/refusal';
import { admittersOf } from '@pacemark/domain/routing';
import { announceTo, type BaseContext, type Context, type OrgContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { enterOrganisation, reloadDirectory } from '../core/transaction.ts';
import { literal } from '../db/expressions.ts';
import { toJson, type JoinRequestRow } from '../db/tables.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { assignTodos, dropTodos, openTodos } from '../todos/todo-store.ts';

function toJoinRequest(row: JoinRequestRow, organisationName: string): JoinRequest {
  const { id, orgId, userId, departmentId, status, reason } = row;
  return { id, orgId, userId, departmentId, status, reason, organisationName };
}

export async function latestJoinRequest({ db }: BaseContext, userId: string) {
  const row = await db
    .selectFrom('joinRequests')
    .innerJoin('organisations', 'organisations.id', 'joinRequests.orgId')
    .selectAll('joinRequests')
    .select('organisations.name')
    .where('userId', '=', userId)
    .orderBy('joinRequests.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toJoinRequest(row, row.name) : null;
}

export async function requireUnattached(ctx: BaseContext, userId: string): Promise<void> {
  // In this order, an admission that commits between the two reads is seen by one of them.
  if ((await latestJoinRequest(ctx, userId))?.status === 'pending') {
    throw wrongState('You have a request waiting. Cancel it first.');
  }
  const { orgId } = await ctx.db
    .selectFrom('users')
    .select('orgId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (orgId) throw wrongState('You already belong to an organisation.');
}

export async function askToJoin(
  base: BaseContext,
  userId: string,
  { inviteCode, departmentId }: InputOf<'POST /orgs/join'>['body'],
): Promise<JoinRequest> {
  await requireUnattached(base, userId);
  const organisation = await base.db
    .selectFrom('organisations')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (!organisation) {
    const message = 'No organisation has this invite code. Check it with whoever invited you.';
    throw new Refusal(404, message, [{ field: 'inviteCode', message }]);
  }
  const ctx = await enterOrganisation(base, organisation.id);
  const row: JoinRequestRow = {
    id: newId(),
    orgId: organisation.id,
    userId,
    // A link may outlive its team; the code alone still asks the owner.
    departmentId: departmentId && ctx.org.teams.has(departmentId) ? departmentId : null,
    status: 'pending',
    reason: null,
    createdAt: ctx.now,
  };
  await ctx.db.insertInto('joinRequests').values(row).execute();
  await openTodos(ctx, 'joinRequest', row.id, admittersOf(ctx.org, row.departmentId));
  return toJoinRequest(row, ctx.org.name);
}

export async function cancelJoinRequest(base: BaseContext, userId: string): Promise<void> {
  const latest = await latestJoinRequest(base, userId);
  if (!latest) throw wrongState('You have no request to cancel.');
  const ctx = await enterOrganisation(base, latest.orgId);
  if ((await latestJoinRequest(ctx, userId))?.status === 'approved') {
    throw wrongState('You have already been admitted.');
  }
  await ctx.db.deleteFrom('joinRequests').where('userId', '=', userId).execute();
  await dropTodos(ctx, [latest.id]);
}

export async function rerouteJoinRequests(ctx: OrgContext): Promise<void> {
  const pending = await ctx.db
    .selectFrom('joinRequests')
    .selectAll()
    .where('orgId', '=', ctx.org.id)
    .where('status', '=', literal('pending'))
    .execute();
  for (const request of pending) {
    await assignTodos(ctx, 'joinRequest', request.id, admittersOf(ctx.org, request.departmentId));
  }
}

/** The team to offer first: the one that invited them, or else the root. */
const suggestedTeam = ({ org }: Context, departmentId: string | null) =>
  departmentId === null ? org.root : org.team(departmentId);

async function decide(ctx: Context, id: string, change: Partial<JoinRequestRow>) {
  const request = await ctx.db
    .updateTable('joinRequests')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceTo(ctx, [request.userId]);
  return request;
}

export const joinRequestDecider: TodoDecider<'joinRequest'> = {
  async describe(ctx, refIds) {
    const rows = await ctx.db
      .selectFrom('joinRequests')
      .innerJoin('users', 'users.id', 'joinRequests.userId')
      .select(['joinRequests.id', 'joinRequests.departmentId', 'userId', 'displayName', 'email'])
      .where('joinRequests.id', 'in', refIds)
      .execute();
    return rows.map((row) => {
      const team = suggestedTeam(ctx, row.departmentId);
      return {
        refId: row.id,
        actor: { id: row.userId, displayName: row.displayName, avatarUrl: null },
        details: { email: row.email, departmentId: team.id, departmentName: team.name },
      };
    });
  },

  async approve(ctx, { refId }, { departmentId }) {
    const { org, viewer } = ctx;
    const chosen = departmentId === undefined ? {} : { departmentId: org.team(departmentId).id };
    const request = await decide(ctx, refId, { status: 'approved', ...chosen });
    if (request.departmentId === null) throw invalid('departmentId', 'Choose their department.');
    if (viewer.id !== org.ownerId && !org.canManage(viewer, request.departmentId)) {
      throw notAllowed('You can admit people only to the teams that you lead and those below.');
    }
    await ctx.db
      .updateTable('users')
      .set({ orgId: org.id, departmentId: request.departmentId, roles: toJson(tidyRoles([])) })
      .where('id', '=', request.userId)
      .execute();
    await reloadDirectory(ctx);
    return {};
  },

  async reject(ctx, { refId }, reason) {
    await decide(ctx, refId, { status: 'rejected', reason });
    return {};
  },
};
