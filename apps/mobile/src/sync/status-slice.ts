import { userSchema, type User } from '@muster/core/accounts/user';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { connectionLost } from '../store/app-slice';
import { defineSlice } from '../store/slice-definition';
import { changesPulled, writeAcknowledged } from './actions';

/** `unreachable` means that no reply came from our server; `server` that it reported an error. */
export type SyncFailure = 'unreachable' | 'server';

interface SyncStatusState {
  /** The server's last answer, without queued profile changes. */
  user: User | null;
  lastSyncAt: string | null;
  failure: SyncFailure | null;
  clockSkewMs: number;
  /** The cursor that the caches in memory have reached. Null before this launch's first pull. */
  cursor: number | null;
}

declare module '../store/types' {
  interface RootState {
    syncStatus: SyncStatusState;
  }
}

const initialState: SyncStatusState = {
  user: null,
  lastSyncAt: null,
  failure: null,
  clockSkewMs: 0,
  cursor: null,
};

function updateUser(state: SyncStatusState, user: User) {
  // Assigning field by field keeps the reference when nothing changed.
  if (state.user) Object.assign(state.user, user);
  else state.user = user;
}

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    userSignedIn(state, { payload }: PayloadAction<User>) {
      updateUser(state, payload);
    },
    subscriptionRefused(state) {
      if (state.user) state.user.subscriptionActive = false;
    },
    syncFinished(state, { payload }: PayloadAction<SyncFailure | null>) {
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionLost, (state) => {
        state.failure = 'unreachable';
      })
      .addCase(writeAcknowledged, (state, { payload }) => {
        if (payload.user) updateUser(state, payload.user);
      })
      .addCase(changesPulled, (state, { payload }) => {
        updateUser(state, payload.user);
        state.lastSyncAt = payload.pulledAt;
        state.clockSkewMs = payload.clockSkewMs;
        state.cursor = payload.cursor;
      }),
  selectors: {
    selectServerUser: (state) => state.user,
    selectLastSyncAt: (state) => state.lastSyncAt,
    selectSyncFailure: (state) => state.failure,
    selectIsOffline: (state) => state.failure === 'unreachable',
    selectClockSkewMs: (state) => state.clockSkewMs,
  },
});

export const { userSignedIn, subscriptionRefused, syncFinished } = syncStatusSlice.actions;
export const {
  selectServerUser,
  selectLastSyncAt,
  selectSyncFailure,
  selectIsOffline,
  selectClockSkewMs,
} = syncStatusSlice.selectors;

export const syncStatusSliceDefinition = defineSlice(syncStatusSlice, {
  retention: 'session',
  schema: z.object({ user: userSchema.nullable(), lastSyncAt: z.string().nullable() }),
});
