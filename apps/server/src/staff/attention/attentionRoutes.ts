import {
  attentionPageSchema,
  memberParamsSchema,
  pageNumberQuerySchema,
  reviewInputSchema,
  totalCountSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { auditRead } from '../auditLog/auditRead';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { countAttentionItems, listAttentionItems } from './attentionQueue';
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
    async (request) => {
      const page = await listAttentionItems(getStaffContext(request), request.query);
      const members = page.items.map((item) => item.member);
      await auditRead(request, 'list', members);
      return page;
    },
  );

  server.get(
    '/staff/attention-count',
    {
      config,
      schema: { summary: 'Count what needs attention, without naming a member', response: { 200: totalCountSchema } },
    },
    (request) => countAttentionItems(getStaffContext(request)),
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
