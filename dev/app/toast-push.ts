import type { LocalNotice, Push } from '@muster/mobile/ports/push';
import dayjs from 'dayjs';
import Toast from 'react-native-toast-message';
import { isPermissionDenied } from './simulated-permissions';

const TOAST_DURATION_MS = 5000;

function calculateDelayMs({ trigger }: LocalNotice): number {
  if (trigger.type === 'now') return 0;
  if (trigger.type === 'instant') return trigger.timeMs - Date.now();

  const now = dayjs();
  const timeToday = now.hour(trigger.hour).minute(trigger.minute).startOf('minute');
  const nextTime = timeToday.isAfter(now) ? timeToday : timeToday.add(1, 'day');
  return nextTime.diff(now);
}

/** Shows notices as toasts while the page is open. expo-notifications cannot schedule on the web. */
export function createToastPush(): Push {
  const timeoutIdsByNoticeId = new Map<string, ReturnType<typeof setTimeout>>();
  const tapHandlers = new Set<(notice: LocalNotice) => void>();

  function showNotice(notice: LocalNotice) {
    Toast.show({
      text1: `${notice.title}: ${notice.body}`,
      visibilityTime: TOAST_DURATION_MS,
      onPress() {
        Toast.hide();
        for (const handler of tapHandlers) handler(notice);
      },
    });
    if (notice.trigger.type === 'daily') startTimer(notice);
  }

  function startTimer(notice: LocalNotice) {
    clearTimeout(timeoutIdsByNoticeId.get(notice.id));
    const timeoutId = setTimeout(() => showNotice(notice), calculateDelayMs(notice));
    timeoutIdsByNoticeId.set(notice.id, timeoutId);
  }

  return {
    register: async () => ((await isPermissionDenied('notifications')) ? 'denied' : 'granted'),
    async unregister() {
      for (const timeoutId of timeoutIdsByNoticeId.values()) clearTimeout(timeoutId);
      Toast.hide();
    },
    onMessage(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    schedule: async (notice) => startTimer(notice),
    cancel: async (id) => clearTimeout(timeoutIdsByNoticeId.get(id)),
  };
}
