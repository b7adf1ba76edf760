import type { Profile, ProfileUpdate } from '@fitness/api-contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { deleteEmailedCode } from '../credentials/emailedCodes';
import { definePreparedQuery, runTransaction, type Database } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { accounts, assessmentTasks, departments, members } from '../database/schema';
import { saveProgramActivation, saveScheduleActivation } from '../history/activationQueries';
import { incrementRevision } from '../history/revisions';

const getProfileQuery = definePreparedQuery((database) =>
  database
    .select({
      id: members.id,
      authUid: accounts.id,
      displayName: members.name,
      email: accounts.email,
      departmentId: departments.id,
      departmentName: departments.name,
      station: members.station,
      inviteCodeId: accounts.inviteId,
      safetyAcceptedVersion: accounts.safetyAcceptedVersion,
      spokenFeedbackDefault: accounts.spokenFeedbackDefault,
      defaultCamera: accounts.defaultCamera,
      shiftSchedule: members.shiftSchedule,
      timeZone: accounts.timeZone,
      signUpDate: accounts.signUpDate,
      createdAt: accounts.createdAt,
    })
    .from(accounts)
    .innerJoin(members, eq(members.id, accounts.memberId))
    .innerJoin(departments, eq(departments.id, members.departmentId))
    .where(eq(accounts.memberId, sql.placeholder('memberId')))
    .prepare('getProfile'),
);

export async function getProfile(database: Database, memberId: string): Promise<Profile> {
  const profile = getOnlyRow(await getProfileQuery(database).execute({ memberId }));
  return { ...profile, createdAt: profile.createdAt.toISOString() };
}

export function updateProfile(database: Database, memberId: string, update: ProfileUpdate): Promise<void> {
  const { shiftSchedule, programActivations = [], scheduleActivations = [], ...accountUpdate } = update;
  return runTransaction(database, async (transaction) => {
    const revision = await incrementRevision(transaction, memberId);
    if (Object.keys(accountUpdate).length > 0) {
      await transaction.update(accounts).set(accountUpdate).where(eq(accounts.memberId, memberId));
    }
    if (shiftSchedule !== undefined) {
      await transaction.update(members).set({ shiftSchedule }).where(eq(members.id, memberId));
    }
    for (const activation of programActivations) {
      await saveProgramActivation(transaction, { ...activation, memberId, revision });
    }
    for (const activation of scheduleActivations) {
      await saveScheduleActivation(transaction, { ...activation, memberId, revision });
    }
  });
}

/** Erases the account and all that the phone uploaded. The roster entry and what the clinician wrote remain. */
export function deleteAccount(database: Database, memberId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await incrementRevision(transaction, memberId);
    // The deletion cascades to the sign-ins and to every table of uploads.
    const [account] = await transaction.delete(accounts).where(eq(accounts.memberId, memberId)).returning();
    if (account) await deleteEmailedCode(transaction, { purpose: 'passwordReset', email: account.email });
    await transaction.update(members).set({ shiftSchedule: null }).where(eq(members.id, memberId));
    await transaction
      .delete(assessmentTasks)
      .where(and(eq(assessmentTasks.memberId, memberId), isNotNull(assessmentTasks.completedAt)));
  });
}
