import type { ProfileChanges, User } from '@muster/core/accounts/user';
import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { eq, sql } from 'drizzle-orm';
import { claimWriteId, runUserWrite, type UserWrite } from '../sync/user-write';
import { getUser } from './users';

export function updateProfile(
  db: Database,
  userId: string,
  { writeId, ...changes }: ProfileChanges & { writeId?: string },
): Promise<User> {
  return runUserWrite(db, userId, async (write) => {
    const isFirstDelivery = await claimWriteId(write, writeId);
    if (isFirstDelivery && Object.keys(changes).length > 0) {
      await write.tx.update(users).set(changes).where(eq(users.id, userId));
    }
    return getUser(write.tx, userId);
  });
}

export async function markEmailVerified({ tx, userId }: UserWrite): Promise<void> {
  await tx
    .update(users)
    .set({ emailVerifiedAt: sql`now()` })
    .where(eq(users.id, userId));
}
