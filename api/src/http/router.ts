import { problem } from '@pacemark/domain/contract/fields';
import { routes, type RouteKey } from '@pacemark/domain/contract/index';
import type { Route } from '@pacemark/domain/contract/route';
import { notAllowed, notSignedIn } from '@pacemark/domain/refusal';
import { create as attachmentHeader } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { findSession, type Session } from '../auth/sessions.ts';
import { readAsMember, writeAsMember } from '../core/run.ts';
import type { Services } from '../core/services.ts';
import { transact } from '../core/transaction.ts';
import { Download, type Handlers, type StreamingHandler } from './handlers.ts';
import { onceForKey } from './idempotency.ts';
import { planScopeOf } from './plan-scope.ts';
import type { RateLimits } from './rate-limits.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

/** `Handlers` has already matched each handler to its route's context and input. */
type AnyHandler = (ctx: unknown, input: FastifyRequest) => unknown;
type Runner = (request: FastifyRequest) => Promise<unknown>;

function memberOf({ userId, organisation }: Session) {
  if (!organisation) throw notAllowed('Create or join an organisation first.');
  return { userId, ...organisation };
}

/** Runs before the body is read, so that a stranger's input is never parsed. */
function authenticator(services: Services, route: Route) {
  return async (request: FastifyRequest) => {
    if (route.access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    request.session = await findSession(services, token);
    if (route.access !== 'account') memberOf(request.session);
  };
}

function publicRunner(services: Services, handler: AnyHandler): Runner {
  return async (request) => await handler({ services, clientAddress: request.ip }, request);
}

function accountRunner(services: Services, handler: AnyHandler): Runner {
  return async (request) => {
    const { userId, tokenHash } = request.session;
    const { store, clock } = services;
    if (request.method === 'GET') {
      const ctx = { services, db: store.db, now: clock.now(), changes: [], userId, tokenHash };
      return await handler(ctx, request);
    }
    return transact(services, async (base) => {
      await store.lock(base.db, 'accounts');
      const ctx = { ...base, userId, tokenHash };
      return onceForKey(ctx, request, { userId }, () => handler(ctx, request));
    });
  };
}

function memberRunner(services: Services, handler: AnyHandler): Runner {
  return async (request) => {
    const member = memberOf(request.session);
    if (request.method === 'GET') return handler(await readAsMember(services, member), request);
    const planId = await planScopeOf(services.store.db, request);
    return writeAsMember(services, { ...member, planId }, (ctx) =>
      onceForKey(ctx, request, member, () => handler(ctx, request)),
    );
  };
}

function streamingRunner(services: Services, handler: StreamingHandler<RouteKey>): Runner {
  return async (request) => {
    const member = memberOf(request.session);
    const received = await handler.receive(await readAsMember(services, member), request);
    const identity = { userId: member.userId, content: received.fingerprint };
    let written = false;
    try {
      let isFirst = false;
      const answer = await writeAsMember(services, member, (ctx) =>
        onceForKey(ctx, request, identity, () => {
          isFirst = true;
          return received.write(ctx);
        }),
      );
      written = isFirst;
      return answer;
    } finally {
      await received.finish(written);
    }
  };
}

const runners = { public: publicRunner, account: accountRunner, member: memberRunner };

function send(reply: FastifyReply, answer: unknown): unknown {
  if (!(answer instanceof Download)) return answer;
  reply.type(answer.contentType);
  reply.header('content-disposition', attachmentHeader(answer.fileName));
  reply.header('content-security-policy', "default-src 'none'; sandbox");
  return reply.send(answer.content);
}

export function registerRoutes(
  app: FastifyInstance,
  services: Services,
  handlers: Required<Handlers>,
  rateLimitsOf: RateLimits,
): void {
  app.decorateRequest('session');
  for (const [key, route] of Object.entries(routes) as [RouteKey, Route][]) {
    const [method = '', url = ''] = key.split(' ');
    const handler = handlers[key];
    const run =
      typeof handler === 'function'
        ? runners[route.access ?? 'member'](services, handler as unknown as AnyHandler)
        : streamingRunner(services, handler);
    app.route({
      method,
      url,
      exposeHeadRoute: route.access === 'public',
      schema: {
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ bearer: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { 200: route.response, default: problem },
      },
      onRequest: [authenticator(services, route), ...rateLimitsOf(key)],
      preValidation(request, reply, done) {
        reply.header('cache-control', 'no-store');
        if (route.body) request.body ??= {};
        done();
      },
      handler: async (request, reply) => send(reply, await run(request)),
    });
  }
}
