import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createOwnerColumn } from './users';

/** Binds each store purchase to the first account that presented it. */
export const purchases = pgTable(
  'purchases',
  { id: text().primaryKey(), userId: createOwnerColumn(), paidUntil: timestamptz().notNull() },
  (table) => [index().on(table.userId)],
);
