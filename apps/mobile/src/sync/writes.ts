import { profileChangesSchema, type ProfileChanges } from '@muster/core/accounts/user';
import { splitIntoChunks } from '@muster/core/lib/arrays';
import {
  getCollection,
  type CollectionName,
  type RecordInput,
} from '@muster/core/sync/collections';
import { MAX_RECORDS_PER_WRITE } from '@muster/core/sync/endpoints';
import { logVersionSchema, type LogContent } from '@muster/core/training/log';
import type { LogSummary } from '@muster/core/training/log-record';
import type { AppThunk } from '../store/types';
import type { Write } from './queue-entry';
import { entryQueued } from './queue-slice';

/** Updates the store at once, and resolves to whether the write is on disk. */
export type SaveThunk = AppThunk<Promise<boolean>>;

/** The only write path for personal data, online or not. */
export function enqueueWrites(writes: readonly Write[]): SaveThunk {
  return async (dispatch, _getState, { ports, persistState, synchronize }) => {
    const queuedAt = ports.getCurrentTime().toISOString();
    for (const write of writes) {
      dispatch(entryQueued({ id: ports.createUuid(), queuedAt, write, rejection: null }));
    }
    const isPersisted = await persistState();
    if (writes.length > 0) void synchronize();
    return isPersisted;
  };
}

export function buildRecordWrites(
  collection: CollectionName,
  changes: [id: string, record: unknown][],
): Write[] {
  return splitIntoChunks(changes, MAX_RECORDS_PER_WRITE).map((chunk) => ({
    kind: 'records',
    collection,
    changes: Object.fromEntries(chunk),
  }));
}

/** Throws if an item fails the collection's schema. */
export function saveRecords<Name extends CollectionName>(
  name: Name,
  items: readonly RecordInput<Name>[],
  deletedIds: readonly string[] = [],
): SaveThunk {
  const collection = getCollection(name);
  const records = items.map((item) => collection.schema.parse(item));
  return enqueueWrites(
    buildRecordWrites(name, [
      ...deletedIds.map((id): [string, null] => [id, null]),
      ...records.map((record): [string, unknown] => [collection.getId(record), record]),
    ]),
  );
}

export function deleteRecords(name: CollectionName, ids: readonly string[]): SaveThunk {
  return saveRecords(name, [], ids);
}

/** Pass only the changed fields, so that another phone's changes to the rest are kept. */
export function saveProfile(changes: ProfileChanges): SaveThunk {
  return enqueueWrites([{ kind: 'profile', changes: profileChangesSchema.parse(changes) }]);
}

/** `replaces` holds the `versionIds` that the athlete saw when editing began; none for a new log. */
export function saveLog(
  logId: string,
  content: LogContent & { isDeleted?: boolean },
  replaces: readonly string[] = [],
): SaveThunk {
  return (dispatch, _getState, { ports }) => {
    const version = logVersionSchema.parse({
      ...content,
      replaces,
      versionId: ports.createUuid(),
      updatedAt: ports.getCurrentTime().toISOString(),
    });
    return dispatch(enqueueWrites([{ kind: 'log', logId, version }]));
  };
}

export function deleteLog(log: LogSummary): SaveThunk {
  const { date, adjustment, durationMin, sessionRpe } = log;
  const tombstone = { date, adjustment, durationMin, sessionRpe, sets: [], isDeleted: true };
  return saveLog(log.id, tombstone, log.versionIds);
}
