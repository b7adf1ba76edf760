import { uuidSchema } from '@fitness/api-contract';
import {
  memberParamsSchema,
  screeningInputSchema,
  screeningSchema,
  screeningUpdateSchema,
} from '@fitness/api-contract/staff';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { insertScreening, listScreenings, updateScreening } from './screeningQueries';

export function registerScreeningRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.get(
    '/staff/members/:memberId/screenings',
    {
      config,
      schema: {
        summary: "List a member's screenings, newest first",
        params: memberParamsSchema,
        response: { 200: screeningSchema.array() },
      },
    },
    (request) => listScreenings(getStaffContext(request), request.params.memberId),
  );

  server.post(
    '/staff/members/:memberId/screenings',
    {
      config,
      schema: {
        summary: 'Record a screening',
        params: memberParamsSchema,
        body: screeningInputSchema,
        response: { 201: screeningSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await insertScreening(getStaffContext(request), request.params.memberId, request.body)),
  );

  server.put(
    '/staff/members/:memberId/screenings/:screeningId',
    {
      config,
      schema: {
        summary: 'Correct a screening',
        params: memberParamsSchema.merge({ screeningId: uuidSchema }),
        body: screeningUpdateSchema,
        response: { 200: screeningSchema },
      },
    },
    (request) => updateScreening(getStaffContext(request), request.params, request.body),
  );
}
