import { isInAudience } from '@pacemark/domain/audience';
import type { Handover } from '@pacemark/domain/contract/handovers';
import { planActionsOf } from '@pacemark/domain/plan-rules';
import { actorOf, announceTo, type Context, type OrgContext } from '../core/context.ts';
import { literal } from '../db/expressions.ts';
import type { HandoverRow } from '../db/tables.ts';
import { loadAudience } from '../plans/visibility.ts';
import { dropTodos } from '../todos/todo-store.ts';

export function toHandover(ctx: Context, row: HandoverRow): Handover {
  const { id, kind, targetId, fromUserId, toUserId, status } = row;
  const canWithdraw = status === 'pending' && fromUserId === ctx.viewer.id;
  const to = actorOf(ctx, toUserId);
  return { id, kind, targetId, fromUserId, toUserId, status, to, canWithdraw };
}

const pendingHandovers = ({ db }: OrgContext) =>
  db.selectFrom('handovers').selectAll().where('status', '=', literal('pending'));

export async function pendingHandoverOf(ctx: Context, targetId: string) {
  const row = await pendingHandovers(ctx).where('targetId', '=', targetId).executeTakeFirst();
  return row ? toHandover(ctx, row) : null;
}

export async function endHandover(
  ctx: OrgContext,
  id: string,
  change: Pick<HandoverRow, 'status' | 'reason'>,
): Promise<HandoverRow> {
  const handover = await ctx.db
    .updateTable('handovers')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await dropTodos(ctx, [id]);
  announceTo(ctx, [handover.fromUserId, handover.holderId]);
  return handover;
}

/** Whether the same offer could still be made now. */
async function stillStands(ctx: OrgContext, handover: HandoverRow): Promise<boolean> {
  const { org } = ctx;
  const sender = org.person(handover.fromUserId);
  const receiver = org.person(handover.toUserId);
  if (!sender.active || !receiver.active) return false;
  if (handover.kind === 'team') {
    const team = org.teams.get(handover.targetId);
    return team?.leaderId === handover.holderId && org.canManage(sender, team.id);
  }
  const plan = await ctx.db
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', handover.targetId)
    .executeTakeFirst();
  return (
    plan?.ownerId === handover.holderId &&
    planActionsOf(org, sender, plan).includes('handOver') &&
    isInAudience(org, receiver, await loadAudience(ctx, plan))
  );
}

/** Ends the pending handovers, of one target or of all, that events have overtaken. */
export async function lapseHandovers(ctx: OrgContext, targetId?: string): Promise<void> {
  const pending = await pendingHandovers(ctx)
    .where(targetId ? 'targetId' : 'orgId', '=', targetId ?? ctx.org.id)
    .execute();
  for (const handover of pending) {
    if (await stillStands(ctx, handover)) continue;
    await endHandover(ctx, handover.id, { status: 'declined', reason: 'Lapsed' });
  }
}
