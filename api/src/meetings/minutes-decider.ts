import { isoInstant } from '@pacemark/domain/calendar';
import { wrongState } from '@pacemark/domain/refusal';
import { actorOf } from '../core/context.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { announceMeeting, audienceOf, loadVisibleMeeting } from './meeting-store.ts';

export const minutesDecider: TodoDecider<'minutes'> = {
  async describe(ctx, refIds) {
    const meetings = await ctx.db
      .selectFrom('meetings')
      .selectAll()
      .where('id', 'in', refIds)
      .execute();
    return meetings.map(({ id, createdBy, title, date, minutes }) => ({
      refId: id,
      actor: actorOf(ctx, createdBy),
      details: { title, date: isoInstant(date), minutes },
    }));
  },

  async approve(ctx, { refId }) {
    await ctx.db
      .updateTable('meetingAttendees')
      .set({ confirmedAt: ctx.now })
      .where('meetingId', '=', refId)
      .where('userId', '=', ctx.viewer.id)
      .execute();
    announceMeeting(ctx, refId, audienceOf(await loadVisibleMeeting(ctx, refId)));
    return {};
  },

  reject() {
    throw wrongState('Minutes are confirmed, not rejected. Ask their author to correct them.');
  },
};
