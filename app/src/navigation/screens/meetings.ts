import { MeetingsScreen } from '@/features/meetings/MeetingsScreen';
import { MeetingScreen } from '@/features/meetings/MeetingScreen';
import type { ScreenTable } from '../screen-table';

export type MeetingScreens = {
  Meetings: undefined;
  Meeting: { id: string };
};

export const meetingScreens: ScreenTable<MeetingScreens> = {
  Meetings: { component: MeetingsScreen, path: 'meetings', title: 'Meetings' },
  Meeting: { component: MeetingScreen, path: 'meetings/:id', title: 'Meeting' },
};
