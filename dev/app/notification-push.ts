import type { LocalNotice, Push } from '@muster/mobile/ports/push';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'muster';
const ANDROID_12_API_LEVEL = 31;
/** From Android 12, a notice is inexact without this permission. Android 14 denies it by default. */
const NEEDS_EXACT_ALARM_PERMISSION =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

function mapTrigger({ trigger }: LocalNotice): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'now':
      return { channelId: CHANNEL_ID };
    case 'instant':
      return { channelId: CHANNEL_ID, type: DATE, date: trigger.timeMs };
    case 'daily':
      return { channelId: CHANNEL_ID, type: DAILY, hour: trigger.hour, minute: trigger.minute };
  }
}

let hasRequestedPermission = false;

const notificationPush: Push = {
  async register() {
    // Android shows no permission prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders, clocks and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    let permission = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied`, not `undetermined`, before the first request.
    if (!permission.granted && permission.canAskAgain && !hasRequestedPermission) {
      hasRequestedPermission = true;
      permission = await Notifications.requestPermissionsAsync();
    }
    return permission.granted ? 'granted' : 'denied';
  },

  async unregister() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onMessage(handler) {
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const href = request.content.data?.href;
      handler({ id: request.identifier, href: typeof href === 'string' ? href : undefined });
    }

    // The tap that launched the app arrives before any listener exists.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async schedule(notice) {
    const { id, title, body, href } = notice;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { href } },
      trigger: mapTrigger(notice),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  openExactAlarmSettings: NEEDS_EXACT_ALARM_PERMISSION
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};

/** Local notices on a phone. Nothing is sent through a push service. */
export function createNotificationPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return notificationPush;
}
