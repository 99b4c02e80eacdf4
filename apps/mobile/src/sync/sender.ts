import type { AppThunk } from '../store/types';
import { writeAcknowledged } from './actions';
import { listRecordKeys, type QueueEntry } from './queue-entry';
import { entryRemoved, rejectionChanged, selectQueueEntries } from './queue-slice';
import { hasErrorCode, isRejection } from './request-error';
import { sendEntry } from './send-entry';

/** After this many internal errors, an entry no longer holds up other records. */
const MAX_BLOCKING_FAILURES = 3;

/** The oldest entry that is neither rejected nor skipped, nor behind one for the same record. */
function findSendableEntry(entries: readonly QueueEntry[], skippedIds: ReadonlySet<string>) {
  const blockedKeys = new Set<string>();
  for (const entry of entries) {
    const keys = listRecordKeys(entry.write);
    const isBlocked = keys.some((key) => blockedKeys.has(key));
    if (!isBlocked && entry.rejection === null && !skippedIds.has(entry.id)) return entry;
    for (const key of keys) blockedKeys.add(key);
  }
  return undefined;
}

function deliverEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, persistState }) => {
    try {
      dispatch(writeAcknowledged(await sendEntry(api, entry)));
      // The cache is written first, so that a kill at this point leaves the record visible.
      await persistState();
      dispatch(entryRemoved(entry.id));
    } catch (error) {
      if (!isRejection(error)) throw error;
      dispatch(rejectionChanged({ id: entry.id, rejection: error.message }));
    }
  };
}

/**
 * Sends the queue oldest first, one entry at a time. Resolves to the number of entries skipped for
 * a later pass. `failureCounts` carries each entry's internal errors from one pass to the next.
 */
export function sendQueue(failureCounts: Map<string, number>): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const skippedIds = new Set<string>();
    const findNextEntry = () => findSendableEntry(selectQueueEntries(getState()), skippedIds);

    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await dispatch(deliverEntry(entry));
      } catch (error) {
        if (!hasErrorCode(error, 'internal_error')) throw error;
        const failureCount = (failureCounts.get(entry.id) ?? 0) + 1;
        failureCounts.set(entry.id, failureCount);
        if (failureCount < MAX_BLOCKING_FAILURES) throw error;
        skippedIds.add(entry.id);
      }
    }
    return skippedIds.size;
  };
}
