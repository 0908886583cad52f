import { countStudiedCards } from '../../database/learnerDataRepository';
import { ApiError, hasErrorCode } from '../api/apiError';
import { createTransport } from '../api/transport';
import type { Services } from '../services';
import { resetDevice } from './deviceReset';

export function getStudiedCardCount({ database }: Services): Promise<number> {
  return countStudiedCards(database);
}

async function requestDeletion({ httpClient }: Services, token: string): Promise<void> {
  try {
    await createTransport(httpClient, token)('delete', '/account');
  } catch (error) {
    // This is the answer to a retry whose first response was lost.
    if (!hasErrorCode(error, 'account_deleted')) {
      throw error;
    }
  }
}

/** Clears the device once the server has confirmed. A device that never connected has no account. */
export function deleteAccount(services: Services): Promise<void> {
  return services.session.mutex.runExclusive(async () => {
    const { token, isRefused } = services.session.getState();
    if (isRefused) {
      throw new ApiError('unauthorized', 'A refused session cannot delete its account');
    }
    if (token !== null) {
      await requestDeletion(services, token);
    }
    await resetDevice(services, 'deleted');
  });
}
