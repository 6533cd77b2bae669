import * as z from 'zod';
import { id, instant } from './fields.ts';
import type { RouteTable } from './route.ts';
import { todo } from './todos.ts';

/** The hour of the digest on the device's clock, and of due-soon reminders on the organisation's. */
export const REMINDER_HOUR = 9;
/** iOS keeps 64 scheduled notifications. */
export const MAX_DUE_SOON = 60;
export const MAX_RECENT_TODOS = 100;

export const reminderFacts = z.object({
  dailyDigest: z.boolean(),
  dueSoonDays: z.number(),
  activePlans: z.number(),
  openTodos: z.number(),
  /** My active plans whose reminder is still to come, the nearest first. */
  dueSoon: z.array(z.object({ planId: id, title: z.string(), at: instant })),
  /** My newest open to-dos, the newest first. */
  todos: z.array(
    z.object({
      id,
      kind: z.enum(todo.options.map((option) => option.shape.kind.value)),
      refId: id,
      planId: id.nullable(),
      /** The title of the plan or meeting that it is about. */
      title: z.string().nullable(),
    }),
  ),
});
export type ReminderFacts = z.infer<typeof reminderFacts>;

export const reminderRoutes = {
  'GET /reminders': { summary: 'What my device should remind me of', response: reminderFacts },
} satisfies RouteTable;
