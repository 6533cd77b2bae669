import type { DrillDownParams } from '@/features/insights/drill-down';
import { PeopleScreen, type PeopleParams } from '@/features/insights/lists/PeopleScreen';
import {
  MemberWeekScreen,
  TeamPlansScreen,
  TeamWeekScreen,
  type WeekParams,
} from '@/features/insights/lists/PlanLists';
import {
  ApprovalsScreen,
  IndicatorsScreen,
  ScorersScreen,
  SubTeamsScreen,
  type ScorersParams,
} from '@/features/insights/lists/TableScreens';
import { MemberScreen } from '@/features/insights/MemberScreen';
import { TeamScreen } from '@/features/insights/TeamScreen';
import type { ScreenTable } from '../screen-table';

export type InsightScreens = {
  Team: { id: string };
  TeamPlans: DrillDownParams;
  TeamWeek: WeekParams;
  SubTeams: { id: string };
  TeamPeople: PeopleParams;
  TeamIndicators: { id: string };
  TeamApprovals: { id: string };
  TeamScorers: ScorersParams;
  Member: { id: string };
  MemberWeek: WeekParams;
};

export const insightScreens: ScreenTable<InsightScreens> = {
  Team: { component: TeamScreen, path: 'teams/:id', title: 'Team' },
  TeamPlans: { component: TeamPlansScreen, path: 'teams/:id/plans', title: 'Team plans' },
  TeamWeek: { component: TeamWeekScreen, path: 'teams/:id/weeks/:week', title: 'Week' },
  SubTeams: { component: SubTeamsScreen, path: 'teams/:id/teams', title: 'Sub-teams' },
  TeamPeople: { component: PeopleScreen, path: 'teams/:id/people', title: 'People' },
  TeamIndicators: {
    component: IndicatorsScreen,
    path: 'teams/:id/indicators',
    title: 'Indicators',
  },
  TeamApprovals: { component: ApprovalsScreen, path: 'teams/:id/approvals', title: 'Approvals' },
  TeamScorers: { component: ScorersScreen, path: 'teams/:id/scorers', title: 'Scorers' },
  Member: { component: MemberScreen, path: 'people/:id', title: 'Member profile' },
  MemberWeek: { component: MemberWeekScreen, path: 'people/:id/weeks/:week', title: 'Week' },
};
