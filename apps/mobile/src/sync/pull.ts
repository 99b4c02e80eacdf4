import type { Change } from '@muster/core/sync/change';
import { COLLECTION_NAMES } from '@muster/core/sync/collections';
import { pullChangesEndpoint } from '@muster/core/sync/endpoints';
import { selectToday } from '../store/app-slice';
import type { AppThunk, RootState, Services } from '../store/types';
import { changesPulled, type PullResult } from './actions';
import { selectCache } from './cache-slices';
import { listRestoreWrites } from './restore';
import { enqueueWrites } from './writes';

/** Starts from zero if a cache is missing or the phone's date has moved back. */
function selectPullPosition(state: RootState): { cursor: number; epoch?: string } {
  const caches = COLLECTION_NAMES.map((name) => selectCache(state, name));
  const { epoch } = state.logsCache;
  const canContinue = caches.every(
    (cache) =>
      cache.epoch === epoch && cache.pulledOn !== null && cache.pulledOn <= selectToday(state),
  );
  if (epoch === null || !canContinue) return { cursor: 0 };
  const lowestStoredCursor = Math.min(...caches.map((cache) => cache.cursor));
  return { cursor: state.syncStatus.cursor ?? lowestStoredCursor, epoch };
}

/** Collects every page first, so that screens never derive an answer from half of the facts. */
async function fetchAllPages(state: RootState, { api, ports }: Services): Promise<PullResult> {
  const today = selectToday(state);
  let position = selectPullPosition(state);
  let changes: Change[] = [];
  let isSnapshot = false;

  while (true) {
    const page = await api.request(pullChangesEndpoint, { query: { ...position, today } });
    const { cursor, epoch, user } = page;
    // A pull from zero omits deletions, so it must replace the caches.
    const isFromZero = position.cursor === 0 || epoch !== position.epoch;
    changes = isFromZero ? page.changes : [...changes, ...page.changes];
    isSnapshot ||= isFromZero;
    position = { cursor, epoch };

    if (!page.hasMore) {
      const now = ports.getCurrentTime();
      const clockSkewMs = now.getTime() - Date.parse(page.serverTime);
      return {
        changes,
        isSnapshot,
        cursor,
        epoch,
        user,
        today,
        pulledAt: now.toISOString(),
        clockSkewMs,
      };
    }
  }
}

export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const result = await fetchAllPages(getState(), services);
    const previousEpoch = getState().logsCache.epoch;
    if (previousEpoch !== null && previousEpoch !== result.epoch) {
      await dispatch(enqueueWrites(listRestoreWrites(getState(), result.changes)));
    }
    dispatch(changesPulled(result));
  };
}
