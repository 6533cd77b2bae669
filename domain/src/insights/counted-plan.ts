import type { Audience } from '../audience.ts';
import type { Period } from '../calendar.ts';
import type { PlanStatus } from '../plan-rules.ts';
import type { Measure } from '../progress.ts';
import type { RunningPlan } from './running.ts';

// In this folder figures are in tenths of a point, and days and weeks are counted from 1970.

/** Weeks start on Monday; day 0 was a Thursday. */
export const weekOfDay = (day: number) => Math.floor((day + 3) / 7);
export const mondayOf = (week: number) => week * 7 - 3;

export interface CountedIndicator extends Measure {
  /** Shared by the copies of one library entry in one unit; a hand-typed one has its own. */
  group: string;
  libraryId: string | null;
  name: string;
  unit: string;
}

export interface WaitingReport {
  reviewerId: string;
  sentAt: number;
}

export interface Decision extends WaitingReport {
  decidedAt: number;
}

export interface SentScore {
  value: number;
  status: 'sent' | 'final';
  leaderId: string;
  finalAt: number;
}

/** The days on which a plan runs, and what it stood at in each of their weeks. */
export interface Run {
  firstDay: number;
  /** `null` until it closes, like `closedDay`. Closing at 00:00 makes that the day before. */
  lastDay: number | null;
  closedDay: number | null;
  /** Its progress as each week ended, from the first on. The last holds for any later week. */
  weekly: readonly number[];
  /** Oldest first: who owned it in the weeks before `untilWeek`. */
  formerOwners: readonly { ownerId: string; untilWeek: number }[];
}

/** The facts of a plan that has been approved. None depends on the viewer or the date. */
export interface CountedPlan extends Period {
  id: string;
  title: string;
  ownerId: string;
  departmentId: string;
  status: PlanStatus;
  audience: Audience;
  startDay: number;
  /** Calendar days in its period, both ends included. */
  days: number;
  progress: number;
  ifApproved: number;
  /** `null` if it closed before it ever ran. */
  run: Run | null;
  quietSinceDay: number;
  lastReportDay: number | null;
  /** Empty once it has closed. */
  indicators: readonly CountedIndicator[];
  weakest: { indicator: CountedIndicator; progress: number } | undefined;
  waiting: readonly WaitingReport[];
  /** At least those of the last 28 days. */
  decisions: readonly Decision[];
  score: SentScore | null;
  /** Not a fact: what `asRunning` last worked out. Read it only through that. */
  standing: RunningPlan | null;
}

/** Breaks ties, so that the pages of a sorted list never overlap. */
export const compareIds = (first: { id: string }, second: { id: string }) =>
  first.id < second.id ? -1 : Number(first.id !== second.id);
