import type { Results, ScorerRow } from '@pacemark/domain/contract/insights-cards';
import type { PeriodQuery, TableQuery } from '@pacemark/domain/contract/insights-fields';
import { meanPoints, pointScale } from '@pacemark/domain/decimal';
import type { Team } from '@pacemark/domain/directory';
import {
  bandOf,
  compareScorers,
  endingIn,
  finalScoresOf,
  hasFinalScore,
  hasReached,
  isProvisional,
  lowestProgressFirst,
  resultPeriodOf,
  scatterOf,
  SCORE_BANDS,
  scoringOf,
  type Scorer,
} from '@pacemark/domain/insights/results';
import { meanOf, points } from '@pacemark/domain/insights/statistics';
import { FULL_PROGRESS } from '@pacemark/domain/progress';
import { actorOf, nameOf, type Context } from '../core/context.ts';
import { planTable, RESULT_COLUMNS } from './plan-rows.ts';
import { plansOfTeam, withSeenScores } from './seen-plans.ts';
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
  return { period, plans: withSeenScores(ctx, endingIn(await plansOfTeam(ctx, team), period)) };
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
  const scored = plans.filter(hasFinalScore);
  const reached = plans.filter(hasReached).length;
  const byBand = Map.groupBy(scored, ({ score }) => bandOf(score.value));
  const { teamMedian, count, scorers } = compareScorers(scored);
  const scoring = { unscored: 0, sent: 0, final: 0 };
  for (const plan of plans) scoring[scoringOf(plan)] += 1;
  return {
    from: period.startDate,
    to: period.endDate,
    plans: plans.length,
    average: meanOf(plans, (plan) => plan.progress),
    reached,
    reachedShare: meanPoints(reached * FULL_PROGRESS, plans.length),
    provisional: plans.some(isProvisional),
    scores: finalScoresOf(scored),
    scoring,
    bands: SCORE_BANDS.map((band) => ({ ...band, count: byBand.get(band)?.length ?? 0 })),
    scatter: scatterOf(scored).map((plan) => ({
      planId: plan.id,
      title: plan.title,
      ownerName: nameOf(ctx, plan.ownerId),
      progress: pointScale.fromScaled(plan.progress),
      score: plan.score.value,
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
    entries: compareScorers(plans.filter(hasFinalScore)).scorers,
    toRow: (scorer: Scorer) => toScorerRow(ctx, scorer),
    columns: SCORER_COLUMNS,
  };
  return answerWith(table, query);
}
