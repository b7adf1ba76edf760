import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';

/** Serves the exported preview. Every path that is not a file is a route of the app. */
export function createPreviewServer(): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: fileURLToPath(new URL('../../dev/preview/dist', import.meta.url)) });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  return server;
}
