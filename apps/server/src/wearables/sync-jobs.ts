import { vendorSchema, type Vendor } from '@muster/core/wearables/device-link';
import { getPullStart } from '@muster/core/wearables/health-source';
import type { Database, Executor } from '@muster/db/client';
import { vendorGrants } from '@muster/db/schema/wearables';
import { z } from 'zod';
import { createJobBatcher } from '../lib/job-batcher';
import { enqueueJob, handleJob, type JobHandler } from '../lib/jobs';
import type { EnqueueNotifications } from './connector';
import type { WearablesContext } from './context';
import { findGrant, matchVendorAccount, type VendorAccount } from './grants';
import { findLink } from './link-status';
import { syncGrant, syncTaskSchema } from './sync';
import { getDateAtOffset } from './vendor-dates';
import { VendorRateLimitError } from './vendor-http';

/** Spreading the daily catch-ups keeps them within a vendor's per-minute limit. */
const CATCH_UP_SPREAD_MS = 23 * 60 * 60 * 1000;
const MAX_RETRY_JITTER_SEC = 60;

const syncPayloadSchema = z.object({
  vendor: vendorSchema,
  vendorUserId: z.string(),
  task: syncTaskSchema,
});
const syncJob = { name: 'sync_vendor_account', payloadSchema: syncPayloadSchema };

export function enqueueBackfill(executor: Executor, account: VendorAccount): Promise<void> {
  return enqueueJob(executor, syncJob, { ...account, task: { type: 'backfill' } });
}

export function createNotificationQueue(db: Database, vendor: Vendor): EnqueueNotifications {
  const enqueueJobs = createJobBatcher(db, syncJob);
  return (notifications) =>
    enqueueJobs(
      notifications.map(({ vendorUserId, event }) => ({
        vendor,
        vendorUserId,
        task: { type: 'event', event },
      })),
    );
}

export async function enqueueCatchUps(db: Database): Promise<void> {
  const { userId, vendor, vendorUserId } = vendorGrants;
  const grants = await db
    .select({ userId, account: { vendor, vendorUserId } })
    .from(vendorGrants)
    .orderBy(userId);
  const today = getDateAtOffset(Date.now(), 0);

  for (const [index, grant] of grants.entries()) {
    const { account } = grant;
    const link = await findLink(db, grant.userId, account.vendor);
    const since = getPullStart(link?.lastSyncAt ?? null, today);
    await enqueueJob(
      db,
      syncJob,
      { ...account, task: { type: 'catch_up', since } },
      {
        runAt: new Date(Date.now() + (CATCH_UP_SPREAD_MS * index) / grants.length),
        jobKey: `catch_up:${account.vendor}:${account.vendorUserId}`,
      },
    );
  }
}

/** The jitter stops every postponed job from starting in the same instant. */
function getRetryTime({ retryAfterSec }: VendorRateLimitError): Date {
  const jitterSec = Math.random() * Math.min(retryAfterSec, MAX_RETRY_JITTER_SEC);
  return new Date(Date.now() + (retryAfterSec + jitterSec) * 1000);
}

async function runSyncJob(context: WearablesContext, payload: z.infer<typeof syncPayloadSchema>) {
  const grant = await findGrant(context.db, matchVendorAccount(payload));
  if (!grant) return;
  try {
    await syncGrant(context, grant, payload.task);
  } catch (error) {
    if (!(error instanceof VendorRateLimitError)) throw error;
    await enqueueJob(context.db, syncJob, payload, { runAt: getRetryTime(error) });
  }
}

export function createSyncHandlers(context: WearablesContext): JobHandler[] {
  return [
    handleJob(syncJob, (payload) => runSyncJob(context, payload)),
    {
      name: 'enqueue_vendor_catch_ups',
      schedule: '20 3 * * *',
      run: () => enqueueCatchUps(context.db),
    },
  ];
}
