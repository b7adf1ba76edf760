import { memberParamsSchema } from '@fitness/api-contract/staff';
import type { FastifyRequest } from 'fastify';
import { auditRead } from '../auditLog/auditRead';
import { getStaffContext } from '../auth/staffAccess';
import { EXPORT_ROUTE } from '../export/exportRoutes';
import { requireMember } from './memberQueries';

/** Runs before every route with a `memberId` parameter: confines it to the caller's department, and audits each read. */
export async function guardMemberRecord(request: FastifyRequest): Promise<void> {
  const route = request.routeOptions.url;
  if (!route?.includes(':memberId')) return;

  const { memberId } = memberParamsSchema.assert(request.params);
  const member = await requireMember(getStaffContext(request), memberId);
  if (request.method === 'GET' || request.method === 'HEAD') {
    await auditRead(request, route === EXPORT_ROUTE ? 'export' : 'view', [member]);
  }
}
