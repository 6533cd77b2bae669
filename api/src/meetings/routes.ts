import type { Handlers } from '../http/handlers.ts';

export const meetingHandlers = {} satisfies Handlers;
