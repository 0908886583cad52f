import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 1000;
const MAX_PAGE_SIZE = 2000;

export const syncEpochSchema = z
  .int()
  .describe('When it changes, the app resets its cursors and uploads everything again.');

export const pageQueryShape = {
  cursor: z
    .string()
    .regex(/^(\d{1,15}-\d{1,15})?$/, 'Expected the nextCursor of a response')
    .optional()
    .describe('Opaque. Without it, the download starts from the beginning.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
};

export const pageShape = {
  nextCursor: z.string().describe('Also set on the last page, where the next sync resumes.'),
  hasMore: z.boolean(),
  syncEpoch: syncEpochSchema,
};

export interface PageRequest {
  afterSequence: number;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  lastSequence: number;
  hasMore: boolean;
}

export function encodeCursor(syncEpoch: number, sequence: number): string {
  return `${syncEpoch}-${sequence}`;
}

/** A restored database reuses sequence numbers, so a cursor of another epoch restarts from 0. */
export function createPageRequest(
  syncEpoch: number,
  { cursor = '', limit = DEFAULT_PAGE_SIZE },
): PageRequest {
  const [cursorEpoch, sequence = 0] = cursor.split('-').map(Number);
  return { afterSequence: cursorEpoch === syncEpoch ? sequence : 0, limit };
}

/** `rows` must be queried with `limit + 1`: the extra row shows that another page follows. */
export function createPage<Item>(
  rows: { sequence: number; item: Item }[],
  { afterSequence, limit }: PageRequest,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(row => row.item),
    lastSequence: pageRows.at(-1)?.sequence ?? afterSequence,
    hasMore: rows.length > limit,
  };
}
