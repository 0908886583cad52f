import { refreshEntitlement } from '../../services/billing/purchases';
import type { Entitlement } from '../../types/billing';
import { useUncachedServerQuery, type ServerQuery } from './useServerQuery';

/** The server's answer, which also dates an ended premium. Gates use `useIsPremium`. */
export function useEntitlement(): ServerQuery<Entitlement> {
  return useUncachedServerQuery(['entitlement'], refreshEntitlement);
}
