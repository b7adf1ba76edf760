import type { PasswordResetConfirmation } from '@fitness/api-contract';
import { eq } from 'drizzle-orm';
import { consumeEmailedCode, requestEmailedCode } from '../credentials/emailedCodes';
import { hashPassword } from '../credentials/passwords';
import { runTransaction, type Database } from '../database/database';
import { accounts } from '../database/schema';
import { clearSignInFailures } from '../rateLimits/rateLimits';
import { findAccountByEmail } from './accountQueries';
import { deleteAllSignIns } from './signIns';

/** Runs as a job, so that the response time of the request does not reveal whether `email` has an account. */
export async function startPasswordReset(database: Database, email: string): Promise<void> {
  if (!(await findAccountByEmail(database, email))) return;
  await runTransaction(database, (transaction) => requestEmailedCode(transaction, { purpose: 'passwordReset', email }));
}

/** Sets the password and ends every sign-in. Returns false when `code` is wrong, used up or expired. */
export async function confirmPasswordReset(
  database: Database,
  { email, code, password }: PasswordResetConfirmation,
  now: Date,
): Promise<boolean> {
  if (!(await consumeEmailedCode(database, { purpose: 'passwordReset', email, code }, now))) return false;
  const account = await findAccountByEmail(database, email);
  if (!account) return false;

  const passwordHash = await hashPassword(password);
  await runTransaction(database, async (transaction) => {
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, account.id));
    await deleteAllSignIns(transaction, account.id);
  });
  await clearSignInFailures(database, { realm: 'member', email });
  return true;
}
