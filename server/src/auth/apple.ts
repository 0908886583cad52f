import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';

const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

async function readVerifiedClaims(
  { appleKeySet, config, clock, logger }: Dependencies,
  identityToken: string,
): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(identityToken, appleKeySet, {
      algorithms: ['RS256'],
      issuer: 'https://appleid.apple.com',
      audience: config.appleClientId,
      requiredClaims: ['exp'],
      currentDate: clock.getNow(),
    });
    return payload;
  } catch (error) {
    const errorClass = INVALID_TOKEN_ERRORS.find(candidate => error instanceof candidate);
    if (errorClass) {
      throw new ApiError('apple_token_invalid', `identityToken: ${errorClass.code}`);
    }
    logger.error({ err: error }, "Cannot load Apple's key set");
    throw new ApiError('service_unavailable', "Apple's key set is unreachable");
  }
}

/** Returns the token's subject, Apple's stable id for the user. */
export async function verifyAppleToken(
  dependencies: Dependencies,
  identityToken: string,
  nonce: string,
): Promise<string> {
  const claims = await readVerifiedClaims(dependencies, identityToken);
  if (!claims.sub || claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw new ApiError(
      'apple_token_invalid',
      'identityToken has no subject or does not match nonce',
    );
  }
  return claims.sub;
}
