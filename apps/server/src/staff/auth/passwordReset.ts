import type { PasswordResetConfirmation } from '@fitness/api-contract';
import { eq } from 'drizzle-orm';
import { consumeEmailedCode, deleteEmailedCode, requestEmailedCode } from '../../credentials/emailedCodes';
import { hashPassword } from '../../credentials/passwords';
import { runTransaction, type Database } from '../../database/database';
import { staffSignIns, staffUsers } from '../../database/schema';
import { clearSignInFailures } from '../../rateLimits/rateLimits';
import { findStaffByEmail } from './staffSignIns';

/** Runs as a job, so that the response time of the request does not reveal whether `email` is a staff user's. */
export async function startStaffPasswordReset(database: Database, email: string): Promise<void> {
  if (!(await findStaffByEmail(database, email))) return;
  await runTransaction(database, (transaction) =>
    requestEmailedCode(transaction, { purpose: 'staffPasswordReset', email }),
  );
}

/** Sets the first or a new password and ends every sign-in. Returns false when `code` is wrong, used up or expired. */
export async function confirmStaffPasswordReset(
  database: Database,
  { email, code, password }: PasswordResetConfirmation,
  now: Date,
): Promise<boolean> {
  if (!(await consumeEmailedCode(database, { purpose: 'staffPasswordReset', email, code }, now))) return false;
  const staffUser = await findStaffByEmail(database, email);
  if (!staffUser) return false;

  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    await transaction.update(staffUsers).set({ passwordHash }).where(eq(staffUsers.id, staffUser.id));
    await transaction.delete(staffSignIns).where(eq(staffSignIns.staffId, staffUser.id));
    await deleteEmailedCode(transaction, { purpose: 'staffSignIn', email });
  });
  await clearSignInFailures(database, { realm: 'staff', email });
  return true;
}
