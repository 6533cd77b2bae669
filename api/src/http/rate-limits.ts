import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@pacemark/domain/calendar';
import type { RouteKey } from '@pacemark/domain/contract/index';
import { limits } from '@pacemark/domain/limits';
import { tooOften } from '@pacemark/domain/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../auth/sessions.ts';
import type { Services } from '../core/services.ts';

const CALLERS_REMEMBERED = 50_000;

type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
/** A route's hooks, to run once its caller is known. */
export type RateLimits = (route: RouteKey | 'GET /live') => Hook[];

/** A whole office shares one address, so whoever is signed in is counted on their own. */
const callerOf = (request: FastifyRequest) =>
  (request.session as Session | undefined)?.userId ?? request.ip;

export async function registerRateLimits(
  app: FastifyInstance,
  { settings }: Services,
): Promise<RateLimits> {
  if (settings.standIn) return () => [];
  await app.register(rateLimit, {
    global: false,
    keyGenerator: callerOf,
    cache: CALLERS_REMEMBERED,
  });

  function limit(max: number, timeWindow: number, message: string): Hook {
    const count = app.createRateLimit({ max, timeWindow });
    return async (request, reply) => {
      const counted = await count(request);
      if (counted.isAllowed || !counted.isExceeded) return;
      reply.header('retry-after', counted.ttlInSeconds);
      throw tooOften(message);
    };
  }
  const requests = limit(
    limits.requestsPerMinute,
    MINUTE_MS,
    'There have been too many requests. Try again in a minute.',
  );
  const joining = limit(
    limits.joinAttemptsPerTenMinutes,
    10 * MINUTE_MS,
    'Too many invite codes were tried. Try again in 10 minutes.',
  );

  return (route) => {
    // Every phone in the office asks this, to learn whether it is online.
    if (route === 'GET /health') return [];
    return route === 'POST /orgs/join' ? [joining] : [requests];
  };
}
