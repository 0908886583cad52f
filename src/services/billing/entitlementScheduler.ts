import { noop } from 'es-toolkit/function';
import type { Unsubscribe } from '../../types/device';
import type { Services } from '../services';
import { refreshEntitlement } from './purchases';

/**
 * Refreshes the entitlement at launch, on foreground, on reconnect, for each new session, when sync
 * recovers from a failure, and after a `premium_required` response.
 */
export function startEntitlementScheduler(services: Services): Unsubscribe {
  const { httpClient, lifecycle, network, session, sync } = services;

  function startRefresh(): void {
    if (network.isOnline() && lifecycle.isForeground() && session.getState().token !== null) {
      // After a failure, the cached entitlement holds until the next refresh.
      refreshEntitlement(services).catch(noop);
    }
  }

  const interceptorId = httpClient.interceptors.response.use(null, error => {
    if (error.response?.data?.code === 'premium_required') {
      startRefresh();
    }
    throw error;
  });
  const unsubscribers = [
    () => httpClient.interceptors.response.eject(interceptorId),
    network.subscribe(startRefresh),
    lifecycle.subscribe(startRefresh),
    session.subscribe((state, previous) => state.token !== previous.token && startRefresh()),
    sync.subscribe((state, previous) => previous.hasFailed && !state.hasFailed && startRefresh()),
  ];
  startRefresh();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
