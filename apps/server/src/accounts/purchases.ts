import type { Database } from '@muster/db/client';
import { purchases } from '@muster/db/schema/purchases';
import { users } from '@muster/db/schema/users';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { runUserWrite, type UserWrite } from '../sync/user-write';

interface VerifiedPurchase {
  /** The store's id of the subscription, which stays the same across renewals. */
  purchaseId: string;
  paidUntil: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null for an invalid receipt, and rejects when the store cannot be reached. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** Returns false for a period that was recorded before. Throws if another user has the purchase. */
async function recordPurchase(
  { tx, userId }: UserWrite,
  { purchaseId, paidUntil }: VerifiedPurchase,
): Promise<boolean> {
  const { rowCount } = await tx
    .insert(purchases)
    .values({ id: purchaseId, userId, paidUntil })
    .onConflictDoUpdate({
      target: purchases.id,
      set: { paidUntil },
      setWhere: and(eq(purchases.userId, userId), lt(purchases.paidUntil, paidUntil)),
    });
  if (rowCount === 1) return true;

  const hasOtherOwner = and(eq(purchases.id, purchaseId), ne(purchases.userId, userId));
  if ((await tx.$count(purchases, hasOtherOwner)) > 0) {
    throw new ApiError(
      'forbidden',
      'That subscription belongs to another Muster account. Sign in with that one.',
    );
  }
  return false;
}

/** Each paid period extends access once, so repeating a receipt cannot undo `subscription end`. */
export async function redeemReceipt(
  db: Database,
  verifier: PurchaseVerifier | undefined,
  userId: string,
  receipt: string,
): Promise<void> {
  const purchase = await verifier?.verify(receipt);
  if (!purchase) throw new ApiError('unprocessable', 'That purchase could not be confirmed.');

  await runUserWrite(db, userId, async (write) => {
    const isNewPeriod = await recordPurchase(write, purchase);
    if (!isNewPeriod) return;
    await write.tx
      .update(users)
      .set({ paidUntil: sql`greatest(${users.paidUntil}, ${purchase.paidUntil})` })
      .where(eq(users.id, userId));
  });
}
