import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ScreenEntry } from './screen-table';
import { insightScreens, type InsightScreens } from './screens/insights';
import { libraryScreens, type LibraryScreens } from './screens/library';
import { meetingScreens, type MeetingScreens } from './screens/meetings';
import { organisationScreens, type OrganisationScreens } from './screens/organisation';
import { planScreens, type PlanScreens } from './screens/plans';
import { TABS, type Tab, type TabParams } from './tabs';

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> } & PlanScreens &
  OrganisationScreens &
  InsightScreens &
  LibraryScreens &
  MeetingScreens;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}

const under = (tab: Tab['name'], table: object) =>
  Object.entries(table as Record<string, ScreenEntry<never>>).map(
    ([name, screen]) => [name, { tab, ...screen }] as const,
  );

/** The screens that stack over the tabs, each with the tab that a link opens it over. */
export const stackedScreens = Object.fromEntries([
  ...under('Plans', planScreens),
  ...under('Plans', libraryScreens),
  ...under('MyTeam', insightScreens),
  ...under('MyTeam', meetingScreens),
  ...under('Settings', organisationScreens),
]);

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/'), 'pacemark://'],
  config: {
    path: 'app',
    // So that a link which arrives while the app runs adds a screen, and closes none.
    initialRouteName: 'Tabs',

    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(Object.entries(stackedScreens).map(([name, { path }]) => [name, path])),
    },
  },
  // A linked screen opens over its own tab, so that Back leads there.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const linked = state?.routes.at(-1);
    const tab = linked && stackedScreens[linked.name]?.tab;
    if (!tab) return state;
    return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, linked] };
  },
};
