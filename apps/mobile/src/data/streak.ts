// A stored snapshot of the streak keeps its cost independent of the length of the history.
import { addDays, calculateStreak, listProgramDays, type IsoDate } from '@fitness/programs';
import type { MemberStorage } from '../database/LocalStore';
import { getHistory } from '../database/repositories/history';
import { findStreakSnapshot, replaceStreakSnapshot } from '../database/repositories/streakSnapshots';
import { getUser } from '../database/repositories/users';
import type { Database } from '../services/storage';

// A session that ends after the day boundary is saved for yesterday, and must not invalidate the snapshot.
const SNAPSHOT_LAG_DAYS = 2;

/** Returns the streak at the end of `endDate`. */
export function readStreak(database: Database, userId: string, endDate: IsoDate, today: IsoDate): number {
  const snapshot = findStreakSnapshot(database, userId, endDate);
  const startDate = snapshot ? addDays(snapshot.endDate, 1) : getUser(database, userId).profile.signUpDate;
  const range = { startDate, endDate };
  return calculateStreak(listProgramDays(getHistory(database, userId, range), range, today), snapshot?.streak);
}

export function updateStreakSnapshot({ userId, store }: MemberStorage, today: IsoDate): void {
  const endDate = addDays(today, -SNAPSHOT_LAG_DAYS);
  if (store.read((database) => findStreakSnapshot(database, userId, endDate))?.endDate === endDate) return;
  store.write((transaction) => {
    replaceStreakSnapshot(transaction, { userId, endDate, streak: readStreak(transaction, userId, endDate, today) });
  });
}
