import type { AssessmentRequestInput, BulkResult } from '@fitness/api-contract/staff';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { assessmentTasks } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { runWithDepartmentLock } from '../departmentLock';
import { partitionMembers } from '../members/bulkSelection';
import { requireMembers } from '../members/memberQueries';
import { ROWS_PER_STATEMENT } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { requireAssessmentRequest } from './assessmentRequestQueries';

export async function requestAssessments(
  context: StaffContext,
  { memberIds, typeId, dueDate }: AssessmentRequestInput,
): Promise<BulkResult> {
  const members = await requireMembers(context, memberIds);
  if (dueDate < context.today) throw new ApiError(422, 'dueDateInPast', 'Choose a due date of today or later.');

  return runWithDepartmentLock(context, 'assessmentRequests', async (transaction) => {
    const openTasks = await transaction
      .select({ memberId: assessmentTasks.memberId })
      .from(assessmentTasks)
      .where(
        and(
          inArray(assessmentTasks.memberId, memberIds),
          eq(assessmentTasks.typeId, typeId),
          isNull(assessmentTasks.completedAt),
        ),
      );
    const idsWithOpenTask = new Set(openTasks.map((task) => task.memberId));
    const { eligible, skipped } = partitionMembers(members, ({ id }) =>
      idsWithOpenTask.has(id) ? 'Already has this request open' : null,
    );

    const tasks = eligible.map(({ id }) => ({ memberId: id, typeId, dueDate, createdAt: context.now }));
    for (const batch of chunk(tasks, ROWS_PER_STATEMENT)) await transaction.insert(assessmentTasks).values(batch);
    return { createdCount: tasks.length, skipped };
  });
}

export async function cancelAssessmentRequest(context: StaffContext, requestId: string): Promise<void> {
  const { status } = await requireAssessmentRequest(context, requestId);
  if (status === 'completed')
    throw new ApiError(409, 'alreadyCompleted', 'The member has already completed this assessment.');
  await context.database
    .delete(assessmentTasks)
    .where(and(eq(assessmentTasks.id, requestId), isNull(assessmentTasks.completedAt)));
}
