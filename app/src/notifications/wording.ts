import { REMINDER_HOUR, type ReminderFacts } from '@pacemark/domain/contract/reminders';
import type { TodoKind } from '@pacemark/domain/contract/todos';
import { countOf } from '@/format/numbers';
import type { Destination, Reminder } from './push-gateway';

type Todo = ReminderFacts['todos'][number];

/** More new to-dos than this are told in one notification. */
const MOST_TOLD_SINGLY = 3;

const TODO_TITLES: Record<TodoKind, string> = {
  planApproval: 'A plan waits for your approval',
  reportApproval: 'A report waits for your approval',
  scoreReply: 'You have a new score',
  joinRequest: 'Someone asks to join',
  handover: 'You are offered a handover',
  minutes: 'Minutes to confirm',
};

/** The screen on which the to-do can be both read and decided. */
function destinationOf({ kind, refId, planId }: Todo): Destination {
  if (kind === 'minutes') return { screen: 'Meeting', id: refId };
  return planId && kind !== 'reportApproval' ? { screen: 'Plan', id: planId } : { screen: 'Todos' };
}

export const todoReminderId = (todoId: string) => `todo:${todoId}`;

export function remindersOfNew(todos: Todo[]): Reminder[] {
  const body = 'Open To-do to decide.';
  if (todos.length > MOST_TOLD_SINGLY) {
    const title = countOf(todos.length, 'new to-do');
    return [{ id: 'todos', title, body, when: 'now', opens: { screen: 'Todos' } }];
  }
  return todos.map((todo) => ({
    id: todoReminderId(todo.id),
    title: TODO_TITLES[todo.kind],
    body: todo.title ?? body,
    when: 'now',
    opens: destinationOf(todo),
  }));
}

/** Its counts are those of the last time the app ran, and it says so. */
const digestOf = ({ openTodos, activePlans }: ReminderFacts): Reminder => ({
  id: 'digest',
  title: 'Your daily digest',
  body: `When you last looked: ${countOf(openTodos, 'open to-do')} and ${countOf(activePlans, 'active plan')}.`,
  when: { dailyAtHour: REMINDER_HOUR },
  opens: { screen: 'Home' },
});

/** The reminders that are scheduled ahead, and so fire with the app closed. */
export function remindersAhead(facts: ReminderFacts, now: number): Reminder[] {
  const days = facts.dueSoonDays;
  const dueSoon = facts.dueSoon
    // One whose moment has passed on this device has fired, and would fire again at once.
    .filter(({ at }) => Date.parse(at) > now)
    .map(({ planId, title, at }): Reminder => ({
      id: `due:${planId}`,
      title: `Your plan ends ${days === 0 ? 'today' : `in ${countOf(days, 'day')}`}`,
      body: title,
      when: { at },
      opens: { screen: 'Plan', id: planId },
    }));
  return facts.dailyDigest ? [...dueSoon, digestOf(facts)] : dueSoon;
}
