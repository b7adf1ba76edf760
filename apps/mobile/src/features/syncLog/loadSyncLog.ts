import { formatTime, type IsoDate, type IsoDateTime } from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import type { OutboxItem, SyncLogEntry } from '../../database/recordTypes';
import { formatHistoryDate } from '../history/formatHistoryDate';
import { getCalendarDate } from '../history/getCalendarDate';
import { loadRepairSummary, type RepairSummary } from './loadRepairSummary';

export interface DisplayedEntry extends SyncLogEntry {
  /** For a lost assessment, the open task of the same type. */
  redoTaskId: string | null;
}

interface SyncLogData {
  repair: RepairSummary | null;
  outboxItems: OutboxItem[];
  /** One section per minute in which records were synced, newest first. */
  sections: { title: string; entries: DisplayedEntry[] }[];
}

function formatSectionTitle(loggedAt: IsoDateTime, today: IsoDate, timeZone: string): string {
  return `${formatHistoryDate(getCalendarDate(loggedAt, timeZone), today)}, ${formatTime(loggedAt, timeZone)}`;
}

export function loadSyncLog(member: MemberData): SyncLogData {
  const log = member.getSyncLog();
  const today = member.getToday();
  const { timeZone } = member.getDayBoundary();

  function findRedoTaskId({ outcome, kind, subject }: SyncLogEntry): string | null {
    if (outcome !== 'lost' || kind !== 'assessment') return null;
    return member.listOpenTasks().find(({ typeId }) => typeId === subject)?.id ?? null;
  }

  const entriesByTitle = new Map<string, DisplayedEntry[]>();
  for (const entry of log.entries) {
    const title = formatSectionTitle(entry.loggedAt, today, timeZone);
    entriesByTitle.set(title, [...(entriesByTitle.get(title) ?? []), { ...entry, redoTaskId: findRedoTaskId(entry) }]);
  }
  return {
    repair: loadRepairSummary(member),
    outboxItems: log.outboxItems,
    sections: Array.from(entriesByTitle, ([title, entries]) => ({ title, entries })),
  };
}
