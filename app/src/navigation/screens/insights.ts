import { TeamScreen } from '@/features/insights/TeamScreen';
import { MemberScreen } from '@/features/insights/MemberScreen';
import { AppraisalScreen } from '@/features/appraisal/AppraisalScreen';
import type { ScreenTable } from '../screen-table';

export type InsightScreens = {
  Team: { id: string };
  Member: { id: string };
  Appraisal: { id: string };
};

export const insightScreens: ScreenTable<InsightScreens> = {
  Team: { component: TeamScreen, path: 'teams/:id', title: 'Team' },
  Member: { component: MemberScreen, path: 'people/:id', title: 'Member profile' },
  Appraisal: { component: AppraisalScreen, path: 'plans/:id/score', title: 'Appraisal' },
};
