import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createOwnerColumn } from './users';

/** A user has at most one code for each purpose. A new code replaces the last. */
export const emailCodes = pgTable(
  'email_codes',
  {
    userId: createOwnerColumn(),
    purpose: text({ enum: ['verify_email', 'reset_password'] }).notNull(),
    hash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);
