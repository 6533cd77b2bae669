import { dateOfDay, DAY_MS, dayNumber, remembering } from '@pacemark/domain/calendar';
import { DateTime, IANAZone } from 'luxon';

export const isTimeZone = (zone: string) => IANAZone.isValidZone(zone);

// Zone look-ups are slow, and the same few days are asked for on every request.
const dayStartsIn = remembering((zone: string) =>
  remembering((day: number) =>
    DateTime.fromISO(dateOfDay(day), { zone }).startOf('day').toMillis(),
  ),
);

/** The first instant of the date in the zone. */
export const startOfDay = (zone: string, date: string) => dayStartsIn(zone)(dayNumber(date));

/** The zone's day at an instant, counted from 1970. It is within one of the day in UTC. */
export function dayAt(zone: string, instant: number): number {
  const startOf = dayStartsIn(zone);
  const utcDay = Math.floor(instant / DAY_MS);
  if (instant < startOf(utcDay)) return utcDay - 1;
  return instant < startOf(utcDay + 1) ? utcDay : utcDay + 1;
}

export const dateAt = (zone: string, instant: number) => dateOfDay(dayAt(zone, instant));
