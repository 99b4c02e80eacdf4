import {
  defineStatement,
  runTransaction,
  type Database,
  type Transaction,
} from '@muster/db/client';
import { writeReceipts } from '@muster/db/schema/records';
import { users } from '@muster/db/schema/users';
import { eq, sql } from 'drizzle-orm';
import { createAccountDeletedError } from '../accounts/users';

/** A transaction that holds one user's row lock. Its changes are stamped with `revision`. */
export interface UserWrite {
  tx: Transaction;
  userId: string;
  revision: number;
}

const incrementRevision = defineStatement((executor) =>
  executor
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ revision: users.revision })
    .prepare('increment_revision'),
);

/**
 * Runs one personal write. Incrementing the counter locks the user's row until commit, so
 * revisions become visible in order and a pull can never skip one.
 */
export function runUserWrite<Result>(
  db: Database,
  userId: string,
  operation: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    const [counter] = await incrementRevision(tx).execute({ userId });
    if (!counter) throw createAccountDeletedError();
    return operation({ tx, userId, ...counter });
  });
}

/** Records `writeId` with the write. Returns false if it was applied before. */
export async function claimWriteId({ tx, userId }: UserWrite, writeId?: string): Promise<boolean> {
  if (writeId === undefined) return true;
  const { rowCount } = await tx
    .insert(writeReceipts)
    .values({ userId, writeId })
    .onConflictDoNothing();
  return rowCount === 1;
}
