import { Router, type Request } from 'express';
import { SUBJECT_IDS } from '../../catalog/schemas.js';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { parseUuidParameter, requireFound } from '../http/errorPage.js';
import { getMessages } from '../http/language.js';
import { loadPage, slicePage, type Page } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { summarizeChange } from '../items/changes.js';
import { confirmImport } from './confirmImport.js';
import { listExportRows } from './exportRows.js';
import { findPendingImport, listImportChanges, type ImportSummary } from './pendingImports.js';
import { TEMPLATE_ROWS } from './template.js';
import { formatItemsCsv } from './writeCsv.js';

/** A plan with errors lists those. Otherwise it lists its changes. */
function loadPreviewPage(
  database: Queryable,
  request: Request,
  importId: string,
  plan: ImportSummary,
): Promise<Page<object>> {
  if (plan.errorCount > 0) {
    return slicePage(request, plan.errors);
  }
  return loadPage(request, plan.changeCount, async range => {
    const changes = await listImportChanges(database, importId, range);
    return changes.map(change => ({ ...summarizeChange(change), location: change.location }));
  });
}

export function createSpreadsheetRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/import/template.csv', (_request, response) => {
    response.attachment('chalkdeck-template.csv').send(formatItemsCsv(TEMPLATE_ROWS));
  });

  router.get('/export.csv', async (request, response) => {
    const subjectId = SUBJECT_IDS.find(id => id === request.query.subject);
    const rows = await listExportRows(database, subjectId);
    response.attachment(`chalkdeck-${subjectId ?? 'catalog'}.csv`).send(formatItemsCsv(rows));
  });

  router.get('/import/:id', async (request, response) => {
    const importId = parseUuidParameter(request.params.id);
    const { fileName, plan } = requireFound(await findPendingImport(database, importId));
    const page = await loadPreviewPage(database, request, importId, plan);
    renderView(response, 'importPreview', { importId, fileName, plan, page });
  });

  router.post('/import/:id', async (request, response) => {
    const changeCount = await confirmImport(database, parseUuidParameter(request.params.id));
    const messages = getMessages(request).import;
    if (changeCount !== null) {
      const text = messages.imported(changeCount);
      await redirectAfterPost(response, '/admin/publish', { tone: 'success', text });
    } else {
      await redirectAfterPost(response, '/admin/import', { tone: 'danger', text: messages.stale });
    }
  });

  return router;
}
