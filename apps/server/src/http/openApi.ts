import type { FastifyDynamicSwaggerOptions, SwaggerTransform } from '@fastify/swagger';
import { errorBodySchema } from '@fitness/api-contract';
import type { JsonSchema, Type } from 'arktype';

type RouteSchemas = Partial<Record<'body' | 'querystring' | 'params', Type>> & { response?: Record<string, Type> };

function convertToJsonSchema(schema: Type): JsonSchema {
  // @fastify/swagger documents the type "null" as a response without a body.
  if (schema.equals('undefined')) return { type: 'null' };
  // The fallback omits the rules that JSON Schema cannot express, such as the check that a date exists.
  return schema.toJsonSchema({ dialect: null, fallback: ({ base }) => base });
}

const transformRoute: SwaggerTransform = ({ schema = {}, url, route }) => {
  const { body, querystring, params, response } = schema as RouteSchemas;
  const responses = Object.entries<Type>({ ...response, default: errorBodySchema });
  const securityScheme = route.config?.access?.securityScheme;
  return {
    url,
    schema: {
      ...schema,
      body: body && convertToJsonSchema(body.in),
      querystring: querystring && convertToJsonSchema(querystring.in),
      params: params && convertToJsonSchema(params.in),
      response: Object.fromEntries(responses.map(([status, { out }]) => [status, convertToJsonSchema(out)])),
      security: securityScheme ? [{ [securityScheme]: [] }] : [],
    },
  };
};

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Firefighter Fitness Tracker API', version: '1' },
    components: {
      securitySchemes: {
        memberToken: { type: 'http', scheme: 'bearer' },
        staffCookie: { type: 'apiKey', in: 'cookie', name: 'staff_session' },
      },
    },
  },
  transform: transformRoute,
};
