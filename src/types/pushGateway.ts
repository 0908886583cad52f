import type { PermissionStatus, Unsubscribe } from './device';

export interface LocalNotification {
  /** Scheduling an id again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
  /** The localized name under which Android lists these notifications in its settings. */
  channelName: string;
}

/** Local scheduled notifications. */
export interface PushGateway {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when `epochMs` is not in the future. At most 50 notifications may be pending. */
  schedule(epochMs: number, notification: LocalNotification): Promise<void>;
  /** Cancels every pending notification. */
  cancel(): Promise<void>;
  /** Reports the id of each tapped notification, including the one that launched the app. */
  subscribeToPresses(listener: (notificationId: string) => void): Unsubscribe;
}
