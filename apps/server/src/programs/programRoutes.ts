import { programListSchema, programSchema } from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import type { Server } from '../http/server';
import { findLatestProgram, listPrograms } from './programQueries';

export function registerProgramRoutes(server: Server, { database }: Dependencies): void {
  const config = { access: memberAccess };

  server.get(
    '/program',
    { config, schema: { summary: 'Get the newest program version', response: { 200: programSchema } } },
    async (request) => {
      const program = await findLatestProgram(database, getSignedInMember(request).memberId);
      if (!program) throw new ApiError(404, 'programNotFound');
      return program;
    },
  );

  server.get(
    '/program/versions',
    { config, schema: { summary: 'List every program version, oldest first', response: { 200: programListSchema } } },
    async (request) => ({ items: await listPrograms(database, getSignedInMember(request).memberId) }),
  );
}
