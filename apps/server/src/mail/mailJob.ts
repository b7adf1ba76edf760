import type { Queryable } from '../database/database';
import { enqueueJob } from '../jobs/enqueueJob';
import type { Mail } from './mailer';

/** The queue stores `mail` as it is, so it must hold no secret. Use `requestEmailedCode` for a code. */
export function enqueueMail(queryable: Queryable, mail: Mail): Promise<void> {
  return enqueueJob(queryable, 'sendMail', mail);
}
