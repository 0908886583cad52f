import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { SpreadsheetError } from './spreadsheetError.js';

/** About twice the XML of 20,000 rows with every column filled. */
const MAX_UNCOMPRESSED_BYTES = 80 * 1024 * 1024;

export interface Sheet {
  name: string;
  records: string[][];
}

/** Reads only the archive's directory, so an oversized workbook is refused before it is inflated. */
function getUncompressedSize(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (getUncompressedSize(bytes) > MAX_UNCOMPRESSED_BYTES) {
      throw new SpreadsheetError('workbookTooLarge');
    }
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      records: data.map((cells, rowIndex) =>
        cells.map(cell => {
          // Excel turns text such as "3-4" into a date, and the typed text cannot be recovered.
          if (cell instanceof Date) {
            throw new SpreadsheetError('dateCell', `${rowIndex + 1} (${sheet})`);
          }
          return String(cell ?? '');
        }),
      ),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetError ? error : new SpreadsheetError('invalidWorkbook');
  }
}
