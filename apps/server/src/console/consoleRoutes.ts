import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { type } from 'arktype';
import type { Dependencies } from '../dependencies';
import { publicAccess } from '../http/accessRules';
import { addPageSecurityHeaders } from '../http/securityHeaders';
import type { Server } from '../http/server';

/** Serves the built console under /console/. */
export async function registerConsoleRoutes(server: Server, { config }: Dependencies): Promise<void> {
  addPageSecurityHeaders(server, config);
  // The directory does not exist in development, where Vite serves the console.
  await server.register(fastifyStatic, { root: config.consoleDirectory, serve: false, suppressWarning: true });

  for (const url of ['/', '/console']) {
    server.get(url, { config: { access: publicAccess }, schema: { hide: true } }, (_request, reply) =>
      reply.redirect('/console/'),
    );
  }

  server.get(
    '/console/*',
    { config: { access: publicAccess }, schema: { hide: true, params: type({ '*': 'string' }) } },
    (request, reply) => {
      const path = request.params['*'];
      // Vite puts a content hash in the name of each file under assets/.
      if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      const isClientRoute = extname(path) === '';
      return reply.sendFile(isClientRoute ? 'index.html' : path);
    },
  );
}
