import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { inArray } from 'drizzle-orm';
import { getUserIds } from './admin-lookup';

/** Updates every account, or none if an address is unknown. */
export async function setPaidUntil(db: Database, emails: string[], paidUntil: Date): Promise<void> {
  const userIds = await getUserIds(db, emails);
  await db.update(users).set({ paidUntil }).where(inArray(users.id, userIds));
}
