import type { Handlers } from '../http/handlers.ts';
import { approveTodo, listTodos, rejectTodo } from './todos.ts';

export const todoHandlers = {
  'GET /todos': (ctx, { query }) => listTodos(ctx, query),
  'POST /todos/:id/approve': (ctx, { params, body }) => approveTodo(ctx, params.id, body),
  'POST /todos/:id/reject': (ctx, { params, body }) => rejectTodo(ctx, params.id, body.reason),
} satisfies Handlers;
