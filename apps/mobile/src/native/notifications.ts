import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotification, Notifications } from '../services/Notifications';
import type { PermissionStatus } from '../services/Permission';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };
/** The expo-asset plugin in app.config.ts adds this drawable. */
const ANDROID_ICON_RESOURCE = 'notification_icon';

function getPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function scheduleNotification({ id, epochMs, title, body }: LocalNotification): Promise<void> {
  // The library throws for a time that has passed, which would lose the notifications after this one.
  if (epochMs <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId: ANDROID_CHANNEL.id, smallIcon: ANDROID_ICON_RESOURCE, pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    // The default alarm is exact, which needs a special permission on Android.
    { type: TriggerType.TIMESTAMP, timestamp: epochMs, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

async function replaceNotifications(notifications: readonly LocalNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(ANDROID_CHANNEL);
  for (const notification of notifications) await scheduleNotification(notification);
}

export function createNotifications(): Notifications {
  // The library requires a handler. A reminder only opens the app, so there is nothing to handle.
  notifee.onBackgroundEvent(() => Promise.resolve());

  // Replacements run one at a time. Otherwise an earlier one could schedule after a later one has cancelled.
  let lastReplacement = Promise.resolve();
  return {
    permission: {
      getStatus: async () => getPermissionStatus(await notifee.getNotificationSettings()),
      request: async () => getPermissionStatus(await notifee.requestPermission()),
    },
    replaceScheduled(notifications) {
      const startReplacement = (): Promise<void> => replaceNotifications(notifications);
      lastReplacement = lastReplacement.then(startReplacement, startReplacement);
      return lastReplacement;
    },
  };
}
