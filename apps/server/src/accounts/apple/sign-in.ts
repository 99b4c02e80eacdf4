import type { AppleCredentials } from '@muster/core/accounts/apple-endpoints';
import { runTransaction, type Transaction } from '@muster/db/client';
import { appleIdentities, appleRequests } from '@muster/db/schema/apple';
import { users } from '@muster/db/schema/users';
import { and, eq, gt, sql } from 'drizzle-orm';
import { hashSha256 } from '../../lib/crypto';
import { ApiError } from '../../lib/errors';
import { findUserRow } from '../users';
import type { AppleIdentity } from './client';
import type { AppleDependencies } from './dependencies';

function createRefusalError(): ApiError {
  return new ApiError('invalid_credentials', 'Apple did not confirm that sign-in. Try again.');
}

/** Joins an existing account only if its owner has proven the address, as Apple has. */
async function findOrCreateUser(
  tx: Transaction,
  { subject, verifiedEmail: email }: AppleIdentity,
  displayName: string,
): Promise<string> {
  const [link] = await tx
    .select()
    .from(appleIdentities)
    .where(eq(appleIdentities.subject, subject));
  if (link) return link.userId;
  if (email === undefined) {
    throw new ApiError(
      'unprocessable',
      'Apple did not share an e-mail address. Create an account with a password instead.',
    );
  }

  await tx
    .insert(users)
    .values({ email, displayName, emailVerifiedAt: sql`now()` })
    .onConflictDoNothing();
  const user = await findUserRow(tx, email);
  if (!user?.emailVerifiedAt) {
    throw new ApiError(
      'email_taken',
      'That address already has an account. Sign in with its password and confirm the address in Profile, or reset the password. Apple sign-in works after that.',
    );
  }
  return user.id;
}

/** Consumes the nonce, and returns the id of the user that the identity token stands for. */
export async function verifyAppleCredentials(
  { db, client }: AppleDependencies,
  { identityToken, nonceSecret }: AppleCredentials,
): Promise<string> {
  const identity = await client.verifyIdentityToken(identityToken);
  if (!identity) throw createRefusalError();

  return runTransaction(db, async (tx) => {
    const [request] = await tx
      .delete(appleRequests)
      .where(
        and(
          eq(appleRequests.relayNonce, identity.nonce),
          eq(appleRequests.appNonce, hashSha256(nonceSecret)),
          gt(appleRequests.expiresAt, sql`now()`),
        ),
      )
      .returning();
    if (!request?.encryptedRefreshToken) throw createRefusalError();

    const { displayName, encryptedRefreshToken } = request;
    const userId = await findOrCreateUser(tx, identity, displayName ?? '');
    await tx
      .insert(appleIdentities)
      .values({ subject: identity.subject, userId, encryptedRefreshToken })
      .onConflictDoUpdate({ target: appleIdentities.subject, set: { encryptedRefreshToken } });
    return userId;
  });
}
