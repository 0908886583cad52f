import type { Messages } from '../messages/en/index.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

type SpreadsheetErrorCode = keyof Messages['fileErrors'];

/** A fault of the file as a whole. Faults of single cells are listed in the preview instead. */
export class SpreadsheetError extends Error {
  readonly code: SpreadsheetErrorCode;
  /** The row number or column name that the message names. */
  readonly location: string;

  constructor(code: SpreadsheetErrorCode, location = '') {
    super(`Spreadsheet rejected: ${code} ${location}`.trim());
    this.code = code;
    this.location = location;
  }
}
