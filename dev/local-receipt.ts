import { z } from 'zod';

const RECEIPT_PREFIX = 'local';

const receiptPartsSchema = z.tuple([z.literal(RECEIPT_PREFIX), z.uuid(), z.iso.datetime()]);

interface LocalPurchase {
  purchaseId: string;
  paidUntil: Date;
}

/** The receipt that the local Billing issues and the dev server accepts. It is not signed. */
export function formatLocalReceipt({ purchaseId, paidUntil }: LocalPurchase): string {
  return [RECEIPT_PREFIX, purchaseId, paidUntil.toISOString()].join(' ');
}

export function parseLocalReceipt(receipt: string): LocalPurchase | null {
  const parts = receiptPartsSchema.safeParse(receipt.split(' ')).data;
  if (!parts) return null;
  const [, purchaseId, paidUntil] = parts;
  return { purchaseId, paidUntil: new Date(paidUntil) };
}
