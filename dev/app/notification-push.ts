import type { LocalNotice, Push } from '@muster/mobile/ports/push';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'muster';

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
