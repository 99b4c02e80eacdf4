import type { RootState } from '../../store/types';
import { selectQueueEntries } from '../../sync/queue-slice';
import { selectLogs } from '../../sync/selectors';
import { selectClockSkewMs } from '../../sync/status-slice';

const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;

export function selectIsClockWrong(state: RootState): boolean {
  return Math.abs(selectClockSkewMs(state)) > MAX_CLOCK_SKEW_MS;
}

/** The most urgent thing that sync cannot settle without the athlete, or null. */
export function selectSyncProblem(state: RootState): string | null {
  if (selectQueueEntries(state).some((entry) => entry.rejection !== null))
    return 'A change could not be synced';
  if (selectLogs(state).some((log) => log.syncState === 'conflict'))
    return 'A workout has two versions';
  return selectIsClockWrong(state) ? 'This phone’s clock looks wrong' : null;
}
