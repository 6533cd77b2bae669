import type { LibraryIndicator, PlanTemplate } from '@pacemark/domain/contract/library';
import { dotted } from '@/format/labels';
import { formatAmount } from '@/format/numbers';

export const summariseIndicator = ({ defaultTarget, unit, category }: LibraryIndicator) =>
  dotted(`Target ${formatAmount(defaultTarget, unit)}`, category);

/** Archived indicators stay in a template, and out of the plans that start from it. */
export const labelInTemplate = ({ name, archived }: LibraryIndicator) =>
  archived ? `${name} (archived, left out)` : name;

export const summariseTemplate = ({ indicators }: PlanTemplate) =>
  dotted(...indicators.map(labelInTemplate));
