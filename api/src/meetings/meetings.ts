import type { Meeting, MeetingInput } from '@pacemark/domain/contract/meetings';
import { notAllowed } from '@pacemark/domain/refusal';
import { activePerson, type Context, type OrgContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { assignTodos, dropTodos, openTodos } from '../todos/todo-store.ts';
import { announceMeeting, audienceOf, loadVisibleMeeting } from './meeting-store.ts';

const columnsOf = ({ title, date, minutes }: MeetingInput) => ({
  title,
  date: Date.parse(date),
  minutes,
});

/** Stores the attendees, and leaves a to-do with each active one who has yet to confirm. */
async function seatAttendees(
  ctx: Context,
  meetingId: string,
  attendeeIds: string[],
  confirmations: Meeting['confirmations'],
): Promise<void> {
  const rows = attendeeIds.map((userId, position) => {
    const confirmed = confirmations[userId];
    return { meetingId, userId, position, confirmedAt: confirmed ? Date.parse(confirmed) : null };
  });
  await ctx.db.insertInto('meetingAttendees').values(rows).execute();
  const toConfirm = attendeeIds.filter((id) => !confirmations[id] && ctx.org.person(id).active);
  await assignTodos(ctx, 'minutes', meetingId, toConfirm);
}

export async function createMeeting(ctx: Context, input: MeetingInput): Promise<string> {
  for (const attendeeId of input.attendeeIds) activePerson(ctx, attendeeId, 'attendeeIds');
  const id = newId();
  await ctx.db
    .insertInto('meetings')
    .values({ id, orgId: ctx.org.id, createdBy: ctx.viewer.id, ...columnsOf(input) })
    .execute();
  await seatAttendees(ctx, id, input.attendeeIds, {});
  announceMeeting(ctx, id, [ctx.viewer.id, ...input.attendeeIds]);
  return id;
}

export async function editMeeting(ctx: Context, id: string, change: Partial<MeetingInput>) {
  const before = await loadVisibleMeeting(ctx, id);
  if (before.createdBy !== ctx.viewer.id) {
    throw notAllowed('Only whoever recorded a meeting can edit it.');
  }
  const after = { ...before, ...change };
  for (const attendeeId of after.attendeeIds) {
    if (!before.attendeeIds.includes(attendeeId)) activePerson(ctx, attendeeId, 'attendeeIds');
  }
  const isRewritten = after.minutes !== before.minutes;
  // New minutes get new to-dos, so that nobody confirms them from a screen that shows the old.
  if (isRewritten) await dropTodos(ctx, [id]);
  await ctx.db.updateTable('meetings').set(columnsOf(after)).where('id', '=', id).execute();
  await ctx.db.deleteFrom('meetingAttendees').where('meetingId', '=', id).execute();
  await seatAttendees(ctx, id, after.attendeeIds, isRewritten ? {} : before.confirmations);
  announceMeeting(ctx, id, [...audienceOf(before), ...after.attendeeIds]);
}

/** Nobody can confirm minutes for a leaver, so those to-dos end; they come back with the person. */
export async function followAttendeeAccess(ctx: OrgContext, userId: string, active: boolean) {
  const unconfirmed = await ctx.db
    .selectFrom('meetingAttendees')
    .select('meetingId')
    .where('userId', '=', userId)
    .where('confirmedAt', 'is', null)
    .execute();
  const meetingIds = unconfirmed.map((row) => row.meetingId);
  if (active) for (const id of meetingIds) await openTodos(ctx, 'minutes', id, [userId]);
  else await dropTodos(ctx, meetingIds, [userId]);
}
