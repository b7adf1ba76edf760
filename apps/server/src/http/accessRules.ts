import type { FastifyInstance, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import type { Dependencies } from '../dependencies';

/** Who may call a route. Every route declares one as `config.access`. */
export interface AccessRule {
  name: string;
  /** The credential that the OpenAPI document lists for the route. */
  securityScheme?: 'memberToken' | 'staffCookie';
  /** Throws an `ApiError` to refuse the request. It runs before the body is read. */
  authorize?: (request: FastifyRequest, dependencies: Dependencies) => Promise<void>;
}

export interface RouteTableEntry {
  method: HTTPMethods;
  url: string;
  access: AccessRule;
  schema: FastifySchema;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyInstance {
    /** Complete once the server is ready. It omits the HEAD route that Fastify adds for each GET route. */
    routeTable: RouteTableEntry[];
  }
}

export const publicAccess: AccessRule = { name: 'public' };

/** Applies the access rule of each route that is later added to `server`, and refuses a route that has none. */
export function enforceAccessRules(server: FastifyInstance, dependencies: Dependencies): void {
  server.addHook('onRoute', (route) => {
    const methods = [route.method].flat();
    const access = route.config?.access;
    if (!access) throw new Error(`Route ${methods.join(', ')} ${route.url} does not declare config.access`);

    const { authorize } = access;
    if (authorize) {
      route.onRequest = [(request) => authorize(request, dependencies), ...[route.onRequest ?? []].flat()];
    }
    for (const method of methods) {
      if (method !== 'HEAD') server.routeTable.push({ method, url: route.url, access, schema: route.schema ?? {} });
    }
  });
}
