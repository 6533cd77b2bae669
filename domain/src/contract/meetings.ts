import type { RouteTable } from './route.ts';

export const meetingRoutes = {} satisfies RouteTable;
