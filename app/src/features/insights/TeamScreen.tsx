import { Page } from '@/ui/Page';

export function TeamScreen() {
  return <Page title="Team">{null}</Page>;
}
