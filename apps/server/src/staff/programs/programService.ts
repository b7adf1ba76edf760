import type {
  BulkResult,
  ProgramAssignmentInput,
  ProgramContent,
  ProgramInput,
  ProgramVersion,
} from '@fitness/api-contract/staff';
import type { IsoDate } from '@fitness/programs';
import { chunk } from 'es-toolkit';
import { getOnlyRow } from '../../database/rows';
import { programs } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { runWithDepartmentLock } from '../departmentLock';
import { loadMemberDate, loadMemberDates } from '../history/memberDates';
import { partitionMembers } from '../members/bulkSelection';
import { requireMember, requireMembers, selectMemberIds } from '../members/memberQueries';
import { hasProgram } from '../roster/rosterExpressions';
import { ROWS_PER_STATEMENT } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { requireTemplate } from '../templates/templateService';
import { deleteDraft, listProgramVersions, convertVersionRow } from './programQueries';
import { assertValidProgram, isShiftScheduleMissing } from './programRules';

function createProgramRow(
  { staff, now }: StaffContext,
  { name, focusAreas, items }: ProgramContent,
  publication: { memberId: string; version: number; activeFrom: IsoDate },
): typeof programs.$inferInsert {
  return {
    ...publication,
    name,
    focusAreas,
    items: items.map((item, order) => ({ ...item, order })),
    publishedByName: staff.name,
    prescribedBy: staff.title,
    publishedAt: now,
  };
}

export async function publishProgram(
  context: StaffContext,
  memberId: string,
  input: ProgramInput,
): Promise<ProgramVersion> {
  assertValidProgram(input);
  if (isShiftScheduleMissing(input, await requireMember(context, memberId))) {
    throw new ApiError(
      422,
      'shiftScheduleRequired',
      "Set this member's shift schedule before publishing an on-shift or off-shift exercise.",
    );
  }
  const activeFrom = input.activeFrom ?? (await loadMemberDate(context, memberId));

  return runWithDepartmentLock(context, 'programs', async (transaction) => {
    const [newest] = await listProgramVersions(transaction, memberId);
    if (newest && newest.version !== input.baseVersion) {
      throw new ApiError(
        409,
        'versionConflict',
        `${newest.publishedByName} published version ${newest.version} while you were editing.`,
      );
    }
    const row = createProgramRow(context, input, { memberId, version: (newest?.version ?? 0) + 1, activeFrom });
    await deleteDraft(transaction, context.staff.id, memberId);
    return convertVersionRow(getOnlyRow(await transaction.insert(programs).values(row).returning()));
  });
}

/** Publishes the template as version 1 for each member who has no program yet. */
export async function assignTemplate(
  context: StaffContext,
  { templateId, memberIds }: ProgramAssignmentInput,
): Promise<BulkResult> {
  const template = await requireTemplate(context, templateId);
  const members = await requireMembers(context, memberIds);
  const memberDates = await loadMemberDates(context, memberIds);

  return runWithDepartmentLock(context, 'programs', async (transaction) => {
    const idsWithProgram = await selectMemberIds(transaction, memberIds, hasProgram);
    const { eligible, skipped } = partitionMembers(members, (member) => {
      if (idsWithProgram.has(member.id)) return 'Already has a program';
      return isShiftScheduleMissing(template, member) ? 'Needs a shift schedule first' : null;
    });

    const rows = eligible.map(({ id }) =>
      createProgramRow(context, template, {
        memberId: id,
        version: 1,
        activeFrom: memberDates.get(id) ?? context.today,
      }),
    );
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) await transaction.insert(programs).values(batch);
    return { createdCount: rows.length, skipped };
  });
}
