import { pendingHandoverOf } from '../handovers/handover-store.ts';
import type { Handlers } from '../http/handlers.ts';
import { createDepartment, deleteDepartment, updateDepartment } from './departments.ts';
import { describeMatrix, updateMatrix, updateUser } from './people.ts';
import { describeUser, listDepartments, listUsers, toDepartment, toUser } from './team-views.ts';

export const teamHandlers = {
  'GET /departments': (ctx, { query }) => listDepartments(ctx, query),
  'POST /departments': async (ctx, { body }) => {
    const id = await createDepartment(ctx, body);
    return toDepartment(ctx, ctx.org.team(id));
  },
  'GET /departments/:id': async (ctx, { params }) => ({
    ...toDepartment(ctx, ctx.org.team(params.id)),
    pendingHandover: await pendingHandoverOf(ctx, params.id),
  }),
  'PATCH /departments/:id': async (ctx, { params, body }) => {
    await updateDepartment(ctx, params.id, body);
    return toDepartment(ctx, ctx.org.team(params.id));
  },
  'DELETE /departments/:id': async (ctx, { params }) => {
    await deleteDepartment(ctx, params.id);
    return {};
  },
  'GET /users': (ctx, { query }) => listUsers(ctx, query),
  'GET /users/:id': (ctx, { params }) => describeUser(ctx, params.id),
  'PATCH /users/:id': async (ctx, { params, body }) => {
    await updateUser(ctx, params.id, body);
    return toUser(ctx, ctx.org.person(params.id));
  },
  'GET /roles': describeMatrix,
  'PUT /roles': async (ctx, { body }) => {
    await updateMatrix(ctx, body);
    return describeMatrix(ctx);
  },
} satisfies Handlers;
