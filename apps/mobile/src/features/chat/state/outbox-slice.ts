import { newMessageSchema } from '@muster/core/chat/message';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../../store/slice-definition';
import { changesFetched, messageReceived, threadFetched } from './actions';

const outboxEntrySchema = z.object({
  message: newMessageSchema,
  /** The local file of `message.photoId`. */
  photo: z.object({ uri: z.string(), widthPx: z.number(), heightPx: z.number() }).nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const storedOutboxSchema = z.object({
  /** Messages without an acknowledgement, oldest first. Only the user resends them. */
  entries: z.array(outboxEntrySchema),
  draftsByRoomId: z.record(z.string(), z.string()),
});

interface SendAttempt {
  isPending: boolean;
  /** The server's reason for refusing the message. */
  errorMessage?: string;
}

interface OutboxState extends z.infer<typeof storedOutboxSchema> {
  /** Not stored, so every entry offers a retry after a restart. */
  attemptsByMessageId: Record<string, SendAttempt>;
}

declare module '../../../store/types' {
  interface RootState {
    chatOutbox: OutboxState;
  }
}

const initialState: OutboxState = { entries: [], draftsByRoomId: {}, attemptsByMessageId: {} };

function removeEntry(state: OutboxState, messageId: string) {
  const index = state.entries.findIndex(({ message }) => message.id === messageId);
  if (index === -1) return;
  state.entries.splice(index, 1);
  delete state.attemptsByMessageId[messageId];
}

const outboxSlice = createSlice({
  name: 'chatOutbox',
  initialState,
  reducers: {
    messageDraftChanged(state, { payload }: PayloadAction<{ roomId: string; text: string }>) {
      state.draftsByRoomId[payload.roomId] = payload.text;
    },
    entryAdded(state, { payload }: PayloadAction<OutboxEntry>) {
      state.entries.push(payload);
      delete state.draftsByRoomId[payload.message.roomId];
    },
    attemptChanged(
      state,
      { payload: { id, ...attempt } }: PayloadAction<SendAttempt & { id: string }>,
    ) {
      state.attemptsByMessageId[id] = attempt;
    },
    entryRemoved(state, { payload: messageId }: PayloadAction<string>) {
      removeEntry(state, messageId);
    },
  },
  // A message that arrives from the server was stored, even if its acknowledgement was lost.
  extraReducers: (builder) =>
    builder
      .addCase(messageReceived, (state, { payload }) => removeEntry(state, payload.message.id))
      .addMatcher(isAnyOf(threadFetched, changesFetched), (state, { payload }) => {
        for (const { id } of payload.items) removeEntry(state, id);
      }),
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    selectSendAttempt: (state, messageId: string) => state.attemptsByMessageId[messageId],
    selectHasFailedEntry: (state, roomId: string) =>
      state.entries.some(
        ({ message }) =>
          message.roomId === roomId && !state.attemptsByMessageId[message.id]?.isPending,
      ),
    selectMessageDraft: (state, roomId: string) => state.draftsByRoomId[roomId] ?? '',
  },
});

export const { messageDraftChanged, entryAdded, attemptChanged, entryRemoved } =
  outboxSlice.actions;
export const { selectOutboxEntries, selectSendAttempt, selectHasFailedEntry, selectMessageDraft } =
  outboxSlice.selectors;
export const outboxSliceDefinition = defineSlice(outboxSlice, {
  retention: 'session',
  schema: storedOutboxSchema,
});
