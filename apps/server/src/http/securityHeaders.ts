import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerConfig } from '../dependencies';

const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Adds the headers that apply to JSON to every response. */
export function addSecurityHeaders(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
}

/** For a scope that serves HTML: adds helmet's further headers, and a policy that lets a page load its own assets. */
export function addPageSecurityHeaders(server: FastifyInstance, { publicUrl }: ServerConfig): void {
  const upgradeInsecureRequests = publicUrl.startsWith('https:') ? [] : null;
  const setHelmetHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } });
  server.addHook('onRequest', (request, reply, done) => {
    // A header on `reply` would override the one that helmet sets on `reply.raw`.
    reply.removeHeader('content-security-policy');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
