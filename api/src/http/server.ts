import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { limits } from '@pacemark/domain/limits';
import { unknown } from '@pacemark/domain/refusal';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Services } from '../core/services.ts';
import { allHandlers } from './all-handlers.ts';
import { registerLiveUpdates } from './live.ts';
import { handleError, sendProblem } from './problems.ts';
import { registerRoutes } from './router.ts';
import { installSwitches } from './stand-in.ts';
import { asksForScreen, registerWebApp } from './web-app.ts';

export interface HttpOptions {
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string;
}

export async function buildServer(
  services: Services,
  { webRoot }: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    logger: { level: 'warn', stream: process.stderr },
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler and the tests, not on each request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(handleError);

  // The token is never a cookie, so another site gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 86_400,
  });
  await app.register(helmet, {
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
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(multipart, { limits: { fileSize: limits.attachmentBytes, files: 1 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pacemark', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await registerLiveUpdates(app, services);
  const setSwitches = installSwitches(app, services, () => {
    for (const socket of app.websocketServer.clients) socket.terminate();
  });
  registerRoutes(app, services, { ...allHandlers, 'PUT /stand-in': setSwitches });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  if (webRoot) await registerWebApp(app, webRoot);
  app.setNotFoundHandler((request, reply) =>
    webRoot && asksForScreen(request)
      ? reply.sendFile('index.html')
      : sendProblem(reply, unknown('route')),
  );
  return app;
}
