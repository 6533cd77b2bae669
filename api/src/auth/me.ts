import type { Me, Membership } from '@pacemark/domain/contract/account';
import type { InputOf } from '@pacemark/domain/contract/index';
import { PERMISSIONS } from '@pacemark/domain/permissions';
import type { BaseContext } from '../core/context.ts';
import { enterOrganisation, reloadDirectory } from '../core/transaction.ts';
import { dateAt } from '../core/zoned-time.ts';
import { flag, fromJson } from '../db/tables.ts';
import { latestJoinRequest } from '../orgs/join-requests.ts';
import { isSignupOpen, loadOrganisation, toOrganisation } from '../orgs/organisations.ts';

const loadUser = ({ db }: BaseContext, userId: string) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

async function membershipOf(ctx: BaseContext, orgId: string, userId: string): Promise<Membership> {
  const row = await loadOrganisation(ctx, orgId);
  const org = await ctx.services.directories.within(ctx.db, orgId, row.directoryVersion);
  const person = org.person(userId);
  const depthOf = (teamId: string) => org.lineOf(teamId).length;
  return {
    organisation: toOrganisation(row, org.has(person, 'team.manage') || userId === org.ownerId),
    today: dateAt(org.timeZone, ctx.now),
    rootDepartmentId: org.root.id,
    departmentName: org.team(person.departmentId).name,
    permissions: PERMISSIONS.filter((permission) => org.has(person, permission)),
    isOwner: userId === org.ownerId,
    leads: org
      .teamsLedBy(userId)
      .toSorted((a, b) => depthOf(a.id) - depthOf(b.id))
      .map(({ id, name }) => ({ id, name })),
  };
}

export async function describeMe(ctx: BaseContext, userId: string): Promise<Me> {
  const user = await loadUser(ctx, userId);
  return {
    id: user.id,
    email: user.email,
    orgId: user.orgId,
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    departmentId: user.departmentId,
    roles: fromJson(user.roles),
    pushToken: user.pushToken,
    reminderPrefs: { dailyDigest: user.dailyDigest === 1, dueSoonDays: user.dueSoonDays },
    membership: user.orgId ? await membershipOf(ctx, user.orgId, userId) : null,
    joinRequest: user.orgId ? null : await latestJoinRequest(ctx, userId),
    canCreateOrganisation: !user.orgId && (await isSignupOpen(ctx)),
  };
}

export async function updateMe(
  ctx: BaseContext,
  userId: string,
  { displayName, reminderPrefs, pushToken }: InputOf<'PATCH /me'>['body'],
): Promise<void> {
  const user = await loadUser(ctx, userId);
  const renamed = displayName !== undefined && displayName !== user.displayName;
  const inOrganisation = renamed && user.orgId ? await enterOrganisation(ctx, user.orgId) : null;
  await ctx.db
    .updateTable('users')
    .set({
      displayName: displayName ?? user.displayName,
      dailyDigest: flag(reminderPrefs?.dailyDigest ?? user.dailyDigest === 1),
      dueSoonDays: reminderPrefs?.dueSoonDays ?? user.dueSoonDays,
      pushToken: pushToken === undefined ? user.pushToken : pushToken,
    })
    .where('id', '=', userId)
    .execute();
  if (inOrganisation) await reloadDirectory(inOrganisation);
}
