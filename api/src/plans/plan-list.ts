import { isoInstant } from '@pacemark/domain/calendar';
import type { InputOf } from '@pacemark/domain/contract/index';
import type { Plan } from '@pacemark/domain/contract/plans';
import { pointScale } from '@pacemark/domain/decimal';
import { elapsedIn, expectedOf, isRunning, paceOf } from '@pacemark/domain/pace';
import { nameOf, type Context } from '../core/context.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import { contains } from '../db/expressions.ts';
import type { PlanRow } from '../db/tables.ts';
import { sharingOf } from './editing.ts';
import { visibleToViewer } from './visibility.ts';

export const LISTED_COLUMNS = [
  'plans.id',
  'title',
  'description',
  'ownerId',
  'departmentId',
  'startDate',
  'endDate',
  'plans.status',
  'visibility',
  'visibleDeptIds',
  'visibleUserIds',
  'progress',
  'createdBy',
  'updatedAt',
] as const;
type ListedRow = Pick<PlanRow, 'id' | 'status' | ((typeof LISTED_COLUMNS)[number] & keyof PlanRow)>;

/** The even-pace mark and the pace of a running plan; both `null` for any other. */
export function pacingOf(
  { today }: Context,
  plan: Pick<PlanRow, 'status' | 'startDate' | 'endDate' | 'progress'>,
): Pick<Plan, 'expected' | 'pace'> {
  if (!isRunning(plan, today)) return { expected: null, pace: null };
  const expected = expectedOf(elapsedIn(plan, today));
  return { expected: pointScale.fromScaled(expected), pace: paceOf(plan.progress, expected) };
}

export function toPlan(ctx: Context, row: ListedRow): Plan {
  const { visibility, visibleDeptIds, visibleUserIds } = sharingOf(ctx, row);
  const { expected, pace } = pacingOf(ctx, row);
  return {
    id: row.id,
    orgId: ctx.org.id,
    title: row.title,
    description: row.description,
    ownerId: row.ownerId,
    departmentId: row.departmentId,
    startDate: row.startDate,
    endDate: row.endDate,
    status: row.status,
    visibility,
    visibleDeptIds,
    visibleUserIds,
    progress: pointScale.fromScaled(row.progress),
    createdBy: row.createdBy,
    updatedAt: isoInstant(row.updatedAt),
    ownerName: nameOf(ctx, row.ownerId),
    departmentName: ctx.org.team(row.departmentId).name,
    expected,
    pace,
  };
}

/** The teams that the viewer belongs to or leads, and those below; `null` when that is all. */
function myTeamIds({ org, viewer }: Context): string[] | null {
  const tops = [viewer.departmentId, ...org.teamsLedBy(viewer.id).map((team) => team.id)];
  if (tops.includes(org.root.id)) return null;
  return [...new Set(tops.flatMap((id) => org.subtreeOf(id)).map((team) => team.id))];
}

export async function listPlans(ctx: Context, query: InputOf<'GET /plans'>['query']) {
  const { filter, ownerId, status, q, cursor, limit } = query;
  const teamIds = filter === 'team' ? myTeamIds(ctx) : null;
  let plans = ctx.db.selectFrom('plans').select(LISTED_COLUMNS).where(visibleToViewer(ctx));
  // A person's or a team's plans are all of this organisation, and have a narrower index.
  if (filter === 'mine') plans = plans.where('ownerId', '=', ctx.viewer.id);
  else if (teamIds) plans = plans.where('departmentId', 'in', teamIds);
  else if (!ownerId) plans = plans.where('orgId', '=', ctx.org.id);
  if (ownerId) plans = plans.where('ownerId', '=', ctx.org.person(ownerId).id);
  if (status) plans = plans.where('status', '=', status);
  if (q) plans = plans.where(contains('searchTitle', q));
  if (cursor) plans = plans.where('id', '<', cursor);
  const rows = await plans
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(pageFrom(rows, limit), (row) => toPlan(ctx, row));
}
