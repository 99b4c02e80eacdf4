import { MESSAGE_PAGE_SIZE } from '@muster/core/chat/endpoints';
import type { Message, MessagePage } from '@muster/core/chat/message';
import {
  applyChanges,
  containsPosition,
  createThread,
  prependPage,
  trimThread,
  type Thread,
} from '@muster/core/chat/thread';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineSlice } from '../../../store/slice-definition';
import {
  changesFetched,
  messageReceived,
  roomsFetched,
  threadFetched,
  type ThreadAnchor,
} from './actions';

export interface ThreadView {
  thread: Thread;
  anchor: ThreadAnchor | null;
  /** Changes whenever the list must scroll to `anchor` again. */
  version: number;
}

interface ThreadsState {
  viewsByRoomId: Record<string, ThreadView>;
  /** The rooms whose screens are mounted, topmost last. */
  openRoomIds: string[];
}

declare module '../../../store/types' {
  interface RootState {
    chatThreads: ThreadsState;
  }
}

const initialState: ThreadsState = { viewsByRoomId: {}, openRoomIds: [] };

/** A closed room keeps only its latest page, so that it reopens without a request. */
function compactIfClosed(state: ThreadsState, roomId: string) {
  const view = state.viewsByRoomId[roomId];
  if (!view || state.openRoomIds.includes(roomId)) return;
  if (view.thread.maxPosition === null) view.thread = trimThread(view.thread, MESSAGE_PAGE_SIZE);
  else delete state.viewsByRoomId[roomId];
}

function updateThread(state: ThreadsState, roomId: string, changes: Message[], revision: number) {
  const view = state.viewsByRoomId[roomId];
  if (!view) return;
  view.thread = applyChanges(view.thread, changes, revision);
  compactIfClosed(state, roomId);
}

const threadsSlice = createSlice({
  name: 'chatThreads',
  initialState,
  reducers: {
    threadOpened(state, action: PayloadAction<{ roomId: string; anchor: ThreadAnchor | null }>) {
      const { roomId, anchor } = action.payload;
      state.openRoomIds.push(roomId);
      const view = state.viewsByRoomId[roomId];
      if (view && (anchor === null || containsPosition(view.thread, anchor.position))) {
        view.anchor = anchor;
        view.version += 1;
      } else {
        delete state.viewsByRoomId[roomId];
      }
    },
    threadClosed(state, { payload: roomId }: PayloadAction<string>) {
      state.openRoomIds.splice(state.openRoomIds.lastIndexOf(roomId), 1);
      compactIfClosed(state, roomId);
    },
    olderPageFetched(state, { payload }: PayloadAction<MessagePage & { roomId: string }>) {
      const view = state.viewsByRoomId[payload.roomId];
      if (view) view.thread = prependPage(view.thread, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(threadFetched, (state, { payload: { roomId, anchor, ...page } }) => {
        const version = (state.viewsByRoomId[roomId]?.version ?? 0) + 1;
        state.viewsByRoomId[roomId] = { thread: createThread(page), anchor, version };
        compactIfClosed(state, roomId);
      })
      .addCase(changesFetched, (state, { payload: { roomId, items, revision } }) => {
        updateThread(state, roomId, items, revision);
      })
      .addCase(messageReceived, (state, { payload: { message } }) => {
        const { roomId, revision } = message;
        const isNextRevision = state.viewsByRoomId[roomId]?.thread.revision === revision - 1;
        if (isNextRevision) updateThread(state, roomId, [message], revision);
      })
      .addCase(roomsFetched, (state, { payload: rooms }) => {
        for (const [roomId, { thread }] of Object.entries(state.viewsByRoomId)) {
          const room = rooms.find(({ id }) => id === roomId);
          const isStale = room?.revision !== thread.revision && !state.openRoomIds.includes(roomId);
          if (!room || isStale) delete state.viewsByRoomId[roomId];
        }
      }),
  selectors: {
    selectThreadView: (state, roomId: string) => state.viewsByRoomId[roomId],
    selectOpenRoomIds: (state) => state.openRoomIds,
  },
});

export const { threadOpened, threadClosed, olderPageFetched } = threadsSlice.actions;
export const { selectThreadView, selectOpenRoomIds } = threadsSlice.selectors;
export const threadsSliceDefinition = defineSlice(threadsSlice);
