import type { IsoDate, ProgramActivation, ScheduleActivation } from '@fitness/programs';
import { and, eq, gte, lte, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { Activations } from '../profileTypes';
import { programActivations, scheduleActivations } from '../schema';
import { invalidateStreakSnapshot } from './streakSnapshots';
import { getUser, updateUser } from './users';

type ActivationTable = typeof programActivations | typeof scheduleActivations;

/** Oldest first. The highest version in effect applies, so no activation can be left out by its date. */
export function listProgramActivations(database: Database, userId: string): ProgramActivation[] {
  return database
    .select()
    .from(programActivations)
    .where(eq(programActivations.userId, userId))
    .orderBy(programActivations.effectiveDate)
    .all()
    .map(({ activation }) => activation);
}

/** Matches the activation that applies on `startDate` and all later ones. */
function matchSchedulesFrom(database: Database, userId: string, startDate: IsoDate): SQL {
  const firstDate = database
    .select({ effectiveDate: max(scheduleActivations.effectiveDate) })
    .from(scheduleActivations)
    .where(and(eq(scheduleActivations.userId, userId), lte(scheduleActivations.effectiveDate, startDate)));
  return gte(scheduleActivations.effectiveDate, sql`coalesce(${firstDate}, ${startDate})`);
}

/** Oldest first. With `startDate`, activations that were superseded by then are left out. */
export function listScheduleActivations(database: Database, userId: string, startDate?: IsoDate): ScheduleActivation[] {
  const dateCondition = startDate === undefined ? undefined : matchSchedulesFrom(database, userId, startDate);
  return database
    .select()
    .from(scheduleActivations)
    .where(and(eq(scheduleActivations.userId, userId), dateCondition))
    .orderBy(scheduleActivations.effectiveDate)
    .all()
    .map(({ activation }) => activation);
}

/** Deletes the activations of `version`, including those that await upload. */
export function deleteProgramActivations(database: Database, userId: string, version: number): void {
  const activations = listProgramActivations(database, userId).filter((activation) => activation.version === version);
  for (const { effectiveDate } of activations) {
    database
      .delete(programActivations)
      .where(and(eq(programActivations.userId, userId), eq(programActivations.effectiveDate, effectiveDate)))
      .run();
    invalidateStreakSnapshot(database, userId, effectiveDate);
  }
  const { unsyncedActivations } = getUser(database, userId);
  const otherActivations = unsyncedActivations.programActivations.filter(
    (activation) => activation.version !== version,
  );
  updateUser(database, userId, {
    unsyncedActivations: { ...unsyncedActivations, programActivations: otherActivations },
  });
}

function upsertRows(
  database: Database,
  table: ActivationTable,
  userId: string,
  activations: (ProgramActivation | ScheduleActivation)[],
): void {
  if (activations.length === 0) return;
  database
    .insert(table)
    .values(activations.map((activation) => ({ userId, effectiveDate: activation.effectiveDate, activation })))
    .onConflictDoUpdate({ target: [table.userId, table.effectiveDate], set: { activation: sql`excluded.activation` } })
    .run();
  for (const { effectiveDate } of activations) invalidateStreakSnapshot(database, userId, effectiveDate);
}

export function upsertActivations(database: Database, userId: string, activations: Activations): void {
  upsertRows(database, programActivations, userId, activations.programActivations);
  upsertRows(database, scheduleActivations, userId, activations.scheduleActivations);
}
