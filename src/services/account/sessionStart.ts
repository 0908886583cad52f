import type { SqlStatement } from '../../types/database';
import { ApiError } from '../api/apiError';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { buildSyncReset } from '../sync/syncState';
import { pendingResetEntry } from './deviceReset';
import {
  CREDENTIALS_KEY,
  dataOwnerEntry,
  isRegistered,
  replaceSession,
  type DataOwner,
} from './session';

/**
 * Gives the device's data to `owner` and queues all of it for upload. The statements of
 * `buildDataChanges` are committed in the same transaction. The caller must hold `session.mutex`.
 */
export function startSession(
  { database, secureStorage, session, settings }: Services,
  owner: DataOwner,
  token: string,
  buildDataChanges: () => Promise<SqlStatement[]> = async () => [],
): Promise<void> {
  const previousOwner = session.getState().owner;
  return replaceSession(session, { owner, token }, async () => {
    // A guest's entitlement is merged into the account. An account's own stays with it.
    if (previousOwner?.userId !== owner.userId && isRegistered(previousOwner)) {
      await settings.updateSettings({ entitlement: null });
    }
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ userId: owner.userId, token }));
    await database.runTransaction(async transaction => {
      transaction.addStatements([
        ...dataOwnerEntry.buildUpdate(owner),
        ...pendingResetEntry.buildUpdate(null),
        ...buildSyncReset(),
        ...(await buildDataChanges()),
      ]);
    });
  });
}

async function startGuestSession(services: Services): Promise<string> {
  const sendRequest = createTransport(services.httpClient, null);
  const { userId, token } = await sendRequest('post', '/auth/anonymous', { body: {} });
  await startSession(services, { userId, signInMethod: 'guest', email: null }, token);
  return token;
}

/** Returns the session's token. A device without an account gets a guest account first. */
export async function acquireToken(services: Services): Promise<string> {
  const { session } = services;
  return (
    session.getState().token ??
    session.mutex.runExclusive(() => {
      const { token, isRefused } = session.getState();
      if (isRefused) {
        throw new ApiError('unauthorized', 'The token is missing or was refused');
      }
      return token ?? startGuestSession(services);
    })
  );
}

/** Moves the data of a refused session to a new guest account. */
export function continueAsGuest(services: Services): Promise<void> {
  return services.session.mutex.runExclusive(async () => {
    if (services.session.getState().isRefused) {
      await startGuestSession(services);
    }
  });
}
