import * as z from 'zod';
import { actor, date, id, instant } from './fields.ts';
import { count, figure, overallPace, planRow, standing } from './insights-fields.ts';

// What the leader's cards show. "Plans:" gives the query of `insights/plans` behind a figure.

export const summary = standing.extend({
  teamId: id,
  teamName: z.string(),
  /** Active people here and in the teams below. */
  peopleCount: count,
  overallPace,
  /** The mean of the `forecastCount` plans that have one. Plans: `only=forecast`. */
  forecast: figure,
  forecastCount: count,
  ifApproved: figure,
  /** Plans: `only=silent`. */
  silent: count,
  /** Behind, at risk or silent. Plans: `only=attention`. */
  needAttention: count,
  /** The first of those. */
  mostUrgent: planRow.nullable(),
  /** Plans: `pace=…`. */
  pace: z.object({ done: count, onTrack: count, behind: count, atRisk: count }),
  /** Reports that wait on running plans. */
  pendingReports: count,
  /** Those, and the ones on plans that have closed or not yet started. Plans: `set=waiting`. */
  waiting: count,
  /** My share of `waiting`. Plans: `set=waiting&reviewerId=` my id. */
  waitingForMe: count,
  /** The direct sub-team furthest behind an even pace, if one is behind and has a rival. */
  widestGap: z.object({ id, name: z.string(), gap: z.number() }).nullable(),
  /** Up to three sentences, as runs of text to show one after another; `strong` ones in bold. */
  story: z.array(z.object({ text: z.string(), strong: z.boolean() })),
  /** The story and the main figures, to paste into a message. */
  copyText: z.string(),
});
export type Summary = z.infer<typeof summary>;

export const PEOPLE_SORTS = ['name', 'running', 'average', 'gap', 'lastReport', 'score'] as const;
export type PeopleSort = (typeof PEOPLE_SORTS)[number];

/** A person's share of the team's plans. Plans: `ownerId=…`. */
export const personRow = standing.extend({
  ...actor.shape,
  departmentName: z.string(),
  /** False for someone who has left the team, or been deactivated, and still has a plan running. */
  inTeam: z.boolean(),
  pace: overallPace,
  /** The day of the latest report on their plans, and how many days ago that is. */
  lastReport: date.nullable(),
  daysSinceReport: z.number().nullable(),
  /** Their final scores. Plans: `set=scored&ownerId=…`. */
  scores: z.object({ count, average: figure }),
});
export type PersonRow = z.infer<typeof personRow>;

export const indicatorRow = z.object({
  /** Plans: `indicator=` this. */
  id: z.string(),
  /** `null` for a hand-typed indicator, which has a row of its own. */
  libraryId: id.nullable(),
  name: z.string(),
  unit: z.string(),
  /** For a hand-typed indicator, its plan's title. */
  planTitle: z.string().nullable(),
  plans: count,
  /** Σ min(completed, target) / Σ target. */
  progress: z.number(),
  /** Even pace, weighted by target. */
  expected: z.number(),
  gap: z.number(),
  pace: overallPace.unwrap(),
  /** The uncapped totals. */
  completed: z.number(),
  target: z.number(),
});
export type IndicatorRow = z.infer<typeof indicatorRow>;

export const approvalFigures = z.object({
  /** Plans: `set=waiting`, with `reviewerId=…` for one reviewer. */
  waiting: count,
  /** When the oldest waiting report was sent, and its age in hours. */
  oldestAt: instant.nullable(),
  oldestHours: figure,
  /** Reports decided in the last 28 days. Plans: `set=decided`, with `reviewerId=…`. */
  decided: count,
  /** The median time from sending to decision among those. */
  medianHours: figure,
});
export type ApprovalFigures = z.infer<typeof approvalFigures>;

export const reviewerRow = approvalFigures.extend({ ...actor.shape, isMe: z.boolean() });
export type ReviewerRow = z.infer<typeof reviewerRow>;

/** Someone with five or more final scores. Plans: `set=results&scorerId=…` and the period. */
export const scorerRow = actor.extend({
  count,
  /** The median of score − progress. */
  median: z.number(),
  /** That, less the team's: above 0 is more generous than the team. */
  fromTeam: z.number(),
});
export type ScorerRow = z.infer<typeof scorerRow>;

/** Plans: `set=results` with `from` and `to`, and what each figure adds. */
export const results = z.object({
  from: date,
  to: date,
  plans: count,
  average: figure,
  /** Plans at 100.0, and their share of all. Plans: `only=reached`. */
  reached: count,
  reachedShare: figure,
  /** Whether a plan is still active or has a report waiting. Plans: `only=provisional`. */
  provisional: z.boolean(),
  /** Final scores only. */
  scores: z.object({ count, average: figure }),
  /** These sum to `plans`; a draft counts as unscored. Plans: `scoring=…`. */
  scoring: z.object({ unscored: count, sent: count, final: count }),
  /** Final scores, lowest band first, both ends included. Plans: `band=` its `from`. */
  bands: z.array(z.object({ from: z.number(), to: z.number(), count })),
  /** One for each final score, or 200 spread evenly over them when `scores.count` is more. */
  scatter: z.array(
    z.object({
      planId: id,
      title: z.string(),
      ownerName: z.string(),
      progress: z.number(),
      score: z.number(),
    }),
  ),
  /** The team's median of score − progress, self-scores left out, and how many it covers. */
  teamMedian: figure,
  teamMedianCount: count,
  /** The first ten of the `scorerCount` rows of `insights/scorers`. */
  scorers: z.array(scorerRow),
  scorerCount: count,
});
export type Results = z.infer<typeof results>;
