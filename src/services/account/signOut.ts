import { noop } from 'es-toolkit/function';
import { countChanges, type ChangeCounts } from '../../database/syncQueueRepository';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { resetDevice } from './deviceReset';

/** A failure is ignored: the device has discarded `token`, and the session expires by itself. */
export function revokeToken({ httpClient }: Services, token: string): Promise<void> {
  return createTransport(httpClient, token)('post', '/auth/logout').catch(noop);
}

/** Clears the device, including the changes that the server does not have. */
export async function forceSignOut(services: Services): Promise<void> {
  const { session } = services;
  const endedSession = await session.mutex.runExclusive(async () => {
    const state = session.getState();
    if (state.owner !== null) {
      await resetDevice(services, 'signedOut');
    }
    return state;
  });
  if (endedSession.token !== null) {
    await revokeToken(services, endedSession.token);
  }
}

/**
 * Uploads the queue, clears the device and resolves to null. If changes would be lost, it clears
 * nothing and resolves to their counts.
 */
export async function signOut(services: Services): Promise<ChangeCounts | null> {
  await services.sync.syncNow().catch(noop);
  const unsavedChanges = await countChanges(services.database, 'pending', 'rejected');
  if (unsavedChanges.answerCount + unsavedChanges.recordCount > 0) {
    return unsavedChanges;
  }
  await forceSignOut(services);
  return null;
}
