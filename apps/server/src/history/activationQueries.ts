import type { ProgramActivation, ScheduleActivation } from '@fitness/programs';
import { definePreparedQuery, type Database, type Queryable } from '../database/database';
import { programActivations, scheduleActivations } from '../database/schema';
import { matchRevisionRange, type RevisionRange } from './revisions';

export async function saveProgramActivation(
  queryable: Queryable,
  row: typeof programActivations.$inferSelect,
): Promise<void> {
  await queryable
    .insert(programActivations)
    .values(row)
    .onConflictDoUpdate({ target: [programActivations.memberId, programActivations.effectiveDate], set: row });
}

export async function saveScheduleActivation(
  queryable: Queryable,
  row: typeof scheduleActivations.$inferSelect,
): Promise<void> {
  await queryable
    .insert(scheduleActivations)
    .values(row)
    .onConflictDoUpdate({ target: [scheduleActivations.memberId, scheduleActivations.effectiveDate], set: row });
}

const getProgramActivationsQuery = definePreparedQuery((database) =>
  database
    .select({ effectiveDate: programActivations.effectiveDate, version: programActivations.version })
    .from(programActivations)
    .where(matchRevisionRange(programActivations))
    .orderBy(programActivations.effectiveDate)
    .prepare('listProgramActivations'),
);

export function listProgramActivations(database: Database, range: RevisionRange): Promise<ProgramActivation[]> {
  return getProgramActivationsQuery(database).execute(range);
}

const getScheduleActivationsQuery = definePreparedQuery((database) =>
  database
    .select({ effectiveDate: scheduleActivations.effectiveDate, schedule: scheduleActivations.schedule })
    .from(scheduleActivations)
    .where(matchRevisionRange(scheduleActivations))
    .orderBy(scheduleActivations.effectiveDate)
    .prepare('listScheduleActivations'),
);

export function listScheduleActivations(database: Database, range: RevisionRange): Promise<ScheduleActivation[]> {
  return getScheduleActivationsQuery(database).execute(range);
}
