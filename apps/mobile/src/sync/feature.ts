import { setupListeners } from '@reduxjs/toolkit/query/react';
import { appActivated } from '../store/app-slice';
import type { Feature } from '../store/types';
import { cacheSliceDefinitions } from './cache-slices';
import { queueSliceDefinition } from './queue-slice';
import { selectIsOffline, syncStatusSliceDefinition } from './status-slice';

export const syncFeature: Feature = {
  slices: [queueSliceDefinition, syncStatusSliceDefinition, ...cacheSliceDefinitions],
  start({ dispatch, startListening, services }) {
    startListening({ actionCreator: appActivated, effect: () => void services.synchronize() });
    // Drives `serverApi`'s `refetchOnReconnect`. The default handler needs a browser's `window`.
    setupListeners(dispatch, (_dispatch, { onOnline }) =>
      startListening({
        predicate: (_action, state, previousState) =>
          selectIsOffline(previousState) && !selectIsOffline(state),
        effect: () => void dispatch(onOnline()),
      }),
    );
  },
};
