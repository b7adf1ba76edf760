import swagger from '@fastify/swagger';
import { MAX_BODY_BYTES } from '@fitness/api-contract';
import fastify, { LogController } from 'fastify';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/ApiError';
import { handleClientError, handleError } from './http/errorHandling';
import { openApiOptions } from './http/openApi';
import { addSecurityHeaders } from './http/securityHeaders';
import type { ArkTypeProvider, Server } from './http/server';
import { compileValidator } from './http/validation';
import { addRequestLogging, createLoggerOptions } from './logging/requestLogging';
import { registerRoutes } from './routes';

const REQUEST_TIMEOUT_MS = 60_000;

/** Returns a server that is not yet ready, so a caller can still register plugins on it. */
export function createServer(dependencies: Dependencies): Server {
  const { config } = dependencies;
  const server = fastify({
    logger: createLoggerOptions(config),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on an open connection is still served.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  }).withTypeProvider<ArkTypeProvider>();

  server.decorate('routeTable', []);
  // Many clients send a JSON content type with every request, for which Fastify would require a body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(() => (body) => JSON.stringify(body));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, 'notFound');
  });
  addRequestLogging(server);
  addSecurityHeaders(server);

  server.register(swagger, openApiOptions);
  server.register(registerRoutes, dependencies);
  return server;
}
