import {
  findNextDueDay,
  getProgramDay,
  listRemainingReps,
  type EntryReps,
  type IsoDate,
  type Session,
} from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import { listItemResults, type ItemResult } from './itemResults';

/** What is left of today. A session of an earlier day has none. */
export type DayOutlook =
  { kind: 'remaining'; remainingReps: EntryReps[] } | { kind: 'adherent'; streak: number; nextDueDate: IsoDate | null };

interface Summary {
  session: Session;
  itemResults: ItemResult[];
  outlook: DayOutlook | null;
}

function loadOutlook(member: MemberData, today: IsoDate): DayOutlook | null {
  const history = member.getHistory({ startDate: today, endDate: today });
  const { status, entries } = getProgramDay(history, today, today);
  if (status === 'open') return { kind: 'remaining', remainingReps: listRemainingReps(entries) };
  if (status !== 'adherent') return null;
  return { kind: 'adherent', streak: member.getStreak(), nextDueDate: findNextDueDay(history, today)?.date ?? null };
}

export function loadSummary(member: MemberData, sessionId: string): Summary | null {
  const session = member.findSession(sessionId);
  if (!session) return null;
  return {
    session,
    itemResults: listItemResults(session.results, member.findProgram(session.programVersion)),
    outlook: session.programDate === member.getToday() ? loadOutlook(member, session.programDate) : null,
  };
}
