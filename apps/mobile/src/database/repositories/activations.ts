import type { IsoDate, ProgramActivation, ScheduleActivation } from '@fitness/programs';
import { and, eq, gte, lte, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import type { Activations } from '../profileTypes';
import { programActivations, scheduleActivations } from '../schema';
import { invalidateStreakSnapshot } from './streakSnapshots';

type ActivationTable = typeof programActivations | typeof scheduleActivations;

/** Matches the activation that applies on `startDate` and all later ones, or every one without `startDate`. */
function createCondition(
  database: Database,
  table: ActivationTable,
  userId: string,
  startDate?: IsoDate,
): SQL | undefined {
  const isOwned = eq(table.userId, userId);
  if (startDate === undefined) return isOwned;
  const firstDate = database
    .select({ effectiveDate: max(table.effectiveDate) })
    .from(table)
    .where(and(isOwned, lte(table.effectiveDate, startDate)));
  return and(isOwned, gte(table.effectiveDate, sql`coalesce(${firstDate}, ${startDate})`));
}

export function listActivations(database: Database, userId: string, startDate?: IsoDate): Activations {
  const programRows = database
    .select()
    .from(programActivations)
    .where(createCondition(database, programActivations, userId, startDate))
    .orderBy(programActivations.effectiveDate)
    .all();
  const scheduleRows = database
    .select()
    .from(scheduleActivations)
    .where(createCondition(database, scheduleActivations, userId, startDate))
    .orderBy(scheduleActivations.effectiveDate)
    .all();
  return {
    programActivations: programRows.map(({ activation }) => activation),
    scheduleActivations: scheduleRows.map(({ activation }) => activation),
  };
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
