import type { Handlers } from '../http/handlers.ts';

export const libraryHandlers = {} satisfies Handlers;
