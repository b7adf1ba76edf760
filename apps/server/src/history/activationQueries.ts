import type { ProgramActivation, ScheduleActivation } from '@fitness/programs';
import type { Queryable } from '../database/database';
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

export function listProgramActivations(queryable: Queryable, range: RevisionRange): Promise<ProgramActivation[]> {
  return queryable
    .select({ effectiveDate: programActivations.effectiveDate, version: programActivations.version })
    .from(programActivations)
    .where(matchRevisionRange(programActivations, range))
    .orderBy(programActivations.effectiveDate);
}

export function listScheduleActivations(queryable: Queryable, range: RevisionRange): Promise<ScheduleActivation[]> {
  return queryable
    .select({ effectiveDate: scheduleActivations.effectiveDate, schedule: scheduleActivations.schedule })
    .from(scheduleActivations)
    .where(matchRevisionRange(scheduleActivations, range))
    .orderBy(scheduleActivations.effectiveDate);
}
