import * as z from 'zod';
import { limits } from '../limits.ts';
import {
  amount,
  byId,
  id,
  idList,
  noFields,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  search,
} from './fields.ts';
import type { RouteTable } from './route.ts';

export const libraryInput = z.object({
  name: requiredText(limits.name, 'Enter the indicator’s name.'),
  unit: optionalText(limits.unit).optional(),
  category: optionalText(limits.name).optional(),
  defaultTarget: amount,
  description: optionalText(limits.note).optional(),
  archived: z.boolean('Say true or false.').optional(),
});
export type LibraryInput = z.infer<typeof libraryInput>;

export const libraryIndicator = z.object({
  id,
  orgId: id,
  name: z.string(),
  unit: z.string(),
  /** Empty when it has none. */
  category: z.string(),
  defaultTarget: z.number(),
  description: z.string(),
  archived: z.boolean(),
});
export type LibraryIndicator = z.infer<typeof libraryIndicator>;

export const templateInput = z.object({
  name: requiredText(limits.name, 'Enter the template’s name.'),
  indicatorIds: idList(limits.indicatorsPerPlan).min(1, 'Add at least one indicator.'),
});
export type TemplateInput = z.infer<typeof templateInput>;

export const planTemplate = z.object({
  id,
  orgId: id,
  name: z.string(),
  indicatorIds: z.array(id),
  createdBy: id,
  /** In the order of `indicatorIds`, those archived since included. */
  indicators: z.array(libraryIndicator),
});
export type PlanTemplate = z.infer<typeof planTemplate>;

const shelf = z.object({
  /** `true` gives the archived indicators in place of those in use. */
  archived: z.enum(['true', 'false'], 'Say true or false.').default('false'),
});

export const libraryRoutes = {
  'GET /library': {
    summary: 'Library indicators by name; `q` is looked for in the name, category and description',
    query: pageQuery.extend({ ...shelf.shape, q: search, category: search }),
    response: pageOf(libraryIndicator),
  },
  'GET /library/categories': {
    summary: 'The categories that library indicators have',
    query: shelf,
    response: pageOf(z.string()),
  },
  'POST /library': {
    summary: 'Add an indicator to the library',
    body: libraryInput,
    response: libraryIndicator,
  },
  'GET /library/:id': {
    summary: 'One library indicator',
    params: byId,
    response: libraryIndicator,
  },
  'PATCH /library/:id': {
    summary: 'Edit, archive or restore a library indicator; plans keep their copies',
    params: byId,
    body: libraryInput.partial(),
    response: libraryIndicator,
  },
  'GET /templates': {
    summary: 'Plan templates, by name',
    query: pageQuery.extend({ q: search }),
    response: pageOf(planTemplate),
  },
  'POST /templates': {
    summary: 'Add a plan template',
    body: templateInput,
    response: planTemplate,
  },
  'GET /templates/:id': { summary: 'One plan template', params: byId, response: planTemplate },
  'PATCH /templates/:id': {
    summary: 'Edit a plan template',
    params: byId,
    body: templateInput.partial(),
    response: planTemplate,
  },
  'DELETE /templates/:id': { summary: 'Delete a plan template', params: byId, response: noFields },
} satisfies RouteTable;
