import { orderBy } from 'es-toolkit';
import { AMBIGUOUS_NAME_HEADINGS, HEADINGS, normalizeHeading, type RosterField } from './headings';

export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  rowIndex: number;
  headings: string[];
  columnIndexes: Map<RosterField, number>;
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

function hasAmbiguousName(header: Header): boolean {
  const nameHeading = header.headings[header.columnIndexes.get('name') ?? -1] ?? '';
  return !hasSplitName(header) && AMBIGUOUS_NAME_HEADINGS.includes(normalizeHeading(nameHeading));
}

/** An ambiguous name does not count beside unknown text, as in the member's row "Alex Sample, Firefighter, 4". */
function countCertainHeadings(header: Header): number {
  const hasUnknownText = listIgnoredHeadings(header).some((heading) => normalizeHeading(heading) !== 'rank');
  return header.columnIndexes.size - (hasAmbiguousName(header) && hasUnknownText ? 1 : 0);
}

/** Whether the row holds an export's details as labels with values, as in "Name:, Roster, Station:, All". */
function isLabelRow({ headings, columnIndexes }: Header): boolean {
  return [...columnIndexes.values()].every(
    (index) => headings[index]?.endsWith(':') && /[^:]$/.test(headings[index + 1] ?? ''),
  );
}

/** Returns the row that has a name column and the most known headings, so that titles above it are skipped. */
export function findHeader(rows: string[][]): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((headings, rowIndex) => ({ rowIndex, headings, columnIndexes: mapColumns(headings) }))
    .filter((header) => header.columnIndexes.has('name') || hasSplitName(header))
    .filter((header) => countCertainHeadings(header) > 0 && !isLabelRow(header));
  return orderBy(
    candidates,
    [countCertainHeadings, hasAmbiguousName, (header) => header.columnIndexes.size],
    ['desc', 'asc', 'desc'],
  )[0];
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

export function isHeaderRow(cells: string[]): boolean {
  const header = findHeader([cells]);
  return header !== undefined && countCertainHeadings(header) > 1;
}

/** Paged exports repeat the header above each page. */
export function isRepeatedHeader(cells: string[], { headings, columnIndexes }: Header): boolean {
  return [...columnIndexes.values()].every((index) => cells[index]?.toLowerCase() === headings[index]?.toLowerCase());
}
