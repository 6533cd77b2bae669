import { Page } from '@/ui/Page';

export function MemberScreen() {
  return <Page title="Member profile">{null}</Page>;
}
