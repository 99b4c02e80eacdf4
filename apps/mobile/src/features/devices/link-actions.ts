import { isVendor, type Vendor } from '@muster/core/wearables/device-link';
import { deleteSourceDataEndpoint } from '@muster/core/wearables/endpoints';
import type { HealthSource, SourceStatus } from '@muster/core/wearables/health-source';
import type { AppThunk } from '../../store/types';
import { RequestError, ignoreRequestError } from '../../sync/request-error';
import { availabilityChecked, phoneLinkAdded, phoneLinkRemoved } from './devices-slice';
import { selectLink } from './selectors';
import { syncSource, trackSync } from './source-sync';

/** The server cannot push, so the app pulls at these intervals while a backfill arrives. */
const BACKFILL_POLL_DELAYS_MS = [300, 700, 1000, 2000, 4000, 8000, 15_000];

function delay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Pulls once more after the first records, because a vendor can deliver each type separately. */
function pollForBackfill(vendor: Vendor): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { signal, synchronize }) => {
    for (const delayMs of BACKFILL_POLL_DELAYS_MS) {
      const link = selectLink(getState(), vendor);
      const isWaiting = link?.status === 'connected' && link.lastSyncAt === null;
      await delay(delayMs);
      if (signal.aborted) return;
      await synchronize();
      if (!isWaiting) return;
    }
  };
}

/** Without a connection, a vendor keeps the availability that it had. */
export function checkAvailability(healthSource: HealthSource): AppThunk<Promise<void>> {
  return (dispatch, _getState, { ports }) =>
    healthSource
      .status()
      .then((status) => {
        const { source } = healthSource;
        dispatch(availabilityChecked({ source, isUnavailable: status === 'unavailable' }));
      })
      .catch(ignoreRequestError)
      .catch((error: unknown) => ports.crashReporter.recordError(error));
}

export function connectSource(healthSource: HealthSource): AppThunk<Promise<SourceStatus>> {
  const { source } = healthSource;
  return async (dispatch, _getState, { persistState, synchronize }) => {
    const status = await healthSource.connect();
    dispatch(availabilityChecked({ source, isUnavailable: status === 'unavailable' }));

    if (isVendor(source) && status === 'connected') {
      await synchronize();
      void dispatch(trackSync(source, pollForBackfill(source)));
    }
    // A denied link is kept, so that it starts working once access is granted in the settings.
    if (!isVendor(source) && (status === 'connected' || status === 'denied')) {
      dispatch(phoneLinkAdded({ source, status }));
      await persistState();
      await dispatch(syncSource(healthSource));
    }
    return status;
  };
}

export function disconnectSource(healthSource: HealthSource): AppThunk<Promise<void>> {
  const { source } = healthSource;
  return async (dispatch, _getState, { persistState, synchronize }) => {
    await healthSource.disconnect();
    if (isVendor(source)) {
      await synchronize();
    } else {
      dispatch(phoneLinkRemoved(source));
      await persistState();
    }
  };
}

export function disconnectAndDeleteData(healthSource: HealthSource): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, synchronize }) => {
    // A record that was still queued would reach the server after the deletion.
    if (!(await synchronize())) throw new RequestError();
    await dispatch(disconnectSource(healthSource));
    await api.request(deleteSourceDataEndpoint, { params: { source: healthSource.source } });
    await synchronize();
  };
}
