import type { Actor } from '@pacemark/domain/contract/fields';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { TodoKind, TodoOf, TodoOutcome } from '@pacemark/domain/contract/todos';
import type { Context } from '../core/context.ts';
import type { TodoRow } from '../db/tables.ts';

export type Approval = InputOf<'POST /todos/:id/approve'>['body'];

/**
 * What one kind of to-do shows and does. `approve` and `reject` run after the to-do has been
 * checked to be the viewer's and marked done; a refusal from them undoes that.
 */
export interface TodoDecider<Kind extends TodoKind> {
  describe(
    ctx: Context,
    refIds: string[],
  ): Promise<{ refId: string; actor: Actor; details: TodoOf<Kind>['details'] }[]>;
  approve(ctx: Context, todo: TodoRow, approval: Approval): Promise<TodoOutcome>;
  reject(ctx: Context, todo: TodoRow, reason: string): Promise<TodoOutcome>;
}
