import { START } from '../support/server.ts';
import { ANY_MEMBER, NONE_OF_THEM, NORTH_ONLY, row, THIS_ORGANISATION } from './row.ts';

const meeting = (s) => ({ title: 'Weekly', date: START, attendeeIds: [s.mara.id], minutes: 'X' });
const meetingUrl = async (s) => `/meetings/${(await s.lead.post('/meetings', meeting(s))).id}`;

export default {
  'GET /meetings': row(ANY_MEMBER, () => ['/meetings']),
  'POST /meetings': row(THIS_ORGANISATION, (s) => ['/meetings', meeting(s)]),
  'GET /meetings/:id': row(NORTH_ONLY, async (s) => [await meetingUrl(s)]),
  'PATCH /meetings/:id': row(NONE_OF_THEM, async (s) => [await meetingUrl(s), { minutes: 'Y' }]),
  'GET /reminders': row(ANY_MEMBER, () => ['/reminders']),
};
