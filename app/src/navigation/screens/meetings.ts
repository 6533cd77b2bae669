import { EditMeetingScreen, NewMeetingScreen } from '@/features/meetings/MeetingEditor';
import { MeetingsScreen } from '@/features/meetings/MeetingsScreen';
import { MeetingScreen } from '@/features/meetings/MeetingScreen';
import type { ScreenTable } from '../screen-table';

export type MeetingScreens = {
  Meetings: undefined;
  NewMeeting: undefined;
  Meeting: { id: string };
  EditMeeting: { id: string };
};

export const meetingScreens: ScreenTable<MeetingScreens> = {
  Meetings: { component: MeetingsScreen, path: 'meetings', title: 'Meetings' },
  NewMeeting: {
    component: NewMeetingScreen,
    path: 'meetings/new',
    title: 'New meeting',
    form: true,
  },
  Meeting: { component: MeetingScreen, path: 'meetings/:id', title: 'Meeting' },
  EditMeeting: {
    component: EditMeetingScreen,
    path: 'meetings/:id/edit',
    title: 'Edit meeting',
    form: true,
  },
};
