// Tests and the development server compile this file alone, so it imports no project module.
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

export interface WorkbookRequest {
  bytes: Uint8Array;
  maxCellCount: number;
}

/** Null if the sheets have more than `maxCellCount` cells. */
export type WorkbookResult = Awaited<ReturnType<typeof readExcelFile>> | null;

async function parseWorkbook({ bytes, maxCellCount }: WorkbookRequest): Promise<WorkbookResult> {
  const sheets = await readExcelFile(Buffer.from(bytes));
  // The rows of a sheet are padded to one length.
  const cellCount = sheets.reduce(
    (total, { data }) => total + data.length * (data[0]?.length ?? 0),
    0,
  );
  return cellCount > maxCellCount ? null : sheets;
}

parentPort?.postMessage(await parseWorkbook(workerData));
