import { dayNumber } from '@pacemark/domain/calendar';
import type { DrillDown } from '@pacemark/domain/contract/insights';
import type { TableQuery } from '@pacemark/domain/contract/insights-fields';
import type { Team } from '@pacemark/domain/directory';
import { plansBehind } from '@pacemark/domain/insights/drill-down';
import type { Context } from '../core/context.ts';
import { planTable, RESULT_COLUMNS, RUNNING_COLUMNS } from './plan-rows.ts';
import { plansUnder } from './seen-plans.ts';
import { answerWith } from './table.ts';

export async function listPlansBehind(ctx: Context, team: Team, query: DrillDown & TableQuery) {
  const plans = await plansUnder(ctx, team);
  const found = plansBehind(plans, query, { today: dayNumber(ctx.today), now: ctx.now });
  const columns = ['results', 'scored'].includes(query.set) ? RESULT_COLUMNS : RUNNING_COLUMNS;
  return answerWith(planTable(ctx, `${team.name} ${query.set} plans`, found, columns), query);
}
