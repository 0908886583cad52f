import { build } from 'esbuild';
import { WORKBOOK_WORKER_PATH } from '../src/paths.js';

/** Writes the one file of `npm run build` that the TypeScript source needs at run time. */
export async function compileWorkbookWorker(): Promise<void> {
  await build({
    entryPoints: ['src/admin/spreadsheet/workbookWorker.ts'],
    outfile: WORKBOOK_WORKER_PATH,
  });
}
