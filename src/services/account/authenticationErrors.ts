import { hasErrorCode } from '../api/apiError';
import type { Services } from '../services';
import { resetDevice } from './deviceReset';

/** Ends the session of `token` if `error` is a 401. Only a deleted account clears the device. */
export async function handleAuthenticationError(
  services: Services,
  token: string,
  error: unknown,
): Promise<void> {
  if (!hasErrorCode(error, 'unauthorized', 'account_deleted')) {
    return;
  }
  const { session } = services;
  // A sign-in or a deletion in progress revokes `token` itself, so its outcome is awaited first.
  await session.mutex.runExclusive(async () => {
    if (session.getState().token !== token) {
      return;
    }
    if (hasErrorCode(error, 'account_deleted')) {
      await resetDevice(services, 'deletedElsewhere');
    } else {
      // The keychain keeps the token, and the next launch tries it again: a guest has no other.
      session.setState({ token: null, isRefused: true });
    }
  });
}
