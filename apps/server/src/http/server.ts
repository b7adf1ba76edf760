import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';

type InferOutput<Schema> = Schema extends { infer: infer Output } ? Output : unknown;

/** Types a route's request and response from its arktype schemas. */
export interface ArkTypeProvider extends FastifyTypeProvider {
  validator: InferOutput<this['schema']>;
  serializer: InferOutput<this['schema']>;
}

export type Server = FastifyInstance<HttpServer, IncomingMessage, ServerResponse, FastifyBaseLogger, ArkTypeProvider>;
