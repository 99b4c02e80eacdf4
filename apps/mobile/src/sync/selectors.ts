import type { User } from '@muster/core/accounts/user';
import { groupBy, sortBy } from '@muster/core/lib/arrays';
import type { CollectionName, RecordOf } from '@muster/core/sync/collections';
import type { WorkoutLog } from '@muster/core/training/log';
import { buildLogRecord, type LogRecord } from '@muster/core/training/log-record';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store/types';
import { selectCache } from './cache-slices';
import type { Write } from './queue-entry';
import { selectQueueEntries } from './queue-slice';
import { selectServerUser } from './status-slice';

/** Keeps its result's reference while unrelated writes enter and leave the queue. */
function createWritesSelector<Selected extends Write>(
  isSelected: (write: Write) => write is Selected,
) {
  return createSelector(
    [selectQueueEntries],
    (entries) => entries.map((entry) => entry.write).filter(isSelected),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

/** Selects a collection's cache with the queue applied over it. Queued records come last. */
export function createRecordsSelector<Name extends Exclude<CollectionName, 'logs'>>(name: Name) {
  const selectWrites = createWritesSelector(
    (write): write is Extract<Write, { kind: 'records' }> =>
      write.kind === 'records' && write.collection === name,
  );

  return createSelector(
    [(state: RootState) => selectCache(state, name).records, selectWrites],
    (cachedRecords, writes) => {
      const records = new Map<string, unknown>(Object.entries(cachedRecords));
      for (const [id, record] of writes.flatMap((write) => Object.entries(write.changes))) {
        records.delete(id);
        if (record !== null) records.set(id, record);
      }
      // `saveRecords` parsed each queued record with this collection's schema.
      return [...records.values()] as RecordOf<Name>[];
    },
  );
}

export type LocalLog = LogRecord & Pick<WorkoutLog, 'syncState'>;

/** Every cached or queued log, once each, oldest first. */
export const selectLogs = createSelector(
  [
    (state: RootState) => state.logsCache.records,
    createWritesSelector((write) => write.kind === 'log'),
  ],
  (cachedLogs, writes): LocalLog[] => {
    const writesByLogId = groupBy(writes, (write) => write.logId);
    const settledLogs = Object.values(cachedLogs)
      .filter((log) => !writesByLogId.has(log.id))
      .map((log): LocalLog => ({
        ...log,
        syncState: log.versionIds.length > 1 ? 'conflict' : 'synced',
      }));

    const pendingLogs = [...writesByLogId].flatMap(([logId, logWrites]): LocalLog[] => {
      const queuedVersions = logWrites.map((write) => write.version);
      const log = buildLogRecord(logId, [
        ...(cachedLogs[logId]?.versions ?? []),
        ...queuedVersions,
      ]);
      return log ? [{ ...log, syncState: 'pending' }] : [];
    });
    return sortBy(
      [...settledLogs, ...pendingLogs],
      (log) => `${log.date} ${log.startedAt ?? ''} ${log.id}`,
    );
  },
);

/** The signed-in user with queued profile changes applied. Screens render only once it exists. */
export const selectUser = createSelector(
  [selectServerUser, createWritesSelector((write) => write.kind === 'profile')],
  (user, writes): User => {
    if (!user) throw new Error('selectUser was called before the user was loaded.');
    return writes.reduce<User>((merged, write) => ({ ...merged, ...write.changes }), user);
  },
);

export const selectUnits = (state: RootState) => selectUser(state).units;
