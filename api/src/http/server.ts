import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MINUTE_MS } from '@pacemark/domain/calendar';
import { limits } from '@pacemark/domain/limits';
import { unknown } from '@pacemark/domain/refusal';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import manifest from '../../package.json' with { type: 'json' };
import type { Services } from '../core/services.ts';
import { allHandlers } from './all-handlers.ts';
import { drainOnClose } from './draining.ts';
import { registerLiveUpdates } from './live.ts';
import { handleError, sendProblem } from './problems.ts';
import { registerRateLimits } from './rate-limits.ts';
import { registerRoutes } from './router.ts';
import { installSwitches } from './stand-in.ts';
import { installValidation } from './validation.ts';
import { asksForScreen, registerWebApp } from './web-app.ts';

export interface HttpOptions {
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string;
  /** The addresses of reverse proxies, whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
}

/** Lets a 20 MB upload through at 100 kbit/s. */
const RECEIVE_WITHIN_MS = 30 * MINUTE_MS;
const SILENT_FOR_MS = 2 * MINUTE_MS;

export async function buildServer(
  services: Services,
  { webRoot, trustProxy }: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    requestTimeout: RECEIVE_WITHIN_MS,
    connectionTimeout: SILENT_FOR_MS,
    trustProxy,
    // A request that arrives on an open connection while the server stops is still served.
    return503OnClosing: false,
    logger: { level: 'warn', stream: process.stderr },
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  });
  installValidation(app);
  // Answers are checked against their schemas by the compiler and the tests, not on each request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(handleError);

  // The token is never a cookie, so another site gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 86_400,
  });
  // Made once; Fastify's plugin for it would parse these options anew on every request.
  const protect = helmet({
    // A server on a local network speaks plain HTTP; a proxy that adds TLS adds HSTS too.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // The server's address is a setting of the app.
        connectSrc: ['*', 'ws:', 'wss:', 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => protect(request.raw, reply.raw, () => done()));
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: limits.attachmentBytes, files: 1 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pacemark', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const rateLimitsOf = await registerRateLimits(app, services);
  await registerLiveUpdates(app, services, rateLimitsOf);
  drainOnClose(app);
  const setSwitches = installSwitches(app, services, () => {
    for (const socket of app.websocketServer.clients) socket.terminate();
  });
  registerRoutes(app, services, { ...allHandlers, 'PUT /stand-in': setSwitches }, rateLimitsOf);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  if (webRoot) await registerWebApp(app, webRoot);
  app.setNotFoundHandler((request, reply) =>
    webRoot && asksForScreen(request)
      ? reply.sendFile('index.html')
      : sendProblem(reply, unknown('route')),
  );
  return app;
}
