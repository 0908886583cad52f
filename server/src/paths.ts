import { fileURLToPath } from 'node:url';

function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const CONTENT_DIRECTORY = resolveServerPath('../content');
export const MIGRATIONS_DIRECTORY = resolveServerPath('migrations');

// The compiler does not copy templates and static files, so dist/ reads them from src/ too.
export const VIEWS_DIRECTORY = resolveServerPath('src/admin/views');
export const STATIC_DIRECTORY = resolveServerPath('src/admin/static');

// A worker thread cannot load TypeScript, so src/ runs the compiled file too.
export const WORKBOOK_WORKER_PATH = resolveServerPath('dist/admin/spreadsheet/workbookWorker.js');
