import { syncPageSchema, syncQuerySchema } from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import type { Dependencies } from '../dependencies';
import type { Server } from '../http/server';
import { readSyncPage } from './syncPage';

export function registerSyncRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/sync',
    {
      config: { access: memberAccess },
      schema: {
        summary: 'Download everything that changed since the last sync',
        querystring: syncQuerySchema,
        response: { 200: syncPageSchema },
      },
    },
    (request) => readSyncPage(database, getSignedInMember(request), request.query),
  );
}
