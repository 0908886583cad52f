import type { Clock, PermissionStatus } from '../../src/types/device';
import type { LocalNotification, PushGateway } from '../../src/types/pushGateway';

const MAX_PENDING_COUNT = 50;

export interface FakePushGateway extends PushGateway {
  permission: PermissionStatus;
  /** What the user answers to the system's prompt. */
  promptResponse: 'granted' | 'denied';
  calls: ('requestPermission' | 'schedule' | 'cancel')[];
  pendingNotifications: (LocalNotification & { epochMs: number })[];
  /** A press before the app subscribes counts as the one that launched it. */
  pressNotification(notificationId: string): void;
}

export function createFakePushGateway(clock: Clock): FakePushGateway {
  const pressListeners = new Set<(notificationId: string) => void>();
  const launchNotificationIds: string[] = [];
  const gateway: FakePushGateway = {
    permission: 'undetermined',
    promptResponse: 'granted',
    calls: [],
    pendingNotifications: [],
    getPermission: async () => gateway.permission,
    async requestPermission() {
      gateway.calls.push('requestPermission');
      if (gateway.permission === 'undetermined') {
        gateway.permission = gateway.promptResponse;
      }
      return gateway.permission;
    },
    async schedule(epochMs, notification) {
      gateway.calls.push('schedule');
      const otherNotifications = gateway.pendingNotifications.filter(
        ({ id }) => id !== notification.id,
      );
      if (epochMs <= clock.getEpochMs()) {
        throw new RangeError(`epochMs ${epochMs} must be in the future`);
      }
      if (otherNotifications.length >= MAX_PENDING_COUNT) {
        throw new RangeError(`At most ${MAX_PENDING_COUNT} notifications may be pending`);
      }
      gateway.pendingNotifications = [...otherNotifications, { ...notification, epochMs }];
    },
    async cancel() {
      gateway.calls.push('cancel');
      gateway.pendingNotifications = [];
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      launchNotificationIds.splice(0).forEach(notificationId => listener(notificationId));
      return () => pressListeners.delete(listener);
    },
    pressNotification(notificationId) {
      if (pressListeners.size === 0) {
        launchNotificationIds.push(notificationId);
      }
      pressListeners.forEach(listener => listener(notificationId));
    },
  };
  return gateway;
}
