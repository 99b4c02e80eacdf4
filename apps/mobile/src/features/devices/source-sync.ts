import { getMetricId } from '@muster/core/readiness/metric';
import { isVendor, type LinkableSource } from '@muster/core/wearables/device-link';
import {
  getPullStart,
  type HealthData,
  type HealthSource,
} from '@muster/core/wearables/health-source';
import { shallowEqual } from 'react-redux';
import { selectToday } from '../../store/app-slice';
import type { AppThunk, RootState } from '../../store/types';
import { saveRecords, type SaveThunk } from '../../sync/writes';
import { selectActivities } from '../activities/selectors';
import { selectMetrics } from '../readiness/selectors';
import { phoneLinkUpdated, selectIsSyncing, syncingChanged } from './devices-slice';
import { selectLink, selectSourceLastSyncAt } from './selectors';

type SyncThunk = AppThunk<Promise<void>>;

function selectPullStart(state: RootState, source: LinkableSource) {
  return getPullStart(selectSourceLastSyncAt(state, source), selectToday(state));
}

function omitUnchanged<Item>(items: Item[], stored: Item[], getId: (item: Item) => string): Item[] {
  const storedById = new Map(stored.map((item) => [getId(item), item]));
  return items.filter((item) => !shallowEqual(item, storedById.get(getId(item))));
}

/** Every pull repeats a week, so queueing it whole would grow the queue on each launch offline. */
function saveHealthData({ metrics, activities }: HealthData): SaveThunk {
  return async (dispatch, getState) => {
    const changedMetrics = omitUnchanged(metrics, selectMetrics(getState()), getMetricId);
    const changedActivities = omitUnchanged(
      activities,
      selectActivities(getState()),
      ({ id }) => id,
    );
    const results = await Promise.all([
      dispatch(saveRecords('metrics', changedMetrics)),
      dispatch(saveRecords('activities', changedActivities)),
    ]);
    return results.every(Boolean);
  };
}

/** Never rejects: a failure becomes the link's status, and leaves its last sync time as it was. */
function pullPhoneSource(healthSource: HealthSource): SyncThunk {
  const { source } = healthSource;
  return async (dispatch, getState, { ports, signal }) => {
    // The athlete can disconnect or sign out while the store is being read.
    const isLinked = () => !signal.aborted && selectLink(getState(), source) !== undefined;
    try {
      const status = await healthSource.status();
      if (status === 'locked') return;
      if (status !== 'connected') {
        dispatch(phoneLinkUpdated({ source, status: status === 'denied' ? status : 'revoked' }));
        return;
      }

      const data = await healthSource.pull(selectPullStart(getState(), source));
      if (!isLinked() || !(await dispatch(saveHealthData(data)))) return;
      const lastSyncAt = ports.getCurrentTime().toISOString();
      dispatch(phoneLinkUpdated({ source, status, lastSyncAt }));
    } catch {
      dispatch(phoneLinkUpdated({ source, status: 'error' }));
    }
  };
}

/** The server stores what it reads, so the records and the link's status come by the change pull. */
function pullVendorSource(healthSource: HealthSource): SyncThunk {
  return async (_dispatch, getState, { synchronize }) => {
    try {
      await healthSource.pull(selectPullStart(getState(), healthSource.source));
    } finally {
      await synchronize();
    }
  };
}

/** Marks `source` as syncing while `thunk` runs. Does nothing if it is syncing already. */
export function trackSync(source: LinkableSource, thunk: SyncThunk): SyncThunk {
  return async (dispatch, getState) => {
    if (selectIsSyncing(getState(), source)) return;
    dispatch(syncingChanged({ source, isSyncing: true }));
    try {
      await dispatch(thunk);
    } finally {
      dispatch(syncingChanged({ source, isSyncing: false }));
    }
  };
}

export function syncSource(healthSource: HealthSource): SyncThunk {
  const pullSource = isVendor(healthSource.source) ? pullVendorSource : pullPhoneSource;
  return trackSync(healthSource.source, pullSource(healthSource));
}
