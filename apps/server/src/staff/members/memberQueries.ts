import type { MemberSummary } from '@fitness/api-contract/staff';
import type { IsoDate } from '@fitness/programs';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { accounts, members } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { requireRow } from '../requireRow';
import type { StaffContext } from '../StaffContext';

const COMBINING_ACCENT_PATTERN = '[\u0300-\u036f]';

export type Member = typeof members.$inferSelect;

export const memberSummaryColumns = {
  id: members.id,
  name: members.name,
  employeeId: members.employeeId,
  station: members.station,
  shift: members.shift,
  email: members.email,
};

export function convertMemberRow({ id, name, employeeId, station, shift, email }: Member): MemberSummary {
  return { id, name, employeeId, station, shift, email };
}

export function removeCaseAndAccents(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfd), ${COMBINING_ACCENT_PATTERN}, '', 'g'))`;
}

export function createSearchCondition(search = ''): SQL | undefined {
  const searchedText = removeCaseAndAccents(
    sql`concat_ws(' ', ${members.name}, ${members.employeeId}, ${members.email})`,
  );
  const words = search.match(/[^\s,]+/g) ?? [];
  return and(...words.map((word) => sql`strpos(${searchedText}, ${removeCaseAndAccents(word)}) > 0`));
}

/** Returns the members by name. Throws a 404 unless all of `memberIds` are in the staff user's department. */
export async function requireMembers({ database, departmentId }: StaffContext, memberIds: string[]): Promise<Member[]> {
  const rows = await database
    .select()
    .from(members)
    .where(and(eq(members.departmentId, departmentId), inArray(members.id, memberIds)))
    .orderBy(members.name);
  if (rows.length < new Set(memberIds).size) throw new ApiError(404, 'notFound');
  return rows;
}

export async function requireMember(context: StaffContext, memberId: string): Promise<Member> {
  return requireRow(await requireMembers(context, [memberId]));
}

export async function findMemberAccount(
  database: Queryable,
  memberId: string,
): Promise<{ memberId: string; signUpDate: IsoDate; timeZone: string } | undefined> {
  const [account] = await database
    .select({ memberId: accounts.memberId, signUpDate: accounts.signUpDate, timeZone: accounts.timeZone })
    .from(accounts)
    .where(eq(accounts.memberId, memberId));
  return account;
}

/** Returns those of `memberIds` for whom `condition` holds. */
export async function selectMemberIds(database: Queryable, memberIds: string[], condition: SQL): Promise<Set<string>> {
  const rows = await database
    .select({ id: members.id })
    .from(members)
    .where(and(inArray(members.id, memberIds), condition));
  return new Set(rows.map((row) => row.id));
}
