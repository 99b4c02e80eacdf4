import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineSlice } from '../../../store/slice-definition';

interface ChatStatusState {
  connectionStatus: 'connecting' | 'connected' | 'disconnected';
  /** Incremented by each connection, so that a view can retry a failed load after one. */
  connectionCount: number;
  isForeground: boolean;
}

declare module '../../../store/types' {
  interface RootState {
    chatStatus: ChatStatusState;
  }
}

const initialState: ChatStatusState = {
  connectionStatus: 'connecting',
  connectionCount: 0,
  isForeground: true,
};

const statusSlice = createSlice({
  name: 'chatStatus',
  initialState,
  reducers: {
    socketConnected(state) {
      state.connectionStatus = 'connected';
      state.connectionCount += 1;
    },
    socketDisconnected(state) {
      state.connectionStatus = 'disconnected';
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
  },
  selectors: {
    selectIsDisconnected: (state) => state.connectionStatus === 'disconnected',
    selectIsConnected: (state) => state.connectionStatus === 'connected',
    selectConnectionCount: (state) => state.connectionCount,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { socketConnected, socketDisconnected, foregroundChanged } = statusSlice.actions;
export const {
  selectIsDisconnected,
  selectIsConnected,
  selectConnectionCount,
  selectIsForeground,
} = statusSlice.selectors;
export const statusSliceDefinition = defineSlice(statusSlice);
