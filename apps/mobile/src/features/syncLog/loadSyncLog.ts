import {
  addDays,
  countDaysBetween,
  formatDate,
  formatTime,
  getProgramDate,
  type DayBoundary,
  type IsoDate,
  type IsoDateTime,
} from '@fitness/programs';
import type { MemberData, SyncLog } from '../../data/MemberData';
import type { OutboxItem, SyncLogEntry, SyncOutcome } from '../../database/recordTypes';

const REPAIR_NOTICE_DAYS = 7;

export interface RepairSummary {
  sentCount: number;
  waitingCount: number;
  lostCount: number;
}

export interface DisplayedEntry extends SyncLogEntry {
  /** For a lost assessment, the open task of the same type. */
  redoTaskId: string | null;
}

interface SyncLogData {
  /** Null unless storage was repaired in the last `REPAIR_NOTICE_DAYS` days. */
  repair: RepairSummary | null;
  outboxItems: OutboxItem[];
  /** One section per minute in which records were synced, newest first. */
  sections: { title: string; entries: DisplayedEntry[] }[];
}

function summarizeRepair(log: SyncLog, isRecent: (instant: IsoDateTime) => boolean): RepairSummary | null {
  const countEntries = (outcome: SyncOutcome): number =>
    log.entries.filter((entry) => entry.outcome === outcome && isRecent(entry.loggedAt)).length;
  const lostCount = countEntries('lost');
  const isRecentlyRebuilt = log.repairedAt !== null && isRecent(log.repairedAt);
  if (!isRecentlyRebuilt && lostCount === 0) return null;
  const waitingCount = log.outboxItems.filter(({ isRecovered }) => isRecovered).length;
  return { sentCount: countEntries('recovered'), waitingCount, lostCount };
}

function formatSectionTitle(loggedAt: IsoDateTime, today: IsoDate, dayBoundary: DayBoundary): string {
  const date = getProgramDate(Date.parse(loggedAt), dayBoundary);
  const time = formatTime(loggedAt, dayBoundary.timeZone);
  if (date === today) return `Today, ${time}`;
  if (date === addDays(today, -1)) return `Yesterday, ${time}`;
  return `${formatDate(date, 'monthDay')}, ${time}`;
}

export function loadSyncLog(member: MemberData): SyncLogData {
  const log = member.getSyncLog();
  const today = member.getToday();
  const dayBoundary = member.getDayBoundary();

  function findRedoTaskId({ outcome, kind, subject }: SyncLogEntry): string | null {
    if (outcome !== 'lost' || kind !== 'assessment') return null;
    return member.listOpenTasks().find(({ typeId }) => typeId === subject)?.id ?? null;
  }

  function isRecent(instant: IsoDateTime): boolean {
    return countDaysBetween(getProgramDate(Date.parse(instant), dayBoundary), today) < REPAIR_NOTICE_DAYS;
  }

  const entriesByTitle = new Map<string, DisplayedEntry[]>();
  for (const entry of log.entries) {
    const title = formatSectionTitle(entry.loggedAt, today, dayBoundary);
    entriesByTitle.set(title, [...(entriesByTitle.get(title) ?? []), { ...entry, redoTaskId: findRedoTaskId(entry) }]);
  }
  return {
    repair: summarizeRepair(log, isRecent),
    outboxItems: log.outboxItems,
    sections: Array.from(entriesByTitle, ([title, entries]) => ({ title, entries })),
  };
}
