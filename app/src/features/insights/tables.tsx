import type { ReactNode } from 'react';
import type { ItemOf, PagedKey } from '@/api/queries';
import type { IconName } from '@/ui/Icon';
import type { Term } from './definitions';
import { IndicatorLine, ReviewerLine, TeamLine, type Place } from './lines';

export type TableKey = Extract<
  PagedKey,
  `GET /departments/:id/insights/${'teams' | 'indicators' | 'approvals'}`
>;

/** One of a team's tables: a card of its first rows, and a screen of them all. */
export interface Table<Key extends TableKey> {
  route: Key;
  screen: 'SubTeams' | 'TeamIndicators' | 'TeamApprovals';
  /** What its rows are. */
  rows: string;
  question: string;
  terms: readonly Term[];
  empty: { icon: IconName; title: string; hint: string };
  line: (row: ItemOf<Key>, place: Place) => ReactNode;
}

export const TEAMS: Table<'GET /departments/:id/insights/teams'> = {
  route: 'GET /departments/:id/insights/teams',
  screen: 'SubTeams',
  rows: 'teams',
  question: 'Which group lags?',
  terms: ['Progress', 'Gap', 'Bars', 'Lines'],
  empty: { icon: 'git-branch', title: 'No sub-teams', hint: 'The owner can add them.' },
  line: (team) => <TeamLine team={team} />,
};

export const INDICATORS: Table<'GET /departments/:id/insights/indicators'> = {
  route: 'GET /departments/:id/insights/indicators',
  screen: 'TeamIndicators',
  rows: 'indicators',
  question: 'Which measure is weak?',
  terms: ['Indicators', 'Grouping', 'Gap', 'Bars'],
  empty: { icon: 'bar-chart-2', title: 'No data', hint: 'Indicators appear once a plan runs.' },
  line: (row, place) => <IndicatorLine {...place} row={row} />,
};

export const APPROVALS: Table<'GET /departments/:id/insights/approvals'> = {
  route: 'GET /departments/:id/insights/approvals',
  screen: 'TeamApprovals',
  rows: 'approvals',
  question: 'Are we the bottleneck?',
  terms: ['Waiting', 'Time to decide'],
  empty: {
    icon: 'check-circle',
    title: 'Nothing is waiting',
    hint: 'No report was decided in the last 28 days either.',
  },
  line: (row, place) => <ReviewerLine {...place} row={row} />,
};
