import type { AuditEntry } from '@fitness/api-contract/staff';
import { uniq } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { auditEntries } from '../../database/schema';
import { getStaffContext } from '../auth/staffAccess';

/** Records that `request` reads health data of `members`. Await it before responding, so that no read goes unlogged. */
export async function auditRead(
  request: FastifyRequest,
  action: AuditEntry['action'],
  members: { id: string }[],
): Promise<void> {
  if (members.length === 0) return;
  const { database, staff, now } = getStaffContext(request);
  const route = request.routeOptions.url ?? request.url;
  const entry = { action, route, staffName: staff.name, staffEmail: staff.email, occurredAt: now };
  const memberIds = uniq(members.map(({ id }) => id));
  await database.insert(auditEntries).values(memberIds.map((memberId) => ({ ...entry, memberId })));
}
