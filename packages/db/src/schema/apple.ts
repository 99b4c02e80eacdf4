import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../columns';
import { createOwnerColumn } from './users';

export const appleIdentities = pgTable(
  'apple_identities',
  {
    subject: text().primaryKey(),
    userId: createOwnerColumn(),
    /** Kept only to revoke the grant when the account is deleted. */
    encryptedRefreshToken: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Sign-ins in progress. Deleting a row consumes its nonce. */
export const appleRequests = pgTable('apple_requests', {
  /** The `nonce` and `state` that the server made and sent to Apple. */
  relayNonce: text().primaryKey(),
  relayState: text().notNull().unique(),
  /** The `nonce` and `state` that the app sent to the server. */
  appNonce: text().notNull(),
  appState: text().notNull(),
  redirectUri: text().notNull(),
  /** The next two are set by Apple's callback. */
  displayName: text(),
  encryptedRefreshToken: text(),
  expiresAt: timestamptz().notNull(),
});
