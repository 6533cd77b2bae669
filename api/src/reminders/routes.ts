import type { Handlers } from '../http/handlers.ts';

export const reminderHandlers = {} satisfies Handlers;
