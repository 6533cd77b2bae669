import type { InputOf } from '@pacemark/domain/contract/index';
import { FIXED_PERMISSION, PERMISSIONS, ROLES } from '@pacemark/domain/permissions';
import { invalid, wrongState } from '@pacemark/domain/refusal';
import { endSessions } from '../auth/sessions.ts';
import { announceTo, requireOwner, type Context } from '../core/context.ts';
import { flag, toJson } from '../db/tables.ts';
import { followAttendeeAccess } from '../meetings/meetings.ts';
import { applyDirectoryChange, setRoles } from './directory-change.ts';

export async function updateUser(
  ctx: Context,
  id: string,
  { roles, departmentId, active }: InputOf<'PATCH /users/:id'>['body'],
): Promise<void> {
  const person = ctx.org.person(id);
  requireOwner(ctx, 'change people’s roles, team or access');
  const isOwner = id === ctx.org.ownerId;
  if (isOwner && active === false) {
    throw wrongState('The owner cannot be deactivated. Pass ownership on first.');
  }
  if (!isOwner && roles?.includes('owner')) {
    throw invalid('roles', 'The owner role comes only with passing ownership on.');
  }
  if (roles) await setRoles(ctx, person, isOwner ? [...roles, 'owner'] : roles);
  await ctx.db
    .updateTable('users')
    .set({
      departmentId: ctx.org.team(departmentId ?? person.departmentId).id,
      active: flag(active ?? person.active),
    })
    .where('id', '=', id)
    .execute();
  if (active === false) await endSessions(ctx, 'userId', id);
  if (active === !person.active) await followAttendeeAccess(ctx, id, active);
  announceTo(ctx, [id]);
  await applyDirectoryChange(ctx);
}

export const describeMatrix = ({ org }: Context) => ({
  items: ROLES.map((role) => ({ role, perms: [...org.matrix[role]] })),
});

export async function updateMatrix(ctx: Context, { items }: InputOf<'PUT /roles'>['body']) {
  requireOwner(ctx, 'change role permissions');
  const matrix = { ...ctx.org.matrix };
  for (const { role, perms } of items) {
    if (perms.includes(FIXED_PERMISSION) !== matrix[role].includes(FIXED_PERMISSION)) {
      throw invalid('items', 'Template administrators, and only they, edit the library.');
    }
    matrix[role] = PERMISSIONS.filter((permission) => perms.includes(permission));
  }
  await ctx.db
    .updateTable('organisations')
    .set({ roleMatrix: toJson(matrix) })
    .where('id', '=', ctx.org.id)
    .execute();
  await applyDirectoryChange(ctx);
}
