import { STAFF_ROLES, type StaffRole } from '@fitness/api-contract/staff';
import { getProgramDate } from '@fitness/programs';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../../dependencies';
import type { AccessRule } from '../../http/accessRules';
import { ApiError } from '../../http/ApiError';
import type { StaffContext } from '../StaffContext';
import { findSignedInStaff } from './staffSignIns';

export const STAFF_COOKIE_NAME = 'staff_session';

/** Throws a 401 unless `token` belongs to a current sign-in. */
export async function authenticateStaff(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string | undefined,
): Promise<StaffContext> {
  const now = clock.now();
  const staff = token && (await findSignedInStaff(database, token, now));
  if (!staff) throw new ApiError(401, 'unauthenticated');
  const { id: departmentId, timeZone } = staff.department;
  return { database, staff, departmentId, now, today: getProgramDate(now.getTime(), { timeZone, dayStartHour: 0 }) };
}

function createRoleAccess(name: string, roles: readonly StaffRole[]): AccessRule {
  return {
    name,
    securityScheme: 'staffCookie',
    async authorize(request, dependencies) {
      const context = await authenticateStaff(dependencies, request.cookies[STAFF_COOKIE_NAME]);
      if (!roles.includes(context.staff.role)) throw new ApiError(403, 'forbidden', 'Your role does not allow that.');
      request.setDecorator<StaffContext>('staffContext', context);
    },
  };
}

export const staffAccess = createRoleAccess('staff', STAFF_ROLES);
export const clinicianAccess = createRoleAccess('clinician', ['clinician']);

/** For the handler of a route with `staffAccess` or `clinicianAccess`. */
export function getStaffContext(request: FastifyRequest): StaffContext {
  return request.getDecorator<StaffContext>('staffContext');
}
