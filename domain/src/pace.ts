import { daysBetween, type Period } from './calendar.ts';
import { divideRounded } from './decimal.ts';
import { FULL_PROGRESS, progressOf, type Measure } from './progress.ts';

// Figures here are in tenths of a point.

export const PACES = ['done', 'onTrack', 'behind', 'atRisk'] as const;
export type Pace = (typeof PACES)[number];

const ON_TRACK_GAP = -100;
const BEHIND_GAP = -250;
const DAYS_BEFORE_FORECAST = 7;
export const SILENT_DAYS = 14;

export interface Elapsed {
  /** Calendar days in the period, both ends included. */
  days: number;
  /** Those that are over; today is not. */
  elapsed: number;
}

export function elapsedIn({ startDate, endDate }: Period, today: string): Elapsed {
  const days = daysBetween(startDate, endDate) + 1;
  return { days, elapsed: Math.min(Math.max(daysBetween(startDate, today), 0), days) };
}

/** Where an even pace would be. */
export const expectedOf = ({ days, elapsed }: Elapsed) =>
  divideRounded(FULL_PROGRESS * elapsed, days);

export function paceOf(progress: number, expected: number): Pace {
  if (progress === FULL_PROGRESS) return 'done';
  if (progress - expected >= ON_TRACK_GAP) return 'onTrack';
  return progress - expected >= BEHIND_GAP ? 'behind' : 'atRisk';
}

/** Where the plan ends at its pace so far. Its first week is too little to go on. */
export function forecastOf(measures: readonly Measure[], { days, elapsed }: Elapsed) {
  if (elapsed < DAYS_BEFORE_FORECAST) return null;
  return progressOf(measures, { times: days, over: elapsed });
}

/** `quietDays` count from the later of the day the plan began running and its last report. */
export const isSilent = (progress: number, quietDays: number) =>
  progress < FULL_PROGRESS && quietDays >= SILENT_DAYS;

export const isRunning = (plan: { status: string; startDate: string }, today: string) =>
  plan.status === 'active' && plan.startDate <= today;
