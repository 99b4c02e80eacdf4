import type { User } from '@muster/core/accounts/user';
import { COLLECTION_NAMES } from '@muster/core/sync/collections';
import type { Executor } from '@muster/db/client';
import { appleIdentities } from '@muster/db/schema/apple';
import { purchases } from '@muster/db/schema/purchases';
import { logVersions } from '@muster/db/schema/records';
import { eq } from 'drizzle-orm';
import { listRecords } from '../../sync/records';

type SectionQuery = (executor: Executor, userId: string) => Promise<unknown[]>;

/** Columns are listed one by one, so that a secret added to a table stays out of the export. */
const TABLE_SECTIONS: Record<string, SectionQuery> = {
  logVersions: (executor, userId) =>
    executor
      .select({ logId: logVersions.logId, version: logVersions.data })
      .from(logVersions)
      .where(eq(logVersions.userId, userId)),
  purchases: (executor, userId) =>
    executor
      .select({ id: purchases.id, paidUntil: purchases.paidUntil })
      .from(purchases)
      .where(eq(purchases.userId, userId)),
  appleIdentities: (executor, userId) =>
    executor
      .select({ subject: appleIdentities.subject })
      .from(appleIdentities)
      .where(eq(appleIdentities.userId, userId)),
};

/** Everything stored about the user, except credentials. */
export async function exportAccountData(executor: Executor, user: User) {
  const data: Record<string, unknown[]> = {};
  for (const name of COLLECTION_NAMES) data[name] = await listRecords(executor, user.id, name);
  for (const [name, selectRows] of Object.entries(TABLE_SECTIONS)) {
    data[name] = await selectRows(executor, user.id);
  }
  return { exportedAt: new Date().toISOString(), user, data };
}
