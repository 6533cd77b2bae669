import type * as z from 'zod';
import { accountRoutes } from './account.ts';
import { attachmentRoutes } from './attachments.ts';
import { commentRoutes } from './comments.ts';
import { feedRoutes } from './feed.ts';
import { handoverRoutes } from './handovers.ts';
import { insightRoutes } from './insights.ts';
import { libraryRoutes } from './library.ts';
import { meetingRoutes } from './meetings.ts';
import { planRoutes } from './plans.ts';
import { reminderRoutes } from './reminders.ts';
import { reportRoutes } from './reports.ts';
import { scoreRoutes } from './scores.ts';
import { serverRoutes } from './server.ts';
import { teamRoutes } from './teams.ts';
import { todoRoutes } from './todos.ts';

/** The whole API. It validates the server's input, types both sides, and becomes OpenAPI. */
export const routes = {
  ...serverRoutes,
  ...accountRoutes,
  ...teamRoutes,
  ...planRoutes,
  ...reportRoutes,
  ...scoreRoutes,
  ...handoverRoutes,
  ...todoRoutes,
  ...feedRoutes,
  ...commentRoutes,
  ...attachmentRoutes,
  ...libraryRoutes,
  ...meetingRoutes,
  ...reminderRoutes,
  ...insightRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type PartsOf<Key extends RouteKey> = keyof Routes[Key] & ('params' | 'query' | 'body');

/** A request as a client writes it. */
export type RequestOf<Key extends RouteKey> = {
  [Part in PartsOf<Key>]: z.input<Routes[Key][Part]>;
};

/** A request after validation, with its defaults filled in. */
export type InputOf<Key extends RouteKey> = {
  [Part in PartsOf<Key>]: z.output<Routes[Key][Part]>;
};

export type ResponseOf<Key extends RouteKey> = z.output<Routes[Key]['response']>;
