import { randomInt, randomUUID } from 'node:crypto';
import { EMAILED_CODE_LENGTH, EMAILED_CODE_LIFETIME_MINUTES } from '@fitness/api-contract';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds, MS_PER_MINUTE } from '../clock';
import type { Database, Queryable } from '../database/database';
import { emailedCodes } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { enqueueJob } from '../jobs/enqueueJob';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { createEmailedCodeMail, type EmailedCodePurpose } from './emailedCodeMail';
import { hashPassword, verifyPassword } from './passwords';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Without it, each newly requested code would allow further guesses. */
const WRONG_CODES_PER_DAY: RateLimit = { name: 'emailedCode', points: 20, durationSeconds: 86_400 };

interface Recipient {
  purpose: EmailedCodePurpose;
  email: string;
}

export interface EmailedCodeJob extends Recipient {
  requestId: string;
}

function matchRecipient({ purpose, email }: Recipient): SQL | undefined {
  return and(eq(emailedCodes.purpose, purpose), eq(emailedCodes.email, email));
}

/** Invalidates the recipient's current code and queues the mail with a new one. */
export async function requestEmailedCode(queryable: Queryable, { purpose, email }: Recipient): Promise<void> {
  const requestId = randomUUID();
  await queryable
    .insert(emailedCodes)
    .values({ purpose, email, requestId })
    .onConflictDoUpdate({
      target: [emailedCodes.purpose, emailedCodes.email],
      set: { requestId, codeHash: null, expiresAt: null },
    });
  await enqueueJob(queryable, 'sendEmailedCode', { purpose, email, requestId });
}

/** The job generates the code, so the queue never holds it and a delayed mail's code has its full lifetime. */
export async function sendEmailedCode({ database, mailer, clock }: Dependencies, job: EmailedCodeJob): Promise<void> {
  const code = String(randomInt(10 ** EMAILED_CODE_LENGTH)).padStart(EMAILED_CODE_LENGTH, '0');
  const expiresAt = addMilliseconds(clock.now(), EMAILED_CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
  const { rowCount } = await database
    .update(emailedCodes)
    .set({ codeHash: await hashPassword(code), expiresAt, attemptCount: 0 })
    .where(and(matchRecipient(job), eq(emailedCodes.requestId, job.requestId)));
  if (rowCount === 1) await mailer.sendMail(createEmailedCodeMail(job.purpose, job.email, code));
}

/** Returns whether `code` is the recipient's current code, which is then used up. */
export async function consumeEmailedCode(
  database: Database,
  { code, ...recipient }: Recipient & { code: string },
  now: Date,
): Promise<boolean> {
  const rateLimitKey = `${recipient.purpose}:${recipient.email}`;
  await consumeRateLimit(database, WRONG_CODES_PER_DAY, rateLimitKey);

  const [current] = await database
    .update(emailedCodes)
    .set({ attemptCount: sql`${emailedCodes.attemptCount} + 1` })
    .where(
      and(
        matchRecipient(recipient),
        lt(emailedCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(emailedCodes.expiresAt, now),
      ),
    )
    .returning();
  const isCorrect = await verifyPassword(current?.codeHash, code);
  if (!current || !isCorrect) return false;

  await refundRateLimit(database, WRONG_CODES_PER_DAY, rateLimitKey);
  const { rowCount } = await database
    .delete(emailedCodes)
    .where(and(matchRecipient(recipient), eq(emailedCodes.requestId, current.requestId)));
  return rowCount === 1;
}

export async function deleteEmailedCode(queryable: Queryable, recipient: Recipient): Promise<void> {
  await queryable.delete(emailedCodes).where(matchRecipient(recipient));
}
