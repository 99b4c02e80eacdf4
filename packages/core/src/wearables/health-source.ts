import { addDays, type LocalDate } from '../lib/dates';
import type { DailyMetric } from '../readiness/metric';
import type { Activity } from './activity';
import type { LinkStatus, LinkableSource } from './device-link';

/** A watch can upload or revise a day this many days late. */
const LATE_DATA_DAYS = 7;

/** Fills the readiness baseline, and is as far back as Health Connect reads by default. */
const MAX_PULL_DAYS = 30;

/**
 * - `unavailable`: this phone or this server cannot offer the source.
 * - `locked`: the health store cannot be read until the phone is unlocked and the app is open.
 */
export type SourceStatus = LinkStatus | 'disconnected' | 'unavailable' | 'locked';

export interface HealthData {
  metrics: DailyMetric[];
  activities: Activity[];
}

export interface HealthSource {
  source: LinkableSource;
  /** Asks the athlete for access. Resolves to `disconnected` if the athlete cancels. */
  connect(): Promise<SourceStatus>;
  disconnect(): Promise<void>;
  status(): Promise<SourceStatus>;
  /** Reads whole days from `since` until now. Rejects if the source cannot be read. */
  pull(since: LocalDate): Promise<HealthData>;
  /** Opens the place where read permission is granted. Absent where the platform has none. */
  openSettings?(): Promise<void>;
}

/** The first date to read, given the instant of the last successful pull. */
export function getPullStart(lastSyncAt: string | null, today: LocalDate): LocalDate {
  const earliestDate = addDays(today, 1 - MAX_PULL_DAYS);
  if (lastSyncAt === null) return earliestDate;

  // The UTC date of `lastSyncAt` can be one day after the athlete's.
  const lastSyncDate = addDays(lastSyncAt, -1);
  const startDate = addDays(lastSyncDate < today ? lastSyncDate : today, -LATE_DATA_DAYS);
  return startDate > earliestDate ? startDate : earliestDate;
}
