import { Page } from '@/ui/Page';

export function MeetingsScreen() {
  return <Page title="Meetings">{null}</Page>;
}
