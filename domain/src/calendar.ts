/** Arithmetic on `YYYY-MM-DD` dates. They carry no time zone, and compare as strings. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MOST_REMEMBERED = 10_000;

/** Parsing and printing dates is slow, and every row of a list asks about the same few days. */
export function remembering<Input, Output>(convert: (input: Input) => Output) {
  const known = new Map<Input, Output>();
  return (input: Input): Output => {
    let output = known.get(input);
    if (output === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(input, (output = convert(input)));
    }
    return output;
  };
}

/** Days since 1970-01-01. */
export const dayNumber = remembering((date: string) => Date.parse(date) / DAY_MS);
export const dateOfDay = remembering((day: number) =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);
export const addDays = (date: string, days: number) => dateOfDay(dayNumber(date) + days);
export const daysBetween = (from: string, to: string) => dayNumber(to) - dayNumber(from);
export const laterDate = (first: string, second: string) => (first > second ? first : second);

/** The Monday on or before the date. */
export const weekStartOf = (date: string) => addDays(date, -((dayNumber(date) + 3) % 7));

export interface Period {
  startDate: string;
  endDate: string;
}

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
export type PeriodUnit = keyof typeof MONTHS_IN;

/** The calendar month, quarter or year that holds the date, or the one `offset` periods on. */
export function periodOf(date: string, unit: PeriodUnit, offset = 0): Period {
  const length = MONTHS_IN[unit];
  const day = new Date(date);
  const firstMonth = (Math.floor(day.getUTCMonth() / length) + offset) * length;
  const firstOf = (month: number) => Date.UTC(day.getUTCFullYear(), month) / DAY_MS;
  return {
    startDate: dateOfDay(firstOf(firstMonth)),
    endDate: dateOfDay(firstOf(firstMonth + length) - 1),
  };
}

export const isoInstant = (epochMs: number) => new Date(epochMs).toISOString();
