import type { CollectionName } from '@muster/core/sync/collections';
import type { LogVersion } from '@muster/core/training/log';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createOwnerColumn } from './users';

/** Every synced personal record. One table makes a change pull one index scan in one snapshot. */
export const records = pgTable(
  'records',
  {
    userId: createOwnerColumn(),
    collection: text().$type<CollectionName>().notNull(),
    id: text().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    date: date({ mode: 'string' }),
    /** Validated by the collection's schema. Null is a tombstone. */
    data: jsonb(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.id] }),
    index().on(table.userId, table.revision),
    index().on(table.userId, table.collection, table.date),
    uniqueIndex('records_one_active_enrollment')
      .on(table.userId)
      .where(sql`${table.collection} = 'enrollments' and ${table.data} ->> 'status' = 'active'`),
  ],
);

/** Immutable. A log's row in `records` holds its summary and the ids of its live versions. */
export const logVersions = pgTable(
  'log_versions',
  {
    userId: createOwnerColumn(),
    logId: uuid().notNull(),
    versionId: uuid().notNull(),
    data: jsonb().$type<LogVersion>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.logId, table.versionId] })],
);

/** The ids of applied writes, which make a delayed duplicate harmless. */
export const writeReceipts = pgTable(
  'write_receipts',
  {
    userId: createOwnerColumn(),
    writeId: uuid().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.writeId] })],
);
