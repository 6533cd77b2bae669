import websocket from '@fastify/websocket';
import { LIVE_SIGNED_OUT } from '@pacemark/domain/contract/live';
import { limits } from '@pacemark/domain/limits';
import { Refusal } from '@pacemark/domain/refusal';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { findSession } from '../auth/sessions.ts';
import type { Services } from '../core/services.ts';
import { LiveHub, type Listener } from './live-hub.ts';
import { logFailure } from './problems.ts';
import type { RateLimits } from './rate-limits.ts';

const GREETING_WITHIN_MS = 10_000;
/** Keeps proxies from closing a quiet socket, and finds the ones whose phone has gone. */
const PING_EVERY_MS = 25_000;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({ token: z.string() });
const watchList = z.object({ watching: z.array(z.string()).max(limits.watchedPerSocket) });

function parsed<Message>(schema: z.ZodType<Message>, message: Buffer): Message | undefined {
  try {
    return schema.parse(JSON.parse(message.toString()));
  } catch {
    return undefined;
  }
}

function keepAlive(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_EVERY_MS);
  socket.once('close', () => clearInterval(timer));
}

export async function registerLiveUpdates(
  app: FastifyInstance,
  services: Services,
  rateLimitsOf: RateLimits,
) {
  const hub = new LiveHub(services, (error) => logFailure(app.log, error));
  app.addHook('onClose', () => hub.stop());

  async function admit(socket: WebSocket, message: Buffer): Promise<void> {
    const token = parsed(greeting, message)?.token;
    if (token === undefined) return socket.close(POLICY_VIOLATION);
    const { userId, tokenHash } = await findSession(services, token);
    if (socket.readyState !== socket.OPEN) return;
    if (hub.socketsOf(userId) >= limits.socketsPerPerson) return socket.close(TRY_AGAIN_LATER);
    const listener: Listener = { socket, userId, tokenHash, watching: [] };
    // Anything else that a client sends, such as a heartbeat of its own, is ignored.
    socket.on('message', (later: Buffer) => {
      listener.watching = parsed(watchList, later)?.watching ?? listener.watching;
    });
    hub.add(listener);
    keepAlive(socket);
  }

  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A socket's errors are its client's doing, and `ws` has already begun to close it.
    errorHandler: (_error, socket) => socket.close(),
  });
  const route = { schema: { hide: true }, onRequest: rateLimitsOf('GET /live') };
  app.get('/live', { ...route, websocket: true }, (socket) => {
    if (app.websocketServer.clients.size > limits.socketsPerServer)
      return socket.close(TRY_AGAIN_LATER);
    const deadline = setTimeout(() => socket.close(POLICY_VIOLATION), GREETING_WITHIN_MS);
    socket.once('close', () => clearTimeout(deadline));
    // The token comes as a message, since a URL would put it in logs.
    socket.once('message', (message: Buffer) => {
      clearTimeout(deadline);
      admit(socket, message).catch((error: unknown) =>
        socket.close(error instanceof Refusal ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER),
      );
    });
  });
}
