import type { Request } from 'express';
import { z } from 'zod';
import type { RowRange } from '../../catalog/workingCatalog.js';

const PAGE_SIZE = 25;
const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

export interface Page<Row> {
  rows: Row[];
  pageNumber: number;
  pageCount: number;
  totalCount: number;
}

export function getPageNumber(request: Request): number {
  return pageNumberSchema.parse(request.query.page);
}

/** A page number past the end gives the last page, as after resolving that page's only row. */
export async function loadPage<Row>(
  request: Request,
  totalCount: number,
  loadRows: (range: RowRange) => Promise<Row[]> | Row[],
): Promise<Page<Row>> {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(getPageNumber(request), pageCount);
  const rows = await loadRows({ limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE });
  return { rows, pageNumber, pageCount, totalCount };
}

export function slicePage<Row>(request: Request, rows: Row[]): Promise<Page<Row>> {
  return loadPage(request, rows.length, ({ limit, offset }) => rows.slice(offset, offset + limit));
}
