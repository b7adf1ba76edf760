import type { MemberInput, MemberSummary, RosterImportPreview, RosterImportRow } from '@fitness/api-contract/staff';
import { intersection, isEqual, sortBy } from 'es-toolkit';
import type { ParsedRoster } from './parseRoster';

const INITIAL_OR_SUFFIX = /^(?:[a-z]|jr|sr|ii|iii|iv)$/;

type Match = Pick<RosterImportRow, 'action' | 'candidates'>;

/** Ignores case, accents, punctuation and order, so that "SAMPLE, Zoe" matches "Zoë Sample". */
function listNameWords(name: string): string[] {
  const words = name
    .normalize('NFD')
    .replace(/[\p{Mark}']/gu, '')
    .toLowerCase()
    .match(/[\p{Letter}\d]+/gu);
  return words?.sort() ?? [];
}

function getNameKey({ name }: MemberInput): string {
  return listNameWords(name).join(' ');
}

function hasCommonNameWord(first: MemberInput, second: MemberInput): boolean {
  return intersection(listNameWords(first.name), listNameWords(second.name)).some(
    (word) => !INITIAL_OR_SUFFIX.test(word),
  );
}

/** A changed name must keep a word of the old one, and must not be another member's. */
function isSamePerson(existing: MemberSummary, imported: MemberInput, existingNameKeys: Set<string>): boolean {
  if (getNameKey(imported) === getNameKey(existing)) return true;
  return hasCommonNameWord(existing, imported) && !existingNameKeys.has(getNameKey(imported));
}

/** An empty cell keeps the existing value. */
export function mergeMember(existing: MemberSummary, imported: MemberInput): MemberSummary {
  return {
    id: existing.id,
    name: imported.name,
    employeeId: imported.employeeId ?? existing.employeeId,
    station: imported.station ?? existing.station,
    shift: imported.shift ?? existing.shift,
    email: imported.email ?? existing.email,
  };
}

function isUnchanged(existing: MemberSummary, imported: MemberInput): boolean {
  return isEqual(mergeMember(existing, imported), existing);
}

function indexByName(members: MemberSummary[]): Map<string, MemberSummary[]> {
  const membersByName = new Map<string, MemberSummary[]>();
  for (const member of members) {
    const nameKey = getNameKey(member);
    membersByName.set(nameKey, [...(membersByName.get(nameKey) ?? []), member]);
  }
  return membersByName;
}

function matchByName(imported: MemberInput, candidates: MemberSummary[]): Match {
  if (candidates.length === 0) return { action: 'create', candidates };
  const identicalMember = candidates.find((candidate) => isUnchanged(candidate, imported));
  return identicalMember ? { action: 'unchanged', candidates: [identicalMember] } : { action: 'confirm', candidates };
}

/** Decides what importing each row of `roster` would do. An employee id identifies a member; a name only suggests one. */
export function matchMembers(roster: ParsedRoster, existingMembers: MemberSummary[]): RosterImportPreview {
  const getIdKey = ({ employeeId }: MemberInput): string | undefined => employeeId?.toLowerCase();
  const memberByIdKey = new Map(existingMembers.filter(getIdKey).map((member) => [getIdKey(member), member]));
  const membersMatchedById = new Set(roster.entries.map(({ member }) => memberByIdKey.get(getIdKey(member))));
  const otherMembersByName = indexByName(existingMembers.filter((member) => !membersMatchedById.has(member)));
  const existingNameKeys = new Set(existingMembers.map(getNameKey));

  const rows: RosterImportRow[] = [];
  const errors = [...roster.errors];
  for (const { rowNumber, member } of roster.entries) {
    const existing = memberByIdKey.get(getIdKey(member));
    if (!existing) {
      rows.push({ rowNumber, member, ...matchByName(member, otherMembersByName.get(getNameKey(member)) ?? []) });
    } else if (isSamePerson(existing, member, existingNameKeys)) {
      rows.push({
        rowNumber,
        member,
        action: isUnchanged(existing, member) ? 'unchanged' : 'update',
        candidates: [existing],
      });
    } else {
      // A mistyped or reassigned id must not put one person's name on another's health record.
      errors.push({
        rowNumber,
        message: `Employee ID ${member.employeeId} belongs to ${existing.name}. Correct the row, or edit that member first.`,
      });
    }
  }
  return { rows, errors: sortBy(errors, ['rowNumber']), ignoredColumns: roster.ignoredColumns };
}
