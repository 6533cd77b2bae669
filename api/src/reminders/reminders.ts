import { addDays, isoInstant } from '@pacemark/domain/calendar';
import {
  MAX_DUE_SOON,
  MAX_RECENT_TODOS,
  REMINDER_HOUR,
  type ReminderFacts,
} from '@pacemark/domain/contract/reminders';
import { DateTime } from 'luxon';
import type { Context } from '../core/context.ts';
import { myOpenTodos } from '../todos/todo-store.ts';

/** By the wall clock, so that a change to or from summer time does not move it. */
const morningOf = (zone: string, date: string) =>
  DateTime.fromISO(date, { zone }).set({ hour: REMINDER_HOUR }).toMillis();

async function recentTodos(ctx: Context): Promise<ReminderFacts['todos']> {
  const newest = myOpenTodos(ctx)
    .select(['id', 'kind', 'refId', 'planId'])
    .orderBy('id', 'desc')
    .limit(MAX_RECENT_TODOS);
  return ctx.db
    .selectFrom(newest.as('todo'))
    .leftJoin('plans', 'plans.id', 'todo.planId')
    .leftJoin('meetings', 'meetings.id', 'todo.refId')
    .selectAll('todo')
    .select(({ fn }) => fn.coalesce('plans.title', 'meetings.title').as('title'))
    .orderBy('todo.id', 'desc')
    .execute();
}

export async function describeReminders(ctx: Context): Promise<ReminderFacts> {
  const { db, org, viewer, now } = ctx;
  const { dailyDigest, dueSoonDays } = await db
    .selectFrom('users')
    .select(['dailyDigest', 'dueSoonDays'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  const plans = await db
    .selectFrom('plans')
    .select(['id', 'title', 'endDate'])
    .where('ownerId', '=', viewer.id)
    .where('status', '=', 'active')
    .orderBy('endDate')
    .orderBy('id')
    .execute();
  const dueSoon = plans
    .map(({ id, title, endDate }) => ({
      planId: id,
      title,
      at: isoInstant(morningOf(org.timeZone, addDays(endDate, -dueSoonDays))),
    }))
    .filter(({ at }) => at > isoInstant(now))
    .slice(0, MAX_DUE_SOON);
  const { count } = await myOpenTodos(ctx)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return {
    dailyDigest: dailyDigest === 1,
    dueSoonDays,
    activePlans: plans.length,
    openTodos: count,
    dueSoon,
    todos: await recentTodos(ctx),
  };
}
