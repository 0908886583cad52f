import type { RequestHandler } from 'express';
import { countCardReports } from '../../cardReports/cardReports.js';
import { catalogDrafts } from '../../catalog/tables.js';
import type { Dependencies } from '../../dependencies.js';
import { getEditorEmail } from './session.js';

/** Loads what the layout shows around every page of a signed-in editor. */
export function loadPageLocals({ database }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    response.locals.navigation = {
      editorEmail: getEditorEmail(request),
      draftCount: await database.$count(catalogDrafts),
      openReportCount: await countCardReports(database, false),
    };
    response.locals.notice = request.session.notice;
    delete request.session.notice;
    next();
  };
}
