import { expect, test } from 'vitest';
import { addDays, daysBetween, periodOf, weekStartOf } from '../src/calendar.ts';
import { elapsedIn } from '../src/pace.ts';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-01-01', 89, '2027-03-31'],
])('%s and %i days is %s', (from, days, to) => {
  expect([addDays(from, days), daysBetween(from, to)]).toEqual([to, days]);
});

test('a week runs from Monday to Sunday, across a new year too', () => {
  for (let day = 0; day < 7; day++) {
    expect(weekStartOf(addDays('2026-12-28', day))).toBe('2026-12-28');
  }
  expect(weekStartOf('2027-01-04')).toBe('2027-01-04');
});

test.each([
  ['2028-02-10', 'month', 0, '2028-02-01', '2028-02-29'],
  ['2027-01-31', 'month', 1, '2027-02-01', '2027-02-28'],
  ['2027-03-31', 'quarter', 0, '2027-01-01', '2027-03-31'],
  ['2027-02-15', 'quarter', -1, '2026-10-01', '2026-12-31'],
  ['2027-12-31', 'year', 1, '2028-01-01', '2028-12-31'],
] as const)('from %s, the %s %i on is %s to %s', (date, unit, offset, startDate, endDate) => {
  expect(periodOf(date, unit, offset)).toEqual({ startDate, endDate });
});

test.each([
  ['2026-12-01', 0],
  ['2027-01-01', 0],
  ['2027-02-15', 45],
  ['2027-03-31', 89],
  ['2027-06-01', 90],
])('on %s, %i of the first quarter’s 90 days are over', (today, elapsed) => {
  const quarter = { startDate: '2027-01-01', endDate: '2027-03-31' };
  expect(elapsedIn(quarter, today)).toEqual({ days: 90, elapsed });
});
