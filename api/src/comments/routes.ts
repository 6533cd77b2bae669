import type { Handlers } from '../http/handlers.ts';

export const commentHandlers = {} satisfies Handlers;
