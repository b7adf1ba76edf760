import type { DateRange, Session } from '@fitness/programs';
import { and, between, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { StoredSession } from '../recordTypes';
import { outboxItems, sessions } from '../schema';
import { matchOutboxItem } from './outbox';
import { invalidateStreakSnapshot } from './streakSnapshots';

/** Sessions are immutable, so a stored session is never replaced. */
export function insertSession(database: Database, userId: string, record: Session): void {
  const { id, programDate, startedAt } = record;
  database.insert(sessions).values({ userId, id, programDate, startedAt, record }).onConflictDoNothing().run();
  invalidateStreakSnapshot(database, userId, programDate);
}

/** Newest first. */
function selectSessions(
  database: Database,
  userId: string,
  filter: { condition?: SQL; page?: { limit: number; offset: number } },
): StoredSession[] {
  const query = database
    .select({ record: sessions.record, outboxItem: outboxItems.item })
    .from(sessions)
    .leftJoin(outboxItems, matchOutboxItem(sessions.userId, sessions.id))
    .where(and(eq(sessions.userId, userId), filter.condition))
    .orderBy(desc(sessions.programDate), desc(sessions.startedAt));
  const rows = filter.page ? query.limit(filter.page.limit).offset(filter.page.offset).all() : query.all();
  return rows.map(({ record, outboxItem }) => ({ ...record, syncState: outboxItem?.syncState ?? 'synced' }));
}

export function findSession(database: Database, userId: string, sessionId: string): StoredSession | null {
  return selectSessions(database, userId, { condition: eq(sessions.id, sessionId) })[0] ?? null;
}

export function listSessions(database: Database, userId: string, { startDate, endDate }: DateRange): StoredSession[] {
  return selectSessions(database, userId, { condition: between(sessions.programDate, startDate, endDate) }).reverse();
}

export function listRecentSessions(database: Database, userId: string, limit: number, offset = 0): StoredSession[] {
  return selectSessions(database, userId, { page: { limit, offset } });
}
