import { appActivated } from '../store/app-slice';
import type { Feature } from '../store/types';
import { cacheSliceDefinitions } from './cache-slices';
import { queueSliceDefinition } from './queue-slice';
import { syncStatusSliceDefinition } from './status-slice';

export const syncFeature: Feature = {
  slices: [queueSliceDefinition, syncStatusSliceDefinition, ...cacheSliceDefinitions],
  start({ startListening, services }) {
    startListening({ actionCreator: appActivated, effect: () => void services.synchronize() });
  },
};
