import { Page } from '@/ui/Page';

export function AppraisalScreen() {
  return <Page title="Appraisal">{null}</Page>;
}
