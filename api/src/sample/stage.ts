import { HOUR_MS } from '@pacemark/domain/calendar';
import type { Context } from '../core/context.ts';
import { writeAsMember } from '../core/run.ts';
import type { Services } from '../core/services.ts';
import { OPEN } from '../todos/todo-store.ts';
import { approveTodo, rejectTodo } from '../todos/todos.ts';
import type { Dice } from './dice.ts';

/** Plays people's actions through the real use cases, in order of time, with the clock held. */
export class Stage {
  readonly services: Services;
  readonly orgId: string;
  readonly dice: Dice;
  /** The present. What is scheduled after it is left undone, for whoever signs in. */
  readonly now: number;
  private readonly scheduled: { at: number; act: () => Promise<unknown> }[] = [];

  constructor(services: Services, orgId: string, dice: Dice, now: number) {
    this.services = services;
    this.orgId = orgId;
    this.dice = dice;
    this.now = now;
  }

  as<Result>(userId: string, work: (ctx: Context) => Promise<Result>): Promise<Result> {
    return writeAsMember(this.services, { userId, orgId: this.orgId }, work);
  }

  /** Whoever has the to-do about this record approves it or, given a reason, rejects it. */
  async decide(refId: string, reason?: string): Promise<void> {
    const { id, assigneeId } = await this.services.store.db
      .selectFrom('todos')
      .select(['id', 'assigneeId'])
      .where('refId', '=', refId)
      .where('done', '=', OPEN)
      .executeTakeFirstOrThrow();
    await this.as(assigneeId, (ctx) =>
      reason ? rejectTodo(ctx, id, reason) : approveTodo(ctx, id),
    );
  }

  /** An instant in the working hours of a date. The sample's time zone is UTC. */
  during(date: string): number {
    return Date.parse(date) + this.dice.between(8, 17) * HOUR_MS;
  }

  at(instant: number, act: () => Promise<unknown>): void {
    if (instant <= this.now) this.scheduled.push({ at: Math.floor(instant), act });
  }

  async play(onProgress?: (share: number) => void): Promise<void> {
    const actions = this.scheduled.splice(0).sort((a, b) => a.at - b.at);
    for (const [index, { at, act }] of actions.entries()) {
      this.services.clock.heldAt = at;
      await act();
      onProgress?.((index + 1) / actions.length);
    }
  }
}
