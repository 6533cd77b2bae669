import type { InputOf } from '@pacemark/domain/contract/index';
import {
  type LibraryIndicator,
  type PlanTemplate,
  type TemplateInput,
} from '@pacemark/domain/contract/library';
import { limits } from '@pacemark/domain/limits';
import { invalid, unknown } from '@pacemark/domain/refusal';
import { searchable } from '@pacemark/domain/search';
import { announceToAll, requirePermission, type Context } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { mapPage, pageThrough } from '../core/paging.ts';
import { inBatches } from '../db/batches.ts';
import { fromJson, toJson, type Tables } from '../db/tables.ts';
import { libraryOf, toIndicator } from './indicators.ts';

type TemplateRow = Tables['planTemplates'];

const templatesOf = ({ db, org }: Context) =>
  db.selectFrom('planTemplates').selectAll().where('orgId', '=', org.id);

const requireMaintainer = (ctx: Context) =>
  requirePermission(ctx, 'template.edit', 'change plan templates');

async function loadIndicatorsOf(ctx: Context, templates: TemplateRow[]) {
  const ids = new Set(templates.flatMap((template) => fromJson(template.indicatorIds)));
  const byId = new Map<string, LibraryIndicator>();
  await inBatches([...ids], async (batch) => {
    const rows = await libraryOf(ctx).where('id', 'in', batch).execute();
    for (const row of rows) byId.set(row.id, toIndicator(row));
  });
  return byId;
}

function toTemplate(row: TemplateRow, library: Map<string, LibraryIndicator>): PlanTemplate {
  const indicatorIds = fromJson(row.indicatorIds);
  const indicators = indicatorIds.map((id) => {
    const indicator = library.get(id);
    if (!indicator) throw unknown('library indicator');
    return indicator;
  });
  return { ...row, indicatorIds, indicators };
}

/** Templates are limited in number, so their names are searched and sorted here. */
export async function listTemplates(ctx: Context, query: InputOf<'GET /templates'>['query']) {
  const rows = await templatesOf(ctx).orderBy('id').execute();
  const byName = rows.toSorted((a, b) => a.name.localeCompare(b.name));
  const wanted = searchable(query.q ?? '');
  const page = pageThrough(byName, query, ({ name }) => searchable(name).includes(wanted));
  const library = await loadIndicatorsOf(ctx, page.items);
  return mapPage(page, (row) => toTemplate(row, library));
}

export async function loadTemplate(ctx: Context, id: string): Promise<PlanTemplate> {
  const row = await templatesOf(ctx).where('id', '=', id).executeTakeFirst();
  if (!row) throw unknown('template');
  return toTemplate(row, await loadIndicatorsOf(ctx, [row]));
}

/** A template may keep an indicator that has been archived, but not gain one. */
async function saveTemplate(ctx: Context, input: TemplateInput, earlier?: PlanTemplate) {
  requireMaintainer(ctx);
  const row: TemplateRow = {
    id: earlier?.id ?? newId(),
    orgId: ctx.org.id,
    name: input.name,
    indicatorIds: toJson(input.indicatorIds),
    createdBy: earlier?.createdBy ?? ctx.viewer.id,
  };
  const template = toTemplate(row, await loadIndicatorsOf(ctx, [row]));
  const gained = template.indicators.filter(({ id }) => !earlier?.indicatorIds.includes(id));
  const archived = gained.find((indicator) => indicator.archived);
  if (archived) throw invalid('indicatorIds', `“${archived.name}” has been archived.`);
  await ctx.db
    .insertInto('planTemplates')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  announceToAll(ctx, [row.id]);
  return template;
}

export async function addTemplate(ctx: Context, input: TemplateInput) {
  const template = await saveTemplate(ctx, input);
  const all = await templatesOf(ctx).clearSelect().select('id').execute();
  if (all.length > limits.templates) {
    throw invalid('name', `An organisation has at most ${limits.templates} templates.`);
  }
  return template;
}

export async function editTemplate(ctx: Context, id: string, change: Partial<TemplateInput>) {
  const template = await loadTemplate(ctx, id);
  return saveTemplate(ctx, { ...template, ...change }, template);
}

export async function deleteTemplate(ctx: Context, id: string): Promise<void> {
  await loadTemplate(ctx, id);
  requireMaintainer(ctx);
  await ctx.db.deleteFrom('planTemplates').where('id', '=', id).execute();
  announceToAll(ctx, [id]);
}
