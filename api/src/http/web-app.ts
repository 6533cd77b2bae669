import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const WEB_PREFIX = '/app/';

/** Serves the app's web build under `/app/`. */
export async function registerWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix: WEB_PREFIX,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isNamedByContent = /[.-][0-9a-f]{32}\./.test(path);
      reply.header('cache-control', isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/', '/app']) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect(WEB_PREFIX));
  }
}

/** Every screen has a URL, and the one page draws them all. Files have an extension. */
export const asksForScreen = ({ method, url }: FastifyRequest) =>
  method === 'GET' && url.startsWith(WEB_PREFIX) && !/^[^?]*\.\w+(\?|$)/.test(url);
