import { Page } from '@/ui/Page';

export function MyTeamScreen() {
  return <Page title="My team">{null}</Page>;
}
