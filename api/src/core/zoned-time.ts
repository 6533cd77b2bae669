import { addDays, dateOfDay, DAY_MS } from '@pacemark/domain/calendar';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';

export const isTimeZone = (zone: string) => IANAZone.isValidZone(zone);

// Zone look-ups are slow, and the same few days are asked for on every request.
const dayStarts = new LRUCache<string, number>({ max: 20_000 });

/** The first instant of the date in the zone. */
export function startOfDay(zone: string, date: string): number {
  const key = `${zone} ${date}`;
  let start = dayStarts.get(key);
  if (start === undefined) {
    start = DateTime.fromISO(date, { zone }).startOf('day').toMillis();
    dayStarts.set(key, start);
  }
  return start;
}

/** The zone's date at an instant. It is within a day of the date in UTC. */
export function dateAt(zone: string, instant: number): string {
  const utcDate = dateOfDay(Math.floor(instant / DAY_MS));
  if (instant < startOfDay(zone, utcDate)) return addDays(utcDate, -1);
  const next = addDays(utcDate, 1);
  return instant < startOfDay(zone, next) ? utcDate : next;
}
