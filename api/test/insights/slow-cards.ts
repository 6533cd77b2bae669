import Fraction from 'fraction.js';
import { mean, median, minus, paceOf, rounded } from './slow-figures.ts';

// What each card should show for a list of replayed plans.

const HOUR = 3_600_000;
const pluck = (items, key: string) => items.map((item) => item[key]);
export const running = (plans) => plans.filter((plan) => plan.isRunning);
export const finals = (plans) => plans.filter((plan) => plan.score?.status === 'final');
export const isInNeed = (plan) => plan.silent || ['behind', 'atRisk'].includes(plan.pace);
export const isProvisional = (plan) => !plan.hasClosed || plan.waiting.length > 0;
export const worstFirst = (plans) => plans.toSorted((a, b) => a.gap - b.gap);

export function standing(plans) {
  const average = mean(pluck(running(plans), 'progress'));
  const expected = mean(pluck(running(plans), 'expected'));
  const gap = minus(average, expected);
  return { running: running(plans).length, average, expected, gap, pace: paceOf(average, gap) };
}

export function row(plan) {
  const { id, title, ownerId, progress, expected, gap, pace, forecast, ifApproved, score } = plan;
  const weakest = plan.indicators
    .filter((indicator) => plan.isRunning && indicator.progress < 100)
    .toSorted((a, b) => a.progress - b.progress || b.weight - a.weight)[0];
  return {
    ...{ id, title, ownerId, progress, expected, gap, pace, forecast, ifApproved },
    ...{ silent: plan.silent, quietDays: plan.quietDays, pendingReports: plan.waiting.length },
    score: score && { value: score.value, status: score.status, scorerId: score.leaderId },
    weakest: weakest ? { name: weakest.name, progress: weakest.progress } : null,
  };
}

export function summary(plans, viewerId: string) {
  const { pace: overallPace, ...figures } = standing(plans);
  const now = running(plans);
  const forecasts = pluck(now, 'forecast').filter((forecast) => forecast !== null);
  const waiting = pluck(plans, 'waiting').flat();
  const inNeed = worstFirst(now.filter(isInNeed));
  const paces = ['done', 'onTrack', 'behind', 'atRisk'];
  return {
    ...figures,
    overallPace,
    forecast: mean(forecasts),
    forecastCount: forecasts.length,
    ifApproved: mean(pluck(now, 'ifApproved')),
    silent: now.filter((plan) => plan.silent).length,
    needAttention: inNeed.length,
    mostUrgent: inNeed[0] ? row(inNeed[0]) : null,
    pace: Object.fromEntries(paces.map((p) => [p, now.filter((it) => it.pace === p).length])),
    pendingReports: pluck(now, 'waiting').flat().length,
    waiting: waiting.length,
    waitingForMe: waiting.filter(({ reviewerId }) => reviewerId === viewerId).length,
  };
}

/** The plans that count in `weeks[index]`, each with its values then. */
export function inWeek(plans, weeks, index: number, ownerId?: string) {
  const valueOf = (plan, week) => {
    const value = week && plan.inWeek(week);
    return value && (!ownerId || value.ownerId === ownerId) ? value : null;
  };
  return plans.flatMap((plan) => {
    const value = valueOf(plan, weeks[index]);
    if (!value) return [];
    const change = minus(value.progress, valueOf(plan, weeks[index - 1])?.progress ?? null);
    return [{ ...value, plan, change, gap: minus(value.progress, value.expected) }];
  });
}

export function trend(plans, weeks, ownerId?: string) {
  const counted = weeks.map((_week, index) => inWeek(plans, weeks, index, ownerId));
  const averages = counted.map((values) => mean(pluck(values, 'progress')));
  const items = weeks.map((week, index) => {
    const work = mean(pluck(counted[index], 'change').filter((change) => change !== null));
    return {
      weekStart: week.monday,
      plans: counted[index].length,
      average: averages[index],
      expected: mean(pluck(counted[index], 'expected')),
      work,
      mix: minus(minus(averages[index], averages[index - 1] ?? null), work),
    };
  });
  return {
    items: items.slice(1),
    closedThisWeek: counted.at(-1).filter(({ plan }) => plan.hasClosed).length,
    now: standing(plans.filter((plan) => !ownerId || plan.ownerId === ownerId)),
  };
}

export const scores = (plans) => ({
  count: finals(plans).length,
  average: mean(finals(plans).map(({ score }) => score.value)),
});

export function indicators(plans) {
  const all = running(plans).flatMap((plan) => plan.indicators.map((it) => ({ ...it, plan })));
  const groups = Map.groupBy(all, (it) => (it.libraryId ? `${it.libraryId}:${it.unit}` : it.id));
  const rows = [...groups].map(([id, group]) => {
    const sum = (valueOf) => group.reduce((total, it) => total.add(valueOf(it)), new Fraction(0));
    const target = sum((it) => it.target);
    const capped = sum((it) => Math.min(+it.completed, it.target));
    const progress = rounded(capped.mul(100).div(target));
    const even = sum((it) => new Fraction(it.plan.expected.toFixed(1)).mul(it.target));
    const expected = rounded(even.div(target));
    const gap = minus(progress, expected);
    return {
      ...{ id, libraryId: group[0].libraryId, progress, expected, gap },
      pace: paceOf(progress, gap),
      plans: new Set(pluck(group, 'plan')).size,
      completed: +sum((it) => it.completed).div(1000),
      target: +target.div(1000),
    };
  });
  return rows.sort(
    (a, b) => +!a.libraryId - +!b.libraryId || a.gap - b.gap || (a.id < b.id ? -1 : 1),
  );
}

export function approvals(plans, now: number, reviewerId?: string) {
  const theirs = (key: string) =>
    pluck(plans, key)
      .flat()
      .filter((report) => !reviewerId || report.reviewerId === reviewerId);
  const ages = theirs('waiting').map(({ sentAt }) => now - sentAt);
  return {
    waiting: ages.length,
    oldestHours: ages.length > 0 ? rounded(new Fraction(Math.max(...ages), HOUR)) : null,
    decided: theirs('decisions').length,
    medianHours: median(theirs('decisions').map(({ took }) => new Fraction(took, HOUR))),
  };
}

export const BANDS = [
  [0, 59],
  [60, 69],
  [70, 79],
  [80, 89],
  [90, 100],
];
export const inBand = (plans, [from, to]: number[]) =>
  finals(plans).filter(({ score }) => score.value >= from && score.value <= to);
export const scoredByOthers = (plans) =>
  finals(plans).filter((plan) => plan.score.leaderId !== plan.ownerId);

export function results(plans) {
  const reached = plans.filter((plan) => plan.progress === 100).length;
  const medianOf = (scored) =>
    median(scored.map((it) => new Fraction(it.score.value).sub(it.progress.toFixed(1))));
  const teamMedian = medianOf(scoredByOthers(plans));
  const scorers = [...Map.groupBy(scoredByOthers(plans), (plan) => plan.score.leaderId)]
    .filter(([, scored]) => scored.length >= 5)
    .map(([id, scored]) => ({ id, count: scored.length, median: medianOf(scored) }))
    .map((scorer) => ({ ...scorer, fromTeam: minus(scorer.median, teamMedian) }))
    .sort((a, b) => Math.abs(b.fromTeam) - Math.abs(a.fromTeam) || (a.id < b.id ? -1 : 1));
  const withStatus = (status?: string) => plans.filter((it) => it.score?.status === status).length;
  return {
    plans: plans.length,
    average: mean(pluck(plans, 'progress')),
    reached,
    reachedShare: plans.length > 0 ? rounded(new Fraction(100 * reached, plans.length)) : null,
    provisional: plans.some(isProvisional),
    scores: scores(plans),
    scoring: { unscored: withStatus(), sent: withStatus('sent'), final: withStatus('final') },
    bands: BANDS.map((band) => ({ from: band[0], to: band[1], count: inBand(plans, band).length })),
    scatter: finals(plans)
      .map((plan) => ({ planId: plan.id, progress: plan.progress, score: plan.score.value }))
      .sort((a, b) => a.progress - b.progress || a.score - b.score),
    teamMedian,
    teamMedianCount: scoredByOthers(plans).length,
    scorers,
  };
}
