import type { MetricValues } from '@muster/core/readiness/metric';
import type { Vendor } from '@muster/core/wearables/device-link';
import { bigint, date, index, jsonb, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createOwnerColumn } from './users';

const createVendorColumn = () => text().$type<Vendor>().notNull();

/** An OAuth flow that has begun and has not been completed. */
export const vendorAuthorizations = pgTable(
  'vendor_authorizations',
  {
    userId: createOwnerColumn(),
    vendor: createVendorColumn(),
    stateHash: text().notNull().unique('vendor_authorizations_state_hash_unique'),
    codeVerifier: text().notNull(),
    returnUrl: text().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.vendor] })],
);

/** A live OAuth grant. The status that phones see is the user's `deviceLinks` record. */
export const vendorGrants = pgTable(
  'vendor_grants',
  {
    userId: createOwnerColumn(),
    vendor: createVendorColumn(),
    vendorUserId: text().notNull(),
    encryptedTokens: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.vendor] }),
    unique('vendor_grants_vendor_user_unique').on(table.vendor, table.vendorUserId),
  ],
);

/** What each of a vendor's records contributes to a day, so that a revision can rebuild the day. */
export const vendorRecords = pgTable(
  'vendor_records',
  {
    userId: createOwnerColumn(),
    vendor: createVendorColumn(),
    id: text().notNull(),
    date: date({ mode: 'string' }).notNull(),
    versionMs: bigint({ mode: 'number' }).notNull(),
    /** Null for an activity, whose content is in `records` under the same id. */
    values: jsonb().$type<Partial<MetricValues>>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.vendor, table.id] }),
    index().on(table.userId, table.vendor, table.date),
  ],
);
