import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideRounded } from '../src/decimal.ts';
import { compareIds } from '../src/insights/counted-plan.ts';
import { ranked } from '../src/insights/ranking.ts';
import { scatterOf } from '../src/insights/results.ts';
import { medianOf } from '../src/insights/statistics.ts';

const seeded = { seed: 20270106, numRuns: 100 };

/** Long enough for selection's sampling step, with many ties. */
const marks = fc
  .array(fc.record({ progress: fc.constantFrom(0, 5, 995, 1000), value: fc.nat(100) }), {
    maxLength: 1500,
    size: 'max',
  })
  .map((all): any[] => all.map((mark, index) => ({ ...mark, id: String(index) })));
const inOrder = (a, b) => a.progress - b.progress || a.value - b.value || compareIds(a, b);

test('each page of a ranking is that page of the sorted list', () => {
  const pages = fc.array(fc.tuple(fc.nat(1600), fc.nat(200)), { minLength: 1 });
  const property = fc.property(marks, pages, (all, asked) => {
    const sorted = all.toSorted(inOrder);
    const ranking = ranked(all, inOrder);
    for (const [start, limit] of asked) {
      expect(ranking.slice(start, start + limit)).toEqual(sorted.slice(start, start + limit));
    }
  });
  fc.assert(property, seeded);
});

test('the median is the middle of the sorted values', () => {
  const values = fc.array(fc.integer({ min: -50, max: 50 }), {
    minLength: 1,
    maxLength: 1500,
    size: 'max',
  });
  const property = fc.property(values, (all) => {
    const sorted = all.toSorted((a, b) => a - b);
    const middle = sorted[(all.length - 1) >> 1] + sorted[all.length >> 1];
    expect(medianOf(all)).toBe(divideRounded(middle, 2));
  });
  fc.assert(property, seeded);
  expect(medianOf([])).toBeNull();
});

test('the scatter shows every score, or 200 at even steps from the lowest to the highest', () => {
  const property = fc.property(marks, (all) => {
    const sorted = all.toSorted(inOrder);
    const stepped = (_, index) => sorted[Math.round((index * (all.length - 1)) / 199)];
    expect(scatterOf(all)).toEqual(
      all.length <= 200 ? sorted : Array.from({ length: 200 }, stepped),
    );
  });
  fc.assert(property, seeded);
});
