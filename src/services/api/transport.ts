import { isAxiosError, type AxiosInstance } from 'axios';
import { ApiError } from './apiError';
import type { ApiSchemas, RequestFunction } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)) {
    return error;
  }
  // A response without a code comes from a proxy or a captive portal, whatever its status.
  const { code = 'unreachable', message = error.message } = error.response?.data ?? {};
  return new ApiError(code, message);
}

/** Sends `token` as the bearer token, and knows nothing of the session. Features use `services.api`. */
export function createTransport(httpClient: AxiosInstance, token: string | null): RequestFunction {
  return async (method, path, ...[options]) => {
    const { path: pathParameters = {}, query, body } = (options ?? {}) as UntypedOptions;
    const response = await httpClient
      .request({
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(pathParameters[name])),
        params: query,
        data: body,
        headers: token === null ? {} : { Authorization: `Bearer ${token}` },
        timeout: REQUEST_TIMEOUT_MS,
      })
      .catch(error => Promise.reject(convertToApiError(error)));
    if (response.status === 204) {
      return undefined;
    }
    if (typeof response.data !== 'object') {
      throw new ApiError('unreachable', `The response to ${method} ${path} is not JSON`);
    }
    return response.data;
  };
}
