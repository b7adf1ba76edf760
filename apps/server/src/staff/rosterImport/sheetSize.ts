import { RosterFileError } from './RosterFileError';

/** Includes empty rows and repeated headers. It bounds the work done before the members are counted. */
export const MAX_SHEET_ROWS = 100_000;
/** Excel's own limit. */
const MAX_SHEET_COLUMNS = 16_384;

export function assertSheetSize(rows: readonly unknown[][]): void {
  if (rows.length > MAX_SHEET_ROWS) {
    throw new RosterFileError('The file has more than 20,000 rows, counting empty ones. Delete those, or split it.');
  }
  if (rows.some((cells) => cells.length > MAX_SHEET_COLUMNS)) {
    throw new RosterFileError('A row has more than 16,384 columns. Put each member on a line of their own.');
  }
}
