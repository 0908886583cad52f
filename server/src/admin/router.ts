import express, { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { STATIC_DIRECTORY } from '../paths.js';
import { createCodesRouter } from './codes/routes.js';
import { createSignInRouter, requireEditor } from './editors/routes.js';
import { renderErrorPage } from './http/errorPage.js';
import { storeLanguageChoice } from './http/language.js';
import { loadPageLocals } from './http/pageLocals.js';
import { createSessionMiddleware, verifyCsrfToken } from './http/session.js';
import { createBrowseRouter } from './items/browseRoutes.js';
import { createEditRouter } from './items/editRoutes.js';
import { createProductsRouter } from './products/routes.js';
import { createPublishingRouter } from './publishing/routes.js';
import { createReportsRouter } from './reports/routes.js';
import { createSpreadsheetRouter } from './spreadsheet/routes.js';
import { createUploadRouter } from './spreadsheet/uploadRoutes.js';

export function createAdminRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use('/static', express.static(STATIC_DIRECTORY));
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.use(
    createSessionMiddleware(dependencies),
    storeLanguageChoice,
    express.urlencoded({ limit: '1mb' }),
  );
  router.use(createSignInRouter(dependencies));

  router.use(requireEditor(dependencies), loadPageLocals(dependencies));
  router.use(createUploadRouter(dependencies));
  router.use(
    verifyCsrfToken,
    createBrowseRouter(dependencies),
    createEditRouter(dependencies),
    createPublishingRouter(dependencies),
    createSpreadsheetRouter(dependencies),
    createReportsRouter(dependencies),
    createProductsRouter(dependencies),
    createCodesRouter(dependencies),
  );

  router.use(() => {
    throw new ApiError('not_found', 'No admin page matches the method and path');
  });
  return router.use(renderErrorPage);
}
