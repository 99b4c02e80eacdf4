import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { eq } from 'drizzle-orm';
import type { AccountDeletionHook } from '../lib/module';
import { runUserWrite } from '../sync/user-write';

/** Foreign keys cascade from the user's row to everything that the user owns. */
export function deleteAccount(
  db: Database,
  userId: string,
  hooks: readonly AccountDeletionHook[],
): Promise<void> {
  return runUserWrite(db, userId, async ({ tx }) => {
    for (const hook of hooks) await hook(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
  });
}
