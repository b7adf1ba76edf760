import type { IsoDate, ShiftSchedule } from '@fitness/programs';
import { and, eq, getTableColumns, inArray, isNull, lte, max, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import {
  accounts,
  activityReviews,
  activitySummaries,
  invites,
  members,
  sessions,
  weeklyActivity,
} from '../../database/schema';
import { createUpsertSet } from '../sqlFragments';

export interface StaleMember {
  memberId: string;
  revision: number;
  timeZone: string;
  signUpDate: IsoDate;
  hasAccess: boolean;
  lastSessionDate: IsoDate | null;
  shiftSchedule: ShiftSchedule | null;
  rejectedRepsReviewDate: IsoDate | null;
  previousSummary: { revision: number; date: IsoDate } | null;
}

function isSummaryStale(now: Date): SQL | undefined {
  return or(
    isNull(activitySummaries.memberId),
    ne(activitySummaries.revision, members.revision),
    lte(activitySummaries.expiresAt, now),
  );
}

export function listStaleMemberKeys(
  database: Queryable,
  now: Date,
  condition?: SQL,
): Promise<{ memberId: string; departmentId: string }[]> {
  return database
    .select({ memberId: members.id, departmentId: members.departmentId })
    .from(members)
    .innerJoin(accounts, eq(accounts.memberId, members.id))
    .leftJoin(activitySummaries, eq(activitySummaries.memberId, members.id))
    .where(and(condition, isSummaryStale(now)));
}

/** Returns those of `memberIds` who are still stale, and locks their accounts against deletion. */
export function lockStaleMembers(
  transaction: Queryable,
  memberIds: string[],
  { now, maxDate }: { now: Date; maxDate: IsoDate },
): Promise<StaleMember[]> {
  const lastSessionDate = transaction
    .select({ date: max(sessions.programDate) })
    .from(sessions)
    .where(and(eq(sessions.memberId, members.id), lte(sessions.programDate, maxDate)));
  return transaction
    .select({
      memberId: members.id,
      revision: members.revision,
      timeZone: accounts.timeZone,
      signUpDate: accounts.signUpDate,
      hasAccess: sql<boolean>`${members.isActive} and ${ne(invites.status, 'revoked')}`,
      lastSessionDate: sql<IsoDate | null>`${lastSessionDate}`,
      shiftSchedule: members.shiftSchedule,
      rejectedRepsReviewDate: activityReviews.rejectedRepsReviewDate,
      previousSummary: { revision: activitySummaries.revision, date: activitySummaries.date },
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.memberId, members.id))
    .innerJoin(invites, eq(invites.id, accounts.inviteId))
    .leftJoin(activityReviews, eq(activityReviews.memberId, members.id))
    .leftJoin(activitySummaries, eq(activitySummaries.memberId, members.id))
    .where(and(inArray(members.id, memberIds), isSummaryStale(now)))
    .for('key share', { of: accounts });
}

export async function saveSummaries(
  transaction: Queryable,
  summaries: (typeof activitySummaries.$inferInsert)[],
): Promise<void> {
  await transaction
    .insert(activitySummaries)
    .values(summaries)
    .onConflictDoUpdate({
      target: activitySummaries.memberId,
      set: createUpsertSet(Object.keys(getTableColumns(activitySummaries))),
    });
}

export async function saveWeeks(transaction: Queryable, weeks: (typeof weeklyActivity.$inferInsert)[]): Promise<void> {
  if (weeks.length === 0) return;
  await transaction
    .insert(weeklyActivity)
    .values(weeks)
    .onConflictDoUpdate({
      target: [weeklyActivity.memberId, weeklyActivity.startDate],
      set: createUpsertSet(['adherentDayCount', 'missedDayCount', 'hasTrained']),
    });
}
