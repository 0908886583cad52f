import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { WORKBOOK_WORKER_PATH } from '../../paths.js';
import { SpreadsheetError } from './spreadsheetError.js';
import type { WorkbookRequest, WorkbookResult } from './workbookWorker.js';

/** 20,000 rows with 10 MB of text are about 22 MB of XML. */
const MAX_UNCOMPRESSED_BYTES = 25 * 1024 * 1024;
/** Counts empty cells too, up to each sheet's last row and column with a value. */
const MAX_CELL_COUNT = 2_000_000;
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 6 };
/** Parsing malformed XML can take quadratic time, which no size limit prevents. */
const PARSE_TIMEOUT_MS = 30_000;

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

/**
 * The parser allocates every empty cell before a value, so one stray value in a small file can
 * exhaust the heap. In a thread with its own heap limit, that ends the thread and not the server.
 */
async function parseInWorker(bytes: Buffer, timeoutMs: number): Promise<WorkbookResult> {
  const workerData: WorkbookRequest = { bytes, maxCellCount: MAX_CELL_COUNT };
  const worker = new Worker(WORKBOOK_WORKER_PATH, {
    workerData,
    resourceLimits: WORKER_HEAP_LIMITS,
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return result;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      return { errorCode: 'workbookTooLarge' };
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}

export async function readWorkbook(bytes: Buffer, timeoutMs = PARSE_TIMEOUT_MS): Promise<Sheet[]> {
  try {
    if (getUncompressedSize(bytes) > MAX_UNCOMPRESSED_BYTES) {
      throw new SpreadsheetError('workbookTooLarge');
    }
    const result = await parseInWorker(bytes, timeoutMs);
    if ('errorCode' in result) {
      throw new SpreadsheetError(result.errorCode, result.location);
    }
    return result.sheets.map(({ sheet, data }) => ({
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
