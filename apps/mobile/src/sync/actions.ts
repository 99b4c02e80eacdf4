import type { User } from '@muster/core/accounts/user';
import type { LocalDate } from '@muster/core/lib/dates';
import type { Change } from '@muster/core/sync/change';
import { createAction } from '@reduxjs/toolkit';

/** The server's state of what one write touched. */
export interface Acknowledgement {
  changes: Change[];
  user?: User;
}

/** Every page of one pull. */
export interface PullResult {
  changes: Change[];
  /** True when `changes` replaces the caches instead of updating them. */
  isSnapshot: boolean;
  cursor: number;
  epoch: string;
  user: User;
  today: LocalDate;
  pulledAt: string;
  /** The phone's clock minus the server's. */
  clockSkewMs: number;
}

export const writeAcknowledged = createAction<Acknowledgement>('sync/writeAcknowledged');
export const changesPulled = createAction<PullResult>('sync/changesPulled');
