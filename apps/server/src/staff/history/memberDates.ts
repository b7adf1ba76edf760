import { getMemberDate, type IsoDate } from '@fitness/programs';
import { inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { accounts, scheduleActivations } from '../../database/schema';
import type { StaffContext } from '../StaffContext';

/** Returns the current program date, as the phone has it, for each of `memberIds` who has an account. */
export async function loadMemberDates(
  { database, now }: StaffContext,
  memberIds: string[],
): Promise<Map<string, IsoDate>> {
  const accountRows = await database
    .select({ memberId: accounts.memberId, timeZone: accounts.timeZone })
    .from(accounts)
    .where(inArray(accounts.memberId, memberIds));
  const activationRows = await database
    .select()
    .from(scheduleActivations)
    .where(inArray(scheduleActivations.memberId, memberIds));
  const activationsByMember = groupBy(activationRows, (row) => row.memberId);
  return new Map(
    accountRows.map(({ memberId, timeZone }) => [
      memberId,
      getMemberDate({ scheduleActivations: activationsByMember[memberId] ?? [] }, now.getTime(), timeZone),
    ]),
  );
}

/** A member without an account has the department's date. */
export async function loadMemberDate(context: StaffContext, memberId: string): Promise<IsoDate> {
  const memberDates = await loadMemberDates(context, [memberId]);
  return memberDates.get(memberId) ?? context.today;
}
