import * as fc from 'fast-check';
import Fraction from 'fraction.js';
import { describe, expect, test } from 'vitest';
import { amountScale, meanPoints, sumOf } from '../src/decimal.ts';
import { expectedOf, forecastOf } from '../src/pace.ts';
import { progressOf, type Measure } from '../src/progress.ts';
import { spreadWeights, weightGap } from '../src/weights.ts';

const seeded = { seed: 20270101, numRuns: 1000 };

/** In thousandths. Small whole amounts land on the halves where rounding goes wrong. */
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 80 }).map((whole) => whole * 1000),
  fc.integer({ min: 1, max: 1e15 - 1 }),
);
const weights = fc.oneof(fc.constantFrom(2500, 5000), fc.integer({ min: 100, max: 10_000 }));
const plans = fc.array(
  fc.record({ target: amounts, weight: weights, completed: fc.oneof(fc.constant(0), amounts) }),
  { minLength: 1, maxLength: 6 },
);
const periods = fc
  .integer({ min: 7, max: 1000 })
  .chain((days) =>
    fc.record({ days: fc.constant(days), elapsed: fc.integer({ min: 7, max: days }) }),
  );

const halfUp = (exact: Fraction) => exact.add(1, 2).floor().valueOf();

/** The rule as it is written, in tenths of a point. */
function exactProgress(measures: Measure[], stretch = new Fraction(1)) {
  let total = new Fraction(0);
  for (const { completed, target, weight } of measures) {
    const share = new Fraction(completed, target).mul(stretch);
    total = total.add((share.gt(1) ? new Fraction(1) : share).mul(weight));
  }
  return halfUp(total.div(sumOf(measures, ({ weight }) => weight)).mul(1000));
}

describe('equal to a calculation in exact fractions', () => {
  test('progress', () => {
    fc.assert(
      fc.property(plans, (plan) => progressOf(plan) === exactProgress(plan)),
      seeded,
    );
  });

  test('progress, for every whole amount on small targets', () => {
    for (let target = 1; target <= 80; target++) {
      for (let completed = 0; completed <= target + 1; completed++) {
        const plan = [
          { target, completed, weight: 5000 },
          { target: 10, completed: 0, weight: 5000 },
        ];
        expect(progressOf(plan)).toBe(exactProgress(plan));
      }
    }
  });

  test('the forecast and the even-pace mark', () => {
    fc.assert(
      fc.property(plans, periods, (plan, period) => {
        const { days, elapsed } = period;
        expect(forecastOf(plan, period)).toBe(exactProgress(plan, new Fraction(days, elapsed)));
        expect(expectedOf(period)).toBe(halfUp(new Fraction(elapsed, days).mul(1000)));
      }),
      seeded,
    );
  });

  test('a mean', () => {
    const figures = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 1 });
    fc.assert(
      fc.property(figures, (tenths) => {
        const sum = sumOf(tenths, (each) => each);
        return meanPoints(sum, tenths.length) === halfUp(new Fraction(sum, tenths.length)) / 10;
      }),
      seeded,
    );
    expect(meanPoints(0, 0)).toBeNull();
  });

  test('an amount, from its digits to storage and back', () => {
    fc.assert(
      fc.property(amounts, (thousandths) => {
        const digits = new Fraction(thousandths, 1000).toString();
        expect(amountScale.toScaled(Number(digits))).toBe(thousandths);
        expect(String(amountScale.fromScaled(thousandths))).toBe(digits);
      }),
      seeded,
    );
  });
});

describe('weights', () => {
  test.each([
    [[60, 30], '10 remaining'],
    [[60, 50], '10 over'],
    [[33.4, 33.3, 33.3], null],
    [[33.33, 33.33, 33.33], '0.01 remaining'],
    [[8.7, 70.1, 21.2], null],
    [[], '100 remaining'],
  ])('%j leave %s', (given, gap) => {
    expect(weightGap(given)).toBe(gap);
  });

  test('are spread to sum to 100, within 1 of each other, for any size of plan', () => {
    for (let count = 1; count <= 50; count++) {
      const spread = spreadWeights(count);
      expect([spread.length, weightGap(spread)]).toEqual([count, null]);
      expect(Math.max(...spread) - Math.min(...spread)).toBeLessThanOrEqual(1);
    }
  });
});
