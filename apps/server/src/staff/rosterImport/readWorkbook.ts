import { unzipSync } from 'fflate';
import { formatValue, readXlsx, type Sheet } from 'hucre';
import { RosterFileError } from './RosterFileError';
import { assertSheetSize } from './sheetSize';

const MAX_UNPACKED_MEGABYTES = 50;

export interface Worksheet {
  name: string;
  rows: string[][];
}

/** Reads the ZIP directory only. `readXlsx` inflates no entry past its declared size, unless that is 0. */
function getUnpackedByteCount(bytes: Uint8Array): number {
  const maxDeflateRatio = 1032;
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      byteCount += originalSize || size * maxDeflateRatio;
      return false;
    },
  });
  return byteCount;
}

function getCellText(sheet: Sheet, rowIndex: number, columnIndex: number): string {
  const value = sheet.rows[rowIndex]?.[columnIndex] ?? '';
  if (value instanceof Date) return formatValue(value, 'yyyy-mm-dd');
  // The format 00000 displays the number 123 as the employee id 00123.
  const numberFormat = sheet.cells?.get(`${rowIndex},${columnIndex}`)?.style?.numFmt ?? '';
  const isZeroPadded = typeof value === 'number' && /^[^#.]*00/.test(numberFormat);
  return isZeroPadded ? formatValue(value, numberFormat) : String(value);
}

function convertSheet(sheet: Sheet): Worksheet {
  assertSheetSize(sheet.rows);
  const rows = sheet.rows.map((cells, rowIndex) =>
    cells.map((_, columnIndex) => getCellText(sheet, rowIndex, columnIndex)),
  );
  // A cell merged down several rows, such as a crew's station, applies to each of them.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    for (const cells of rows.slice(startRow, endRow + 1)) cells[startCol] = getCellText(sheet, startRow, startCol);
  }
  return { name: sheet.name, rows };
}

export async function readVisibleWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    if (getUnpackedByteCount(bytes) > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
      throw new RosterFileError(
        `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save only the roster sheet, or save it as CSV.`,
      );
    }
    const { sheets } = await readXlsx(bytes, {
      readStyles: true,
      sheets: (sheet) => !sheet.hidden && !sheet.veryHidden,
    });
    return sheets.map(convertSheet);
  } catch (error) {
    if (error instanceof RosterFileError) throw error;
    throw new RosterFileError('The file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
