import type { Source } from '@muster/core/readiness/metric';
import type { RootState } from '../../store/types';
import { createRecordsSelector } from '../../sync/selectors';

const selectDeviceLinks = createRecordsSelector('deviceLinks');

export function selectSourceLastSyncAt(state: RootState, source: Source): string | null {
  return selectDeviceLinks(state).find((link) => link.source === source)?.lastSyncAt ?? null;
}
