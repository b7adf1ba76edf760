import { RosterFileError } from './RosterFileError';

/** Includes empty rows and repeated headers. It bounds the work done before the members are counted. */
export const MAX_SHEET_ROWS = 100_000;

export function assertSheetLength(rows: readonly unknown[]): void {
  if (rows.length > MAX_SHEET_ROWS) {
    throw new RosterFileError('The file has more than 20,000 rows, counting empty ones. Delete those, or split it.');
  }
}
