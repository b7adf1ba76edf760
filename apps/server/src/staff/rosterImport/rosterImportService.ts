import type {
  RosterImportInput,
  RosterImportPreview,
  RosterImportResult,
  RosterImportRow,
} from '@fitness/api-contract/staff';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Queryable } from '../../database/database';
import { members } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { runWithDepartmentLock } from '../departmentLock';
import { memberSummaryColumns } from '../members/memberQueries';
import { createUpsertSet, ROWS_PER_STATEMENT } from '../sqlFragments';
import type { StaffContext } from '../StaffContext';
import { matchMembers, mergeMember } from './matchMembers';
import type { ParsedRoster } from './parseRoster';

type NameMatches = RosterImportInput['nameMatches'];

export async function previewRosterImport(
  database: Queryable,
  departmentId: string,
  roster: ParsedRoster,
): Promise<RosterImportPreview> {
  const existingMembers = await database
    .select(memberSummaryColumns)
    .from(members)
    .where(eq(members.departmentId, departmentId));
  return matchMembers(roster, existingMembers);
}

/** Turns each decided `confirm` row into a `create` or `update` row. */
function applyNameMatches(rows: RosterImportRow[], nameMatches: NameMatches): RosterImportRow[] {
  const memberIdByRowNumber = new Map(nameMatches.map(({ rowNumber, memberId }) => [rowNumber, memberId]));
  return rows.map((row) => {
    if (row.action !== 'confirm') return row;
    const memberId = memberIdByRowNumber.get(row.rowNumber);
    if (memberId === null) return { ...row, action: 'create', candidates: [] };
    const candidate = row.candidates.find(({ id }) => id === memberId);
    return candidate ? { ...row, action: 'update', candidates: [candidate] } : row;
  });
}

function assertDistinctMembers(updateRows: RosterImportRow[]): void {
  const rowNumberByMemberId = new Map<string | undefined, number>();
  for (const { rowNumber, candidates } of updateRows) {
    const earlierRowNumber = rowNumberByMemberId.get(candidates[0]?.id);
    if (earlierRowNumber) {
      throw new ApiError(
        422,
        'duplicateNameMatch',
        `Rows ${earlierRowNumber} and ${rowNumber} are matched to the same member. Add one as a new member.`,
      );
    }
    rowNumberByMemberId.set(candidates[0]?.id, rowNumber);
  }
}

export function importRoster(
  scope: Pick<StaffContext, 'database' | 'departmentId' | 'now'>,
  roster: ParsedRoster,
  nameMatches: NameMatches,
): Promise<RosterImportResult> {
  const { departmentId, now } = scope;
  return runWithDepartmentLock(scope, 'roster', async (transaction) => {
    const preview = await previewRosterImport(transaction, departmentId, roster);
    const rows = applyNameMatches(preview.rows, nameMatches);
    const listRows = (action: RosterImportRow['action']): RosterImportRow[] =>
      rows.filter((row) => row.action === action);
    assertDistinctMembers(listRows('update'));

    const values = [...listRows('update'), ...listRows('create')].map(({ member, candidates: [existing] }) => ({
      ...(existing ? mergeMember(existing, member) : member),
      departmentId,
      createdAt: now,
    }));
    const set = createUpsertSet(['name', 'employeeId', 'station', 'shift', 'email']);
    for (const batch of chunk(values, ROWS_PER_STATEMENT)) {
      await transaction.insert(members).values(batch).onConflictDoUpdate({ target: members.id, set });
    }
    return {
      createdCount: listRows('create').length,
      updatedCount: listRows('update').length,
      unchangedCount: listRows('unchanged').length,
      skippedCount: listRows('confirm').length + preview.errors.length,
    };
  });
}
