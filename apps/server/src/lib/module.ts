import type { Database, Transaction } from '@muster/db/client';
import type { Logger } from 'pino';
import type { Environment } from './environment';
import type { JobHandler } from './jobs';
import type { Principal, Route } from './route';
import type { Settings } from './settings';

export interface Dependencies {
  db: Database;
  logger: Logger;
  settings: Settings;
  /** For the optional settings groups, which each module parses itself. */
  environment: Environment;
  /** Verifies an access token against the database. Throws an `ApiError` with status 401. */
  authenticate: (accessToken: string) => Promise<Principal>;
}

/** Runs in the transaction that deletes the user, before the cascade. */
export type AccountDeletionHook = (tx: Transaction, userId: string) => Promise<void>;

/** What one feature adds to the server. */
export interface ServerModule {
  routes: Route[];
  jobs?: JobHandler[];
  onAccountDeletion?: AccountDeletionHook;
  start?(): Promise<void>;
  /** Closes long-lived connections, so that the HTTP server can drain. */
  stop?(): Promise<void>;
}
