import type { Message } from '@muster/core/chat/message';
import type { AppThunk } from '../../../store/types';
import { selectNotificationPreferences } from '../../account/notification-slice';
import { formatPreview } from '../format';
import { getThreadHref } from '../links';
import { selectRoom } from '../state/rooms-slice';
import { selectIsForeground } from '../state/status-slice';
import { selectOpenRoomIds } from '../state/threads-slice';

/** Raises a local notice for another person's message, unless its thread is on screen. */
export function scheduleMessageNotice(message: Message): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { ports, userId }) => {
    const state = getState();
    const room = selectRoom(state, message.roomId);
    const isOnScreen =
      selectIsForeground(state) && selectOpenRoomIds(state).at(-1) === message.roomId;
    if (!ports.push || !room || isOnScreen || message.senderId === userId) return;
    if (!selectNotificationPreferences(state).newMessages) return;

    await ports.push.schedule({
      id: `chat-${room.id}`,
      title: room.name,
      body: formatPreview(message, room, userId),
      href: getThreadHref(room.id),
      trigger: { type: 'now' },
    });
  };
}

/** Dispatched when a thread opens, where the reason for the system prompt is evident. */
export function requestNoticePermission(): AppThunk {
  return (_dispatch, getState, { ports }) => {
    if (!selectNotificationPreferences(getState()).newMessages) return;
    ports.push?.register().catch((error: unknown) => ports.crashReporter.recordError(error));
  };
}
