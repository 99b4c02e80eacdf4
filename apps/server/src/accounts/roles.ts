import type { Role } from '@muster/core/accounts/user';
import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { inArray } from 'drizzle-orm';
import { getVerifiedUserIds } from './admin-lookup';

export async function setRole(db: Database, email: string, role: Role): Promise<void> {
  const userIds = await getVerifiedUserIds(db, [email]);
  await db.update(users).set({ role }).where(inArray(users.id, userIds));
}
