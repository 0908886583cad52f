import { noop } from 'es-toolkit/function';
import type { Unsubscribe } from '../types/device';
import type { ApiSchemas } from './api/types';
import { getTimestamp } from './localTime';
import type { Services } from './services';

type EventName = ApiSchemas['EventName'];

/** Sends `name` under the install id, with no bearer token. An event that fails is dropped. */
export function trackEvent({ api, clock, settings }: Services, name: EventName): void {
  const { installId } = settings.getState();
  const events = [{ name, at: getTimestamp(clock) }];
  api.request('post', '/events', { body: { installId, events } }).catch(noop);
}

/** Tracks this launch and each return to the foreground. */
export function trackAppOpens(services: Services): Unsubscribe {
  trackEvent(services, 'app_opened');
  return services.lifecycle.subscribe(isForeground => {
    if (isForeground) {
      trackEvent(services, 'app_opened');
    }
  });
}
