import { isInAudience } from '@pacemark/domain/audience';
import type { Handover } from '@pacemark/domain/contract/handovers';
import { requirePlanAction } from '@pacemark/domain/plan-rules';
import { invalid, notAllowed, unknown, wrongState } from '@pacemark/domain/refusal';
import { activePerson, actorOf, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import type { HandoverRow } from '../db/tables.ts';
import { changePlan } from '../plans/plan-store.ts';
import { loadAudience, loadPlan, loadVisiblePlan } from '../plans/visibility.ts';
import { replaceLeader } from '../teams/departments.ts';
import { applyDirectoryChange } from '../teams/directory-change.ts';
import type { TodoDecider } from '../todos/decider.ts';
import { openTodos } from '../todos/todo-store.ts';
import { endHandover, pendingHandoverOf, toHandover } from './handover-store.ts';

async function offer(
  ctx: Context,
  terms: Pick<HandoverRow, 'kind' | 'targetId' | 'holderId' | 'toUserId'>,
): Promise<Handover> {
  const receiver = activePerson(ctx, terms.toUserId, 'toUserId');
  if (receiver.id === terms.holderId) {
    throw invalid('toUserId', `This ${terms.kind} is already ${receiver.displayName}’s.`);
  }
  if (await pendingHandoverOf(ctx, terms.targetId)) {
    throw wrongState(`This ${terms.kind} already has a handover waiting. Withdraw that first.`);
  }
  const row: HandoverRow = {
    id: newId(),
    orgId: ctx.org.id,
    ...terms,
    fromUserId: ctx.viewer.id,
    status: 'pending',
    reason: null,
    createdAt: ctx.now,
  };
  await ctx.db.insertInto('handovers').values(row).execute();
  await openTodos(ctx, 'handover', row.id, [receiver.id]);
  return toHandover(ctx, row);
}

export async function offerPlan(ctx: Context, planId: string, toUserId: string) {
  const plan = await loadVisiblePlan(ctx, planId);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'handOver');
  const receiver = activePerson(ctx, toUserId, 'toUserId');
  if (!isInAudience(ctx.org, receiver, await loadAudience(ctx, plan))) {
    throw invalid(
      'toUserId',
      `${receiver.displayName} cannot see this plan, so cannot take it on.`,
    );
  }
  return offer(ctx, { kind: 'plan', targetId: planId, holderId: plan.ownerId, toUserId });
}

export function offerTeam(ctx: Context, teamId: string, toUserId: string) {
  const team = ctx.org.team(teamId);
  if (!ctx.org.canManage(ctx.viewer, teamId)) {
    throw notAllowed('You can hand over only the teams that you lead and those below.');
  }
  return offer(ctx, { kind: 'team', targetId: teamId, holderId: team.leaderId, toUserId });
}

export async function withdrawHandover(ctx: Context, id: string): Promise<void> {
  const handover = await ctx.db
    .selectFrom('handovers')
    .select(['fromUserId', 'status'])
    .where('id', '=', id)
    .where('orgId', '=', ctx.org.id)
    .executeTakeFirst();
  if (!handover) throw unknown('handover');
  if (handover.fromUserId !== ctx.viewer.id) {
    throw notAllowed('Only whoever sent a handover can withdraw it.');
  }
  if (handover.status !== 'pending') throw wrongState('This handover is no longer waiting.');
  await endHandover(ctx, id, { status: 'declined', reason: 'Withdrawn' });
}

export const handoverDecider: TodoDecider<'handover'> = {
  async describe(ctx, refIds) {
    const rows = await ctx.db
      .selectFrom('handovers')
      .leftJoin('plans', 'plans.id', 'handovers.targetId')
      .select(['handovers.id', 'kind', 'targetId', 'fromUserId', 'title'])
      .where('handovers.id', 'in', refIds)
      .execute();
    return rows.map(({ id, kind, targetId, fromUserId, title }) => ({
      refId: id,
      actor: actorOf(ctx, fromUserId),
      details: { kind, targetId, targetName: title ?? ctx.org.team(targetId).name },
    }));
  },

  async approve(ctx, { refId }) {
    const { kind, targetId } = await endHandover(ctx, refId, { status: 'accepted', reason: null });
    const ownerId = ctx.viewer.id;
    if (kind === 'plan') {
      const plan = await loadPlan(ctx, targetId);
      await changePlan(ctx, plan, { ownerId }, { kind: 'handedOver', actorId: ownerId });
    } else {
      await replaceLeader(ctx, ctx.org.team(targetId), ownerId);
      await applyDirectoryChange(ctx);
    }
    return {};
  },

  async reject(ctx, { refId }, reason) {
    await endHandover(ctx, refId, { status: 'declined', reason });
    return {};
  },
};
