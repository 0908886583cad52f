import { Router, type Request } from 'express';
import { SUBJECT_IDS } from '../../catalog/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { parseUuidParameter, requireFound } from '../http/errorPage.js';
import { getMessages } from '../http/language.js';
import { slicePage, type Page } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { summarizeChange } from '../items/changes.js';
import { listExportRows } from './exportRows.js';
import { confirmImport, findPendingImport } from './pendingImports.js';
import type { ImportPlan } from './planImport.js';
import { TEMPLATE_ROWS } from './template.js';
import { formatItemsCsv } from './writeCsv.js';

/** A plan with errors lists those. Otherwise it lists its changes. */
async function getPreviewPage(request: Request, plan: ImportPlan): Promise<Page<object>> {
  if (plan.errors.length > 0) {
    return slicePage(request, plan.errors);
  }
  const page = await slicePage(request, plan.changes);
  const rows = page.rows.map(change => ({ ...summarizeChange(change), location: change.location }));
  return { ...page, rows };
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
    const additionCount = plan.changes.filter(change => !change.before).length;
    const page = await getPreviewPage(request, plan);
    renderView(response, 'importPreview', { importId, fileName, plan, additionCount, page });
  });

  router.post('/import/:id', async (request, response) => {
    const pendingImport = await findPendingImport(database, parseUuidParameter(request.params.id));
    const messages = getMessages(request).import;
    if (pendingImport && (await confirmImport(database, pendingImport))) {
      const text = messages.imported(pendingImport.plan.changes.length);
      await redirectAfterPost(response, '/admin/publish', { tone: 'success', text });
    } else {
      await redirectAfterPost(response, '/admin/import', { tone: 'danger', text: messages.stale });
    }
  });

  return router;
}
