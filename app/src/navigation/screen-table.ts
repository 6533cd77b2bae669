import type { ComponentType } from 'react';

export interface ScreenEntry<Params> {
  component: ComponentType<{ route: { params: Params } }>;
  /** Its URL under `/app/`. Parameters that the path does not name go in the query. */
  path: string;
  /** For the browser's tab and history. */
  title: string;
  /** A form rises from below, and hides the navigation bar. */
  form?: boolean;
}

export type ScreenTable<ParamList> = { [Name in keyof ParamList]: ScreenEntry<ParamList[Name]> };

/** The props of a screen that takes these parameters. */
export interface WithParams<Params> {
  route: { params: Params };
}
