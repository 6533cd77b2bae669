import type { Pace } from '@pacemark/domain/pace';
import { PixelRatio } from 'react-native';
import { dotted, PACE_MARKS } from '@/format/labels';
import { countOf, formatPoints } from '@/format/numbers';

/** As `dotted`, but a line breaks only between the parts, unless enlarged text needs more breaks. */
export function phrases(...parts: (string | false)[]) {
  const space = PixelRatio.getFontScale() > 1 ? ' ' : '\u00a0';
  return dotted(...parts.map((part) => part && part.replaceAll(' ', space)));
}

export const countPeople = (count: number) => countOf(count, 'person', 'people');

export const countRunning = (count: number) =>
  count === 0 ? 'no running plans' : countOf(count, 'running plan');

export const paceAccent = (pace: Pace | null) => (pace ? PACE_MARKS[pace].accent : 'sand');

/** "6.5 behind", "1.0 ahead". */
export function formatGap(gap: number): string {
  if (gap === 0) return 'on even pace';
  return `${formatPoints(Math.abs(gap))} ${gap < 0 ? 'behind' : 'ahead'}`;
}

/** A length of time in the unit that a person would use for it. */
export function formatHours(hours: number): string {
  if (hours < 1) return 'under an hour';
  if (hours < 48) return countOf(Math.round(hours), 'hour');
  return countOf(Math.floor(hours / 24), 'day');
}

export function formatDaysAgo(days: number): string {
  if (days <= 1) return days === 0 ? 'today' : 'yesterday';
  return `${countOf(days, 'day')} ago`;
}

/** "5.4 above", "2.0 below" or "level with", to go before what it is compared with. */
export function formatLean(points: number): string {
  if (points === 0) return 'level with';
  return `${formatPoints(Math.abs(points))} ${points > 0 ? 'above' : 'below'}`;
}
