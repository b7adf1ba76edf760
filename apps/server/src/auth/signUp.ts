import type { SignUpRequest } from '@fitness/api-contract';
import { getProgramDate } from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { hashPassword, verifyPassword } from '../credentials/passwords';
import { runTransaction, type Database } from '../database/database';
import { isUniqueViolation } from '../database/postgresErrors';
import { getOnlyRow } from '../database/rows';
import { accounts } from '../database/schema';
import { incrementRevision } from '../history/revisions';
import { findInviteDetails, markInviteRedeemed, type InviteDetails } from '../invites/inviteQueries';
import { getInviteRefusal, type InviteRefusal } from '../invites/inviteRefusal';
import type { AccountCredentials } from './accountQueries';
import { deleteAllSignIns } from './signIns';

export type SignUpResult =
  | { kind: 'accepted'; account: AccountCredentials }
  | { kind: 'refused'; code: InviteRefusal | 'inviteNotFound' | 'emailTaken' | 'accountMismatch' };

async function createAccount(
  database: Database,
  { invite, department }: InviteDetails,
  request: SignUpRequest,
  now: Date,
): Promise<SignUpResult> {
  const { email, password, timeZone = department.timeZone } = request;
  const newAccount = {
    memberId: invite.memberId,
    inviteId: invite.id,
    email,
    passwordHash: await hashPassword(password),
    timeZone,
    signUpDate: getProgramDate(now.getTime(), { timeZone, dayStartHour: 0 }),
    createdAt: now,
  };
  try {
    return await runTransaction(database, async (transaction): Promise<SignUpResult> => {
      await incrementRevision(transaction, invite.memberId);
      if (!(await markInviteRedeemed(transaction, invite.id))) return { kind: 'refused', code: 'inviteUsed' };
      return {
        kind: 'accepted',
        account: getOnlyRow(await transaction.insert(accounts).values(newAccount).returning()),
      };
    });
  } catch (error) {
    if (isUniqueViolation(error, 'accounts_email_unique')) return { kind: 'refused', code: 'emailTaken' };
    if (isUniqueViolation(error, 'accounts_member_id_unique')) return { kind: 'refused', code: 'accountMismatch' };
    throw error;
  }
}

/** Binds `account` to a reissued invite. The sign-ins that a revocation suspended do not become valid again. */
function restoreAccount(database: Database, account: AccountCredentials, inviteId: string): Promise<SignUpResult> {
  return runTransaction(database, async (transaction) => {
    await incrementRevision(transaction, account.memberId);
    if (!(await markInviteRedeemed(transaction, inviteId))) return { kind: 'refused', code: 'inviteUsed' };
    await transaction.update(accounts).set({ inviteId }).where(eq(accounts.id, account.id));
    await deleteAllSignIns(transaction, account.id);
    return { kind: 'accepted', account };
  });
}

export async function signUp(database: Database, request: SignUpRequest, now: Date): Promise<SignUpResult> {
  const details = await findInviteDetails(database, request.code);
  if (!details) return { kind: 'refused', code: 'inviteNotFound' };
  const { invite, account } = details;
  const refusal = getInviteRefusal(details, now);
  if (!account) return refusal ? { kind: 'refused', code: refusal } : createAccount(database, details, request, now);

  const isOwner = (await verifyPassword(account.passwordHash, request.password)) && account.email === request.email;
  // The phone repeats a sign-up whose response was lost.
  const isRepeat = isOwner && refusal === 'inviteUsed' && account.inviteId === invite.id;
  if (isRepeat) return { kind: 'accepted', account };
  if (refusal) return { kind: 'refused', code: refusal };
  return isOwner ? restoreAccount(database, account, invite.id) : { kind: 'refused', code: 'accountMismatch' };
}
