import { limits } from '@pacemark/domain/limits';
import { invalid } from '@pacemark/domain/refusal';
import { searchable } from '@pacemark/domain/search';
import type { Context } from '../core/context.ts';
import { flag } from '../db/tables.ts';

export async function loadCategories(
  { db, org }: Context,
  { archived, exceptId }: { archived?: boolean; exceptId?: string } = {},
): Promise<string[]> {
  let query = db
    .selectFrom('libraryIndicators')
    .select('category')
    .distinct()
    .where('orgId', '=', org.id)
    .where('category', '!=', '');
  if (archived !== undefined) query = query.where('archived', '=', flag(archived));
  if (exceptId) query = query.where('id', '!=', exceptId);
  return (await query.execute()).map((row) => row.category).sort((a, b) => a.localeCompare(b));
}

/** The library's own spelling of a category, so that "sales" and "Sales" stay one. */
export const spellingAmong = (categories: string[], typed: string) =>
  categories.find((category) => searchable(category) === searchable(typed));

export async function categoryToStore(ctx: Context, indicatorId: string, typed: string) {
  if (typed === '') return typed;
  const others = await loadCategories(ctx, { exceptId: indicatorId });
  const known = spellingAmong(others, typed);
  if (!known && others.length >= limits.categories) {
    throw invalid('category', `The library has at most ${limits.categories} categories.`);
  }
  return known ?? typed;
}
