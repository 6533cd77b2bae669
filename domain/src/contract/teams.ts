import * as z from 'zod';
import { limits } from '../limits.ts';
import { PERMISSIONS, ROLES } from '../permissions.ts';
import { actor, byId, id, noFields, pageOf, pageQuery, requiredText, search } from './fields.ts';
import { handover } from './handovers.ts';
import type { RouteTable } from './route.ts';

const kind = z.enum(['department', 'group'], 'Choose department or group.');

export const department = z.object({
  id,
  orgId: id,
  name: z.string(),
  parentId: id.nullable(),
  kind,
  leaderId: id,
  /** The active people in this very team. */
  memberIds: z.array(id),
  leader: actor,
  /** The teams above, the root first. */
  path: z.array(z.object({ id, name: z.string() })),
  /** Active people here and in the teams below. */
  peopleCount: z.number(),
  subTeamCount: z.number(),
  actions: z.array(z.enum(['edit', 'invite', 'handOver', 'seeInsights'])),
});
export type Department = z.infer<typeof department>;

export const user = z.object({
  ...actor.shape,
  orgId: id,
  departmentId: id,
  departmentName: z.string(),
  roles: z.array(z.enum(ROLES)),
  active: z.boolean(),
});
export type User = z.infer<typeof user>;

export const newDepartment = z.object({
  name: requiredText(limits.name, 'Enter the team’s name.'),
  kind,
  parentId: id.nullish(),
  leaderId: id.nullish(),
});

const roleMatrix = z.object({
  items: z
    .array(z.object({ role: z.enum(ROLES), perms: z.array(z.enum(PERMISSIONS)).max(20) }))
    .max(ROLES.length),
});

export const teamRoutes = {
  'GET /departments': {
    summary: 'Departments and groups, each before its sub-teams',
    query: pageQuery.extend({
      q: search,
      parentId: id.optional(),
      /** `manage` keeps the teams that I may admit people to. */
      reach: z.literal('manage').optional(),
    }),
    response: pageOf(department),
  },
  'POST /departments': { summary: 'Add a team', body: newDepartment, response: department },
  'GET /departments/:id': {
    summary: 'One team',
    params: byId,
    response: department.extend({ pendingHandover: handover.nullable() }),
  },
  'PATCH /departments/:id': {
    summary: 'Rename or move a team, or change its leader',
    params: byId,
    body: newDepartment.partial(),
    response: department,
  },
  'DELETE /departments/:id': { summary: 'Delete an empty team', params: byId, response: noFields },
  'GET /users': {
    summary: 'The organisation’s people, by name',
    query: pageQuery.extend({
      q: search,
      departmentId: id.optional(),
      status: z.enum(['active', 'deactivated', 'any']).default('active'),
      /** `plan` keeps the people whom I may make a plan for. */
      reach: z.literal('plan').optional(),
      /** Keeps the people who can see this plan. */
      seesPlanId: id.optional(),
    }),
    response: pageOf(user),
  },
  'GET /users/:id': {
    summary: 'One person',
    params: byId,
    response: user.extend({
      /** The leaders of their team and those above it, the nearest first. */
      leadersAbove: z.array(actor),
    }),
  },
  'PATCH /users/:id': {
    summary: 'Assign roles, move, deactivate or reactivate a person',
    params: byId,
    body: z
      .object({ roles: z.array(z.enum(ROLES)).max(20), departmentId: id, active: z.boolean() })
      .partial(),
    response: user,
  },
  'GET /roles': { summary: 'The role × permission matrix', response: roleMatrix },
  'PUT /roles': {
    summary: 'Set the permissions of the roles given',
    body: roleMatrix,
    response: roleMatrix,
  },
} satisfies RouteTable;
