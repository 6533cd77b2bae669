import type * as z from 'zod';

export interface Route {
  summary: string;
  /** Who may call it: anyone, anyone signed in, or (when left out) members of an organisation. */
  access?: 'public' | 'account';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

/** Routes keyed by method and path, such as `GET /plans/:id`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;
