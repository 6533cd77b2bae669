import { Page } from '@/ui/Page';

export function MeetingScreen() {
  return <Page title="Meeting">{null}</Page>;
}
