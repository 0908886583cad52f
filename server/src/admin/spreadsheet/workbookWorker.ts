// Tests and the development server compile this file alone, so it imports no project module.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

const ERROR_CELL_PATTERN = /<(?:\w+:)?c (?=[^>]*\bt="e")[^>]*\br="(\w+)"/;

export interface WorkbookRequest {
  bytes: Uint8Array;
  maxCellCount: number;
}

export type WorkbookResult =
  | { sheets: Awaited<ReturnType<typeof readExcelFile>> }
  | { errorCode: 'workbookTooLarge' | 'errorCell'; location?: string };

/** The parser reads an error value such as #REF! as an empty cell, which would clear the field. */
function findErrorCellAddress(bytes: Uint8Array): string | undefined {
  const sheetFiles = unzipSync(bytes, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  return Object.values(sheetFiles)
    .map(({ buffer }) => Buffer.from(buffer).toString('latin1').match(ERROR_CELL_PATTERN)?.[1])
    .find(Boolean);
}

async function parseWorkbook({ bytes, maxCellCount }: WorkbookRequest): Promise<WorkbookResult> {
  const errorCellAddress = findErrorCellAddress(bytes);
  if (errorCellAddress) {
    return { errorCode: 'errorCell', location: errorCellAddress };
  }
  const sheets = await readExcelFile(Buffer.from(bytes));
  // The rows of a sheet are padded to one length.
  const cellCount = sheets.reduce(
    (total, { data }) => total + data.length * (data[0]?.length ?? 0),
    0,
  );
  return cellCount > maxCellCount ? { errorCode: 'workbookTooLarge' } : { sheets };
}

parentPort?.postMessage(await parseWorkbook(workerData));
