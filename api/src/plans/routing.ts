import { audienceOf, type Audience } from '@pacemark/domain/audience';
import { approverOf, scorerOf } from '@pacemark/domain/routing';
import { sql, type SqlBool } from 'kysely';
import { announceTo, type OrgContext } from '../core/context.ts';
import { inBatches } from '../db/batches.ts';
import { flag, fromJson } from '../db/tables.ts';
import { OPEN } from '../todos/todo-store.ts';
import { markRevised } from './revisions.ts';

/** A few hundred plans at most by id, or all plans of as many teams. */
interface Scope {
  by: 'id' | 'departmentId';
  ids: readonly string[];
}

async function loadRouted({ db }: OrgContext, { by, ids }: Scope) {
  const inScope = sql<SqlBool>`${sql.id('plans', by)} in (${sql.join(ids)})`;
  const plans = await db
    .selectFrom('plans')
    .select(['id', 'status', 'ownerId', 'createdBy', 'departmentId', 'approvedBy', 'rejectedBy'])
    .select(['visibility', 'visibleDeptIds', 'visibleUserIds'])
    .select(['approverId', 'scorerId', 'isPublic'])
    .where(inScope)
    .execute();
  const todos = await db
    .selectFrom('todos')
    .innerJoin('plans', 'plans.id', 'todos.planId')
    .leftJoin('reports', 'reports.id', 'todos.refId')
    .select(['todos.id', 'plans.id as planId', 'assigneeId', 'reporterId'])
    .where('done', '=', OPEN)
    .where('kind', 'in', ['planApproval', 'reportApproval'])
    .where(inScope)
    .execute();
  const listed = await db
    .selectFrom('planAudience')
    .innerJoin('plans', 'plans.id', 'planAudience.planId')
    .select(['planId', 'principalId'])
    .where(inScope)
    .execute();
  const todosByPlan = Map.groupBy(todos, (todo) => todo.planId);
  const listedByPlan = Map.groupBy(listed, (row) => row.planId);
  return plans.map((plan) => ({
    plan,
    todos: todosByPlan.get(plan.id) ?? [],
    listed: listedByPlan.get(plan.id)?.map((row) => row.principalId) ?? [],
  }));
}

/** Returns whether the list changed. */
async function storeAudience({ db }: OrgContext, planId: string, from: string[], to: Audience) {
  const wanted = to === 'all' ? [] : to;
  const leaving = from.filter((id) => !wanted.includes(id));
  const joining = wanted.filter((id) => !from.includes(id));
  await inBatches(leaving, (ids) =>
    db
      .deleteFrom('planAudience')
      .where('planId', '=', planId)
      .where('principalId', 'in', ids)
      .execute(),
  );
  await inBatches(joining, (ids) =>
    db
      .insertInto('planAudience')
      .values(ids.map((principalId) => ({ planId, principalId })))
      .execute(),
  );
  return leaving.length + joining.length > 0;
}

/**
 * Works out again who decides, who scores and who sees each plan, moves open to-dos to match, and
 * stores what differs. Plans given by id are announced to their audience, old and new.
 */
async function route(ctx: OrgContext, scope: Scope): Promise<void> {
  const { db, org } = ctx;
  const revised = [];
  for (const { plan, todos, listed } of await loadRouted(ctx, scope)) {
    let hasMovedTodo = false;
    const reviewerIds: string[] = [];
    for (const todo of todos) {
      const assigneeId = approverOf(org, plan, todo.reporterId ?? undefined);
      reviewerIds.push(assigneeId);
      if (assigneeId === todo.assigneeId) continue;
      await db.updateTable('todos').set({ assigneeId }).where('id', '=', todo.id).execute();
      announceTo(ctx, [todo.assigneeId, assigneeId]);
      hasMovedTodo = true;
    }

    const visibleDeptIds = fromJson(plan.visibleDeptIds);
    const visibleUserIds = fromJson(plan.visibleUserIds);
    const audience = audienceOf(org, { ...plan, visibleDeptIds, visibleUserIds }, reviewerIds);
    const hasNewAudience = await storeAudience(ctx, plan.id, listed, audience);
    if (scope.by === 'id' || hasMovedTodo || hasNewAudience) revised.push(plan);

    const approverId = approverOf(org, plan);
    const scorerId = scorerOf(org, plan);
    const isPublic = flag(audience === 'all');
    if (
      approverId !== plan.approverId ||
      scorerId !== plan.scorerId ||
      isPublic !== plan.isPublic
    ) {
      await db
        .updateTable('plans')
        .set({ approverId, scorerId, isPublic })
        .where('id', '=', plan.id)
        .execute();
    }

    if (scope.by === 'id') {
      const told = plan.isPublic || audience === 'all' ? 'all' : [...listed, ...audience];
      const personal = plan.status === 'closed' ? [plan.ownerId, scorerId] : [plan.ownerId];
      ctx.changes.push({
        orgId: org.id,
        ids: [plan.id],
        audience: told,
        personal,
        teamId: plan.departmentId,
      });
    }
  }
  await markRevised(ctx, revised);
}

export const routePlans = (ctx: OrgContext, ids: readonly string[]) =>
  route(ctx, { by: 'id', ids });

export const routeTeams = (ctx: OrgContext, ids: readonly string[]) =>
  route(ctx, { by: 'departmentId', ids });
