import { sql } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../database/database';

/** Runs `operation` in a transaction, one at a time per department and `resource`, across all server replicas. */
export function runWithDepartmentLock<Result>(
  { database, departmentId }: { database: Database; departmentId: string },
  resource: 'assessmentRequests' | 'invites' | 'programs' | 'roster' | 'staff' | 'summaries',
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${resource}), hashtext(${departmentId}))`);
    return operation(transaction);
  });
}
