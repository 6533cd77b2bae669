import { dayNumber } from '@pacemark/domain/calendar';
import type { IndicatorRow } from '@pacemark/domain/contract/insights-cards';
import type { TableQuery } from '@pacemark/domain/contract/insights-fields';
import { amountScale, pointScale } from '@pacemark/domain/decimal';
import type { Team } from '@pacemark/domain/directory';
import { groupIndicators, type IndicatorGroup } from '@pacemark/domain/insights/indicators';
import { runningAmong } from '@pacemark/domain/insights/running';
import type { Context } from '../core/context.ts';
import { inBatches } from '../db/batches.ts';
import { paceCell } from './plan-rows.ts';
import { provisionalPlansOf } from './seen-plans.ts';
import { answerWith, type Columns } from './table.ts';

const COLUMNS: Columns<IndicatorRow> = {
  Indicator: (row) => row.name,
  Unit: (row) => row.unit,
  'Typed by hand in': (row) => row.planTitle,
  Plans: (row) => row.plans,
  Progress: (row) => row.progress,
  'Even pace': (row) => row.expected,
  Gap: (row) => row.gap,
  Pace: paceCell,
  Completed: (row) => row.completed,
  Target: (row) => row.target,
};

/** A group goes by its library entry's name today, whatever each plan's copy is called. */
async function libraryNames({ db }: Context, groups: IndicatorGroup[]) {
  const ids = groups.map(({ indicator }) => indicator.libraryId).filter((id) => id !== null);
  const names = new Map<string | null, string>();
  await inBatches(ids, async (batch) => {
    const entries = await db
      .selectFrom('libraryIndicators')
      .select(['id', 'name'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, name } of entries) names.set(id, name);
  });
  return names;
}

export async function listIndicators(ctx: Context, team: Team, query: TableQuery) {
  const plans = await provisionalPlansOf(ctx, team);
  const entries = groupIndicators(runningAmong(plans, dayNumber(ctx.today)));
  const names = await libraryNames(ctx, entries);
  const toRow = ({ indicator: { libraryId, name, unit }, ...group }: IndicatorGroup) => ({
    id: group.id,
    libraryId,
    name: names.get(libraryId) ?? name,
    unit,
    planTitle: group.planTitle,
    plans: group.plans,
    progress: pointScale.fromScaled(group.progress),
    expected: pointScale.fromScaled(group.expected),
    gap: pointScale.fromScaled(group.gap),
    pace: group.pace,
    completed: amountScale.fromScaled(group.completed),
    target: amountScale.fromScaled(group.target),
  });
  const name = `${team.name} indicators ${ctx.today}`;
  return answerWith({ name, entries, toRow, columns: COLUMNS }, query);
}
