import type { InputOf } from '@pacemark/domain/contract/index';
import type { LibraryIndicator, LibraryInput } from '@pacemark/domain/contract/library';
import { amountScale } from '@pacemark/domain/decimal';
import { unknown } from '@pacemark/domain/refusal';
import { searchable } from '@pacemark/domain/search';
import { sql, type SqlBool } from 'kysely';
import { announceToAll, requirePermission, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { mapPage, pageFrom } from '../core/paging.ts';
import { contains } from '../db/expressions.ts';
import { flag, type Tables } from '../db/tables.ts';
import { categoryToStore, loadCategories, spellingAmong } from './categories.ts';

type IndicatorRow = Tables['libraryIndicators'];

export const libraryOf = ({ db, org }: Context) =>
  db.selectFrom('libraryIndicators').selectAll().where('orgId', '=', org.id);

export function toIndicator(row: IndicatorRow): LibraryIndicator {
  const { id, orgId, name, unit, category, description } = row;
  const defaultTarget = amountScale.fromScaled(row.defaultTarget);
  return { id, orgId, name, unit, category, defaultTarget, description, archived: !!row.archived };
}

export async function listIndicators(ctx: Context, query: InputOf<'GET /library'>['query']) {
  const { q, category, cursor, limit } = query;
  let indicators = libraryOf(ctx).where('archived', '=', flag(query.archived === 'true'));
  if (q) indicators = indicators.where(contains('searchText', q));
  if (category) {
    const spelling = spellingAmong(await loadCategories(ctx), category) ?? category;
    indicators = indicators.where('category', '=', spelling);
  }
  if (cursor) {
    const last = libraryOf(ctx).clearSelect().select(['searchName', 'id']).where('id', '=', cursor);
    indicators = indicators.where(sql<SqlBool>`("searchName", id) > ${last}`);
  }
  const rows = await indicators
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return mapPage(pageFrom(rows, limit), toIndicator);
}

export async function loadIndicator(ctx: Context, id: string): Promise<LibraryIndicator> {
  const row = await libraryOf(ctx).where('id', '=', id).executeTakeFirst();
  if (!row) throw unknown('library indicator');
  return toIndicator(row);
}

async function saveIndicator(ctx: Context, id: string, input: LibraryInput) {
  requirePermission(ctx, 'library.edit', 'change the indicator library');
  const { name, unit = '', description = '' } = input;
  const category = await categoryToStore(ctx, id, input.category ?? '');
  const row: IndicatorRow = {
    id,
    orgId: ctx.org.id,
    name,
    // The list is sorted by it, so É goes with E.
    searchName: searchable(name).normalize('NFD').replace(/\p{M}/gu, ''),
    searchText: searchable([name, category, description].join('\n')),
    unit,
    category,
    defaultTarget: amountScale.toScaled(input.defaultTarget),
    description,
    archived: flag(input.archived ?? false),
  };
  await ctx.db
    .insertInto('libraryIndicators')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  announceToAll(ctx, [id]);
  return toIndicator(row);
}

export const addIndicator = (ctx: Context, input: LibraryInput) =>
  saveIndicator(ctx, newId(), input);

export const editIndicator = async (ctx: Context, id: string, change: Partial<LibraryInput>) =>
  saveIndicator(ctx, id, { ...(await loadIndicator(ctx, id)), ...change });
