import type { Screening, ScreeningInput } from '@fitness/api-contract/staff';
import { and, desc, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/rows';
import { screenings } from '../../database/schema';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';

const screeningColumns = {
  id: screenings.id,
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
  input: ScreeningInput,
): Promise<Screening> {
  const rows = await database
    .update(screenings)
    .set({ ...input, recordedByName: staff.name })
    .where(and(eq(screenings.memberId, memberId), eq(screenings.id, screeningId)))
    .returning(screeningColumns);
  return requireRow(rows);
}
