import cors from '@fastify/cors';
import type { Server } from '../../apps/server/src/http/server';

/** Lets the browser preview, which has its own port, call the API. Neither a phone nor the console needs CORS. */
export function allowCrossOrigin(server: Server): void {
  server.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 3600 });
}
