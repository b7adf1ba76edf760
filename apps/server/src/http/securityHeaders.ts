import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerConfig } from '../dependencies';

/** Uses helmet directly, because @fastify/helmet rebuilds the middleware for every request. */
export function addSecurityHeaders(server: FastifyInstance, { publicUrl }: ServerConfig): void {
  const upgradeInsecureRequests = publicUrl.startsWith('https:') ? [] : null;
  const setHelmetHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } });
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
