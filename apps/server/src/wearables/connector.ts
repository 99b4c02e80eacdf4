import type { LocalDate } from '@muster/core/lib/dates';
import type { MetricValues } from '@muster/core/readiness/metric';
import type { Activity } from '@muster/core/wearables/activity';
import type { Vendor } from '@muster/core/wearables/device-link';
import type { Route } from '../lib/route';
import type { OAuthClient } from './oauth';

/** One record of a vendor, reduced to the DailyMetric fields that it determines. */
export interface MetricRecord {
  id: string;
  date: LocalDate;
  values: Partial<MetricValues>;
}

export interface VendorUpdate {
  /** The instant at which the vendor held this state. An older update never replaces a newer one. */
  versionMs: number;
  metricRecords?: MetricRecord[];
  activities?: Activity[];
  /** The ids of metric records and activities that the vendor no longer has. */
  deletedIds?: string[];
  /** Set when the update holds all of the vendor's records from this date on. */
  completeFrom?: LocalDate;
}

export interface SyncResult {
  update?: VendorUpdate;
  /** Set when the vendor reported the state of the grant or of its permissions. */
  status?: 'connected' | 'denied' | 'revoked';
}

export interface Notification {
  vendorUserId: string;
  /** JSON that the job queue stores and passes to `handleEvent`. */
  event: unknown;
}

export type EnqueueNotifications = (notifications: Notification[]) => Promise<void>;

/** Everything that differs between vendors. A method that calls the vendor throws `VendorError`. */
export interface Connector {
  vendor: Vendor;
  oauth: OAuthClient;
  fetchVendorUserId(accessToken: string): Promise<string>;
  revokeGrant(accessToken: string): Promise<void>;
  /** Runs once, after the link is made. */
  backfill(accessToken: string): Promise<SyncResult>;
  /** Runs daily, and when the athlete asks. */
  catchUp(accessToken: string, since: LocalDate): Promise<SyncResult>;
  handleEvent(accessToken: string, event: unknown): Promise<SyncResult>;
  /** The route must authenticate the request and await `enqueue` before it answers. */
  createWebhookRoute(enqueue: EnqueueNotifications): Route;
}
