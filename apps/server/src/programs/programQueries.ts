import type { DateRange, Program } from '@fitness/programs';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Queryable } from '../database/database';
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

const getProgramsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(programs)
    .where(
      and(eq(programs.memberId, sql.placeholder('memberId')), gt(programs.version, sql.placeholder('afterVersion'))),
    )
    .orderBy(programs.version)
    .prepare('listPrograms'),
);

/** Returns the versions after `afterVersion`, oldest first. */
export async function listPrograms(database: Database, memberId: string, afterVersion = 0): Promise<Program[]> {
  const rows = await getProgramsQuery(database).execute({ memberId, afterVersion });
  return rows.map(convertProgramRow);
}

const getExcusedRangesQuery = definePreparedQuery((database) =>
  database
    .select({ startDate: excusedRanges.startDate, endDate: excusedRanges.endDate })
    .from(excusedRanges)
    .where(eq(excusedRanges.memberId, sql.placeholder('memberId')))
    .orderBy(excusedRanges.startDate)
    .prepare('listExcusedRanges'),
);

export function listExcusedRanges(database: Database, memberId: string): Promise<DateRange[]> {
  return getExcusedRangesQuery(database).execute({ memberId });
}
