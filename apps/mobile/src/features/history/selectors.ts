import { indexPossibleDuplicates } from '@muster/core/history/duplicates';
import type { LogRecord } from '@muster/core/training/log-record';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { QueueEntry } from '../../sync/queue-entry';
import { selectQueueEntries } from '../../sync/queue-slice';
import { selectLogs, type LocalLog } from '../../sync/selectors';
import { selectBenchmarks } from '../benchmarks/selectors';

const selectDuplicateIndex = createSelector([selectLogs], indexPossibleDuplicates);

/** The id of another log of the same planned workout. */
export function selectDuplicateId(state: RootState, logId: string): string | undefined {
  return selectDuplicateIndex(state).get(logId);
}

export function selectLog(state: RootState, logId: string): LocalLog | undefined {
  return selectLogs(state).findLast(({ id }) => id === logId);
}

export function selectLogBenchmark(state: RootState, logId: string) {
  return selectBenchmarks(state).find(({ id }) => id === logId);
}

export function selectRejectedEntry(state: RootState, logId: string): QueueEntry | undefined {
  return selectQueueEntries(state).find(
    ({ write, rejection }) => rejection !== null && write.kind === 'log' && write.logId === logId,
  );
}

/** The logs whose deletion has not reached the server yet. */
export const selectDeletedLogIds = createSelector(
  [selectQueueEntries],
  (entries) =>
    new Set(
      entries.flatMap(({ write }) =>
        write.kind === 'log' && write.version.isDeleted ? write.logId : [],
      ),
    ),
);

export function mapFetchedLog(log: LogRecord): LocalLog {
  return { ...log, syncState: log.versionIds.length > 1 ? 'conflict' : 'synced' };
}
