import { isUtf8 } from 'node:buffer';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { RosterFileError } from './RosterFileError';
import { assertSheetSize, MAX_SHEET_ROWS } from './sheetSize';

const DELIMITERS = [',', ';', '\t', '|'] as const;

// Papa Parse guesses from the field counts of the first rows, which a title above the header distorts.
function selectDelimiter(text: string): string {
  const countHeaderColumns = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(data)?.headings.length ?? 0;
  };
  return maxBy(DELIMITERS, countHeaderColumns);
}

/** Some exports end every data row with a delimiter. An extra cell in only some rows means shifted values. */
function removeTrailingDelimiters(rows: string[][]): string[][] {
  const header = findHeader(rows);
  if (!header) return rows;
  const columnCount = header.headings.length;
  const dataRows = rows.slice(header.rowIndex + 1).filter((cells) => cells.join('').trim() !== '');
  const hasOnlyEmptyExtraCells = (cells: string[]): boolean =>
    cells.length > columnCount && cells.slice(columnCount).join('').trim() === '';
  return dataRows.every(hasOnlyEmptyExtraCells) ? rows.map((cells) => cells.slice(0, columnCount)) : rows;
}

export function readCsvRows(bytes: Uint8Array): string[][] {
  if (!isUtf8(bytes)) {
    throw new RosterFileError('The file is not UTF-8 text. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx).');
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text),
    preview: MAX_SHEET_ROWS + 1,
  });
  assertSheetSize(data);
  const [quoteError] = errors;
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new RosterFileError(
      `Row ${rowNumber} has a misplaced quotation mark. Remove it, or put quotes around the whole value.`,
    );
  }
  // The parser keeps enclosing quotes after a space, and in the ="00123" with which exports protect leading zeros.
  return removeTrailingDelimiters(data).map((cells) => cells.map((cell) => cell.replace(/^(?: +|=)"(.*)"$/, '$1')));
}
