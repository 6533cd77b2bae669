import type { RouteTable } from './route.ts';

export const libraryRoutes = {} satisfies RouteTable;
