export interface AppleSignIn {
  isSupported: boolean;
  /** The character that the system font draws as the Apple logo, if it has one. */
  logoCharacter?: string;
  /**
   * Resolves to Apple's identity token, whose `nonce` claim is the SHA-256 hex digest of `nonce`,
   * or to null when the user cancels.
   */
  requestIdentityToken(nonce: string): Promise<string | null>;
}
