/** Accepted headings per field, in the form that `normalizeHeading` returns. Earlier entries take precedence. */
const HEADINGS = {
  name: [
    'fullname',
    'membername',
    'employeename',
    'firefightername',
    'personnelname',
    'staffname',
    'displayname',
    'name',
    'member',
    'employee',
    'firefighter',
  ],
  firstName: ['firstname', 'givenname', 'forename', 'first', 'fname'],
  lastName: ['lastname', 'surname', 'familyname', 'last', 'lname'],
  employeeId: [
    'employeeid',
    'empid',
    'emplid',
    'personnelid',
    'staffid',
    'memberid',
    'payrollid',
    'badgeid',
    'badge',
    'id',
  ],
  station: ['station', 'stationname', 'stationid', 'firestation', 'homestation', 'assignedstation', 'firehouse', 'stn'],
  shift: ['shift', 'shiftname', 'shiftid', 'assignedshift', 'platoon', 'watch', 'crew'],
  email: ['email', 'emailaddress', 'workemail', 'mail'],
};

export type RosterField = keyof typeof HEADINGS;

export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  rowIndex: number;
  headings: string[];
  columnIndexes: Map<RosterField, number>;
}

/** "Employee No.", "EMPLOYEE #" and "Employee ID number (optional)" all become "employeeid". */
function normalizeHeading(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^a-z0-9#]/g, '')
    .replace(/^(.+?)(?:number|num|no|nr|#)$/, (_, prefix: string) => (prefix.endsWith('id') ? prefix : `${prefix}id`));
}

function mapColumns(headings: string[]): Header['columnIndexes'] {
  const normalizedHeadings = headings.map(normalizeHeading);
  const columnIndexes: Header['columnIndexes'] = new Map();
  for (const field of Object.keys(HEADINGS) as RosterField[]) {
    const heading = HEADINGS[field].find((candidate) => normalizedHeadings.includes(candidate));
    if (heading) columnIndexes.set(field, normalizedHeadings.indexOf(heading));
  }
  return columnIndexes;
}

export function hasSplitName({ columnIndexes }: Header): boolean {
  return columnIndexes.has('firstName') && columnIndexes.has('lastName');
}

/** Returns the row that has a name column and the most known headings, so that titles above it are skipped. */
export function findHeader(rows: string[][]): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((headings, rowIndex) => ({ rowIndex, headings, columnIndexes: mapColumns(headings) }))
    .filter((header) => header.columnIndexes.has('name') || hasSplitName(header))
    .sort((first, second) => second.columnIndexes.size - first.columnIndexes.size)[0];
}

/** Returns a heading that is imported and appears twice, which makes the source column ambiguous. */
export function findDuplicateHeading({ headings, columnIndexes }: Header): string | undefined {
  const normalizedHeadings = headings.map(normalizeHeading);
  const importedIndexes = [...columnIndexes.values()];
  return headings.find(
    (heading, index) =>
      importedIndexes.includes(index) && normalizedHeadings.lastIndexOf(normalizeHeading(heading)) > index,
  );
}

export function listIgnoredHeadings({ headings, columnIndexes }: Header): string[] {
  const importedIndexes = [...columnIndexes.values()];
  return headings.filter((heading, index) => heading !== '' && !importedIndexes.includes(index));
}

/** One known heading is not enough, since "Firefighter" is also a rank. */
export function isHeaderRow(cells: string[]): boolean {
  return (findHeader([cells])?.columnIndexes.size ?? 0) > 1;
}

/** Paged exports repeat the header above each page. */
export function isRepeatedHeader(cells: string[], { headings, columnIndexes }: Header): boolean {
  return [...columnIndexes.values()].every((index) => cells[index]?.toLowerCase() === headings[index]?.toLowerCase());
}
