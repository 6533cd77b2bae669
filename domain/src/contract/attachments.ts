import type { RouteTable } from './route.ts';

export const attachmentRoutes = {} satisfies RouteTable;
