import * as z from 'zod';
import { PACES } from '../pace.ts';
import { PLAN_STATUSES } from '../plan-rules.ts';
import { date, id, instant, pageOf, pageQuery } from './fields.ts';

// Figures are percentages or points with one decimal. `null` means "No data", and is never 0.

export const count = z.number();
export const figure = z.number().nullable();

/** `?format=csv` answers with a file of all rows instead of a page of them. */
export const format = z.enum(['json', 'csv'], 'Choose json or csv.').optional();
export const tableQuery = pageQuery.extend({ format });
export type TableQuery = z.output<typeof tableQuery>;

/** A page of a table. `total` counts the rows on all its pages. */
export const tableOf = <Row extends z.ZodType>(row: Row) => pageOf(row).extend({ total: count });

/** Ids joined by commas. */
export const joinedIds = (max: number) =>
  z
    .string()
    .regex(/^[\w-]{1,64}(,[\w-]{1,64})*$/, 'Give ids joined by commas.')
    .refine((ids) => ids.split(',').length <= max, `Choose at most ${max}.`);

export const RESULT_PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type ResultPeriod = (typeof RESULT_PERIODS)[number];

export const periodQuery = z.object({
  /** A calendar period in the organisation's time zone. With no period or dates, this quarter. */
  period: z.enum(RESULT_PERIODS).optional(),
  /** Custom dates, both included, given together and instead of `period`. */
  from: date.optional(),
  to: date.optional(),
});
export type PeriodQuery = z.output<typeof periodQuery>;

/** Where a set of running plans stands. */
export const standing = z.object({
  /** How many running plans the figures cover. */
  running: count,
  average: figure,
  /** The average "even pace". */
  expected: figure,
  /** `average` − `expected`. */
  gap: figure,
});

/** The pace that an average and its gap amount to, for a badge or a bar's colour. */
export const overallPace = z.enum(PACES).nullable();

/** A plan behind a figure. Every drill-down answers with these rows. */
export const planRow = z.object({
  id,
  title: z.string(),
  ownerId: id,
  ownerName: z.string(),
  departmentId: id,
  departmentName: z.string(),
  status: z.enum(PLAN_STATUSES),
  startDate: date,
  endDate: date,
  /** Its progress now. */
  progress: z.number(),
  /** This, `gap`, `pace`, `quietDays`, `daysLeft` and `weakest` are `null` unless it is running. */
  expected: figure,
  gap: figure,
  pace: overallPace,
  /** "At this pace". Also `null` in its first seven days. */
  forecast: figure,
  /** Equal to `progress` when no report waits. */
  ifApproved: z.number(),
  pendingReports: count,
  silent: z.boolean(),
  /** Days since its last report or, with none, since it began running. */
  quietDays: z.number().nullable(),
  /** Days after today; 0 on its last day. */
  daysLeft: z.number().nullable(),
  /** The indicator furthest from its target; `null` when all are met. */
  weakest: z
    .object({
      name: z.string(),
      unit: z.string(),
      completed: z.number(),
      target: z.number(),
      progress: z.number(),
    })
    .nullable(),
  /** Why it needs attention, as phrases to join with " · ". Empty when it does not. */
  reasons: z.array(z.string()),
  /** Its score once sent, if I may see it. */
  score: z
    .object({
      value: z.number(),
      status: z.enum(['sent', 'final']),
      scorerId: id,
      scorerName: z.string(),
      selfScored: z.boolean(),
      /** When it became final, or will without a reply. */
      finalAt: instant,
    })
    .nullable(),
  /** Only in a week's drill-down: the plan as it counted then, and its change since the week before. */
  week: z.object({ progress: z.number(), expected: z.number(), change: figure }).nullable(),
});
export type PlanRow = z.infer<typeof planRow>;

/** A team with all the teams below it. */
export const teamRow = standing.extend({
  id,
  name: z.string(),
  kind: z.enum(['department', 'group']),
  parentId: id.nullable(),
  /** 0 for the top department. */
  depth: z.number(),
  leaderName: z.string(),
  peopleCount: count,
  subTeamCount: count,
  pace: overallPace,
  /** The trend's averages for 12 weeks, the current week last. */
  line: z.array(figure),
  /** Whether I may open its `insights/`. */
  seesInsights: z.boolean(),
});
export type TeamRow = z.infer<typeof teamRow>;
