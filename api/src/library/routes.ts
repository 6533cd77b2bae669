import type { Handlers } from '../http/handlers.ts';
import { loadCategories } from './categories.ts';
import { addIndicator, editIndicator, listIndicators, loadIndicator } from './indicators.ts';
import {
  addTemplate,
  deleteTemplate,
  editTemplate,
  listTemplates,
  loadTemplate,
} from './templates.ts';

export const libraryHandlers = {
  'GET /library': (ctx, { query }) => listIndicators(ctx, query),
  'GET /library/categories': async (ctx, { query }) => ({
    items: await loadCategories(ctx, { archived: query.archived === 'true' }),
    nextCursor: null,
  }),
  'POST /library': (ctx, { body }) => addIndicator(ctx, body),
  'GET /library/:id': (ctx, { params }) => loadIndicator(ctx, params.id),
  'PATCH /library/:id': (ctx, { params, body }) => editIndicator(ctx, params.id, body),
  'GET /templates': (ctx, { query }) => listTemplates(ctx, query),
  'POST /templates': (ctx, { body }) => addTemplate(ctx, body),
  'GET /templates/:id': (ctx, { params }) => loadTemplate(ctx, params.id),
  'PATCH /templates/:id': (ctx, { params, body }) => editTemplate(ctx, params.id, body),
  'DELETE /templates/:id': async (ctx, { params }) => {
    await deleteTemplate(ctx, params.id);
    return {};
  },
} satisfies Handlers;
