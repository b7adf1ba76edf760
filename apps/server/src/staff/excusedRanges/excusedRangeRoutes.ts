import { uuidSchema } from '@fitness/api-contract';
import { excusedRangeInputSchema, excusedRangeSchema, memberParamsSchema } from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { deleteExcusedRange, insertExcusedRange } from './excusedRangeQueries';

export function registerExcusedRangeRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.post(
    '/staff/members/:memberId/excused-ranges',
    {
      config,
      schema: {
        summary: 'Excuse a range of dates',
        params: memberParamsSchema,
        body: excusedRangeInputSchema,
        response: { 201: excusedRangeSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await insertExcusedRange(getStaffContext(request), request.params.memberId, request.body)),
  );

  server.delete(
    '/staff/members/:memberId/excused-ranges/:rangeId',
    {
      config,
      schema: {
        summary: 'Remove an excused range',
        params: memberParamsSchema.merge({ rangeId: uuidSchema }),
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await deleteExcusedRange(getStaffContext(request), request.params.memberId, request.params.rangeId);
      return reply.code(204).send();
    },
  );
}
