import type { MemberProgram, PrescribedItem, ProgramInput, ProgramVersion } from '@fitness/api-contract/staff';
import { isExerciseId } from '@fitness/exercises';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../../database/database';
import { programDrafts, programs } from '../../database/schema';
import type { StaffContext } from '../StaffContext';

type ProgramRow = typeof programs.$inferSelect;

function listPrescribedItems({ items }: ProgramRow): PrescribedItem[] {
  return items.flatMap(({ exerciseId, ...item }) =>
    isExerciseId(exerciseId) ? [{ ...omit(item, ['order']), exerciseId }] : [],
  );
}

export function convertVersionRow(row: ProgramRow): ProgramVersion {
  const { name, focusAreas, version, activeFrom, publishedByName } = row;
  return {
    name,
    focusAreas,
    items: listPrescribedItems(row),
    version,
    activeFrom,
    publishedByName,
    publishedAt: row.publishedAt.toISOString(),
  };
}

/** Returns the newest version first. */
export async function listProgramVersions(database: Queryable, memberId: string): Promise<ProgramVersion[]> {
  const rows = await database
    .select()
    .from(programs)
    .where(eq(programs.memberId, memberId))
    .orderBy(desc(programs.version));
  return rows.map(convertVersionRow);
}

function isDraftOf(staffId: string, memberId: string): SQL | undefined {
  return and(eq(programDrafts.staffId, staffId), eq(programDrafts.memberId, memberId));
}

export async function getMemberProgram({ database, staff }: StaffContext, memberId: string): Promise<MemberProgram> {
  const [draft] = await database.select().from(programDrafts).where(isDraftOf(staff.id, memberId));
  return {
    versions: await listProgramVersions(database, memberId),
    draft: draft ? { ...draft.content, savedAt: draft.savedAt.toISOString() } : null,
  };
}

export async function saveDraft(
  { database, staff, now }: StaffContext,
  memberId: string,
  content: ProgramInput,
): Promise<void> {
  await database
    .insert(programDrafts)
    .values({ memberId, staffId: staff.id, content, savedAt: now })
    .onConflictDoUpdate({ target: [programDrafts.memberId, programDrafts.staffId], set: { content, savedAt: now } });
}

export async function deleteDraft(database: Queryable, staffId: string, memberId: string): Promise<void> {
  await database.delete(programDrafts).where(isDraftOf(staffId, memberId));
}
