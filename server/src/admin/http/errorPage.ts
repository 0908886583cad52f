import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { isConnectionError } from '../../database/errors.js';
import { ApiError } from '../../http/errors.js';
import { getMessages } from './language.js';
import { renderView } from './render.js';

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ApiError('not_found', 'The path names no existing resource');
  }
  return value;
}

export function parseUuidParameter(parameter: unknown): string {
  return requireFound(z.uuid().safeParse(parameter).data);
}

function getErrorStatus(error: unknown): number {
  if (isConnectionError(error)) {
    return 503;
  }
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

export function renderErrorPage(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const status = getErrorStatus(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'Admin request failed');
  }
  const { expiredForm, notFound, tooLarge, invalidRequest, server } =
    getMessages(request).errorPages;
  const text = { 403: expiredForm, 404: notFound, 413: tooLarge }[status];
  renderView(response.status(status), 'error', {
    error: text ?? (status >= 500 ? server : invalidRequest),
  });
}
