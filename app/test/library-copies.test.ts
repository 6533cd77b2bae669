import { toggleCopy } from '@/features/editor/library-copies';
import { blankIndicator } from '@/features/editor/plan-form';

const visits = { id: 'visits', name: 'Visits', unit: '', defaultTarget: 40, archived: false };
const card = (name: string, weight: string) => ({
  ...blankIndicator(weight),
  name,
  libraryId: name.toLowerCase(),
});

test.each([
  ['takes the place of a blank card', [blankIndicator('100')], ['Visits 100']],
  ['keeps even weights even', [card('A', '50'), card('B', '50')], ['A 34', 'B 33', 'Visits 33']],
  ['gets what chosen weights leave', [card('A', '60,5')], ['A 60,5', 'Visits 39.5']],
  [
    'gets no weight when none is left',
    [card('A', '70'), card('B', '30')],
    ['A 70', 'B 30', 'Visits '],
  ],
  ['goes at a second tap', [card('A', '50'), card('Visits', '50')], ['A 100']],
])('a library indicator %s', (_what, before, after) => {
  expect(toggleCopy(before, visits).map(({ name, weight }) => `${name} ${weight}`)).toEqual(after);
});
