import { formatDate, formatTime, getProgramDate } from '@fitness/programs';
import { useMemberQuery } from '../../data/hooks';
import type { MemberData } from '../../data/MemberData';
import { getCalendarDate } from '../history/getCalendarDate';

interface LastSyncText {
  preposition: 'at' | 'on';
  /** The time for a sync today ("14:18"), otherwise the date ("Jan 12"). */
  text: string;
}

function getLastSyncText(member: MemberData): LastSyncText | null {
  const { lastSyncedAt } = member.getSyncStatus();
  if (lastSyncedAt === null) return null;
  const boundary = member.getDayBoundary();
  const date = getProgramDate(Date.parse(lastSyncedAt), boundary);
  if (date === member.getToday()) return { preposition: 'at', text: formatTime(lastSyncedAt, boundary.timeZone) };
  return { preposition: 'on', text: formatDate(getCalendarDate(lastSyncedAt, boundary.timeZone), 'monthDay') };
}

/** Returns null before the first completed sync. */
export function useLastSyncText(): LastSyncText | null {
  return useMemberQuery(getLastSyncText);
}
