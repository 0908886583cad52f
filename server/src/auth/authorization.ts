import type { Dependencies } from '../dependencies.js';
import { getEntitlement } from '../entitlements/entitlements.js';
import { ApiError } from '../http/errors.js';
import type { AccessLevel } from '../http/route.js';
import { verifyToken, type Session } from './sessions.js';

export async function authorizeRequest(
  { database, clock }: Dependencies,
  access: AccessLevel,
  authorizationHeader: string | undefined,
): Promise<Session | undefined> {
  if (access === 'public') {
    return undefined;
  }
  const now = clock.getNow();
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const tokenStatus = token === undefined ? undefined : await verifyToken(database, token, now);
  if (tokenStatus?.kind !== 'valid') {
    if (access === 'optionalUser') {
      return undefined;
    }
    throw tokenStatus?.kind === 'accountDeleted'
      ? new ApiError('account_deleted', 'The account of this bearer token was deleted')
      : new ApiError('unauthorized', 'The bearer token is missing, unknown or expired');
  }
  const { session } = tokenStatus;
  if (access === 'premium') {
    const entitlement = await getEntitlement(database, session.userId, now);
    if (entitlement.tier !== 'premium') {
      throw new ApiError('premium_required', 'This route requires the premium entitlement');
    }
  }
  return session;
}
