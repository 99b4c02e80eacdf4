import { workoutDraftSchema, type WorkoutDraft } from '@muster/core/training/draft';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../store/slice-definition';
import { appendEntry, queueEntrySchema, type QueueEntry } from './queue-entry';

/** The queue and the draft share a storage key, so that Finish replaces one with the other atomically. */
const queueStateSchema = z.object({
  entries: z.array(queueEntrySchema),
  draft: workoutDraftSchema.nullable(),
});
type QueueState = z.infer<typeof queueStateSchema>;

declare module '../store/types' {
  interface RootState {
    queue: QueueState;
  }
}

const initialState: QueueState = { entries: [], draft: null };

const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    entryQueued(state, { payload: entry }: PayloadAction<QueueEntry>) {
      state.entries = appendEntry(current(state).entries, entry);
      if (entry.write.kind === 'log' && entry.write.logId === state.draft?.logId)
        state.draft = null;
    },
    entryRemoved(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = current(state).entries.filter((entry) => entry.id !== entryId);
    },
    rejectionChanged(state, { payload }: PayloadAction<Pick<QueueEntry, 'id' | 'rejection'>>) {
      const entry = state.entries.find(({ id }) => id === payload.id);
      if (entry) entry.rejection = payload.rejection;
    },
    draftChanged(state, { payload }: PayloadAction<WorkoutDraft | null>) {
      state.draft = payload;
    },
  },
  selectors: {
    selectQueueEntries: (state) => state.entries,
    selectDraft: (state) => state.draft,
  },
});

export const { entryQueued, entryRemoved, rejectionChanged, draftChanged } = queueSlice.actions;
export const { selectQueueEntries, selectDraft } = queueSlice.selectors;

export const queueSliceDefinition = defineSlice(queueSlice, {
  retention: 'durable',
  schema: queueStateSchema,
});
