import { addDays, DAY_MS, dateOfDay, HOUR_MS } from '@pacemark/domain/calendar';
import { pointScale } from '@pacemark/domain/decimal';
import { createPlan } from '../plans/editing.ts';
import { loadIndicators } from '../plans/plan-store.ts';
import { submitPlan } from '../plans/submitting.ts';
import { loadPlan } from '../plans/visibility.ts';
import { createReport } from '../reports/reporting.ts';
import { giveScore, replyToScore } from '../scores/scores.ts';
import { appraisalOf, REJECTIONS, REPLIES } from './catalogue.ts';
import { nth } from './dice.ts';
import type { Habit } from './staff.ts';
import type { Stage } from './stage.ts';
import type { Assignment } from './workload.ts';

/** `reach` is the share of the target that is met by the end; above 1, `lag` puts the work late. */
const STYLES: Record<Habit, { reach: [number, number]; lag: number }> = {
  steady: { reach: [0.88, 1.12], lag: 1 },
  quick: { reach: [1.9, 2.2], lag: 0.45 },
  late: { reach: [0.8, 1.05], lag: 1.6 },
  struggling: { reach: [0.25, 0.55], lag: 1.2 },
  silent: { reach: [0.65, 0.9], lag: 1 },
  unplanned: { reach: [0.7, 1], lag: 1 },
};

/** Nobody has yet got to what was sent this recently, so every leader has something to decide. */
const STILL_WAITING_MS = 2 * DAY_MS;

/** Its ids are known once the plan has been created. */
interface Story extends Assignment {
  planId: string;
  indicatorIds: string[];
}

function periodInstants({ input }: Assignment) {
  return { start: Date.parse(input.startDate), end: Date.parse(addDays(input.endDate, 1)) };
}

/** How long a plan has been taking reports, by which it gets its share of them. */
export function reportingTimeOf(assignment: Assignment, now: number): number {
  const { start, end } = periodInstants(assignment);
  const time = Math.min(end, now) - start;
  return time < STILL_WAITING_MS * 2 ? 0 : time;
}

function scheduleStart(stage: Stage, story: Story): void {
  const { worker, input, waitsFor } = story;
  const creatorId = worker.place === 0 ? worker.id : worker.boss.id;
  const isUpcoming = waitsFor === 'submission' || waitsFor === 'approval';
  const createdAt = isUpcoming
    ? stage.now - stage.dice.between(3, 30) * HOUR_MS
    : stage.during(addDays(input.startDate, -stage.dice.whole(3, 6)));
  stage.at(createdAt, () =>
    stage.as(creatorId, async (ctx) => {
      story.planId = await createPlan(ctx, input);
      story.indicatorIds = (await loadIndicators(ctx, [story.planId])).map(({ id }) => id);
      if (waitsFor !== 'submission') await submitPlan(ctx, story.planId);
    }),
  );
  if (!isUpcoming) stage.at(createdAt + DAY_MS, () => stage.decide(story.planId));
}

/** When the latest report so far is sent: a silent worker's long ago, some others' just now. */
function lastReportAt({ dice, now }: Stage, story: Story): number {
  const { start, end } = periodInstants(story);
  const { habit, place } = story.worker;
  if (end <= now) return end - dice.between(7, 60) * HOUR_MS;
  const isFresh = place <= 1 && habit !== 'silent';
  const hoursAgo = isFresh ? dice.between(1, 40) : dice.between(10, 150);
  const quietFor = habit === 'silent' ? dice.between(16, 24) * DAY_MS : hoursAgo * HOUR_MS;
  return Math.max(now - quietFor, start + DAY_MS);
}

function scheduleReport(stage: Stage, story: Story, at: number, index: number, amount: number) {
  const { dice, now } = stage;
  const { worker } = story;
  const note = dice.chance(0.4) ? dice.pick(worker.field.notes) : '';
  const rejection =
    worker.habit !== 'quick' && dice.chance(0.02) ? dice.pick(REJECTIONS) : undefined;
  const hoursToDecide = worker.boss.isSlow ? dice.between(90, 210) : dice.between(1, 28);
  let reportId = '';
  stage.at(at, async () => {
    const input = { planIndicatorId: nth(story.indicatorIds, index), amount, note };
    const made = await stage.as(worker.id, (ctx) => createReport(ctx, story.planId, input));
    reportId = made.report.id;
  });
  if (at < now - STILL_WAITING_MS || worker.place > 1) {
    stage.at(at + hoursToDecide * HOUR_MS, () => stage.decide(reportId, rejection));
  }
}

/** The indicators take turns, and each batch brings its own up to the worker's curve. */
function scheduleReports(stage: Stage, story: Story, count: number): void {
  const { dice } = stage;
  const { start, end } = periodInstants(story);
  const { reach, lag } = STYLES[story.worker.habit];
  const last = lastReportAt(stage, story);
  const step = (last - start) / count;
  const tracks = story.input.indicators.map(({ target }) => ({
    goal: target * dice.between(...reach),
    most: target * 1.1,
    sent: 0,
  }));
  for (let left = count - 1; left >= 0; left--) {
    const due = last - left * step;
    const inWorkingHours = stage.during(dateOfDay(Math.floor(due / DAY_MS)));
    const at = left === 0 ? last : Math.min(inWorkingHours, last);
    const track = nth(tracks, left);
    // It covers the time up to half-way to its next turn, or all that is left after its last.
    const isFinal = end <= stage.now && left < tracks.length;
    const share = isFinal ? 1 : (due + (step * tracks.length) / 2 - start) / (end - start);
    const wanted = Math.min(track.goal * Math.min(share, 1) ** lag, track.most);
    const amount = Math.max(Math.round(wanted - track.sent), 1);
    track.sent += amount;
    scheduleReport(stage, story, at, left, amount);
  }
}

/** Ten days on, even a slow approver has decided every report. */
function scheduleAppraisal(stage: Stage, story: Story): void {
  const { dice, now } = stage;
  const { worker, input, waitsFor } = story;
  const sentAt =
    waitsFor === 'reply'
      ? now - dice.between(3, 20) * HOUR_MS
      : stage.during(addDays(input.endDate, dice.whole(11, 14)));
  const leaning = worker.boss.generosity + dice.between(-6, 6);
  stage.at(sentAt, () =>
    stage.as(worker.boss.id, async (ctx) => {
      const progress = pointScale.fromScaled((await loadPlan(ctx, story.planId)).progress);
      const value = Math.min(Math.round(18 + progress * 0.7 + leaning), 100);
      await giveScore(ctx, story.planId, { value, comment: appraisalOf(value), status: 'sent' });
    }),
  );
  if (waitsFor || dice.chance(0.3)) return;
  const reply = dice.pick(REPLIES);
  stage.at(sentAt + dice.between(1, 50) * HOUR_MS, () =>
    stage.as(worker.id, (ctx) => replyToScore(ctx, story.planId, reply)),
  );
}

/** Schedules one plan's whole life, as far as it lies in the past. */
export function schedulePlan(stage: Stage, assignment: Assignment, reports: number): void {
  const story: Story = { ...assignment, planId: '', indicatorIds: [] };
  scheduleStart(stage, story);
  scheduleReports(stage, story, reports);
  scheduleAppraisal(stage, story);
}
