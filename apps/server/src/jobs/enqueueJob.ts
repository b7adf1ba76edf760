import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';

// The delay grows from 3 s to 6 h by the tenth attempt, so a job is retried for about three weeks.
const MAX_ATTEMPTS = 100;

/** Adds a job for a task of `createTaskList`. In a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  queryable: Queryable,
  taskName: 'sendMail' | 'sendEmailedCode' | 'startPasswordReset' | 'startStaffPasswordReset',
  payload: object,
): Promise<void> {
  await queryable.execute(
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS})`,
  );
}
