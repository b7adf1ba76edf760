import type { Profile } from '@fitness/api-contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { DEFAULT_LOCAL_PREFERENCES } from '../localPreferences';
import * as schema from '../schema';

const { users } = schema;

/** `userId` is the profile's `authUid`, in every table. */
export type User = typeof users.$inferSelect;

export function listUserIds(database: Database): string[] {
  const rows = database.select({ userId: users.userId }).from(users).all();
  return rows.map(({ userId }) => userId);
}

export function findUser(database: Database, userId: string): User | null {
  return database.select().from(users).where(eq(users.userId, userId)).get() ?? null;
}

export function getUser(database: Database, userId: string): User {
  const user = findUser(database, userId);
  if (!user) throw new Error(`No row in users has userId "${userId}"`);
  return user;
}

export function insertUser(database: Database, user: User): void {
  database.insert(users).values(user).run();
}

export function updateUser(database: Database, userId: string, changes: Partial<User>): void {
  database.update(users).set(changes).where(eq(users.userId, userId)).run();
}

/** Stores the server's profile. Settings that the server has not received yet take precedence. */
export function storeServerProfile(database: Database, profile: Profile): void {
  const userId = profile.authUid;
  const user = findUser(database, userId);
  if (user) {
    updateUser(database, userId, { profile: { ...profile, ...user.unsyncedSettings } });
    return;
  }
  insertUser(database, {
    userId,
    profile,
    unsyncedSettings: {},
    unsyncedActivations: { programActivations: [], scheduleActivations: [] },
    localPreferences: DEFAULT_LOCAL_PREFERENCES,
    excusedRanges: [],
    assessmentTasks: [],
  });
}

export function deleteUserRows(database: Database, userId: string): void {
  for (const table of Object.values(schema)) database.delete(table).where(eq(table.userId, userId)).run();
}
