import {
  listMessagesEndpoint,
  listRoomChangesEndpoint,
  listRoomsEndpoint,
} from '@muster/core/chat/endpoints';
import type { BroadcastEvent } from '@muster/core/chat/events';
import type { Message } from '@muster/core/chat/message';
import type { AppThunk } from '../../../store/types';
import { enqueueUpdate } from '../connection/runtime';
import {
  changesFetched,
  messageReceived,
  roomsFetched,
  threadFetched,
  type ThreadAnchor,
} from '../state/actions';
import { readPositionReceived, selectRoom } from '../state/rooms-slice';
import { selectThreadView } from '../state/threads-slice';

type Update = AppThunk<Promise<void>>;

function fetchThread(roomId: string, anchor: ThreadAnchor | null): Update {
  return async (dispatch, _getState, { api }) => {
    const query = { around: anchor?.position };
    const page = await api.request(listMessagesEndpoint, { params: { id: roomId }, query });
    dispatch(threadFetched({ ...page, roomId, anchor }));
  };
}

function fetchChanges(roomId: string, afterRevision: number): Update {
  return async (dispatch, _getState, { api }) => {
    const query = { after: afterRevision };
    const changes = await api.request(listRoomChangesEndpoint, { params: { id: roomId }, query });
    if (changes.isComplete) dispatch(changesFetched({ ...changes, roomId }));
    else await dispatch(fetchThread(roomId, null));
  };
}

function fetchRooms(): Update {
  return async (dispatch, getState, { api }) => {
    const { items: rooms } = await api.request(listRoomsEndpoint, {});
    dispatch(roomsFetched(rooms));
    for (const { id, revision } of rooms) {
      const thread = selectThreadView(getState(), id)?.thread;
      if (thread && thread.revision !== revision) await dispatch(fetchChanges(id, thread.revision));
    }
  };
}

/** Replaces the loaded thread with the page around `anchor`, or with the latest page. */
export function loadThread(roomId: string, anchor: ThreadAnchor | null): Update {
  return enqueueUpdate(fetchThread(roomId, anchor));
}

export function loadThreadIfMissing(roomId: string, anchor: ThreadAnchor | null): Update {
  return enqueueUpdate(async (dispatch, getState) => {
    if (!selectThreadView(getState(), roomId)) await dispatch(fetchThread(roomId, anchor));
  });
}

/** Fetches the rooms, and catches up each loaded thread that is behind its room. */
export function refreshRooms(): Update {
  return enqueueUpdate(fetchRooms());
}

/** Ignores a duplicate, and fetches when the room is unknown or a revision was skipped. */
export function applyMessage(message: Message): Update {
  return enqueueUpdate(async (dispatch, getState, { userId }) => {
    const room = selectRoom(getState(), message.roomId);
    if (room && message.revision <= room.revision) return;

    const isNextRevision = room?.revision === message.revision - 1;
    if (isNextRevision) dispatch(messageReceived({ message, isOwn: message.senderId === userId }));
    // After a deletion, only the server knows the previous message and the unread count.
    if (!isNextRevision || message.deleted) await dispatch(fetchRooms());
  });
}

function applyReadPosition(roomId: string, position: number): Update {
  return enqueueUpdate(async (dispatch, getState) => {
    dispatch(readPositionReceived({ roomId, position }));
    if (selectRoom(getState(), roomId)?.unreadCount !== 0) await dispatch(fetchRooms());
  });
}

export function applyEvent(event: BroadcastEvent): Update {
  if (event.type === 'refresh') return refreshRooms();
  if (event.type === 'read') return applyReadPosition(event.roomId, event.position);
  return applyMessage(event.message);
}
