import { runTransaction, type Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { inArray } from 'drizzle-orm';
import { OperatorError } from '../lib/errors';

/** Updates every account, or none if an address is unknown. */
export function setPaidUntil(db: Database, emails: string[], paidUntil: Date): Promise<void> {
  return runTransaction(db, async (tx) => {
    const updatedUsers = await tx
      .update(users)
      .set({ paidUntil })
      .where(inArray(users.email, emails))
      .returning({ email: users.email });

    const knownEmails = new Set(updatedUsers.map((user) => user.email));
    const unknownEmails = emails.filter((email) => !knownEmails.has(email));
    if (unknownEmails.length > 0) {
      throw new OperatorError(`No account for ${unknownEmails.join(', ')}. Nothing was changed.`);
    }
  });
}
