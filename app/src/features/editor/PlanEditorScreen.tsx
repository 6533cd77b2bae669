import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import type { WithParams } from '@/navigation/screen-table';
import { UnloadedPage } from '@/ui/Page';
import { newPlanValues, valuesOfPlan } from './plan-form';
import { PlanEditor } from './PlanEditor';

export type NewPlanParams = Record<string, never>;

export function NewPlanScreen() {
  return <PlanEditor initial={newPlanValues(useMe())} />;
}

export function EditPlanScreen({ route }: WithParams<{ id: string }>) {
  const read = useApi('GET /plans/:id', { params: { id: route.params.id } });
  if (!read.data) return <UnloadedPage title="Edit plan" width="form" read={read} />;
  return <PlanEditor plan={read.data} initial={valuesOfPlan(read.data)} />;
}
