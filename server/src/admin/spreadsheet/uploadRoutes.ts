import { Router, type NextFunction, type Request, type Response } from 'express';
import multer from 'multer';
import type { Dependencies } from '../../dependencies.js';
import { readInput } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { renderView } from '../http/render.js';
import { getEditorEmail, redirectAfterPost, verifyCsrfToken } from '../http/session.js';
import { createPendingImport } from './pendingImports.js';
import { ENCODINGS, type Encoding } from './readDelimitedText.js';
import { MAX_FILE_BYTES, SpreadsheetError } from './spreadsheetError.js';

const receiveFile = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5 },
}).single('file');

function getEncoding(request: Request): Encoding {
  return ENCODINGS.find(encoding => encoding === request.body?.encoding) ?? 'utf-8';
}

function renderFileError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  const fileError =
    error instanceof multer.MulterError
      ? new SpreadsheetError(error.code === 'LIMIT_FILE_SIZE' ? 'fileTooLarge' : 'fileRequired')
      : error;
  if (!(fileError instanceof SpreadsheetError)) {
    next(error);
    return;
  }
  const message = getMessages(request).fileErrors[fileError.code];
  renderView(response.status(422), 'import', {
    form: {
      values: { encoding: getEncoding(request) },
      errors: { file: typeof message === 'string' ? message : message(fileError.location) },
    },
  });
}

/** Verifies the CSRF token itself, because the token is inside the multipart body. */
export function createUploadRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/import', (_request, response) => {
    renderView(response, 'import', { form: { values: {}, errors: {} } });
  });

  router.post('/import', receiveFile, verifyCsrfToken, async (request, response) => {
    if (!request.file) {
      throw new SpreadsheetError('fileRequired');
    }
    const file = {
      fileName: readInput(request.file.originalname),
      bytes: request.file.buffer,
      encoding: getEncoding(request),
    };
    const importId = await createPendingImport(database, file, getEditorEmail(request));
    await redirectAfterPost(response, `/admin/import/${importId}`);
  });

  return router.use(renderFileError);
}
