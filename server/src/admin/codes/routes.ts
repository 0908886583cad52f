import { Router, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { MAX_BATCH_CODE_COUNT } from '../../entitlements/activationCodes.js';
import { listProducts } from '../../entitlements/products.js';
import { parseUuidParameter } from '../http/errorPage.js';
import { parseFormNumber, readFormValues, type Form } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { slicePage } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { formatCsv } from '../spreadsheet/writeCsv.js';
import {
  consumeCodeDownload,
  issueDownloadableBatch,
  listBatchesWithDownloads,
  revokeDownloadableBatch,
} from './codeDownloads.js';

const CODES_URL = '/admin/codes';

const batchFormSchema = z.object({
  productId: z.string(),
  label: z.string().min(1).max(80),
  codeCount: z.string().transform(parseFormNumber).pipe(z.int().min(1).max(MAX_BATCH_CODE_COUNT)),
});

export function createCodesRouter(dependencies: Dependencies): Router {
  const router = Router();

  async function renderBatches(response: Response, form: Form): Promise<void> {
    renderView(response, 'codes', {
      form,
      products: await listProducts(dependencies.database),
      page: await slicePage(response.req, await listBatchesWithDownloads(dependencies)),
    });
  }

  router.get('/codes', (_request, response) => renderBatches(response, { values: {}, errors: {} }));

  router.post('/codes', async (request, response) => {
    const text = getMessages(request).codes;
    const values = readFormValues(request, batchFormSchema.keyof().options);
    const { data, error } = batchFormSchema.safeParse(values);
    if (error) {
      const { label, codeCount } = z.flattenError(error).fieldErrors;
      const errors = {
        ...(label && { label: text.invalidLabel }),
        ...(codeCount && { codeCount: text.invalidCount }),
      };
      await renderBatches(response.status(422), { values, errors });
      return;
    }
    await issueDownloadableBatch(dependencies, data);
    await redirectAfterPost(response, CODES_URL, { tone: 'success', text: text.issued });
  });

  router.post('/codes/:id/download', async (request, response) => {
    const batchId = parseUuidParameter(request.params.id);
    const codes = await consumeCodeDownload(dependencies, batchId);
    if (!codes) {
      const text = getMessages(request).codes.unavailable;
      await redirectAfterPost(response, CODES_URL, { tone: 'danger', text });
      return;
    }
    const records = ['code', ...codes].map(cell => [cell]);
    response.attachment(`chalkdeck-codes-${batchId.slice(0, 8)}.csv`).send(formatCsv(records));
  });

  router.post('/codes/:id/revoke', async (request, response) => {
    await revokeDownloadableBatch(dependencies, parseUuidParameter(request.params.id));
    await redirectAfterPost(response, CODES_URL, {
      tone: 'success',
      text: getMessages(request).codes.revokedNotice,
    });
  });

  return router;
}
