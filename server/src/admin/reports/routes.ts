import { Router } from 'express';
import {
  countCardReports,
  listCardReports,
  setCardReportResolved,
} from '../../cardReports/cardReports.js';
import type { Dependencies } from '../../dependencies.js';
import { parseUuidParameter } from '../http/errorPage.js';
import { getMessages } from '../http/language.js';
import { getPageNumber, loadPage } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';

export function createReportsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/reports', async (request, response) => {
    const isResolved = request.query.status === 'resolved';
    const page = await loadPage(request, await countCardReports(database, isResolved), range =>
      listCardReports(database, isResolved, range),
    );
    renderView(response, 'reports', { isResolved, page });
  });

  for (const action of ['resolve', 'reopen'] as const) {
    router.post(`/reports/:id/${action}`, async (request, response) => {
      const isResolved = action === 'resolve';
      await setCardReportResolved(database, parseUuidParameter(request.params.id), isResolved);
      const listUrl = `/admin/reports?status=${isResolved ? 'open' : 'resolved'}`;
      await redirectAfterPost(response, `${listUrl}&page=${getPageNumber(request)}`, {
        tone: 'success',
        text: getMessages(request).reports.notices[action],
      });
    });
  }

  return router;
}
