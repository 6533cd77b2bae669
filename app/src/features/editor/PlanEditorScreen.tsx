import { useMe } from '@/api/me';
import { useOpeningRead } from '@/api/opening-read';
import { useApi } from '@/api/queries';
import type { WithParams } from '@/navigation/screen-table';
import { Page, UnloadedPage } from '@/ui/Page';
import { EmptyState } from '@/ui/states';
import { copiesOf } from './library-copies';
import { newPlanValues, valuesOfPlan, type PlanValues } from './plan-form';
import { PlanEditor } from './PlanEditor';

/** A new plan can start from one library indicator, or from a template. */
export type NewPlanParams = { indicatorId?: string; templateId?: string };

/** A link can lead here even though no button would. */
function NotAllowed({ title, hint }: { title: string; hint: string }) {
  return (
    <Page title={title} width="form">
      <EmptyState icon="lock" title="This is not open to you" hint={hint} />
    </Page>
  );
}

function FromIndicator({ id, blank }: { id: string; blank: PlanValues }) {
  const read = useOpeningRead(useApi('GET /library/:id', { params: { id } }));
  if (!read.data) return <UnloadedPage title="New plan" width="form" read={read} />;
  return <PlanEditor initial={{ ...blank, indicators: copiesOf([read.data]) }} />;
}

function FromTemplate({ id, blank }: { id: string; blank: PlanValues }) {
  const read = useOpeningRead(useApi('GET /templates/:id', { params: { id } }));
  if (!read.data) return <UnloadedPage title="New plan" width="form" read={read} />;
  const { name, indicators } = read.data;
  return <PlanEditor initial={{ ...blank, title: name, indicators: copiesOf(indicators) }} />;
}

export function NewPlanScreen({ route }: WithParams<NewPlanParams | undefined>) {
  const me = useMe();
  const blank = newPlanValues(me);
  const { indicatorId, templateId } = route.params ?? {};
  if (!me.membership.permissions.includes('plan.create')) {
    return <NotAllowed title="New plan" hint="Your leader or a plan administrator makes plans." />;
  }
  if (indicatorId) return <FromIndicator id={indicatorId} blank={blank} />;
  if (templateId) return <FromTemplate id={templateId} blank={blank} />;
  return <PlanEditor initial={blank} />;
}

export function EditPlanScreen({ route }: WithParams<{ id: string }>) {
  const read = useOpeningRead(useApi('GET /plans/:id', { params: { id: route.params.id } }));
  if (!read.data) return <UnloadedPage title="Edit plan" width="form" read={read} />;
  if (!read.data.actions.includes('edit')) {
    return (
      <NotAllowed
        title="Edit plan"
        hint="A plan is edited by its owner, or by whoever makes plans for its team."
      />
    );
  }
  return <PlanEditor plan={read.data} initial={valuesOfPlan(read.data)} />;
}
