import type { AppleSignIn } from '../../src/types/appleSignIn';

/** Behaves as on Android. A test that needs Apple's sheet assigns both members. */
export function createFakeAppleSignIn(): AppleSignIn {
  return { isSupported: false, requestIdentityToken: async () => null };
}
