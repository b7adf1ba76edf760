import type { DateRange, Program } from '@fitness/programs';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { excusedRanges, programs } from '../database/schema';

export function convertProgramRow(row: typeof programs.$inferSelect): Program {
  return {
    id: row.id,
    userId: row.memberId,
    prescribedBy: row.prescribedBy,
    version: row.version,
    focusAreas: row.focusAreas,
    activeFrom: row.activeFrom,
    updatedAt: row.publishedAt.toISOString(),
    items: row.items.map((item) => ({ ...item, programId: row.id })),
  };
}

export async function findLatestProgram(queryable: Queryable, memberId: string): Promise<Program | undefined> {
  const [row] = await queryable
    .select()
    .from(programs)
    .where(eq(programs.memberId, memberId))
    .orderBy(desc(programs.version))
    .limit(1);
  return row && convertProgramRow(row);
}

/** Returns the versions after `afterVersion`, oldest first. */
export async function listPrograms(queryable: Queryable, memberId: string, afterVersion = 0): Promise<Program[]> {
  const rows = await queryable
    .select()
    .from(programs)
    .where(and(eq(programs.memberId, memberId), gt(programs.version, afterVersion)))
    .orderBy(programs.version);
  return rows.map(convertProgramRow);
}

export function listExcusedRanges(queryable: Queryable, memberId: string): Promise<DateRange[]> {
  return queryable
    .select({ startDate: excusedRanges.startDate, endDate: excusedRanges.endDate })
    .from(excusedRanges)
    .where(eq(excusedRanges.memberId, memberId))
    .orderBy(excusedRanges.startDate);
}
