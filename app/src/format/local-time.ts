/** The `HH:MM` time of a moment on this device. */
export const localTimeOf = (moment: Date) => moment.toTimeString().slice(0, 5);

/** The moment at which this device's clock shows a `YYYY-MM-DD` date and an `HH:MM` time. */
export function momentOf(date: string, time: string): Date {
  const [year = 0, month = 1, day, hour, minute] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(year, month - 1, day, hour, minute);
}
