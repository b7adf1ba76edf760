import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { ServerConfig } from '../dependencies';
import { describeError } from './describeError';

// A request is logged by its route pattern. Its URL can hold a member's id, name or email address.

export function createLoggerOptions({ logLevel, logStream }: ServerConfig): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      err: describeError,
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}

export function addRequestLogging(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, durationMs: Math.round(reply.elapsedTime) }, 'Request completed');
    done();
  });
}
