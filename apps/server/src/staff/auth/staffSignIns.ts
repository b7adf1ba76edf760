import { and, eq, gt, isNull } from 'drizzle-orm';
import { addMilliseconds } from '../../clock';
import { generateToken, hashToken } from '../../credentials/tokens';
import type { Queryable } from '../../database/database';
import { departments, staffSignIns, staffUsers } from '../../database/schema';
import type { StaffContext } from '../StaffContext';

export const SIGN_IN_LIFETIME_SECONDS = 12 * 60 * 60;

export type StaffUserRow = typeof staffUsers.$inferSelect;

/** Several departments can invite one address. It signs in to the one where it has a password, or else the first. */
export async function findStaffByEmail(database: Queryable, email: string): Promise<StaffUserRow | undefined> {
  const [staffUser] = await database
    .select()
    .from(staffUsers)
    .where(eq(staffUsers.email, email))
    .orderBy(isNull(staffUsers.passwordHash), staffUsers.createdAt);
  return staffUser;
}

/** Returns the token for the browser's cookie. */
export async function createStaffSignIn(database: Queryable, staffId: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(now, SIGN_IN_LIFETIME_SECONDS * 1000);
  await database.insert(staffSignIns).values({ tokenHash: hashToken(token), staffId, expiresAt });
  return token;
}

export async function findSignedInStaff(
  database: Queryable,
  token: string,
  now: Date,
): Promise<StaffContext['staff'] | undefined> {
  const { id, name, email, role, title } = staffUsers;
  const department = { id: departments.id, name: departments.name, timeZone: departments.timeZone };
  const [staff] = await database
    .select({ id, name, email, role, title, department })
    .from(staffSignIns)
    .innerJoin(staffUsers, eq(staffUsers.id, staffSignIns.staffId))
    .innerJoin(departments, eq(departments.id, staffUsers.departmentId))
    .where(and(eq(staffSignIns.tokenHash, hashToken(token)), gt(staffSignIns.expiresAt, now)));
  return staff;
}

export async function deleteStaffSignIn(database: Queryable, token: string): Promise<void> {
  await database.delete(staffSignIns).where(eq(staffSignIns.tokenHash, hashToken(token)));
}
