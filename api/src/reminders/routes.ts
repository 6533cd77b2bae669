import type { Handlers } from '../http/handlers.ts';
import { describeReminders } from './reminders.ts';

export const reminderHandlers = { 'GET /reminders': describeReminders } satisfies Handlers;
