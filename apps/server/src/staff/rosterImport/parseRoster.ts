import {
  MAX_ROSTER_FILE_BYTES,
  MAX_ROSTER_ROWS,
  type MemberInput,
  type RosterRowError,
} from '@fitness/api-contract/staff';
import {
  findDuplicateHeading,
  findHeader,
  isHeaderRow,
  isRepeatedHeader,
  listIgnoredHeadings,
  type Header,
} from './header';
import { parseRow } from './parseRow';
import { readCsvRows } from './readCsv';
import { readVisibleWorksheets, type Worksheet } from './readWorkbook';
import { RosterFileError } from './RosterFileError';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

interface RosterEntry {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  member: MemberInput;
}

export interface ParsedRoster {
  entries: RosterEntry[];
  errors: RosterRowError[];
  ignoredColumns: string[];
}

async function readWorksheets(file: Buffer): Promise<Worksheet[]> {
  if (file.length === 0) throw new RosterFileError('The file is empty.');
  if (file.length > MAX_ROSTER_FILE_BYTES) {
    throw new RosterFileError('The file is larger than 5 MB. Split it into smaller files.');
  }

  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new RosterFileError(
      'The workbook has a password or is in the old .xls format. Save it as .xlsx without a password.',
    );
  }
  return signature === ZIP_SIGNATURE ? readVisibleWorksheets(file) : [{ name: 'CSV', rows: readCsvRows(file) }];
}

function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[‐‑–]/g, '-')
    .replace(/[\s\0\u200b]+/g, ' ')
    .trim();
}

function assertSingleTable(rows: string[][], header: Header): void {
  // The row directly above the header can hold headings for groups of columns.
  const otherHeaderIndex = rows.findIndex(
    (cells, rowIndex) => rowIndex !== header.rowIndex - 1 && isHeaderRow(cells) && !isRepeatedHeader(cells, header),
  );
  if (otherHeaderIndex === -1) return;

  const rowNumber = Math.max(otherHeaderIndex, header.rowIndex) + 1;
  throw new RosterFileError(
    otherHeaderIndex === header.rowIndex + 1
      ? `The header continues in row ${rowNumber}. Put all the headings in one row.`
      : `Row ${rowNumber} starts a second table with other columns. Save each table as its own file.`,
  );
}

function selectTable(worksheets: Worksheet[]): Worksheet & { header: Header } {
  const [table, otherTable] = worksheets.flatMap(({ name, rows: rawRows }) => {
    const rows = rawRows.map((cells) => cells.map(normalizeCell));
    const header = findHeader(rows);
    return header ? [{ name, rows, header }] : [];
  });
  if (!table) {
    throw new RosterFileError(
      'No header row has a name column. Add a column headed "Name", or two headed "First name" and "Last name".',
    );
  }
  if (otherTable) {
    throw new RosterFileError(
      `The sheets "${table.name}" and "${otherTable.name}" both list names. Save each roster sheet as its own file.`,
    );
  }
  const duplicateHeading = findDuplicateHeading(table.header);
  if (duplicateHeading) {
    throw new RosterFileError(`Two columns have a heading like "${duplicateHeading}". Rename or remove one.`);
  }
  return table;
}

/** Without an employee id, only an identical row is a duplicate, because two members can share a name. */
function getDuplicateKey(member: MemberInput): string {
  return (member.employeeId ?? JSON.stringify(member)).toLowerCase();
}

function listDataRows(rows: string[][], header: Header): { cells: string[]; rowNumber: number }[] {
  const dataRows = rows
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== '') && !isRepeatedHeader(cells, header));
  if (dataRows.length === 0) throw new RosterFileError('The file has no members below its header row.');
  if (dataRows.length > MAX_ROSTER_ROWS) {
    throw new RosterFileError('The file has more than 20,000 rows. Split it into smaller files.');
  }
  assertSingleTable(rows, header);
  return dataRows;
}

/** Parses a CSV or xlsx roster. Throws `RosterFileError` when `file` cannot be read as a whole. */
export async function parseRoster(file: Buffer): Promise<ParsedRoster> {
  const { rows, header } = selectTable(await readWorksheets(file));
  const roster: ParsedRoster = { entries: [], errors: [], ignoredColumns: listIgnoredHeadings(header) };
  const rowNumberByKey = new Map<string, number>();
  for (const { cells, rowNumber } of listDataRows(rows, header)) {
    const result = parseRow(cells, header);
    if (result.kind === 'error') {
      roster.errors.push({ rowNumber, message: result.message });
      continue;
    }
    const { member } = result;
    const earlierRowNumber = rowNumberByKey.get(getDuplicateKey(member));
    if (earlierRowNumber) {
      roster.errors.push({
        rowNumber,
        message: `Row ${earlierRowNumber} has the same ${member.employeeId ? 'employee ID' : 'values'}.`,
      });
      continue;
    }
    rowNumberByKey.set(getDuplicateKey(member), rowNumber);
    roster.entries.push({ rowNumber, member });
  }
  return roster;
}
