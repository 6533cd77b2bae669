import { date } from '@pacemark/domain/contract/fields';
import {
  meetingInput,
  type MeetingDetail,
  type MeetingInput,
} from '@pacemark/domain/contract/meetings';
import * as z from 'zod';
import { namedPerson } from '@/features/organisation/pickers';
import { localDateOf } from '@/format/dates';
import { localTimeOf, momentOf } from '@/format/local-time';
import { pickedIds } from '@/ui/PickedField';

export const meetingForm = meetingInput
  .extend({
    date,
    time: z.iso.time('Enter a time.'),
    attendeeIds: pickedIds(meetingInput.shape.attendeeIds),
  })
  .transform(({ time, ...meeting }): MeetingInput => ({
    ...meeting,
    date: momentOf(meeting.date, time).toISOString(),
  }));

export function valuesOfMeeting(meeting?: MeetingDetail): z.input<typeof meetingForm> {
  const moment = new Date(meeting?.date ?? new Date().setMinutes(0));
  return {
    title: meeting?.title ?? '',
    date: localDateOf(moment),
    time: localTimeOf(moment),
    attendeeIds: meeting?.attendees.map(namedPerson) ?? [],
    minutes: meeting?.minutes ?? '',
  };
}
