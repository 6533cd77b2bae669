import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ScreenEntry } from './screen-table';
import { insightScreens, type InsightScreens } from './screens/insights';
import { libraryScreens, type LibraryScreens } from './screens/library';
import { meetingScreens, type MeetingScreens } from './screens/meetings';
import { organisationScreens, type OrganisationScreens } from './screens/organisation';
import { outboxScreens, type OutboxScreens } from './screens/outbox';
import { planScreens, type PlanScreens } from './screens/plans';
import { TABS, type TabParams } from './tabs';

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> } & PlanScreens &
  OrganisationScreens &
  InsightScreens &
  LibraryScreens &
  MeetingScreens &
  OutboxScreens;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootParams {}
  }
}

/** The screens that stack over the tabs. */
export const stackedScreens = {
  ...planScreens,
  ...organisationScreens,
  ...insightScreens,
  ...libraryScreens,
  ...meetingScreens,
  ...outboxScreens,
} as Record<string, ScreenEntry<never>>;

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/'), 'pacemark://'],
  config: {
    path: 'app',
    // So that Back from a link leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(Object.entries(stackedScreens).map(([name, { path }]) => [name, path])),
    },
  },
};
