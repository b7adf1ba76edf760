import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import pino from 'pino';
import type { ServerConfig } from '../dependencies';
import { describeError } from './describeError';

const BUFFER_BYTES = 8192;
const FLUSH_INTERVAL_MS = 200;

// A request is logged by its route pattern. Its URL can hold a member's id, name or email address.

export function createLoggerOptions({ logLevel, logStream }: ServerConfig): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    // pino also flushes the buffer when the process exits.
    stream: logStream ?? pino.destination({ sync: false, minLength: BUFFER_BYTES, periodicFlush: FLUSH_INTERVAL_MS }),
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
