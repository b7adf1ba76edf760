import type { MemberInput, MemberSummary, MemberUpdate } from '@fitness/api-contract/staff';
import { eq } from 'drizzle-orm';
import { isUniqueViolation } from '../../database/postgresErrors';
import { getOnlyRow } from '../../database/rows';
import { members } from '../../database/schema';
import { incrementRevision } from '../../history/revisions';
import { ApiError } from '../../http/ApiError';
import { runWithDepartmentLock } from '../departmentLock';
import type { StaffContext } from '../StaffContext';
import { memberSummaryColumns } from './memberQueries';

function rethrowEmployeeIdConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'members_employee_id_unique')) throw error;
  throw new ApiError(409, 'employeeIdTaken', 'Another member, active or deactivated, has that employee ID.');
}

export function createMember(context: StaffContext, input: MemberInput): Promise<MemberSummary> {
  const member = { ...input, departmentId: context.departmentId, createdAt: context.now };
  return runWithDepartmentLock(context, 'roster', async (transaction) =>
    getOnlyRow(await transaction.insert(members).values(member).returning(memberSummaryColumns)),
  ).catch(rethrowEmployeeIdConflict);
}

export async function updateMember(context: StaffContext, memberId: string, update: MemberUpdate): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await runWithDepartmentLock(context, 'roster', async (transaction) => {
    await transaction.update(members).set(update).where(eq(members.id, memberId));
    await incrementRevision(transaction, memberId);
  }).catch(rethrowEmployeeIdConflict);
}
