import type { FastifyInstance } from 'fastify';

/** Under the 10 seconds after which container runtimes kill a process. */
const GRACE_MS = 8000;
const SWEEP_EVERY_MS = 50;

/** On `close`, requests in hand get a while to finish, and nothing can hold the server longer. */
export function drainOnClose(app: FastifyInstance): void {
  const timers: NodeJS.Timeout[] = [];
  app.addHook('preClose', (done) => {
    timers.push(
      // Node would keep a connection alive after its last answer.
      setInterval(() => app.server.closeIdleConnections(), SWEEP_EVERY_MS),
      setTimeout(() => {
        app.server.closeAllConnections();
        for (const socket of app.websocketServer.clients) socket.terminate();
      }, GRACE_MS),
    );
    done();
  });
  app.addHook('onClose', () => timers.forEach(clearTimeout));
}
