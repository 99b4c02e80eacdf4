import type { Role } from '@muster/core/accounts/user';
import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { eq } from 'drizzle-orm';
import { OperatorError } from '../lib/errors';
import { findUserRow } from './users';

/** Refuses an unverified address, because anyone can register a coach's address first. */
export async function setRole(db: Database, email: string, role: Role): Promise<void> {
  const user = await findUserRow(db, email);
  if (!user) throw new OperatorError(`No account for ${email}.`);
  if (user.emailVerifiedAt === null) {
    throw new OperatorError(
      `${email} is not verified. Its owner must first enter the mailed code in Profile.`,
    );
  }
  await db.update(users).set({ role }).where(eq(users.id, user.id));
}
