import type { Handlers } from '../http/handlers.ts';
import { describeMeeting, listMeetings } from './meeting-views.ts';
import { createMeeting, editMeeting } from './meetings.ts';

export const meetingHandlers = {
  'GET /meetings': (ctx, { query }) => listMeetings(ctx, query),
  'POST /meetings': async (ctx, { body }) => describeMeeting(ctx, await createMeeting(ctx, body)),
  'GET /meetings/:id': (ctx, { params }) => describeMeeting(ctx, params.id),
  'PATCH /meetings/:id': async (ctx, { params, body }) => {
    await editMeeting(ctx, params.id, body);
    return describeMeeting(ctx, params.id);
  },
} satisfies Handlers;
