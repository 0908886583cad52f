import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { KeyValueStorage, PermissionStatus } from '../types/device';
import type { LocalNotification, PushGateway } from '../types/pushGateway';
import { createPermissionTracker } from './permissionTracker';
import { createPressDispatcher } from './pressDispatcher';

const CHANNEL_ID = 'reminders';

function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

async function scheduleNotification(
  epochMs: number,
  { id, title, body, channelName }: LocalNotification,
): Promise<void> {
  // Creating an existing channel renames it, which follows a change of language.
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { scheduledEpochMs: String(epochMs) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: epochMs,
      // An inexact alarm needs no permission, and still fires in Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createPushGateway(storage: KeyValueStorage): PushGateway {
  const dispatcher = createPressDispatcher();

  function handlePress(notification: Notification | undefined): void {
    if (notification?.id) {
      dispatcher.dispatchPress(notification.id, Number(notification.data?.scheduledEpochMs));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...createPermissionTracker(
      {
        getPermission: async () => getPermissionStatus(await notifee.getNotificationSettings()),
        requestPermission: async () => getPermissionStatus(await notifee.requestPermission()),
      },
      storage,
    ),
    schedule: scheduleNotification,
    cancel: () => notifee.cancelTriggerNotifications(),
    subscribeToPresses(listener) {
      // Android reads this from the activity, which may not exist when the entry file runs.
      notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      return dispatcher.subscribeToPresses(listener);
    },
  };
}
