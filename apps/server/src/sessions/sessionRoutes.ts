import { pageQuerySchema, sessionPageSchema, sessionUploadSchema, uploadReceiptSchema } from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import { sessions } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { readHistoryPage } from '../history/revisions';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { insertSession } from './insertSession';
import { applySessionDefaults } from './sessionDefaults';
import { listSessions } from './sessionQueries';

export function registerSessionRoutes(server: Server, { database, clock }: Dependencies): void {
  const config = { access: memberAccess };

  server.post(
    '/sessions',
    {
      config,
      schema: { summary: 'Upload a session', body: sessionUploadSchema, response: { 201: uploadReceiptSchema } },
    },
    async (request, reply) => {
      const member = getSignedInMember(request);
      const now = clock.now();
      const session = await applySessionDefaults(database, member, request.body, now);
      const isInserted = await insertSession(database, member.memberId, session, now);
      if (!isInserted) throw new ApiError(409, 'alreadyExists');
      return reply.code(201).send({ id: session.id });
    },
  );

  server.get(
    '/sessions',
    {
      config,
      schema: {
        summary: 'List sessions in upload order',
        querystring: pageQuerySchema,
        response: { 200: sessionPageSchema },
      },
    },
    (request) => {
      const { memberId } = getSignedInMember(request);
      return readHistoryPage(database, { ...request.query, table: sessions, memberId }, listSessions);
    },
  );
}
