import type { Context } from '../core/context.ts';
import { addIndicator } from '../library/indicators.ts';
import { addTemplate } from '../library/templates.ts';
import { FIELDS, type Measure } from './catalogue.ts';

export type LibraryIds = ReadonlyMap<Measure, string>;

/** Each field's indicators, and a template of its first three. */
export async function stockLibrary(ctx: Context): Promise<LibraryIds> {
  const ids = new Map<Measure, string>();
  for (const { name: category, measures } of FIELDS) {
    for (const measure of measures) {
      const { name, unit, target } = measure;
      const { id } = await addIndicator(ctx, { name, unit, category, defaultTarget: target });
      ids.set(measure, id);
    }
    const indicatorIds = measures.slice(0, 3).flatMap((measure) => ids.get(measure) ?? []);
    await addTemplate(ctx, { name: `${category} quarter`, indicatorIds });
  }
  return ids;
}
