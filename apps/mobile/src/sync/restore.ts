import type { Change } from '@muster/core/sync/change';
import { COLLECTION_NAMES, getCollection } from '@muster/core/sync/collections';
import type { RootState } from '../store/types';
import { selectCache } from './cache-slices';
import type { Write } from './queue-entry';
import { buildRecordWrites } from './writes';

/**
 * The writes that return cached data to a server that was restored from a backup: every cached log
 * version, since a known one changes nothing, and every other record that `snapshot` lacks.
 */
export function listRestoreWrites(state: RootState, snapshot: readonly Change[]): Write[] {
  const logWrites = Object.values(state.logsCache.records).flatMap(({ id, versions = [] }) =>
    versions.map((version): Write => ({ kind: 'log', logId: id, version })),
  );

  const snapshotKeys = new Set(snapshot.map(({ collection, id }) => `${collection}/${id}`));
  const writableNames = COLLECTION_NAMES.filter((name) => getCollection(name).writePath);
  const recordWrites = writableNames.flatMap((name) => {
    const cached = Object.entries(selectCache(state, name).records);
    const missing = cached.filter(([id]) => !snapshotKeys.has(`${name}/${id}`));
    return buildRecordWrites(name, missing);
  });
  return [...recordWrites, ...logWrites];
}
