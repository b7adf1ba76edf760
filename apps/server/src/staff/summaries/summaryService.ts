import { addDays, DAYS_PER_WEEK, getProgramDate, getWeekRange, type IsoDate } from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import type { Database, Queryable } from '../../database/database';
import { members } from '../../database/schema';
import { runWithDepartmentLock } from '../departmentLock';
import { loadTrainingHistories } from '../history/trainingHistories';
import type { StaffContext } from '../StaffContext';
import { summarizeActivity, SUMMARY_DAY_COUNT } from './summarizeActivity';
import { listStaleMemberKeys, lockStaleMembers, saveSummaries, saveWeeks, type StaleMember } from './summaryQueries';

// A summary is stale after any change to the member's history, and when the member's day ends. Each request that
// reads summaries refreshes the stale ones first. A job does so every minute, which leaves requests few to refresh.

/** The number of finished weeks that `weeklyActivity` is kept current for. */
export const REPORT_WEEK_COUNT = 12;

/** Bounds the time for which one batch blocks the event loop. */
const MEMBERS_PER_BATCH = 100;

type SummaryScope = Pick<StaffContext, 'database' | 'departmentId' | 'now'>;

/** A changed history can alter any week. The end of a day alters only the days since the previous summary. */
function getFirstDateToEvaluate({ revision, previousSummary }: StaleMember, utcDate: IsoDate): IsoDate {
  return previousSummary?.revision === revision
    ? addDays(previousSummary.date, -SUMMARY_DAY_COUNT)
    : addDays(utcDate, -1 - REPORT_WEEK_COUNT * DAYS_PER_WEEK);
}

async function refreshBatch(transaction: Queryable, memberIds: string[], now: Date): Promise<void> {
  const utcDate = getProgramDate(now.getTime(), { timeZone: 'UTC', dayStartHour: 0 });
  // No time zone is more than one date ahead of UTC.
  const endDate = addDays(utcDate, 1);
  // The revision is read before the history, so an upload in between leaves the summary stale and is not missed.
  const staleMembers = await lockStaleMembers(transaction, memberIds, { now, maxDate: endDate });
  const [firstDate] = staleMembers.map((member) => getFirstDateToEvaluate(member, utcDate)).sort();
  if (!firstDate) return;

  const { startDate } = getWeekRange(firstDate);
  const membersWithHistory = await loadTrainingHistories(transaction, staleMembers, { startDate, endDate });
  const activities = membersWithHistory.map((member) => summarizeActivity(member, startDate, now));
  await saveSummaries(
    transaction,
    activities.map((activity) => activity.summary),
  );
  await saveWeeks(
    transaction,
    activities.flatMap((activity) => activity.weeks),
  );
}

export async function refreshMemberSummaries(scope: SummaryScope, memberIds: string[]): Promise<void> {
  for (const batch of chunk(memberIds, MEMBERS_PER_BATCH)) {
    await runWithDepartmentLock(scope, 'summaries', (transaction) => refreshBatch(transaction, batch, scope.now));
  }
}

export async function refreshSummaries(scope: SummaryScope): Promise<void> {
  const keys = await listStaleMemberKeys(scope.database, scope.now, eq(members.departmentId, scope.departmentId));
  await refreshMemberSummaries(
    scope,
    keys.map((key) => key.memberId),
  );
}

export async function refreshAllSummaries(database: Database, now: Date): Promise<void> {
  const keysByDepartment = groupBy(await listStaleMemberKeys(database, now), (key) => key.departmentId);
  for (const [departmentId, keys] of Object.entries(keysByDepartment)) {
    await refreshMemberSummaries(
      { database, departmentId, now },
      keys.map((key) => key.memberId),
    );
  }
}
