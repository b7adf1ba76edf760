import type { ReviewInput } from '@fitness/api-contract/staff';
import type { IsoDate } from '@fitness/programs';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../../database/database';
import { activityReviews, assessments, assessmentTasks, invites, painReports } from '../../database/schema';
import { incrementRevision } from '../../history/revisions';
import { loadMemberDate } from '../history/memberDates';
import { findMemberAccount } from '../members/memberQueries';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';

interface Review extends ReviewInput {
  memberId: string;
  revision: number;
  reviewedAt: Date;
  memberDate: IsoDate;
}

function isSubjectOf({ memberId, subjectId }: Review, table: { memberId: Column; id: Column }): SQL | undefined {
  return and(eq(table.memberId, memberId), eq(sql`${table.id}::text`, subjectId));
}

async function saveActivityReview(
  transaction: Queryable,
  values: typeof activityReviews.$inferInsert,
): Promise<unknown[]> {
  if (!(await findMemberAccount(transaction, values.memberId))) return [];
  return transaction
    .insert(activityReviews)
    .values(values)
    .onConflictDoUpdate({ target: activityReviews.memberId, set: values })
    .returning();
}

/** Returns the changed rows. */
function saveReview(transaction: Queryable, review: Review): Promise<unknown[]> {
  const { memberId, revision, reviewedAt, memberDate } = review;
  switch (review.kind) {
    case 'painStop':
      // A repeated review keeps the first date, because that date ends the excused days.
      return transaction
        .update(painReports)
        .set({ revision, reviewedDate: sql`coalesce(${painReports.reviewedDate}, ${memberDate})` })
        .where(isSubjectOf(review, painReports))
        .returning();
    case 'inactive':
      return saveActivityReview(transaction, { memberId, inactivityReviewDate: memberDate });
    case 'rejectedReps':
      return saveActivityReview(transaction, { memberId, rejectedRepsReviewDate: memberDate });
    case 'newAssessment':
      return transaction.update(assessments).set({ reviewedAt }).where(isSubjectOf(review, assessments)).returning();
    case 'overdueAssessment':
      return transaction
        .update(assessmentTasks)
        .set({ reviewedAt })
        .where(isSubjectOf(review, assessmentTasks))
        .returning();
    case 'expiringInvite':
      return transaction.update(invites).set({ reviewedAt }).where(isSubjectOf(review, invites)).returning();
  }
}

export async function markReviewed(context: StaffContext, memberId: string, input: ReviewInput): Promise<void> {
  const memberDate = await loadMemberDate(context, memberId);
  await runTransaction(context.database, async (transaction) => {
    const revision = await incrementRevision(transaction, memberId);
    requireRow(await saveReview(transaction, { ...input, memberId, revision, memberDate, reviewedAt: context.now }));
  });
}
