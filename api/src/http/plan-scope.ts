import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/store.ts';

/** The one plan that a write is confined to, if it is; see `writeAsMember`. */
export async function planScopeOf(db: Db, request: FastifyRequest): Promise<string | undefined> {
  const [, collection] = request.routeOptions.url?.split('/') ?? [];
  const { id } = request.params as { id?: string };
  if (id === undefined) return undefined;
  if (collection === 'plans') return id;
  if (collection !== 'todos' && collection !== 'reports') return undefined;
  const row = await db
    .selectFrom(collection)
    .select('planId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.planId ?? undefined;
}
