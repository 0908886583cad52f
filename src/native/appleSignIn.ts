import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../types/appleSignIn';

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

export const appleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,
  logoCharacter: '\uF8FF',
  async requestIdentityToken(nonce) {
    try {
      // The library sends Apple the SHA-256 digest of nonce. The server needs no name or email.
      const { identityToken } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
        nonce,
      });
      if (!identityToken) {
        throw new Error('The Apple credential has no identityToken');
      }
      return identityToken;
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
