import { DAY_MS, HOUR_MS, MINUTE_MS, type Period } from '@pacemark/domain/calendar';
import { localTimeOf } from './local-time';
import { countOf } from './numbers';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "15 Feb", for a `YYYY-MM-DD` date. */
export const formatDay = (date: string) =>
  `${Number(date.slice(8, 10))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

/** "15 Feb 2027". */
export const formatDate = (date: string) => `${formatDay(date)} ${date.slice(0, 4)}`;

/** "1 Jan – 31 Mar", with years unless both dates are in the year of `today`. */
export function formatPeriod({ startDate, endDate }: Period, today: string): string {
  const yearOf = (date: string) => date.slice(0, 4);
  const oneYear = yearOf(startDate) === yearOf(endDate);
  const start = oneYear ? formatDay(startDate) : formatDate(startDate);
  const end =
    oneYear && yearOf(endDate) === yearOf(today) ? formatDay(endDate) : formatDate(endDate);
  return `${start} – ${end}`;
}

/** The `YYYY-MM-DD` date of a moment on this device. */
export const localDateOf = (moment: Date) =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

/** "15 Feb 2027, 14:05" on this device's clock. */
export function formatInstant(instant: string): string {
  const moment = new Date(instant);

  return `${formatDate(localDateOf(moment))}, ${localTimeOf(moment)}`;
}

export function formatAgo(instant: string | number): string {
  const moment = new Date(instant);
  const age = Date.now() - moment.getTime();
  // Slightly ahead is a device clock that lags; far ahead is best told by its date.
  if (age < -HOUR_MS || age >= 30 * DAY_MS) return formatDate(localDateOf(moment));
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${countOf(Math.floor(age / MINUTE_MS), 'minute')} ago`;
  if (age < DAY_MS) return `${countOf(Math.floor(age / HOUR_MS), 'hour')} ago`;
  return `${countOf(Math.floor(age / DAY_MS), 'day')} ago`;
}
