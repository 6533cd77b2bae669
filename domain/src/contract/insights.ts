import type { RouteTable } from './route.ts';

export const insightRoutes = {} satisfies RouteTable;
