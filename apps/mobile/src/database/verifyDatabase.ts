import { hasValidChecksum } from '@fitness/api-contract';
import { and, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../services/storage';
import * as schema from './schema';

function verifyStructure(database: Database): void {
  const result = database.values<[string]>(sql`pragma integrity_check(1)`)[0]?.[0];
  if (result !== 'ok') throw new Error(`integrity_check returned "${result}"`);
}

/** Reading a checksummed column verifies it. */
function verifyRows(database: Database, table: SQLiteTable, rowFilter?: SQL): void {
  // SQLite reads an unknown quoted name as a string. The qualified names in WHERE make a renamed column an error.
  const conditions = Object.values(getTableColumns(table)).map(isNotNull);
  database
    .select()
    .from(table)
    .where(and(rowFilter, ...conditions))
    .all();
}

function verifyAssessmentChecksums(database: Database): void {
  for (const { record } of database.select().from(schema.assessments).all()) {
    if (!hasValidChecksum(record)) throw new Error(`Assessment ${record.id} does not match its checksum`);
  }
}

/**
 * Throws when the file's structure or any value outside the synced sessions is damaged. Those make up nearly all of a
 * long history, the server has a copy, and each is verified whenever it is read.
 */
export function verifyWithoutSyncedSessions(database: Database): void {
  const { sessions, ...otherTables } = schema;
  const pendingIds = database.select({ recordId: schema.outboxItems.recordId }).from(schema.outboxItems);
  verifyStructure(database);
  for (const table of Object.values(otherTables)) verifyRows(database, table);
  verifyRows(database, sessions, inArray(sessions.id, pendingIds));
  verifyAssessmentChecksums(database);
}

/** Throws when the file's structure or any stored value is damaged. */
export function verifyDatabase(database: Database): void {
  verifyWithoutSyncedSessions(database);
  verifyRows(database, schema.sessions);
}
