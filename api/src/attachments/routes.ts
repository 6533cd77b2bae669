import type { Handlers } from '../http/handlers.ts';

export const attachmentHandlers = {} satisfies Handlers;
