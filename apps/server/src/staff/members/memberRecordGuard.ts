import { memberParamsSchema } from '@fitness/api-contract/staff';
import type { FastifyRequest } from 'fastify';
import { insertAuditEntry } from '../auditLog/auditLogQueries';
import { getStaffContext } from '../auth/staffAccess';
import { EXPORT_ROUTE } from '../export/exportRoutes';
import { requireMember } from './memberQueries';

/** Runs before every route with a `memberId` parameter: confines it to the caller's department, and audits each read. */
export async function guardMemberRecord(request: FastifyRequest): Promise<void> {
  const route = request.routeOptions.url;
  if (!route?.includes(':memberId')) return;

  const context = getStaffContext(request);
  const { memberId } = memberParamsSchema.assert(request.params);
  await requireMember(context, memberId);
  if (request.method === 'GET' || request.method === 'HEAD') {
    await insertAuditEntry(context, { memberId, route, action: route === EXPORT_ROUTE ? 'export' : 'view' });
  }
}
