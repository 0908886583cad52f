import { handleAuthenticationError } from '../account/authenticationErrors';
import { assertCurrentToken } from '../account/session';
import { acquireToken } from '../account/sessionStart';
import type { Services } from '../services';
import type { paths } from './schema.generated';
import { createTransport } from './transport';
import type { RequestFunction } from './types';

export const PUBLIC_PATHS: readonly (keyof paths)[] = [
  '/auth/anonymous',
  '/auth/email/request',
  '/card-reports',
  '/catalog',
  '/events',
  '/health',
  '/products',
];

export interface ApiClient {
  /**
   * For example, `request('get', '/groups/{groupId}/ranking', { path: { groupId }, query })`.
   * A public route gets no bearer token. Any other creates the guest account if there is none.
   */
  request: RequestFunction;
}

/** Sends requests as the session of `token`, and rejects once that session has ended. */
export function createSessionTransport(services: Services, token: string): RequestFunction {
  const sendRequest = createTransport(services.httpClient, token);
  return async (method, path, ...options) => {
    assertCurrentToken(services.session, token);
    try {
      const responseBody = await sendRequest(method, path, ...options);
      assertCurrentToken(services.session, token);
      return responseBody;
    } catch (error) {
      await handleAuthenticationError(services, token, error);
      throw error;
    }
  };
}

export function createApiClient(getServices: () => Services): ApiClient {
  return {
    async request(method, path, ...options) {
      const services = getServices();
      const sendRequest = PUBLIC_PATHS.includes(path)
        ? createTransport(services.httpClient, null)
        : createSessionTransport(services, await acquireToken(services));
      return sendRequest(method, path, ...options);
    },
  };
}
