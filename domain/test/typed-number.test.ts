import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedNumber, writeTypedNumber } from '../src/typed-number.ts';

const AMBIGUOUS = /could mean/;
const NOT_A_NUMBER = /only digits/;

// What is typed, then its reading where the device's mark is a point, and where it is a comma.
test.each([
  ['2,55', 2.55, 2.55],
  ['2.55', 2.55, 2.55],
  ['  40\u00a0', 40, 40],
  [',5', 0.5, 0.5],
  ['5.', 5, 5],
  ['007', 7, 7],
  ['0,125', 0.125, 0.125],
  ['1234,567', 1234.567, 1234.567],
  ['1,500', AMBIGUOUS, 1.5],
  ['1.500', 1.5, AMBIGUOUS],
  ['1,500.25', 1500.25, 1500.25],
  ['1.500,25', 1500.25, 1500.25],
  ['1\u202f500', 1500, 1500],
  ['1’500’000', 1_500_000, 1_500_000],
  ['12,34,567', 1_234_567, 1_234_567],
  ['２．５', 2.5, 2.5],
  ['٢٫٥', 2.5, 2.5],
  ['999999999999.999', 999_999_999_999.999, 999_999_999_999.999],
  ['', /Enter a number/, /Enter a number/],
  ['-3', /above 0/, /above 0/],
  ['12345678901234567', /too many digits/, /too many digits/],
  ...['.', '1,2,3', '1 5', '5 10 200', '1.20.500', '12k', '1e3', '0x10', '10²', '1½', '5%'].map(
    (typed) => [typed, NOT_A_NUMBER, NOT_A_NUMBER],
  ),
])('“%s”', (typed, ...readings) => {
  expect([readTypedNumber(typed, '.'), readTypedNumber(typed, ',')]).toEqual(
    readings.map((reading) =>
      reading instanceof RegExp ? { error: expect.stringMatching(reading) } : { value: reading },
    ),
  );
});

test('every amount that a form shows is read back as itself', () => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 1e15 - 1 }));
  fc.assert(
    fc.property(amounts, fc.constantFrom('.', ','), (thousandths, mark) => {
      const value = thousandths / 1000;
      expect(readTypedNumber(writeTypedNumber(value, mark), mark)).toEqual({ value });
    }),
    { seed: 20270101, numRuns: 1000 },
  );
});
