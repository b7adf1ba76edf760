import type { Program } from '@fitness/programs';
import { and, eq, gte, max } from 'drizzle-orm';
import type { Database } from '../../services/storage';
import { programs } from '../schema';
import { deleteProgramActivations } from './activations';

/** Published versions are immutable, so a stored version is never replaced. */
export function insertPrograms(database: Database, userId: string, newPrograms: readonly Program[]): void {
  if (newPrograms.length === 0) return;
  const rows = newPrograms.map((program) => ({ userId, version: program.version, program }));
  database.insert(programs).values(rows).onConflictDoNothing().run();
}

export function deleteProgram(database: Database, userId: string, version: number): void {
  deleteProgramActivations(database, userId, version);
  database
    .delete(programs)
    .where(and(eq(programs.userId, userId), eq(programs.version, version)))
    .run();
}

export function listPrograms(database: Database, userId: string, minVersion = 0): Program[] {
  return database
    .select()
    .from(programs)
    .where(and(eq(programs.userId, userId), gte(programs.version, minVersion)))
    .orderBy(programs.version)
    .all()
    .map(({ program }) => program);
}

/** Returns 0 when no version is stored. */
export function getLatestProgramVersion(database: Database, userId: string): number {
  const row = database
    .select({ version: max(programs.version) })
    .from(programs)
    .where(eq(programs.userId, userId))
    .get();
  return row?.version ?? 0;
}

export function findProgram(database: Database, userId: string, version: number): Program | null {
  const row = database
    .select()
    .from(programs)
    .where(and(eq(programs.userId, userId), eq(programs.version, version)))
    .get();
  return row?.program ?? null;
}
