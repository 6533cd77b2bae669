import type { Pace } from '@pacemark/domain/pace';
import type { PlanStatus } from '@pacemark/domain/plan-rules';
import type { Accent } from '@/theme/colors';

/** A state in words, and its colour. The colour is never shown without the words. */
export interface Mark {
  label: string;
  accent: Accent;
}

export const PACE_MARKS: Record<Pace, Mark> = {
  done: { label: 'Done', accent: 'blue' },
  onTrack: { label: 'On track', accent: 'green' },
  behind: { label: 'Behind', accent: 'yellow' },
  atRisk: { label: 'At risk', accent: 'red' },
};

export const STATUS_MARKS: Record<PlanStatus, Mark> = {
  draft: { label: 'Draft', accent: 'sand' },
  pending: { label: 'Pending', accent: 'yellow' },
  rejected: { label: 'Rejected', accent: 'red' },
  active: { label: 'Active', accent: 'green' },
  closed: { label: 'Closed', accent: 'sand' },
  scored: { label: 'Scored', accent: 'violet' },
};

/** A running plan is marked by its pace, any other by its status. */
export const markOf = ({ status, pace }: { status: PlanStatus; pace: Pace | null }) =>
  pace ? PACE_MARKS[pace] : STATUS_MARKS[status];

/** Joins the parts that are present: "North · 1 Jan – 31 Mar". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
