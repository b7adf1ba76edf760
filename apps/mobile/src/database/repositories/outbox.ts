import type { IsoDateTime } from '@fitness/programs';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { nanoid } from 'nanoid';
import type { Database } from '../../services/storage';
import type { OutboxItem, RecordReference } from '../recordTypes';
import { outboxItems } from '../schema';

/** Matches one record's outbox item. With columns as arguments, it is a join condition. */
export function matchOutboxItem(userId: string | SQLiteColumn, recordId: string | SQLiteColumn): SQL | undefined {
  return and(eq(outboxItems.userId, userId), eq(outboxItems.recordId, recordId));
}

/** Replaces an existing item with one that has a new id, so an upload in progress cannot acknowledge newer content. */
export function insertOutboxItem(
  database: Database,
  reference: RecordReference,
  options: { nextTryAt: IsoDateTime; isRecovered: boolean },
): void {
  const { userId, recordId } = reference;
  database.delete(outboxItems).where(matchOutboxItem(userId, recordId)).run();
  database
    .insert(outboxItems)
    .values({
      id: nanoid(),
      userId,
      recordId,
      item: { ...reference, ...options, syncState: 'pending', attempts: 0, lastError: null },
    })
    .run();
}

/** Oldest first. */
export function listOutboxItems(database: Database, userId: string): OutboxItem[] {
  const rows = database
    .select()
    .from(outboxItems)
    .where(eq(outboxItems.userId, userId))
    .orderBy(sql`rowid`)
    .all();
  return rows.map(({ id, item }) => ({ id, ...item }));
}

export function hasOutboxItem(database: Database, userId: string, recordId: string): boolean {
  return database.select().from(outboxItems).where(matchOutboxItem(userId, recordId)).get() !== undefined;
}

export function updateOutboxItem(database: Database, { id, ...item }: OutboxItem): void {
  database.update(outboxItems).set({ item }).where(eq(outboxItems.id, id)).run();
}

/** Returns false when the item has been replaced or deleted. */
export function deleteOutboxItem(database: Database, id: string): boolean {
  return database.delete(outboxItems).where(eq(outboxItems.id, id)).returning().all().length > 0;
}
