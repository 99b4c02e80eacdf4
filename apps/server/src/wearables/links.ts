import type { EndpointOutput } from '@muster/core/api/endpoint';
import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { MAX_RANGE_DAYS } from '@muster/core/lib/schemas';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { isVendor, type LinkableSource, type Vendor } from '@muster/core/wearables/device-link';
import type { getLinkStatusEndpoint } from '@muster/core/wearables/endpoints';
import type { Database } from '@muster/db/client';
import { records } from '@muster/db/schema/records';
import { vendorRecords } from '@muster/db/schema/wearables';
import { and, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { deleteRecords, listRecords, matchRecords } from '../sync/records';
import { runUserWrite } from '../sync/user-write';
import { findConnector, type WearablesContext } from './context';
import { findGrant, matchUserGrant } from './grants';
import { findLink } from './link-status';
import { revokeGrants } from './revocation';
import { syncGrant } from './sync';
import { matchVendorRecords } from './vendor-records';

const SOURCE_COLLECTIONS = ['metrics', 'metricExclusions', 'activities'] as const;

export async function getLinkStatus(
  context: WearablesContext,
  userId: string,
  vendor: Vendor,
): Promise<EndpointOutput<typeof getLinkStatusEndpoint>> {
  if (!findConnector(context, vendor)) return { status: 'unavailable' };
  const link = await findLink(context.db, userId, vendor);
  return { status: link?.status ?? 'disconnected' };
}

export async function pullLink(
  context: WearablesContext,
  userId: string,
  vendor: Vendor,
  since: LocalDate,
) {
  const { db } = context;
  const grant = await findGrant(db, matchUserGrant(userId, vendor));
  if (!grant) throw new ApiError('not_found', `${SOURCE_NAMES[vendor]} is not connected.`);
  await syncGrant(context, grant, { type: 'catch_up', since });

  const range = { from: since, to: addDays(since, MAX_RANGE_DAYS) };
  const metrics = await listRecords(db, userId, 'metrics', { range });
  const activities = await listRecords(db, userId, 'activities', { range });
  return {
    metrics: metrics.filter(({ source }) => source === vendor),
    activities: activities.filter(({ source }) => source === vendor),
  };
}

export function deleteLink(db: Database, userId: string, vendor: Vendor): Promise<void> {
  return runUserWrite(db, userId, async (write) => {
    await revokeGrants(write.tx, matchUserGrant(userId, vendor));
    await deleteRecords(write, 'deviceLinks', [vendor]);
  });
}

/** Logs that were made from the source's activities are the athlete's own, and stay. */
export function deleteSourceData(db: Database, userId: string, source: LinkableSource) {
  return runUserWrite(db, userId, async (write) => {
    for (const name of SOURCE_COLLECTIONS) {
      const rows = await write.tx
        .select({ id: records.id })
        .from(records)
        .where(and(matchRecords(userId, name), sql`${records.data} ->> 'source' = ${source}`));
      const ids = rows.map((row) => row.id);
      await deleteRecords(write, name, ids);
    }
    if (isVendor(source)) {
      await write.tx.delete(vendorRecords).where(matchVendorRecords(userId, source));
    }
  });
}
