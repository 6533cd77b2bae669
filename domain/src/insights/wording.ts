import type { Summary } from '../contract/insights-cards.ts';
import { pointScale } from '../decimal.ts';
import { paceOf } from '../pace.ts';
import { isLagging, needsAttention, type RunningPlan } from './running.ts';

const ENDS_SOON_DAYS = 7;

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const isOrAre = (count: number) => (count === 1 ? 'is' : 'are');
const pointsText = (gap: number) => `${Math.abs(gap).toFixed(1)} points`;

export const daysLeftOf = ({ days, elapsed }: RunningPlan) => days - elapsed - 1;

function endingText(daysLeft: number): string {
  if (daysLeft <= 1) return daysLeft === 0 ? 'ends today' : 'ends tomorrow';
  return `ends in ${daysLeft} days`;
}

/** Why a plan needs attention, and what bears on that. */
export function reasonsFor(running: RunningPlan): string[] {
  if (!needsAttention(running)) return [];
  const { plan, gap, pace, expected, silent, quietDays } = running;
  const reasons: string[] = [];
  if (isLagging(pace)) reasons.push(`${pointsText(pointScale.fromScaled(gap))} behind`);
  if (silent) reasons.push(`no report for ${quietDays} days`);
  const paceIfApproved = paceOf(plan.ifApproved, expected);
  if (isLagging(pace) && !isLagging(paceIfApproved)) {
    const { length } = plan.waiting;
    const outcome = paceIfApproved === 'done' ? 'done' : 'on track';
    reasons.push(`${outcome} if ${counted(length, 'report')} ${isOrAre(length)} approved`);
  }
  if (daysLeftOf(running) <= ENDS_SOON_DAYS) reasons.push(endingText(daysLeftOf(running)));
  return reasons;
}

type Figures = Omit<Summary, 'story' | 'copyText'>;
const plain = (text: string) => ({ text, strong: false });
const strong = (text: string) => ({ text, strong: true });

function headline({ teamName, gap, running, pace }: Figures): Summary['story'] {
  if (gap === null) return [plain(`${teamName} has no running plans.`)];
  if (pace.done === running) {
    return [plain(`${teamName} has `), strong('finished every running plan'), plain('.')];
  }
  const standing = `${pointsText(gap)} ${gap < 0 ? 'behind' : 'ahead of'}`;
  return [
    plain(`${teamName} is `),
    strong(gap === 0 ? 'level with' : standing),
    plain(' an even pace.'),
  ];
}

function whereToLook({ running, needAttention, widestGap }: Figures): string {
  if (running === 0) return '';
  if (needAttention === 0) return ' No plan needs attention.';
  const plans = `${counted(needAttention, 'plan')} ${needAttention === 1 ? 'needs' : 'need'} attention`;
  return widestGap ? ` ${plans}, and ${widestGap.name} has the widest gap.` : ` ${plans}.`;
}

const waitingText = (count: number, awaited: string) =>
  count === 0 ? '' : ` ${counted(count, 'report')} ${isOrAre(count)} waiting for ${awaited}.`;

function figureLines(figures: Figures): string[] {
  const { average, expected, forecast, forecastCount, running, pace } = figures;
  if (average === null || expected === null) return [];
  const percent = (value: number) => `${value.toFixed(1)}%`;
  return [
    `Progress: ${percent(average)} over ${counted(running, 'running plan')}`,
    `Even pace: ${percent(expected)}`,
    ...(forecast === null
      ? []
      : [`At this pace: ${percent(forecast)} over ${counted(forecastCount, 'plan')}`]),
    `${pace.done} done, ${pace.onTrack} on track, ${pace.behind} behind, ${pace.atRisk} at risk`,
  ];
}

/** The card speaks to its reader; the copy goes to others, so it never says "you". */
export function tellSummary(figures: Figures, today: string): Pick<Summary, 'story' | 'copyText'> {
  const opening = headline(figures);
  const forAnyone = waitingText(figures.waiting, 'approval');
  const forMe = waitingText(figures.waitingForMe, 'you') || forAnyone;
  const rest = whereToLook(figures);
  const sentences = opening.map(({ text }) => text).join('') + rest + forAnyone;
  return {
    story: [...opening, plain(rest + forMe)].filter(({ text }) => text !== ''),
    copyText: [`${figures.teamName}, ${today}`, sentences, ...figureLines(figures)].join('\n'),
  };
}
