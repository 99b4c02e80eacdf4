import type { Credentials } from '@muster/core/accounts/credentials';
import type { Database } from '@muster/db/client';
import { sessions } from '@muster/db/schema/sessions';
import { users } from '@muster/db/schema/users';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { runUserWrite, type UserWrite } from '../sync/user-write';
import { hashPassword, isPasswordCorrect } from './password-hashing';
import { findUserRow } from './users';

/** Returns the new user's id. */
export async function createPasswordAccount(
  db: Database,
  { email, password, displayName }: Credentials & { displayName?: string },
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ email, displayName, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) {
    throw new ApiError('email_taken', 'That address is already registered. Sign in instead.');
  }
  return user.id;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'That e-mail and password do not match.');
}

/** Verifies the credentials, then runs `operation` in a write of the user that they belong to. */
export async function runWithCredentials<Result>(
  db: Database,
  { email, password }: Credentials,
  operation: (write: UserWrite) => Promise<Result>,
): Promise<Result> {
  const user = await findUserRow(db, email);
  const isCorrect = await isPasswordCorrect(password, user?.passwordHash);
  if (!user || !isCorrect) throw createInvalidCredentialsError();

  return runUserWrite(db, user.id, async (write) => {
    // A reset may have committed while the old password was being verified.
    const lockedUser = await findUserRow(write.tx, email);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return operation(write);
  });
}

/** Also revokes every session of the user except `retainedSessionId`. */
export async function replacePassword(
  { tx, userId }: UserWrite,
  password: string,
  retainedSessionId?: string,
): Promise<void> {
  await tx
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(eq(users.id, userId));
  const isRevoked = retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined;
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), isRevoked));
}
