import { isoInstant } from '@pacemark/domain/calendar';
import type { Meeting } from '@pacemark/domain/contract/meetings';
import { notAllowed, unknown } from '@pacemark/domain/refusal';
import { nameOf, type Context, type OrgContext } from '../core/context.ts';
import type { Tables } from '../db/tables.ts';

export async function withAttendees(
  ctx: OrgContext,
  rows: Tables['meetings'][],
): Promise<Meeting[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const attendees = await ctx.db
    .selectFrom('meetingAttendees')
    .selectAll()
    .where('meetingId', 'in', ids)
    .orderBy('position')
    .execute();
  const byMeeting = Map.groupBy(attendees, (attendee) => attendee.meetingId);
  return rows.map((row) => {
    const present = byMeeting.get(row.id) ?? [];
    const confirmed = present.flatMap(({ userId, confirmedAt }) =>
      confirmedAt === null ? [] : [[userId, isoInstant(confirmedAt)] as const],
    );
    return {
      ...row,
      date: isoInstant(row.date),
      attendeeIds: present.map((attendee) => attendee.userId),
      confirmations: Object.fromEntries(confirmed),
      creatorName: nameOf(ctx, row.createdBy),
    };
  });
}

/** A meeting is seen by whoever recorded it and by its attendees. */
export const audienceOf = ({ createdBy, attendeeIds }: Meeting) => [createdBy, ...attendeeIds];

export async function loadVisibleMeeting(ctx: Context, id: string): Promise<Meeting> {
  const rows = await ctx.db
    .selectFrom('meetings')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', ctx.org.id)
    .execute();
  const [meeting] = await withAttendees(ctx, rows);
  if (!meeting) throw unknown('meeting');
  if (!audienceOf(meeting).includes(ctx.viewer.id)) {
    throw notAllowed('A meeting is seen only by its attendees and whoever recorded it.');
  }
  return meeting;
}

export function announceMeeting(ctx: OrgContext, id: string, audience: string[]): void {
  ctx.changes.push({ orgId: ctx.org.id, ids: [id], audience, personal: [] });
}
