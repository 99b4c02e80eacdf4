import { createHmac, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from '@muster/core/accounts/credentials';
import { emailCodes } from '@muster/db/schema/email-codes';
import { users } from '@muster/db/schema/users';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { deriveKey } from '../lib/crypto';
import { ApiError } from '../lib/errors';
import type { Dependencies } from '../lib/module';
import type { Settings } from '../lib/settings';
import { runUserWrite, type UserWrite } from '../sync/user-write';

const MAX_ATTEMPT_COUNT = 5;

export type CodePurpose = typeof emailCodes.$inferSelect.purpose;

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

/** Keyed, because a plain hash of so few digits could be reversed from a copy of the database. */
function hashCode({ APP_SECRET }: Settings, userId: string, code: string): string {
  return createHmac('sha256', deriveKey(APP_SECRET, 'email-code'))
    .update(`${userId}:${code}`)
    .digest('hex');
}

function createInvalidCodeError(): ApiError {
  return new ApiError('unprocessable', 'That code is wrong or has expired. Ask for a new one.');
}

/** Replaces the user's code for `purpose`, and returns the new one. */
export async function issueEmailCode(
  { db, settings }: Dependencies,
  userId: string,
  purpose: CodePurpose,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const columns = {
    hash: hashCode(settings, userId, code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${EMAIL_CODE_LIFETIME_MIN})`,
  };
  await db
    .insert(emailCodes)
    .values({ userId, purpose, ...columns })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: columns });
  return code;
}

/** Consumes the code and runs `operation` in one transaction. Returns the user's id. */
export async function redeemEmailCode(
  { db, settings }: Dependencies,
  { email, purpose, code }: CodeAttempt,
  operation: (write: UserWrite) => Promise<void>,
): Promise<string> {
  // Counted outside the transaction, whose rollback would undo the count of a wrong attempt.
  const [attempt] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.email, email),
        eq(emailCodes.userId, users.id),
        eq(emailCodes.purpose, purpose),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ userId: emailCodes.userId });
  if (!attempt) throw createInvalidCodeError();
  const { userId } = attempt;

  await runUserWrite(db, userId, async (write) => {
    const { rowCount } = await write.tx
      .delete(emailCodes)
      .where(
        and(
          eq(emailCodes.userId, userId),
          eq(emailCodes.purpose, purpose),
          eq(emailCodes.hash, hashCode(settings, userId, code)),
        ),
      );
    if (rowCount === 0) throw createInvalidCodeError();
    await operation(write);
  });
  return userId;
}
