import type { DeviceLink, Vendor } from '@muster/core/wearables/device-link';
import type { Database, Executor } from '@muster/db/client';
import { vendorGrants } from '@muster/db/schema/wearables';
import { and, eq } from 'drizzle-orm';
import { listRecords, putRecords } from '../sync/records';
import { runUserWrite, type UserWrite } from '../sync/user-write';
import { matchGrant, type Grant } from './grants';

export async function findLink(executor: Executor, userId: string, vendor: Vendor) {
  const [link] = await listRecords(executor, userId, 'deviceLinks', { ids: [vendor] });
  return link;
}

/** Does nothing if the athlete has disconnected `vendor`. */
export async function updateLink(
  write: UserWrite,
  vendor: Vendor,
  getChanges: (link: DeviceLink) => Partial<DeviceLink>,
): Promise<void> {
  const link = await findLink(write.tx, write.userId, vendor);
  if (link) await putRecords(write, 'deviceLinks', [{ ...link, ...getChanges(link) }]);
}

/** Discards the tokens of `grant`. Does nothing if a newer pair has replaced them. */
export function markRevoked(db: Database, grant: Grant): Promise<void> {
  return runUserWrite(db, grant.userId, async (write) => {
    const { rowCount } = await write.tx
      .delete(vendorGrants)
      .where(and(matchGrant(grant), eq(vendorGrants.encryptedTokens, grant.encryptedTokens)));
    if (rowCount) await updateLink(write, grant.vendor, () => ({ status: 'revoked' }));
  });
}
