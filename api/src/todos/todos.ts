import { isoInstant } from '@pacemark/domain/calendar';
import type { PageQuery } from '@pacemark/domain/contract/fields';
import type { Todo, TodoKind } from '@pacemark/domain/contract/todos';
import { notAllowed, unknown, wrongState } from '@pacemark/domain/refusal';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../core/context.ts';
import { pageFrom } from '../core/paging.ts';
import type { TodoRow } from '../db/tables.ts';
import { handoverDecider } from '../handovers/handovers.ts';
import { minutesDecider } from '../meetings/minutes-decider.ts';
import { joinRequestDecider } from '../orgs/join-requests.ts';
import { planDecider } from '../plans/plan-decider.ts';
import { reportDecider } from '../reports/report-decider.ts';
import { scoreReplyDecider } from '../scores/scores.ts';
import type { Approval, TodoDecider } from './decider.ts';
import { dropTodos, myOpenTodos } from './todo-store.ts';

const deciders: { [Kind in TodoKind]: TodoDecider<Kind> } = {
  planApproval: planDecider,
  reportApproval: reportDecider,
  scoreReply: scoreReplyDecider,
  joinRequest: joinRequestDecider,
  handover: handoverDecider,
  minutes: minutesDecider,
};

async function describe(ctx: Context, kind: TodoKind, rows: TodoRow[]): Promise<Todo[]> {
  const refIds = rows.map((row) => row.refId);
  const subjects = await deciders[kind].describe(ctx, refIds);
  const byRef = new Map(subjects.map((subject) => [subject.refId, subject]));
  return rows.flatMap(({ id, assigneeId, refId, createdAt }) => {
    const subject = byRef.get(refId);
    const todo = { id, assigneeId, kind, done: false, createdAt: isoInstant(createdAt) };
    return subject ? [{ ...todo, ...subject } as Todo] : [];
  });
}

export async function listTodos(ctx: Context, { cursor, limit }: PageQuery) {
  const [afterKind = '', afterId = ''] = cursor?.split(':') ?? [];
  const rows = await myOpenTodos(ctx)
    .selectAll()
    .where(sql<SqlBool>`(kind, id) > (${afterKind}, ${afterId})`)
    .orderBy('kind')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = pageFrom(rows, limit, (row) => `${row.kind}:${row.id}`);
  const items: Todo[] = [];
  for (const [kind, ofKind] of Map.groupBy(page.items, (row) => row.kind)) {
    items.push(...(await describe(ctx, kind, ofKind)));
  }
  const counts = await myOpenTodos(ctx)
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  return {
    items,
    nextCursor: page.nextCursor,
    counts: Object.fromEntries(counts.map(({ kind, count }) => [kind, count])),
  };
}

/** Checks that the to-do is the viewer's and still open, and ends it. */
async function claim(ctx: Context, id: string): Promise<TodoRow> {
  const todo = await ctx.db
    .selectFrom('todos')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', ctx.org.id)
    .executeTakeFirst();
  if (!todo) throw unknown('to-do');
  if (todo.assigneeId !== ctx.viewer.id) throw notAllowed('This to-do is someone else’s.');
  if (todo.done) throw wrongState('This has already been decided or withdrawn.');
  // Each attendee confirms minutes; anything else is settled by its first decision.
  await dropTodos(ctx, [todo.refId], todo.kind === 'minutes' ? [todo.assigneeId] : undefined);
  return todo;
}

export async function approveTodo(ctx: Context, id: string, approval: Approval = {}) {
  const todo = await claim(ctx, id);
  return deciders[todo.kind].approve(ctx, todo, approval);
}

export async function rejectTodo(ctx: Context, id: string, reason: string) {
  const todo = await claim(ctx, id);
  return deciders[todo.kind].reject(ctx, todo, reason);
}
