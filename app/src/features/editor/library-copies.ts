import type { LibraryIndicator } from '@pacemark/domain/contract/library';
import { spreadWeights } from '@pacemark/domain/weights';
import { toTyped } from '@/format/numbers';
import { remainingWeight, typedWeights, type IndicatorValues } from './plan-form';

const copyOf = (entry: LibraryIndicator, weight = ''): IndicatorValues => ({
  libraryId: entry.id,
  name: entry.name,
  unit: entry.unit,
  target: toTyped(entry.defaultTarget),
  weight,
});

function withEvenWeights(indicators: IndicatorValues[]): IndicatorValues[] {
  const weights = spreadWeights(indicators.length);
  return indicators.map((each, index) => ({ ...each, weight: toTyped(weights[index] ?? 0) }));
}

const hasEvenWeights = (indicators: IndicatorValues[]) =>
  String(typedWeights(indicators)) === String(spreadWeights(indicators.length));

export const isBlank = ({ name, unit, target }: IndicatorValues) => !(name || unit || target);

/** Copies of the entries that are not archived, with weights that sum to 100. */
export const copiesOf = (entries: LibraryIndicator[]) =>
  withEvenWeights(entries.filter((entry) => !entry.archived).map((entry) => copyOf(entry)));

/**
 * Adds a copy of the entry in place of any blank cards, or takes its copy out. Even weights stay
 * even, and weights that someone chose are left alone.
 */
export function toggleCopy(indicators: IndicatorValues[], entry: LibraryIndicator) {
  const filled = indicators.filter((each) => !isBlank(each));
  const others = filled.filter(({ libraryId }) => libraryId !== entry.id);
  const toggled =
    others.length < filled.length ? others : [...others, copyOf(entry, remainingWeight(others))];
  return hasEvenWeights(filled) ? withEvenWeights(toggled) : toggled;
}
