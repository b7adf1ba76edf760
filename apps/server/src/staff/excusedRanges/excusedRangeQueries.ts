import type { ExcusedRange, ExcusedRangeInput } from '@fitness/api-contract/staff';
import { and, desc, eq } from 'drizzle-orm';
import { runTransaction } from '../../database/database';
import { getOnlyRow } from '../../database/rows';
import { excusedRanges } from '../../database/schema';
import { incrementRevision } from '../../history/revisions';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';

const rangeColumns = {
  id: excusedRanges.id,
  startDate: excusedRanges.startDate,
  endDate: excusedRanges.endDate,
  reason: excusedRanges.reason,
};

export function listExcusedRanges({ database }: StaffContext, memberId: string): Promise<ExcusedRange[]> {
  return database
    .select(rangeColumns)
    .from(excusedRanges)
    .where(eq(excusedRanges.memberId, memberId))
    .orderBy(desc(excusedRanges.startDate));
}

export function insertExcusedRange(
  { database, now }: StaffContext,
  memberId: string,
  input: ExcusedRangeInput,
): Promise<ExcusedRange> {
  return runTransaction(database, async (transaction) => {
    await incrementRevision(transaction, memberId);
    const range = { ...input, memberId, createdAt: now };
    return getOnlyRow(await transaction.insert(excusedRanges).values(range).returning(rangeColumns));
  });
}

export function deleteExcusedRange({ database }: StaffContext, memberId: string, rangeId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await incrementRevision(transaction, memberId);
    const condition = and(eq(excusedRanges.memberId, memberId), eq(excusedRanges.id, rangeId));
    requireRow(await transaction.delete(excusedRanges).where(condition).returning());
  });
}
