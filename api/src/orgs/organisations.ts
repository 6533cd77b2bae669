import { randomInt } from 'node:crypto';
import { isoInstant } from '@pacemark/domain/calendar';
import type { Organisation } from '@pacemark/domain/contract/account';
import { DEFAULT_MATRIX, ROLES } from '@pacemark/domain/permissions';
import { invalid, notAllowed } from '@pacemark/domain/refusal';
import {
  activePerson,
  announceTo,
  announceToAll,
  requireOwner,
  type BaseContext,
  type Context,
} from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { isTimeZone } from '../core/zoned-time.ts';
import { toJson, type OrganisationRow } from '../db/tables.ts';
import { applyDirectoryChange, setRole } from '../teams/directory-change.ts';
import { requireUnattached } from './join-requests.ts';

/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V. */
const INVITE_CHARACTERS = '34679ACDEFGHJKMNPQRTWXY';
const INVITE_CODE_LENGTH = 8;

const newInviteCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CHARACTERS.charAt(randomInt(INVITE_CHARACTERS.length)),
  ).join('');

export const loadOrganisation = ({ db }: BaseContext, id: string) =>
  db.selectFrom('organisations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export function toOrganisation(row: OrganisationRow, mayInvite: boolean): Organisation {
  return {
    id: row.id,
    name: row.name,
    inviteCode: mayInvite ? row.inviteCode : null,
    ownerId: row.ownerId,
    timeZone: row.timeZone,
    createdAt: isoInstant(row.createdAt),
  };
}

export async function isSignupOpen({ services, db }: BaseContext): Promise<boolean> {
  if (services.settings.standIn || services.settings.openSignup) return true;
  return !(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

export async function createOrganisation(
  ctx: BaseContext,
  userId: string,
  { name, timeZone }: { name: string; timeZone: string },
): Promise<Organisation> {
  if (!isTimeZone(timeZone)) {
    throw invalid('timeZone', 'Give an IANA time zone, such as Europe/Oslo.');
  }
  await requireUnattached(ctx, userId);
  if (!(await isSignupOpen(ctx))) {
    throw notAllowed('This server already has its organisation. Ask for an invite code.');
  }
  const row: OrganisationRow = {
    id: newId(),
    name,
    inviteCode: newInviteCode(),
    ownerId: userId,
    timeZone,
    roleMatrix: toJson(DEFAULT_MATRIX),
    directoryVersion: newId(),
    nextDueAt: null,
    createdAt: ctx.now,
  };
  const rootId = newId();
  await ctx.db.insertInto('organisations').values(row).execute();
  await ctx.db
    .insertInto('departments')
    .values({ id: rootId, orgId: row.id, name, kind: 'department', leaderId: userId })
    .execute();
  await ctx.db
    .updateTable('users')
    .set({ orgId: row.id, departmentId: rootId, roles: toJson([...ROLES]) })
    .where('id', '=', userId)
    .execute();
  announceTo(ctx, [userId]);
  return toOrganisation(row, true);
}

async function updateOrganisation(ctx: Context, change: Partial<OrganisationRow>) {
  const row = await ctx.db
    .updateTable('organisations')
    .set(change)
    .where('id', '=', ctx.org.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toOrganisation(row, true);
}

export function replaceInviteCode(ctx: Context): Promise<Organisation> {
  requireOwner(ctx, 'replace the invite code');
  announceToAll(ctx);
  return updateOrganisation(ctx, { inviteCode: newInviteCode() });
}

export async function passOwnership(ctx: Context, toUserId: string): Promise<Organisation> {
  requireOwner(ctx, 'pass it on');
  const heir = activePerson(ctx, toUserId, 'toUserId');
  if (heir.id === ctx.viewer.id) throw invalid('toUserId', 'You already own this organisation.');
  const organisation = await updateOrganisation(ctx, { ownerId: heir.id });
  await setRole(ctx, ctx.viewer, 'owner', false);
  await setRole(ctx, heir, 'owner', true);
  await applyDirectoryChange(ctx);
  return organisation;
}
