import type { PushGateway } from '../types/pushGateway';

interface PressDispatcher extends Pick<PushGateway, 'subscribeToPresses'> {
  /** Ids are reused, so `scheduledEpochMs` tells one delivery of a notification from the next. */
  dispatchPress(notificationId: string, scheduledEpochMs: number): void;
}

/**
 * Reports each press once. The press that launches the app can arrive from several sources, and
 * before any listener exists.
 */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<(notificationId: string) => void>();
  const dispatchedKeys = new Set<string>();
  const pendingIds: string[] = [];

  function flushPendingIds(): void {
    if (listeners.size > 0) {
      pendingIds.splice(0).forEach(id => listeners.forEach(listener => listener(id)));
    }
  }

  return {
    dispatchPress(notificationId, scheduledEpochMs) {
      const key = `${notificationId}@${scheduledEpochMs}`;
      if (!dispatchedKeys.has(key)) {
        dispatchedKeys.add(key);
        pendingIds.push(notificationId);
        flushPendingIds();
      }
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      flushPendingIds();
      return () => listeners.delete(listener);
    },
  };
}
