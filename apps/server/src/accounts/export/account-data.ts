import type { User } from '@muster/core/accounts/user';
import { COLLECTION_NAMES } from '@muster/core/sync/collections';
import type { Executor } from '@muster/db/client';
import { appleIdentities } from '@muster/db/schema/apple';
import { messages, photos, roomMembers, rooms } from '@muster/db/schema/chat';
import { purchases } from '@muster/db/schema/purchases';
import { logVersions } from '@muster/db/schema/records';
import { vendorGrants, vendorRecords } from '@muster/db/schema/wearables';
import { eq, sql } from 'drizzle-orm';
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
  vendorAccounts: (executor, userId) =>
    executor
      .select({ vendor: vendorGrants.vendor, vendorUserId: vendorGrants.vendorUserId })
      .from(vendorGrants)
      .where(eq(vendorGrants.userId, userId)),
  vendorRecords(executor, userId) {
    const { vendor, id, date, values } = vendorRecords;
    return executor
      .select({ vendor, id, date, values })
      .from(vendorRecords)
      .where(eq(vendorRecords.userId, userId))
      .orderBy(date);
  },
  rooms: (executor, userId) =>
    executor
      .select({
        id: rooms.id,
        kind: rooms.kind,
        name: rooms.name,
        isPeerBlocked: roomMembers.isPeerBlocked,
      })
      .from(roomMembers)
      .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
      .where(eq(roomMembers.userId, userId)),
  messages(executor, userId) {
    const { id, roomId, text, photoId, replyToId, pinned, createdAt } = messages;
    return executor
      .select({ id, roomId, text, photoId, replyToId, pinned, createdAt })
      .from(messages)
      .where(eq(messages.senderId, userId))
      .orderBy(createdAt);
  },
  // Listed by API path, because their bytes could make the file too large for a phone's memory.
  photos: (executor, userId) =>
    executor
      .select({ id: photos.id, path: sql<string>`'/media/' || ${photos.id}` })
      .from(photos)
      .where(eq(photos.uploaderId, userId)),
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
