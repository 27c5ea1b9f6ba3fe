import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

export async function serveWebApp(fastify: FastifyInstance, folder: string): Promise<void> {
  await fastify.register(serveStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}
