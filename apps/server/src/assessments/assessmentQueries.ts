import type { Assessment, AssessmentTask } from '@fitness/programs';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { definePreparedQuery, runTransaction, type Database, type Queryable } from '../database/database';
import { assessments, assessmentTasks } from '../database/schema';
import { incrementRevision, matchRevisionRange, type RevisionRange } from '../history/revisions';

/** Stores the assessment and completes its task. Returns false when the member already has one with this id. */
export function insertAssessment(
  database: Database,
  memberId: string,
  assessment: Assessment,
  receivedAt: Date,
): Promise<boolean> {
  return runTransaction(database, async (transaction) => {
    const revision = await incrementRevision(transaction, memberId);
    const { rowCount } = await transaction
      .insert(assessments)
      .values({ ...assessment, memberId, revision, createdAt: new Date(assessment.createdAt), receivedAt })
      .onConflictDoNothing();
    if (rowCount === 0) return false;

    // Compared as text, because `taskId` need not be a UUID.
    const isAssessedTask = eq(sql`${assessmentTasks.id}::text`, assessment.taskId);
    await transaction
      .update(assessmentTasks)
      .set({ completedAt: receivedAt })
      .where(and(eq(assessmentTasks.memberId, memberId), isAssessedTask, isNull(assessmentTasks.completedAt)));
    return true;
  });
}

const getListQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(assessments)
    .where(matchRevisionRange(assessments))
    .orderBy(assessments.revision)
    .prepare('listAssessments'),
);

export async function listAssessments(database: Database, range: RevisionRange): Promise<Assessment[]> {
  const rows = await getListQuery(database).execute(range);
  return rows.map(({ id, taskId, typeId, createdAt, metrics, checksum }) => ({
    id,
    taskId,
    typeId,
    createdAt: createdAt.toISOString(),
    metrics,
    checksum,
  }));
}

export async function listAssessmentIds(queryable: Queryable, memberId: string): Promise<string[]> {
  const rows = await queryable
    .select({ id: assessments.id })
    .from(assessments)
    .where(eq(assessments.memberId, memberId))
    .orderBy(assessments.revision);
  return rows.map(({ id }) => id);
}

const getOpenTasksQuery = definePreparedQuery((database) =>
  database
    .select({ id: assessmentTasks.id, typeId: assessmentTasks.typeId, dueDate: assessmentTasks.dueDate })
    .from(assessmentTasks)
    .where(and(eq(assessmentTasks.memberId, sql.placeholder('memberId')), isNull(assessmentTasks.completedAt)))
    .orderBy(assessmentTasks.dueDate, assessmentTasks.typeId)
    .prepare('listOpenAssessmentTasks'),
);

export function listOpenAssessmentTasks(database: Database, memberId: string): Promise<AssessmentTask[]> {
  return getOpenTasksQuery(database).execute({ memberId });
}
