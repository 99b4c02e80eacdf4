import type { Message, MessagePage, RoomChanges } from '@muster/core/chat/message';
import type { Room } from '@muster/core/chat/room';
import { createAction } from '@reduxjs/toolkit';

/** The position that a thread opens at: a chosen message, the first unread one, or a page boundary. */
export interface ThreadAnchor {
  kind: 'message' | 'unread' | 'page';
  position: number;
}

export const roomsFetched = createAction<Room[]>('chat/roomsFetched');

/** The message that its room's next revision posted, pinned, unpinned or deleted. */
export const messageReceived = createAction<{ message: Message; isOwn: boolean }>(
  'chat/messageReceived',
);

export const threadFetched = createAction<
  MessagePage & { roomId: string; anchor: ThreadAnchor | null }
>('chat/threadFetched');

export const changesFetched = createAction<RoomChanges & { roomId: string }>('chat/changesFetched');
