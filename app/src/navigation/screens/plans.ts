import { AppraisalScreen } from '@/features/appraisal/AppraisalScreen';
import {
  EditPlanScreen,
  NewPlanScreen,
  type NewPlanParams,
} from '@/features/editor/PlanEditorScreen';
import { PlanScreen } from '@/features/plans/PlanScreen';
import type { ScreenTable } from '../screen-table';

export type PlanScreens = {
  NewPlan: NewPlanParams | undefined;
  Plan: { id: string };
  EditPlan: { id: string };
  Appraisal: { id: string };
};

export const planScreens: ScreenTable<PlanScreens> = {
  NewPlan: { component: NewPlanScreen, path: 'plans/new', title: 'New plan', form: true },
  Plan: { component: PlanScreen, path: 'plans/:id', title: 'Plan' },
  EditPlan: { component: EditPlanScreen, path: 'plans/:id/edit', title: 'Edit plan', form: true },
  Appraisal: {
    component: AppraisalScreen,
    path: 'plans/:id/score',
    title: 'Appraisal',
    form: true,
  },
};
