import websocket from '@fastify/websocket';
import { LIVE_SIGNED_OUT } from '@pacemark/domain/contract/live';
import { Refusal } from '@pacemark/domain/refusal';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { findSession } from '../auth/sessions.ts';
import type { Services } from '../core/services.ts';
import { LiveHub } from './live-hub.ts';

const GREETING_WITHIN_MS = 10_000;
/** Keeps proxies from closing a quiet socket, and finds the ones whose phone has gone. */
const PING_EVERY_MS = 25_000;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({ token: z.string() });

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

export async function registerLiveUpdates(app: FastifyInstance, services: Services) {
  const hub = new LiveHub(services, (error) => app.log.error(error));
  const unsubscribe = services.changes.subscribe((changes) => hub.receive(changes));
  app.addHook('onClose', () => {
    unsubscribe();
    hub.stop();
  });

  async function admit(socket: WebSocket, message: Buffer): Promise<void> {
    const { token } = greeting.parse(JSON.parse(message.toString()));
    const { userId, tokenHash } = await findSession(services, token);
    if (socket.readyState !== socket.OPEN) return;
    hub.add({ socket, userId, tokenHash });
    keepAlive(socket);
  }

  await app.register(websocket, { options: { maxPayload: 1024 } });
  app.get('/live', { websocket: true, schema: { hide: true } }, (socket) => {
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
