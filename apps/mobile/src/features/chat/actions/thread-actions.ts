import { listMessagesEndpoint } from '@muster/core/chat/endpoints';
import type { Room } from '@muster/core/chat/room';
import type { AppThunk } from '../../../store/types';
import { ignoreRequestError } from '../../../sync/request-error';
import { enqueueUpdate, sendEvent } from '../connection/runtime';
import type { ThreadAnchor } from '../state/actions';
import { selectRoom } from '../state/rooms-slice';
import { olderPageFetched, selectThreadView, threadOpened } from '../state/threads-slice';
import { loadThreadIfMissing, refreshRooms } from './updates';

function chooseAnchor(room: Room | undefined, position?: number): ThreadAnchor | null {
  if (position !== undefined) return { kind: 'message', position };
  return room && room.unreadCount > 0 ? { kind: 'unread', position: room.readPosition + 1 } : null;
}

/** Opens the thread at `position`, or else at its first unread message. End with `threadClosed`. */
export function openThread(roomId: string, position?: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      threadOpened({ roomId, anchor: chooseAnchor(selectRoom(getState(), roomId), position) }),
    );
  };
}

/** Detects a socket that died silently, and a change that it failed to deliver. */
function joinRoom(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { revision } = await dispatch(sendEvent({ type: 'join', roomId }));
    const view = selectThreadView(getState(), roomId);
    if (view && view.thread.revision !== revision) await dispatch(refreshRooms());
  };
}

/** Fetches whatever an open thread lacks. Safe to repeat. */
export function ensureThreadLoaded(roomId: string, position?: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const anchor = chooseAnchor(selectRoom(getState(), roomId), position);
    await dispatch(loadThreadIfMissing(roomId, anchor));
    void dispatch(joinRoom(roomId)).catch(ignoreRequestError);
  };
}

export function loadOlderMessages(roomId: string): AppThunk<Promise<void>> {
  return enqueueUpdate(async (dispatch, getState, { api }) => {
    const getMinPosition = () => selectThreadView(getState(), roomId)?.thread.minPosition ?? null;
    const before = getMinPosition();
    if (before === null) return;

    const page = await api.request(listMessagesEndpoint, {
      params: { id: roomId },
      query: { before },
    });
    // Closing the thread trims it, after which the page is no longer adjacent.
    if (getMinPosition() === before) dispatch(olderPageFetched({ ...page, roomId }));
  });
}
