import type { Results, ScorerRow } from '@pacemark/domain/contract/insights-cards';
import type { PeriodQuery, TableQuery } from '@pacemark/domain/contract/insights-fields';
import { pointScale } from '@pacemark/domain/decimal';
import type { Team } from '@pacemark/domain/directory';
import {
  compareScorers,
  countBands,
  endingIn,
  lowestProgressFirst,
  marksOf,
  meanScoreOf,
  outcomeOf,
  resultPeriodOf,
  scatterOf,
  type Scorer,
} from '@pacemark/domain/insights/results';
import { points } from '@pacemark/domain/insights/statistics';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { planTable, RESULT_COLUMNS } from './plan-rows.ts';
import { plansOfTeam } from './seen-plans.ts';
import { answerWith, toCsv, type Columns } from './table.ts';

const SCORERS_ON_CARD = 10;

const SCORER_COLUMNS: Columns<ScorerRow> = {
  Scorer: (row) => row.displayName,
  'Final scores': (row) => row.count,
  'Median of score less progress': (row) => row.median,
  'Above the team’s median': (row) => row.fromTeam,
};

const toScorerRow = (ctx: Context, { id, count, median, fromTeam }: Scorer): ScorerRow => ({
  ...actorOf(ctx, id),
  count,
  median: pointScale.fromScaled(median),
  fromTeam: pointScale.fromScaled(fromTeam),
});

async function plansInPeriod(ctx: Context, team: Team, query: PeriodQuery) {
  const period = resultPeriodOf(query, ctx.today);
  return { period, plans: endingIn(await plansOfTeam(ctx, team), period) };
}

export async function exportResults(ctx: Context, team: Team, query: PeriodQuery) {
  const { plans } = await plansInPeriod(ctx, team, query);
  plans.sort(lowestProgressFirst);
  return toCsv(planTable(ctx, `${team.name} results`, plans, RESULT_COLUMNS));
}

export async function describeResults(
  ctx: Context,
  team: Team,
  query: PeriodQuery,
): Promise<Results> {
  const { period, plans } = await plansInPeriod(ctx, team, query);
  const marks = marksOf(plans);
  const { teamMedian, count, scorers } = compareScorers(marks);
  return {
    from: period.startDate,
    to: period.endDate,
    ...outcomeOf(plans),
    scores: meanScoreOf(marks),
    bands: countBands(marks),
    scatter: scatterOf(marks).map(({ plan, progress, value }) => ({
      planId: plan.id,
      title: plan.title,
      ownerName: nameOf(ctx, plan.ownerId),
      progress: pointScale.fromScaled(progress),
      score: value,
    })),
    teamMedian: points(teamMedian),
    teamMedianCount: count,
    scorers: scorers.slice(0, SCORERS_ON_CARD).map((scorer) => toScorerRow(ctx, scorer)),
    scorerCount: scorers.length,
  };
}

export async function listScorers(ctx: Context, team: Team, query: PeriodQuery & TableQuery) {
  const { plans } = await plansInPeriod(ctx, team, query);
  const table = {
    name: `${team.name} scorers ${ctx.today}`,
    entries: compareScorers(marksOf(plans)).scorers,
    toRow: (scorer: Scorer) => toScorerRow(ctx, scorer),
    columns: SCORER_COLUMNS,
  };
  return answerWith(table, query);
}
