import type { DateRange } from '@muster/core/lib/dates';
import { getCollection, type CollectionName, type RecordOf } from '@muster/core/sync/collections';
import { defineStatement, type Executor } from '@muster/db/client';
import { records } from '@muster/db/schema/records';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import type { UserWrite } from './user-write';

interface RecordRow {
  id: string;
  date?: string;
  data: unknown;
}

interface RecordFilter {
  range?: DateRange;
  ids?: readonly string[];
}

const upsertRows = defineStatement((executor) =>
  executor
    .insert(records)
    .select(
      sql`select ${sql.placeholder('userId')}::uuid, ${sql.placeholder('collection')}::text, id,
        ${sql.placeholder('revision')}::bigint, date, data
      from jsonb_to_recordset(${sql.placeholder('rows')}) as rows(id text, date date, data jsonb)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.collection, records.id],
      set: { revision: sql`excluded.revision`, date: sql`excluded.date`, data: sql`excluded.data` },
      // An unchanged record keeps its revision, and a tombstone is final unless ids are reusable.
      setWhere: sql`${records.data} is distinct from excluded.data
        and (${records.data} is not null or ${sql.placeholder('hasReusableIds')})`,
    })
    .prepare('upsert_records'),
);

async function writeRows(write: UserWrite, collection: CollectionName, rows: readonly RecordRow[]) {
  if (rows.length === 0) return;
  // One statement cannot update a row twice, so only the last row with each id is kept.
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  await upsertRows(write.tx).execute({
    userId: write.userId,
    revision: write.revision,
    collection,
    rows: JSON.stringify([...rowsById.values()]),
    hasReusableIds: getCollection(collection).hasReusableIds ?? false,
  });
}

/** `items` must already have passed the collection's schema. */
export function putRecords<Name extends CollectionName>(
  write: UserWrite,
  name: Name,
  items: readonly RecordOf<Name>[],
): Promise<void> {
  const collection = getCollection(name);
  const rows = items.map((data) => ({
    id: collection.getId(data),
    date: collection.getDate?.(data),
    data,
  }));
  return writeRows(write, name, rows);
}

export function deleteRecords(
  write: UserWrite,
  name: CollectionName,
  ids: readonly string[],
): Promise<void> {
  const tombstones = ids.map((id) => ({ id, data: null }));
  return writeRows(write, name, tombstones);
}

/** The condition for a user's rows in one collection, tombstones included. */
export function matchRecords(userId: string, name: CollectionName, filter: RecordFilter = {}) {
  return and(
    eq(records.userId, userId),
    eq(records.collection, name),
    filter.range && between(records.date, filter.range.from, filter.range.to),
    filter.ids && sql`${records.id} = any(${sql.param(filter.ids)})`,
  );
}

/** Oldest first, without tombstones. */
export async function listRecords<Name extends CollectionName>(
  executor: Executor,
  userId: string,
  name: Name,
  filter?: RecordFilter,
): Promise<RecordOf<Name>[]> {
  const rows = await executor
    .select({ data: records.data })
    .from(records)
    .where(and(matchRecords(userId, name, filter), isNotNull(records.data)))
    .orderBy(records.date, records.id);
  return rows.map((row) => row.data as RecordOf<Name>);
}
