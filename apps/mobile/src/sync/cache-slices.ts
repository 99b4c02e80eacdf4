import { addDays, type LocalDate } from '@muster/core/lib/dates';
import type { Change } from '@muster/core/sync/change';
import {
  COLLECTION_NAMES,
  getCollection,
  getRetentionStart,
  type CollectionName,
  type RecordOf,
} from '@muster/core/sync/collections';
import { LOG_DETAIL_RETENTION_DAYS } from '@muster/core/training/log-record';
import type { UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice, type SliceDefinition } from '../store/slice-definition';
import type { RootState } from '../store/types';
import { changesPulled, writeAcknowledged, type PullResult } from './actions';

type AnyRecord = RecordOf<CollectionName>;

/** The cursor is stored with the records that it covers, so neither can outlive the other. */
export interface Cache<Item = AnyRecord> {
  records: Record<string, Item>;
  cursor: number;
  epoch: string | null;
  /** The phone's date at the last pull, which fixed the retention window. */
  pulledOn: LocalDate | null;
}

type Caches = { [Name in CollectionName as `${Name}Cache`]: Cache<RecordOf<Name>> };

declare module '../store/types' {
  interface RootState extends Caches {}
}

const EMPTY_CACHE: Cache = { records: {}, cursor: 0, epoch: null, pulledOn: null };

export function selectCache<Name extends CollectionName>(state: RootState, name: Name) {
  const key: keyof Caches = `${name as CollectionName}Cache`;
  return state[key] as Cache<RecordOf<Name>>;
}

function isSameRecord(left: AnyRecord | undefined, right: AnyRecord | undefined): boolean {
  return left && right ? JSON.stringify(left) === JSON.stringify(right) : left === right;
}

/** Returns `records` itself if nothing differs, as when a pull repeats an acknowledged write. */
function applyChanges(name: CollectionName, records: Cache['records'], changes: Change[]) {
  const { schema } = getCollection(name);
  let updated = records;
  for (const { collection, id, data } of changes) {
    if (collection !== name) continue;
    // A deletion, and a record that only a newer app can parse, both leave the cache.
    const record = data === null ? undefined : schema.safeParse(data).data;
    if (isSameRecord(updated[id], record)) continue;

    if (updated === records) updated = { ...records };
    if (record) updated[id] = record;
    else delete updated[id];
  }
  return updated;
}

function evictExpired(name: CollectionName, records: Cache['records'], today: LocalDate) {
  const retentionStart = getRetentionStart(name, today);
  if (retentionStart === null) return records;
  const detailStart = addDays(today, -LOG_DETAIL_RETENTION_DAYS);

  const retained: Cache['records'] = {};
  for (const [id, record] of Object.entries(records)) {
    const date = getCollection(name).getDate?.(record) ?? today;
    if (date < retentionStart) continue;
    retained[id] =
      'versions' in record && date < detailStart ? { ...record, versions: undefined } : record;
  }
  return retained;
}

function applyPull(name: CollectionName, cache: Cache, pull: PullResult): Cache {
  const records = applyChanges(name, pull.isSnapshot ? {} : cache.records, pull.changes);
  // An untouched cache is not rewritten to disk. Its older cursor only repeats part of a day's pull.
  if (records === cache.records && pull.today === cache.pulledOn) return cache;
  return {
    records: pull.today === cache.pulledOn ? records : evictExpired(name, records, pull.today),
    cursor: pull.cursor,
    epoch: pull.epoch,
    pulledOn: pull.today,
  };
}

function defineCacheSlice(name: CollectionName): SliceDefinition {
  function reducer(cache: Cache = EMPTY_CACHE, action: UnknownAction): Cache {
    if (changesPulled.match(action)) return applyPull(name, cache, action.payload);
    if (!writeAcknowledged.match(action)) return cache;
    const records = applyChanges(name, cache.records, action.payload.changes);
    return records === cache.records ? cache : { ...cache, records };
  }

  const schema = z.object({
    records: z.record(z.string(), getCollection(name).schema),
    cursor: z.int(),
    epoch: z.string().nullable(),
    pulledOn: z.string().nullable(),
  });
  return defineSlice({ name: `${name}Cache`, reducer }, { retention: 'cache', schema });
}

export const cacheSliceDefinitions = COLLECTION_NAMES.map(defineCacheSlice);
