import { LOCAL_DATE_FORMAT, type LocalDate } from '@muster/core/lib/dates';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { defineSlice } from './slice-definition';
import type { Feature } from './types';

const DATE_CHECK_INTERVAL_MS = 10_000;

interface AppState {
  today: LocalDate;
  /** True while the last save could not be written to disk. */
  isStorageFailing: boolean;
}

declare module './types' {
  interface RootState {
    app: AppState;
  }
}

const initialState: AppState = { today: '', isStorageFailing: false };

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    dateChanged(state, { payload }: PayloadAction<LocalDate>) {
      state.today = payload;
    },
    stateFlushed(state, { payload }: PayloadAction<{ isPersisted: boolean }>) {
      state.isStorageFailing = !payload.isPersisted;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectIsStorageFailing: (state) => state.isStorageFailing,
  },
});

export const { stateFlushed } = appSlice.actions;
export const { selectToday, selectIsStorageFailing } = appSlice.selectors;

/** Dispatched at launch, on return to the foreground and on reconnection. */
export const appActivated = createAction('app/activated');
export const connectionLost = createAction('app/connectionLost');

export const appFeature: Feature = {
  slices: [defineSlice(appSlice)],
  start({ dispatch, getState, services: { ports, signal, persistState } }) {
    function updateDate() {
      const today = dayjs(ports.getCurrentTime()).format(LOCAL_DATE_FORMAT);
      if (today !== selectToday(getState())) dispatch(appSlice.actions.dateChanged(today));
    }

    updateDate();
    // Polling also catches a change of clock or time zone, which a timer for midnight would miss.
    const intervalId = setInterval(updateDate, DATE_CHECK_INTERVAL_MS);
    const unsubscribe = ports.lifecycle.subscribe((event) => {
      updateDate();
      if (event === 'background') void persistState();
      else dispatch(event === 'offline' ? connectionLost() : appActivated());
    });

    signal.addEventListener('abort', () => {
      clearInterval(intervalId);
      unsubscribe();
    });
  },
};
