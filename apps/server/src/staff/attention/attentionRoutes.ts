import {
  attentionPageSchema,
  memberParamsSchema,
  pageNumberQuerySchema,
  reviewInputSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { listAttentionItems } from './attentionQueue';
import { markReviewed } from './reviews';

export function registerAttentionRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.get(
    '/staff/attention-items',
    {
      config,
      schema: {
        summary: 'List what needs attention',
        querystring: pageNumberQuerySchema,
        response: { 200: attentionPageSchema },
      },
    },
    (request) => listAttentionItems(getStaffContext(request), request.query),
  );

  server.post(
    '/staff/members/:memberId/reviews',
    {
      config,
      schema: {
        summary: 'Mark an attention item reviewed',
        params: memberParamsSchema,
        body: reviewInputSchema,
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await markReviewed(getStaffContext(request), request.params.memberId, request.body);
      return reply.code(204).send();
    },
  );
}
