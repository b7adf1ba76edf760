import type { MemberRecord } from '@fitness/api-contract/staff';
import { calculateStreak } from '@fitness/programs';
import { listExcusedRanges } from '../excusedRanges/excusedRangeQueries';
import { listDaysSinceSignUp } from '../history/memberDays';
import { findCurrentInvite } from '../invites/inviteQueries';
import { requireRow } from '../requireRow';
import { loadRosterRows } from '../roster/rosterRows';
import type { StaffContext } from '../StaffContext';
import { refreshMemberSummaries } from '../summaries/summaryService';
import { findMemberAccount, requireMember } from './memberQueries';

export async function getMemberRecord(context: StaffContext, memberId: string): Promise<MemberRecord> {
  await refreshMemberSummaries(context, [memberId]);
  const { isActive, shiftSchedule } = await requireMember(context, memberId);
  const account = await findMemberAccount(context.database, memberId);
  const days = await listDaysSinceSignUp(context, memberId);
  const currentDay = days.at(-1);
  return {
    ...requireRow(await loadRosterRows(context, [memberId])),
    isActive,
    shiftSchedule,
    today: currentDay?.date ?? context.today,
    streak: calculateStreak(days),
    account: account
      ? {
          signUpDate: account.signUpDate,
          timeZone: account.timeZone,
          programVersion: currentDay?.programVersion ?? null,
        }
      : null,
    invite: await findCurrentInvite(context, memberId),
    excusedRanges: await listExcusedRanges(context, memberId),
  };
}
