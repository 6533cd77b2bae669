import type { Handlers } from '../http/handlers.ts';

export const insightHandlers = {} satisfies Handlers;
