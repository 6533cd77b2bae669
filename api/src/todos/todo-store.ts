import type { TodoKind } from '@pacemark/domain/contract/todos';
import { announceTo, type Context, type OrgContext } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { inBatches } from '../db/batches.ts';
import { literal } from '../db/expressions.ts';

export const OPEN = literal(0);

/** `planId` names the one plan that deciding the to-do writes to, if that is all it does. */
export async function openTodos(
  ctx: OrgContext,
  kind: TodoKind,
  refId: string,
  assigneeIds: readonly string[],
  planId: string | null = null,
): Promise<void> {
  const shared = { orgId: ctx.org.id, kind, refId, planId, done: 0 as const, createdAt: ctx.now };
  await inBatches(assigneeIds, (batch) =>
    ctx.db
      .insertInto('todos')
      .values(batch.map((assigneeId) => ({ id: newId(), assigneeId, ...shared })))
      .execute(),
  );
  announceTo(ctx, assigneeIds);
}

/** Ends the open to-dos about these records: everyone's, or only those of `assigneeIds`. */
export async function dropTodos(
  ctx: OrgContext,
  refIds: readonly string[],
  assigneeIds?: readonly string[],
): Promise<void> {
  if (assigneeIds?.length === 0) return;
  await inBatches(refIds, async (batch) => {
    const dropped = await ctx.db
      .updateTable('todos')
      .set({ done: 1 })
      .where('refId', 'in', batch)
      .where('done', '=', OPEN)
      .$if(assigneeIds !== undefined, (query) => query.where('assigneeId', 'in', assigneeIds ?? []))
      .returning('assigneeId')
      .execute();
    announceTo(
      ctx,
      dropped.map((todo) => todo.assigneeId),
    );
  });
}

/** Leaves exactly these people with an open to-do about the record. */
export async function assignTodos(
  ctx: OrgContext,
  kind: TodoKind,
  refId: string,
  assigneeIds: readonly string[],
): Promise<void> {
  const open = await ctx.db
    .selectFrom('todos')
    .select('assigneeId')
    .where('refId', '=', refId)
    .where('done', '=', OPEN)
    .execute();
  const current = open.map((todo) => todo.assigneeId);
  const leaving = current.filter((id) => !assigneeIds.includes(id));
  const joining = assigneeIds.filter((id) => !current.includes(id));
  await dropTodos(ctx, [refId], leaving);
  await openTodos(ctx, kind, refId, joining);
}

export const myOpenTodos = ({ db, viewer }: Context) =>
  db.selectFrom('todos').where('assigneeId', '=', viewer.id).where('done', '=', OPEN);
