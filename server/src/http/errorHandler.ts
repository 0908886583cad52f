import type { NextFunction, Request, Response } from 'express';
import { isConnectionError } from '../database/errors.js';
import { ApiError } from './errors.js';

/** Express and its body parser report unreadable requests as errors with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database is unreachable');
  }
  if (!isClientError(error)) {
    return new ApiError('internal_error', 'Internal server error');
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `body: Larger than ${error.limit} bytes`);
  }
  return new ApiError(
    'invalid_request',
    error instanceof URIError
      ? 'path: Invalid percent-encoding'
      : 'body: Expected a JSON object in UTF-8',
  );
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, message);
  }
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ code, message });
}
