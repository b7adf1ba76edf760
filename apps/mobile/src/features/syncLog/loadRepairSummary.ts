import { countDaysBetween, getProgramDate, type IsoDateTime } from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import type { SyncOutcome } from '../../database/recordTypes';

const REPAIR_NOTICE_DAYS = 7;

export interface RepairSummary {
  sentCount: number;
  waitingCount: number;
  lostCount: number;
}

/** Returns null unless storage was repaired in the last `REPAIR_NOTICE_DAYS` days. */
export function loadRepairSummary(member: MemberData): RepairSummary | null {
  const { repairedAt, outboxItems, entries } = member.getSyncLog();
  const today = member.getToday();
  const dayBoundary = member.getDayBoundary();

  function isRecent(instant: IsoDateTime): boolean {
    return countDaysBetween(getProgramDate(Date.parse(instant), dayBoundary), today) < REPAIR_NOTICE_DAYS;
  }

  function countRecentEntries(outcome: SyncOutcome): number {
    return entries.filter((entry) => entry.outcome === outcome && isRecent(entry.loggedAt)).length;
  }

  const lostCount = countRecentEntries('lost');
  const isRecentlyRebuilt = repairedAt !== null && isRecent(repairedAt);
  if (!isRecentlyRebuilt && lostCount === 0) return null;
  const waitingCount = outboxItems.filter(({ isRecovered }) => isRecovered).length;
  return { sentCount: countRecentEntries('recovered'), waitingCount, lostCount };
}
