import { noop } from 'es-toolkit/function';
import type { ApiSchemas } from './api/types';
import { getTimestamp } from './localTime';
import type { Services } from './services';

export type EventName = ApiSchemas['EventName'];

/** Sends `name` under the install id, with no bearer token. An event that fails is dropped. */
export function trackEvent({ api, clock, settings }: Services, name: EventName): void {
  const { installId } = settings.getState();
  const events = [{ name, at: getTimestamp(clock) }];
  api.request('post', '/events', { body: { installId, events } }).catch(noop);
}
