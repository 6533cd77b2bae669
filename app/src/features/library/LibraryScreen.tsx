import { Page } from '@/ui/Page';

export function LibraryScreen() {
  return <Page title="Indicator library">{null}</Page>;
}
