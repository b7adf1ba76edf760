import type { Screening, ScreeningInput, ScreeningUpdate } from '@fitness/api-contract/staff';
import { and, desc, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/rows';
import { screenings } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';

const screeningColumns = {
  id: screenings.id,
  version: screenings.version,
  date: screenings.date,
  findings: screenings.findings,
  notes: screenings.notes,
  recordedByName: screenings.recordedByName,
};

export function listScreenings({ database }: StaffContext, memberId: string): Promise<Screening[]> {
  return database
    .select(screeningColumns)
    .from(screenings)
    .where(eq(screenings.memberId, memberId))
    .orderBy(desc(screenings.date), desc(screenings.createdAt));
}

export async function insertScreening(
  { database, staff, now }: StaffContext,
  memberId: string,
  input: ScreeningInput,
): Promise<Screening> {
  const screening = { ...input, memberId, recordedByName: staff.name, createdAt: now };
  return getOnlyRow(await database.insert(screenings).values(screening).returning(screeningColumns));
}

export async function updateScreening(
  { database, staff }: StaffContext,
  { memberId, screeningId }: { memberId: string; screeningId: string },
  { baseVersion, ...input }: ScreeningUpdate,
): Promise<Screening> {
  const condition = and(eq(screenings.memberId, memberId), eq(screenings.id, screeningId));
  const [screening] = await database
    .update(screenings)
    .set({ ...input, recordedByName: staff.name, version: sql`${screenings.version} + 1` })
    .where(and(condition, eq(screenings.version, baseVersion)))
    .returning(screeningColumns);
  if (screening) return screening;

  const { recordedByName } = requireRow(await database.select().from(screenings).where(condition));
  throw new ApiError(
    409,
    'versionConflict',
    `${recordedByName} saved this screening while you were editing. Copy your notes, then open it again.`,
  );
}
