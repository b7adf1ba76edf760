import { memberInputSchema, type MemberInput } from '@fitness/api-contract/staff';
import { ArkErrors } from 'arktype';
import { hasSplitName, type Header } from './header';
import type { RosterField } from './headings';

export type RowResult = { kind: 'member'; member: MemberInput } | { kind: 'error'; message: string };

const FIELD_LABELS: Record<string, string> = {
  name: 'name',
  employeeId: 'employee ID',
  station: 'station',
  shift: 'shift',
  email: 'value in the email column',
};

const EMPTY_MARKER = /^(?:|[-–—]+|n\/a|nan|none|null)$/i;
const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;
const TOTALS_LABEL = /^(?:grand |sub)?totals?\b/i;
const SECTION_HEADING =
  /^(?:(?:station|battalion|engine|ladder|truck|rescue|medic)\b\D{0,5}\d|(?:shift|platoon)[ -]\w$|\w[ -](?:shift|platoon)$)/i;
const FOOTER =
  /^(?:page \d|\d+ \p{Letter}|\* |(?:printed|generated|exported|(?:last )?updated|as of|end of|confidential)\b)|: /iu;
const NAME_PLACEHOLDER = /^\W*(?:vacant|vacancy|open(?: position)?|unfilled|unassigned|tb[ad]|n\/a|name)\W*$/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?e\+(\d+)$/i;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:[,. ]\d{3})+$/;

type GetCell = (field: RosterField) => string;

function readName(getCell: GetCell, header: Header): string {
  if (hasSplitName(header)) return `${getCell('firstName')} ${getCell('lastName')}`;
  // Beside a "Surname" column, "Name" holds either the whole name or only the rest of it.
  const name = getCell('name');
  const getMissingPart = (field: RosterField): string =>
    ` ${name.replaceAll(',', '')} `.includes(` ${getCell(field)} `) ? '' : getCell(field);
  return `${getMissingPart('firstName')} ${name} ${getMissingPart('lastName')}`.trim();
}

/** Expands "1.234E+03", but not "1.23E+11", which has lost digits. */
function expandScientificNotation(text: string): string {
  const [, decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  const value = Number(text.replace(',', '.'));
  return decimals.length >= Number(exponent) && Number.isSafeInteger(value) ? String(value) : text;
}

/** Converts full-width digits, and integers that an export wrote as "12.0", "1.2E+01" or "'012". */
function readOptionalValue(cell: string): string | null {
  if (EMPTY_MARKER.test(cell)) return null;
  return expandScientificNotation(cell.normalize('NFKC')).replace(/^'?(\d+)(?:[.,]00?)?$/, '$1');
}

function findLayoutProblem(cells: string[], header: Header): string | undefined {
  const [firstValue = '', ...otherValues] = cells.filter((cell) => cell !== '');
  if (TOTALS_LABEL.test(firstValue)) return 'This is a totals row, not a member.';
  if (otherValues.length === 0 && (SECTION_HEADING.test(firstValue) || FOOTER.test(firstValue))) {
    return 'This is a heading or a footer, not a member.';
  }
  if (cells.length > header.headings.length) {
    return 'The row has more values than the header has columns. Put quotes around a value that contains a comma.';
  }
  return undefined;
}

function findCellProblem(getCell: GetCell, header: Header): string | undefined {
  const errorValue = [...header.columnIndexes.keys()].map(getCell).find((cell) => SPREADSHEET_ERROR.test(cell));
  if (errorValue) return `A cell holds the spreadsheet error ${errorValue}. Type its value or clear it.`;

  if (hasSplitName(header) && getCell('firstName') === '') return 'The first name is missing.';
  if (hasSplitName(header) && getCell('lastName') === '') return 'The last name is missing.';
  if (!/\p{Letter}/u.test(readName(getCell, header))) return 'The name is missing or has no letters.';
  const nameCells = hasSplitName(header) ? [getCell('firstName'), getCell('lastName')] : [getCell('name')];
  if (nameCells.every((cell) => NAME_PLACEHOLDER.test(cell))) return `"${nameCells[0]}" is not a member's name.`;

  const employeeId = readOptionalValue(getCell('employeeId')) ?? '';
  if (SCIENTIFIC_NOTATION.test(employeeId) || GROUPED_DIGITS.test(employeeId)) {
    return `The employee ID ${employeeId} was reformatted as a number. Format the column as text and type the ID again.`;
  }
  return undefined;
}

export function parseRow(cells: string[], header: Header): RowResult {
  const getCell: GetCell = (field) => cells[header.columnIndexes.get(field) ?? -1] ?? '';
  const problem = findLayoutProblem(cells, header) ?? findCellProblem(getCell, header);
  if (problem) return { kind: 'error', message: problem };

  const member = memberInputSchema({
    name: readName(getCell, header),
    employeeId: readOptionalValue(getCell('employeeId')),
    station: readOptionalValue(getCell('station')),
    shift: readOptionalValue(getCell('shift')),
    email: readOptionalValue(getCell('email')),
  });
  if (member instanceof ArkErrors) {
    const messages = member.map((error) => `The ${FIELD_LABELS[error.propString]} must be ${error.expected}.`);
    return { kind: 'error', message: messages.join(' ') };
  }
  return { kind: 'member', member };
}
