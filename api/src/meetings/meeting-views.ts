import type { Page, PageQuery } from '@pacemark/domain/contract/fields';
import type { Meeting, MeetingDetail } from '@pacemark/domain/contract/meetings';
import { sql, type SqlBool } from 'kysely';
import { actorOf, type Context } from '../core/context.ts';
import { pageFrom } from '../core/paging.ts';
import { myOpenTodos } from '../todos/todo-store.ts';
import { loadVisibleMeeting, withAttendees } from './meeting-store.ts';

export async function listMeetings(
  ctx: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Meeting>> {
  const { db, org, viewer } = ctx;
  const mine = db
    .selectFrom('meetings')
    .select('id')
    .where('createdBy', '=', viewer.id)
    .union(
      db.selectFrom('meetingAttendees').select('meetingId as id').where('userId', '=', viewer.id),
    );
  let meetings = db.selectFrom('meetings').selectAll().where('id', 'in', mine);
  if (cursor) {
    const last = db
      .selectFrom('meetings')
      .select(['date', 'id'])
      .where('id', '=', cursor)
      .where('orgId', '=', org.id);
    meetings = meetings.where(sql<SqlBool>`(date, id) < ${last}`);
  }
  const rows = await meetings
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageFrom(rows, limit);
  return { items: await withAttendees(ctx, items), nextCursor };
}

export async function describeMeeting(ctx: Context, id: string): Promise<MeetingDetail> {
  const meeting = await loadVisibleMeeting(ctx, id);
  const todo = await myOpenTodos(ctx).select('id').where('refId', '=', id).executeTakeFirst();
  return {
    ...meeting,
    attendees: meeting.attendeeIds.map((userId) => ({
      ...actorOf(ctx, userId),
      active: ctx.org.person(userId).active,
    })),
    todoId: todo?.id ?? null,
    canEdit: meeting.createdBy === ctx.viewer.id,
  };
}
