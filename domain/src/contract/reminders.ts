import type { RouteTable } from './route.ts';

export const reminderRoutes = {} satisfies RouteTable;
