import { isVendor, type LinkableSource } from '@muster/core/wearables/device-link';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { appActivated } from '../../store/app-slice';
import type { Feature } from '../../store/types';
import { ignoreRequestError } from '../../sync/request-error';
import { selectUser } from '../../sync/selectors';
import { devicesSliceDefinition } from './devices-slice';
import { selectHasLastNight, selectLink } from './selectors';
import { syncSource } from './source-sync';

/** All athletes share a vendor's request quota. */
const MIN_VENDOR_PULL_INTERVAL_MS = 2 * 60 * 60 * 1000;

export const devicesFeature: Feature = {
  slices: [devicesSliceDefinition],
  start({ startListening, dispatch, getState, services: { api, ports, synchronize } }) {
    const vendorPullTimesMs = new Map<LinkableSource, number>();

    /** Webhooks deliver a vendor's night. Asking is worthwhile only if one seems to be lost. */
    function isVendorPullDue(source: LinkableSource, nowMs: number): boolean {
      const state = getState();
      const link = selectLink(state, source);
      if (!link?.lastSyncAt || link.status === 'revoked') return false;
      if (!selectUser(state).subscriptionActive || selectHasLastNight(state, source)) return false;
      const lastPullMs = Math.max(Date.parse(link.lastSyncAt), vendorPullTimesMs.get(source) ?? 0);
      return nowMs - lastPullMs >= MIN_VENDOR_PULL_INTERVAL_MS;
    }

    async function refreshVendor(healthSource: HealthSource) {
      const isUpToDate = await synchronize();
      const nowMs = ports.getCurrentTime().getTime();
      if (!isUpToDate || !isVendorPullDue(healthSource.source, nowMs)) return;
      vendorPullTimesMs.set(healthSource.source, nowMs);
      await dispatch(syncSource(healthSource)).catch(ignoreRequestError);
    }

    async function refreshSource(healthSource: HealthSource) {
      if (!selectLink(getState(), healthSource.source)) return;
      if (isVendor(healthSource.source)) await refreshVendor(healthSource);
      else await dispatch(syncSource(healthSource));
    }

    startListening({
      actionCreator: appActivated,
      async effect() {
        await Promise.all(ports.createHealthSources(api).map(refreshSource));
      },
    });
  },
};
