import { dayNumber } from '@pacemark/domain/calendar';
import type { Summary } from '@pacemark/domain/contract/insights-cards';
import type { Team } from '@pacemark/domain/directory';
import {
  needsAttention,
  runningAmong,
  tallyOf,
  worstGapFirst,
} from '@pacemark/domain/insights/running';
import { meanOf } from '@pacemark/domain/insights/statistics';
import { provisionalOf } from '@pacemark/domain/insights/team-plans';
import { tellSummary } from '@pacemark/domain/insights/wording';
import { sumOf } from '@pacemark/domain/decimal';
import type { Context } from '../core/context.ts';
import { toPlanRow } from './plan-rows.ts';
import { loadPlansUnder, type PlansUnder } from './seen-plans.ts';
import { rankSubTeams } from './teams.ts';

const TEAMS_ON_HOME = 3;

function widestGapOf(ctx: Context, team: Team, plansUnder: PlansUnder): Summary['widestGap'] {
  const [worst, rival] = rankSubTeams(ctx, team, plansUnder);
  if (!worst || !rival || worst.gap === null || rival.gap === null || worst.gap >= 0) return null;
  return { id: worst.team.id, name: worst.team.name, gap: worst.gap };
}

export async function summarise(ctx: Context, team: Team): Promise<Summary> {
  const plansUnder = await loadPlansUnder(ctx, [team]);
  const plans = provisionalOf(plansUnder(team));
  const running = runningAmong(plans, dayNumber(ctx.today));
  const { pace: overallPace, ...standing } = tallyOf(running).standing();
  const forecasts = running.map(({ forecast }) => forecast).filter((forecast) => forecast !== null);
  const inNeed = running.filter(needsAttention);
  const [mostUrgent] = worstGapFirst(inNeed).slice(0, 1);
  const waiting = plans.filter((plan) => plan.waiting.length > 0).flatMap((plan) => plan.waiting);
  const pace = { done: 0, onTrack: 0, behind: 0, atRisk: 0 };
  for (const each of running) pace[each.pace] += 1;

  const figures = {
    teamId: team.id,
    teamName: team.name,
    peopleCount: ctx.org.peopleUnder(team.id),
    ...standing,
    overallPace,
    forecast: meanOf(forecasts, (forecast) => forecast),
    forecastCount: forecasts.length,
    ifApproved: meanOf(running, ({ plan }) => plan.ifApproved),
    silent: inNeed.filter(({ silent }) => silent).length,
    needAttention: inNeed.length,
    mostUrgent: mostUrgent ? toPlanRow(ctx, mostUrgent.plan) : null,
    pace,
    pendingReports: sumOf(running, ({ plan }) => plan.waiting.length),
    waiting: waiting.length,
    waitingForMe: waiting.filter(({ reviewerId }) => reviewerId === ctx.viewer.id).length,
    widestGap: widestGapOf(ctx, team, plansUnder),
  };
  return { ...figures, ...tellSummary(figures, ctx.today) };
}

/** A team under another that the viewer oversees is already part of that one's summary. */
export async function summariseForHome(ctx: Context) {
  const { org, viewer } = ctx;
  const led = viewer.id === org.ownerId ? [org.root] : org.teamsLedBy(viewer.id);
  const topmost = led
    .filter(({ parentId }) => parentId === null || !org.oversees(viewer, parentId))
    .sort((a, b) => org.peopleUnder(b.id) - org.peopleUnder(a.id))
    .slice(0, TEAMS_ON_HOME);
  return { items: await Promise.all(topmost.map((team) => summarise(ctx, team))) };
}
