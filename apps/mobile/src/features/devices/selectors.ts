import type { Source } from '@muster/core/readiness/metric';
import { hasRecoveryData } from '@muster/core/readiness/score';
import type { BrokenLinkStatus, DeviceLink } from '@muster/core/wearables/device-link';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/app-slice';
import type { RootState } from '../../store/types';
import { createRecordsSelector } from '../../sync/selectors';
import { selectMetrics } from '../readiness/selectors';
import { selectPhoneLinks } from './devices-slice';

const selectLinks = createSelector(
  [createRecordsSelector('deviceLinks'), selectPhoneLinks],
  (vendorLinks, phoneLinks) => [...vendorLinks, ...Object.values(phoneLinks)],
);

export function selectHasLinks(state: RootState): boolean {
  return selectLinks(state).length > 0;
}

export function selectLink(state: RootState, source: Source): DeviceLink | undefined {
  return selectLinks(state).find((link) => link.source === source);
}

export function selectSourceLastSyncAt(state: RootState, source: Source): string | null {
  return selectLink(state, source)?.lastSyncAt ?? null;
}

export const selectSourceMetrics = createSelector(
  [selectMetrics, (_state: RootState, source: Source) => source],
  (metrics, source) => metrics.filter((metric) => metric.source === source),
);

export function selectHasLastNight(state: RootState, source: Source): boolean {
  const today = selectToday(state);
  return selectSourceMetrics(state, source).some(
    (metric) => metric.date === today && hasRecoveryData(metric),
  );
}

/** The problem that Today warns about. A failed sync counts only while last night is missing. */
export function selectLinkProblem(state: RootState, source: Source): BrokenLinkStatus | null {
  const status = selectLink(state, source)?.status;
  if (status === undefined || status === 'connected') return null;
  return status === 'error' && selectHasLastNight(state, source) ? null : status;
}
