import { splitIntoChunks } from '@muster/core/lib/arrays';
import { vendorSchema, type Vendor } from '@muster/core/wearables/device-link';
import { getPullStart } from '@muster/core/wearables/health-source';
import type { Database, Executor } from '@muster/db/client';
import { records } from '@muster/db/schema/records';
import { vendorGrants } from '@muster/db/schema/wearables';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createJobBatcher } from '../lib/job-batcher';
import { enqueueJob, enqueueJobs, handleJob, type JobHandler } from '../lib/jobs';
import type { EnqueueNotifications } from './connector';
import type { WearablesContext } from './context';
import { findGrant, matchVendorAccount, type VendorAccount } from './grants';
import { syncGrant, syncTaskSchema } from './sync';
import { getDateAtOffset } from './vendor-dates';
import { VendorRateLimitError } from './vendor-http';

/** Spreading the daily catch-ups keeps them within a vendor's per-minute limit. */
const CATCH_UP_SPREAD_MS = 23 * 60 * 60 * 1000;
const CATCH_UPS_PER_INSERT = 5000;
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
  const enqueueInBatch = createJobBatcher(db, syncJob);
  return (notifications) =>
    enqueueInBatch(
      notifications.map(({ vendorUserId, event }) => ({
        vendor,
        vendorUserId,
        task: { type: 'event', event },
      })),
    );
}

function listLinkedAccounts(db: Database) {
  const { userId, vendor, vendorUserId } = vendorGrants;
  return db
    .select({
      vendor,
      vendorUserId,
      lastSyncAt: sql<string | null>`${records.data} ->> 'lastSyncAt'`,
    })
    .from(vendorGrants)
    .leftJoin(
      records,
      and(
        eq(records.userId, userId),
        eq(records.collection, 'deviceLinks'),
        eq(records.id, vendor),
      ),
    )
    .orderBy(userId);
}

export async function enqueueCatchUps(db: Database): Promise<void> {
  const accounts = await listLinkedAccounts(db);
  const nowMs = Date.now();
  const today = getDateAtOffset(nowMs, 0);

  const jobs = accounts.map(({ vendor, vendorUserId, lastSyncAt }, index) => ({
    payload: {
      vendor,
      vendorUserId,
      task: { type: 'catch_up' as const, since: getPullStart(lastSyncAt, today) },
    },
    runAt: new Date(nowMs + (CATCH_UP_SPREAD_MS * index) / accounts.length),
    jobKey: `catch_up:${vendor}:${vendorUserId}`,
  }));
  for (const chunk of splitIntoChunks(jobs, CATCH_UPS_PER_INSERT)) {
    await enqueueJobs(db, syncJob, chunk);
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
