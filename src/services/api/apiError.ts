import type { components } from './schema.generated';

/**
 * The server's codes, plus two of the client's own. `unreachable`: no response of the server
 * arrived, so the request may or may not have been executed. `session_changed`: the response was
 * discarded, because the device signed in or out while it was in flight.
 */
type ApiErrorCode = components['schemas']['ErrorCode'] | 'unreachable' | 'session_changed';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
