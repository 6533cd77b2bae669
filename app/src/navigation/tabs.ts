import type { ComponentType } from 'react';
import { HomeScreen } from '@/features/home/HomeScreen';
import { MyTeamScreen } from '@/features/insights/MyTeamScreen';
import { PlansScreen } from '@/features/plans/PlansScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TodosScreen } from '@/features/todos/TodosScreen';
import type { PlanFilter } from '@/features/plans/PlansScreen';
import type { IconName } from '@/ui/Icon';

export type TabParams = {
  Home: undefined;
  MyTeam: undefined;
  Plans: { filter?: PlanFilter } | undefined;
  Todos: undefined;
  Settings: undefined;
};

export interface Tab {
  name: keyof TabParams;
  title: string;
  icon: IconName;
  path: string;
  component: ComponentType;
}

export const TABS: Tab[] = [
  { name: 'Home', title: 'Home', icon: 'home', path: '', component: HomeScreen },
  { name: 'MyTeam', title: 'My team', icon: 'users', path: 'teams', component: MyTeamScreen },
  { name: 'Plans', title: 'Plans', icon: 'target', path: 'plans', component: PlansScreen },
  { name: 'Todos', title: 'To-do', icon: 'check-square', path: 'todos', component: TodosScreen },
  {
    name: 'Settings',
    title: 'Settings',
    icon: 'settings',
    path: 'settings',
    component: SettingsScreen,
  },
];
