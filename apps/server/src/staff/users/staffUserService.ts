import type { StaffProfileInput, StaffRole, StaffUser, StaffUserInput } from '@fitness/api-contract/staff';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { staffUsers } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { enqueueMail } from '../../mail/mailJob';
import { findStaffByEmail, type StaffUserRow } from '../auth/staffSignIns';
import { runWithDepartmentLock } from '../departmentLock';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';
import { createInvitationMail } from './invitationMail';

export const DEFAULT_TITLES: Record<StaffRole, string> = { clinician: 'Physical therapist', chief: 'Chief' };

function convertStaffUserRow({ id, name, email, role, title, passwordHash }: StaffUserRow): StaffUser {
  return { id, name, email, role, title, hasPassword: passwordHash !== null };
}

export async function listStaffUsers({ database, departmentId }: StaffContext): Promise<StaffUser[]> {
  const rows = await database
    .select()
    .from(staffUsers)
    .where(eq(staffUsers.departmentId, departmentId))
    .orderBy(staffUsers.name);
  return rows.map(convertStaffUserRow);
}

/** Only the mail, and not the result, reveals that the address is a staff user's in another department. */
export async function inviteStaffUser(
  transaction: Queryable,
  input: StaffUserInput,
  { department, publicUrl, now }: { department: { id: string; name: string }; publicUrl: string; now: Date },
): Promise<StaffUser> {
  const isStaffElsewhere = (await findStaffByEmail(transaction, input.email)) !== undefined;
  const [row] = await transaction
    .insert(staffUsers)
    .values({ ...input, departmentId: department.id, title: DEFAULT_TITLES[input.role], createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError(409, 'emailTaken', 'Someone on your staff already has that email.');
  await enqueueMail(
    transaction,
    createInvitationMail(input, { departmentName: department.name, publicUrl, isStaffElsewhere }),
  );
  return convertStaffUserRow(row);
}

export async function updateStaffProfile({ database, staff }: StaffContext, input: StaffProfileInput): Promise<void> {
  await database.update(staffUsers).set(input).where(eq(staffUsers.id, staff.id));
}

/** The caller must remain, so a department keeps a clinician even when two remove each other at once. */
export function removeStaffUser(context: StaffContext, staffId: string): Promise<void> {
  return runWithDepartmentLock(context, 'staff', async (transaction) => {
    const condition = and(eq(staffUsers.departmentId, context.departmentId), eq(staffUsers.id, staffId));
    requireRow(await transaction.delete(staffUsers).where(condition).returning());
    if ((await transaction.$count(staffUsers, eq(staffUsers.id, context.staff.id))) === 0) {
      throw new ApiError(409, 'cannotRemoveSelf', 'Ask another clinician to remove you.');
    }
  });
}
