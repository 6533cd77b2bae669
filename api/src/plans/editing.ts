import { isDeepStrictEqual } from 'node:util';
import type { InputOf } from '@pacemark/domain/contract/index';
import {
  planConflicts,
  type IndicatorInput,
  type PlanInput,
} from '@pacemark/domain/contract/plans';
import { amountScale, weightScale } from '@pacemark/domain/decimal';
import type { Person } from '@pacemark/domain/directory';
import { requirePlanAction } from '@pacemark/domain/plan-rules';
import { notAllowed, Refusal, unknown } from '@pacemark/domain/refusal';
import { searchable } from '@pacemark/domain/search';
import { activePerson, requirePermission, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { fromJson, toJson, type PlanIndicatorRow, type PlanRow } from '../db/tables.ts';
import { lapseHandovers } from '../handovers/handover-store.ts';
import { recordHistory } from './history.ts';
import { changePlan, loadIndicators } from './plan-store.ts';
import { routePlans } from './routing.ts';
import { announcePlan, loadVisiblePlan } from './visibility.ts';

type Terms = Pick<PlanIndicatorRow, 'libraryId' | 'name' | 'unit' | 'target' | 'weight'>;
type Sharing = Pick<PlanInput, 'visibility' | 'visibleDeptIds' | 'visibleUserIds'>;

const storedTerms = (input: IndicatorInput): Terms => ({
  libraryId: input.libraryId ?? null,
  name: input.name,
  unit: input.unit,
  target: amountScale.toScaled(input.target),
  weight: weightScale.toScaled(input.weight),
});

/** Lists mean nothing on a plan that all can see, so none are kept. */
function tidySharing({ visibility, visibleDeptIds = [], visibleUserIds = [] }: Sharing) {
  return visibility === 'all'
    ? { visibility, visibleDeptIds: [], visibleUserIds: [] }
    : { visibility, visibleDeptIds, visibleUserIds };
}

function sharingColumns({ org }: Context, sharing: Sharing) {
  const { visibility, visibleDeptIds, visibleUserIds } = tidySharing(sharing);
  return {
    visibility,
    visibleDeptIds: toJson(visibleDeptIds.map((id) => org.team(id).id)),
    visibleUserIds: toJson(visibleUserIds.map((id) => org.person(id).id)),
  };
}

function isSameSharing(first: Sharing, second: Sharing): boolean {
  const asSet = (sharing: Sharing) => new Set(Object.values(tidySharing(sharing)).flat());
  return isDeepStrictEqual(asSet(first), asSet(second));
}

/** A plan's sharing, less the teams that have been deleted since. */
export const sharingOf = (
  { org }: Context,
  plan: Pick<PlanRow, 'visibility' | 'visibleDeptIds' | 'visibleUserIds'>,
) => ({
  visibility: plan.visibility,
  visibleDeptIds: fromJson(plan.visibleDeptIds).filter((id) => org.teams.has(id)),
  visibleUserIds: fromJson(plan.visibleUserIds),
});

function refuseConflicts(plan: Parameters<typeof planConflicts>[0]): void {
  const conflicts = planConflicts(plan);
  if (conflicts[0]) throw new Refusal(400, conflicts[0].message, conflicts);
}

/** The person whom the viewer makes a plan for. */
export function ownerInReach(ctx: Context, ownerId: string): Person {
  const owner = activePerson(ctx, ownerId, 'ownerId');
  if (!ctx.org.canPlanIn(ctx.viewer, owner.departmentId)) {
    throw notAllowed(`You cannot make plans for ${owner.displayName}’s team.`);
  }
  return owner;
}

async function insertIndicators({ db, org }: Context, planId: string, terms: Terms[]) {
  const libraryIds = [...new Set(terms.flatMap(({ libraryId }) => libraryId ?? []))];
  if (libraryIds.length > 0) {
    const found = await db
      .selectFrom('libraryIndicators')
      .select('id')
      .where('orgId', '=', org.id)
      .where('id', 'in', libraryIds)
      .execute();
    if (found.length < libraryIds.length) throw unknown('library indicator');
  }
  const untouched = { planId, completed: 0, pending: 0, approvedBatches: 0 };
  await db
    .insertInto('planIndicators')
    .values(terms.map((each, position) => ({ id: newId(), position, ...each, ...untouched })))
    .execute();
}

export async function createPlan(ctx: Context, input: PlanInput): Promise<string> {
  requirePermission(ctx, 'plan.create', 'create plans');
  const owner = ownerInReach(ctx, input.ownerId);
  refuseConflicts(input);
  const plan = {
    id: newId(),
    orgId: ctx.org.id,
    title: input.title,
    searchTitle: searchable(input.title),
    description: input.description ?? '',
    ownerId: owner.id,
    departmentId: owner.departmentId,
    startDate: input.startDate,
    endDate: input.endDate,
    status: 'draft',
    ...sharingColumns(ctx, input),
    progress: 0,
    createdBy: ctx.viewer.id,
    updatedAt: ctx.now,
    // Routed below.
    approverId: ctx.org.ownerId,
    scorerId: ctx.org.ownerId,
    isPublic: 0,
    pendingReports: 0,
    commentCount: 0,
  } as const;
  await ctx.db.insertInto('plans').values(plan).execute();
  await insertIndicators(ctx, plan.id, input.indicators.map(storedTerms));
  await recordHistory(ctx, [{ kind: 'created', plan, actorId: ctx.viewer.id }]);
  await routePlans(ctx, [plan.id]);
  return plan.id;
}

/** The indicators to store, or `null` when the request leaves them as they are. */
async function changedTerms(ctx: Context, planId: string, input?: IndicatorInput[]) {
  if (!input) return null;
  const current = (await loadIndicators(ctx, [planId])).map(
    ({ libraryId, name, unit, target, weight }) => ({ libraryId, name, unit, target, weight }),
  );
  const wanted = input.map(storedTerms);
  return isDeepStrictEqual(current, wanted) ? null : wanted;
}

export async function editPlan(
  ctx: Context,
  id: string,
  input: InputOf<'PATCH /plans/:id'>['body'],
): Promise<void> {
  const { org, viewer } = ctx;
  const plan = await loadVisiblePlan(ctx, id);
  requirePlanAction(org, viewer, plan, 'edit');
  const { title = plan.title, description = plan.description, ownerId = plan.ownerId } = input;
  const { startDate = plan.startDate, endDate = plan.endDate } = input;
  const change: Partial<PlanRow> = { title, searchTitle: searchable(title), description };

  const terms = await changedTerms(ctx, id, input.indicators);
  const changesOwner = ownerId !== plan.ownerId;
  if (terms || changesOwner || startDate !== plan.startDate || endDate !== plan.endDate) {
    requirePlanAction(org, viewer, plan, 'editTerms');
    refuseConflicts({ startDate, endDate, visibility: 'all' });
    Object.assign(change, { startDate, endDate });
  }
  if (changesOwner) {
    Object.assign(change, { ownerId, departmentId: ownerInReach(ctx, ownerId).departmentId });
  }

  const shared = sharingOf(ctx, plan);
  const sharing = {
    visibility: input.visibility ?? shared.visibility,
    visibleDeptIds: input.visibleDeptIds ?? shared.visibleDeptIds,
    visibleUserIds: input.visibleUserIds ?? shared.visibleUserIds,
  };
  if (!isSameSharing(sharing, shared)) {
    requirePlanAction(org, viewer, plan, 'changeVisibility');
    refuseConflicts({ startDate, endDate, ...sharing });
    Object.assign(change, sharingColumns(ctx, sharing));
  }

  if (terms) {
    await ctx.db.deleteFrom('planIndicators').where('planId', '=', id).execute();
    await insertIndicators(ctx, id, terms);
  }
  await changePlan(ctx, plan, change);
}

export async function deletePlan(ctx: Context, id: string): Promise<void> {
  const plan = await loadVisiblePlan(ctx, id);
  requirePlanAction(ctx.org, ctx.viewer, plan, 'delete');
  await announcePlan(ctx, plan);
  await ctx.db.deleteFrom('plans').where('id', '=', id).execute();
  await lapseHandovers(ctx, id);
}
