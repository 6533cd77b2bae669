import * as z from 'zod';
import { limits } from '../limits.ts';
import { actor, byId, id, idList, instant, pageOf, pageQuery, requiredText } from './fields.ts';
import type { RouteTable } from './route.ts';

export const meetingInput = z.object({
  title: requiredText(limits.title, 'Enter a title.'),
  date: instant.refine(
    (value) => value >= limits.earliestDate && value.slice(0, 10) <= limits.latestDate,
    `Enter a date from ${limits.earliestDate} to ${limits.latestDate}.`,
  ),
  attendeeIds: idList(limits.attendees).min(1, 'Choose at least one attendee.'),
  minutes: requiredText(limits.minutes, 'Enter the minutes.'),
});
export type MeetingInput = z.infer<typeof meetingInput>;

export const meeting = z.object({
  id,
  orgId: id,
  title: z.string(),
  date: instant,
  attendeeIds: z.array(id),
  minutes: z.string(),
  /** When each attendee who has confirmed the minutes did so. */
  confirmations: z.record(z.string(), instant),
  createdBy: id,
  creatorName: z.string(),
});
export type Meeting = z.infer<typeof meeting>;

export const meetingDetail = meeting.extend({
  attendees: z.array(actor.extend({ active: z.boolean() })),
  /** My to-do to confirm the minutes, if I have one. */
  todoId: id.nullable(),
  canEdit: z.boolean(),
});
export type MeetingDetail = z.infer<typeof meetingDetail>;

export const meetingRoutes = {
  'GET /meetings': {
    summary: 'Meetings that I recorded or attended, the latest first',
    query: pageQuery,
    response: pageOf(meeting),
  },
  'POST /meetings': {
    summary: 'Record a meeting, and ask its attendees to confirm the minutes',
    body: meetingInput,
    response: meetingDetail,
  },
  'GET /meetings/:id': { summary: 'One meeting', params: byId, response: meetingDetail },
  'PATCH /meetings/:id': {
    summary: 'Edit a meeting that I recorded; changed minutes must be confirmed again',
    params: byId,
    body: meetingInput.partial(),
    response: meetingDetail,
  },
} satisfies RouteTable;
