import type { Credentials } from '@muster/core/accounts/credentials';
import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { ApiError } from '../lib/errors';

/** Returns the new user's id. */
export async function createPasswordAccount(
  db: Database,
  { email, password, displayName }: Credentials & { displayName?: string },
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, displayName, passwordHash: await hash(password) })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) {
    throw new ApiError('email_taken', 'That address is already registered. Sign in instead.');
  }
  return user.id;
}

async function isPasswordCorrect(password: string, passwordHash: string | null | undefined) {
  if (passwordHash) return verify(passwordHash, password);
  // Hashing anyway keeps the response time from revealing whether the account exists.
  await hash(password);
  return false;
}

/** Returns the id of the user that the credentials belong to. */
export async function verifyCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isCorrect = await isPasswordCorrect(password, user?.passwordHash);
  if (!user || !isCorrect) {
    throw new ApiError('invalid_credentials', 'That e-mail and password do not match.');
  }
  return user.id;
}
