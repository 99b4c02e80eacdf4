import { localDateSchema } from '@muster/core/lib/schemas';
import type { DeviceLink, LinkStatus } from '@muster/core/wearables/device-link';
import type { Database } from '@muster/db/client';
import { z } from 'zod';
import { runUserWrite } from '../sync/user-write';
import type { Connector, SyncResult } from './connector';
import { getConnector, type WearablesContext } from './context';
import { GrantEndedError, findGrant, matchGrant, runWithAccessToken, type Grant } from './grants';
import { markRevoked, updateLink } from './link-status';
import { VendorRateLimitError } from './vendor-http';
import { applyUpdate } from './vendor-records';

export const syncTaskSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('backfill') }),
  z.object({ type: z.literal('catch_up'), since: localDateSchema }),
  z.object({ type: z.literal('event'), event: z.unknown() }),
]);
type SyncTask = z.infer<typeof syncTaskSchema>;

function runTask(connector: Connector, accessToken: string, task: SyncTask): Promise<SyncResult> {
  switch (task.type) {
    case 'backfill':
      return connector.backfill(accessToken);
    case 'catch_up':
      return connector.catchUp(accessToken, task.since);
    case 'event':
      return connector.handleEvent(accessToken, task.event);
  }
}

/** Only a check of the permissions ends the `denied` status. */
function getNextStatus(link: DeviceLink, status: LinkStatus): LinkStatus {
  return link.status === 'denied' ? link.status : status;
}

async function storeResult(db: Database, grant: Grant, { update, status }: SyncResult) {
  if (status === 'revoked') {
    const currentGrant = await findGrant(db, matchGrant(grant));
    if (currentGrant) await markRevoked(db, currentGrant);
    return;
  }

  await runUserWrite(db, grant.userId, async (write) => {
    // The athlete can disconnect while the vendor is answering.
    if (!(await findGrant(write.tx, matchGrant(grant)))) return;
    if (update) await applyUpdate(write, grant.vendor, update);
    await updateLink(write, grant.vendor, (link) => ({
      status: status ?? getNextStatus(link, 'connected'),
      lastSyncAt: update ? new Date().toISOString() : link.lastSyncAt,
    }));
  });
}

function markFailed(db: Database, { userId, vendor }: Grant): Promise<void> {
  return runUserWrite(db, userId, (write) =>
    updateLink(write, vendor, (link) => ({ status: getNextStatus(link, 'error') })),
  );
}

/** Runs `task` and records its outcome on the link. Throws if the task should be retried. */
export async function syncGrant(context: WearablesContext, grant: Grant, task: SyncTask) {
  const { db } = context;
  try {
    const connector = getConnector(context, grant.vendor);
    const result = await runWithAccessToken(context, grant, (accessToken) =>
      runTask(connector, accessToken, task),
    );
    await storeResult(db, grant, result);
  } catch (error) {
    if (error instanceof GrantEndedError) return markRevoked(db, error.grant);
    if (!(error instanceof VendorRateLimitError)) await markFailed(db, grant);
    throw error;
  }
}
