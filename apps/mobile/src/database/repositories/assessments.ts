import type { Assessment, AssessmentTask } from '@fitness/programs';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { StoredAssessment } from '../recordTypes';
import { assessments, outboxItems } from '../schema';
import { matchOutboxItem } from './outbox';
import { getUser } from './users';

/** Assessments are immutable, so a stored assessment is never replaced. */
export function insertAssessment(database: Database, userId: string, record: Assessment): void {
  const { id, createdAt } = record;
  database.insert(assessments).values({ userId, id, createdAt, record }).onConflictDoNothing().run();
}

export function listAssessments(database: Database, userId: string): StoredAssessment[] {
  return database
    .select({ record: assessments.record, outboxItem: outboxItems.item })
    .from(assessments)
    .leftJoin(outboxItems, matchOutboxItem(assessments.userId, assessments.id))
    .where(eq(assessments.userId, userId))
    .orderBy(desc(assessments.createdAt))
    .all()
    .map(({ record, outboxItem }) => ({ ...record, syncState: outboxItem?.syncState ?? 'synced' }));
}

export function listOpenTasks(database: Database, userId: string): AssessmentTask[] {
  const completedTaskIds = new Set(listAssessments(database, userId).map(({ taskId }) => taskId));
  return getUser(database, userId)
    .assessmentTasks.filter((task) => !completedTaskIds.has(task.id))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}
