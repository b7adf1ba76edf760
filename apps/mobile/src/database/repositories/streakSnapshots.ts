import type { IsoDate } from '@fitness/programs';
import { and, eq, gte, lte } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { streakSnapshots } from '../schema';

/** A member's streak at the end of `endDate`. */
type StreakSnapshot = typeof streakSnapshots.$inferSelect;

export function findStreakSnapshot(database: Database, userId: string, maxEndDate: IsoDate): StreakSnapshot | null {
  const snapshot = database
    .select()
    .from(streakSnapshots)
    .where(and(eq(streakSnapshots.userId, userId), lte(streakSnapshots.endDate, maxEndDate)))
    .get();
  return snapshot ?? null;
}

export function replaceStreakSnapshot(database: Database, snapshot: StreakSnapshot): void {
  database.delete(streakSnapshots).where(eq(streakSnapshots.userId, snapshot.userId)).run();
  database.insert(streakSnapshots).values(snapshot).run();
}

/** Call this with every write that can change the status of `changedDate` or of a later day. */
export function invalidateStreakSnapshot(database: Database, userId: string, changedDate: IsoDate): void {
  database
    .delete(streakSnapshots)
    .where(and(eq(streakSnapshots.userId, userId), gte(streakSnapshots.endDate, changedDate)))
    .run();
}
