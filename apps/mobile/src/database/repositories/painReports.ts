import type { PainReport } from '@fitness/programs';
import { eq } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { painReports } from '../schema';
import { invalidateStreakSnapshot } from './streakSnapshots';

export function upsertPainReport(database: Database, userId: string, record: PainReport): void {
  database
    .insert(painReports)
    .values({ userId, id: record.id, programDate: record.programDate, record })
    .onConflictDoUpdate({ target: [painReports.userId, painReports.id], set: { record } })
    .run();
  invalidateStreakSnapshot(database, userId, record.programDate);
}

export function listPainReports(database: Database, userId: string): PainReport[] {
  return database
    .select()
    .from(painReports)
    .where(eq(painReports.userId, userId))
    .orderBy(painReports.programDate)
    .all()
    .map(({ record }) => record);
}
