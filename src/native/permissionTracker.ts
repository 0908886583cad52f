import type { KeyValueStorage } from '../types/device';
import type { PushGateway } from '../types/pushGateway';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

type PermissionMethods = Pick<PushGateway, 'getPermission' | 'requestPermission'>;

/** Android 13 and later report `denied` before the first prompt, so this records the request. */
export function createPermissionTracker(
  system: PermissionMethods,
  storage: KeyValueStorage,
): PermissionMethods {
  return {
    async getPermission() {
      const status = await system.getPermission();
      const hasRequested = (await storage.getItem(HAS_REQUESTED_KEY)) !== null;
      return status === 'denied' && !hasRequested ? 'undetermined' : status;
    },
    async requestPermission() {
      const status = await system.requestPermission();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      return status;
    },
  };
}
