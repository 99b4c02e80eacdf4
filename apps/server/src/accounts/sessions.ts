import { randomUUID } from 'node:crypto';
import type { AuthResult } from '@muster/core/accounts/credentials';
import { runTransaction, type Executor, type Transaction } from '@muster/db/client';
import { refreshTokens, sessions } from '@muster/db/schema/sessions';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { createRandomToken, hashSha256 } from '../lib/crypto';
import type { Dependencies } from '../lib/module';
import { createAccessTokens } from './access-tokens';
import { createSessionEndedError } from './authentication';
import { createAccountDeletedError, getUser } from './users';

/** Every refresh extends a session to this time. */
const SESSION_EXPIRY = sql`now() + interval '90 days'`;

export interface SessionService {
  start(userId: string): Promise<AuthResult>;
  startInTransaction(tx: Transaction, userId: string): Promise<AuthResult>;
  refresh(refreshToken: string): Promise<AuthResult>;
  revoke(refreshToken: string): Promise<void>;
}

function matchSessionByToken(executor: Executor, hash: string) {
  const sessionIds = executor
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hash));
  return inArray(sessions.id, sessionIds);
}

/**
 * Using a token proves that the phone received it, which retires its parent and its siblings. The
 * token and its successors stay valid, because the reply to this request may be lost.
 */
async function retireOlderTokens(tx: Transaction, sessionId: string, usedHash: string) {
  await tx
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.sessionId, sessionId),
        ne(refreshTokens.hash, usedHash),
        sql`${refreshTokens.parentHash} is distinct from ${usedHash}`,
      ),
    );
}

export function createSessionService({ db, settings }: Dependencies): SessionService {
  const accessTokens = createAccessTokens(settings);

  async function issueTokens(
    tx: Transaction,
    sessionId: string,
    userId: string,
    parentHash?: string,
  ) {
    const refreshToken = createRandomToken();
    await tx
      .insert(refreshTokens)
      .values({ hash: hashSha256(refreshToken), sessionId, parentHash });
    const user = await getUser(tx, userId);
    return { accessToken: await accessTokens.sign(sessionId), refreshToken, user };
  }

  async function startInTransaction(tx: Transaction, userId: string) {
    const sessionId = randomUUID();
    await tx.insert(sessions).values({ id: sessionId, userId, expiresAt: SESSION_EXPIRY });
    return issueTokens(tx, sessionId, userId);
  }

  return {
    start: (userId) => runTransaction(db, (tx) => startInTransaction(tx, userId)),
    startInTransaction,

    refresh: (refreshToken) =>
      runTransaction(db, async (tx) => {
        const hash = hashSha256(refreshToken);
        const [session] = await tx
          .update(sessions)
          .set({ expiresAt: SESSION_EXPIRY })
          .where(and(matchSessionByToken(tx, hash), gt(sessions.expiresAt, sql`now()`)))
          .returning();
        if (!session) throw createSessionEndedError();
        if (session.userId === null) throw createAccountDeletedError();

        await retireOlderTokens(tx, session.id, hash);
        return issueTokens(tx, session.id, session.userId, hash);
      }),

    async revoke(refreshToken) {
      await db.delete(sessions).where(matchSessionByToken(db, hashSha256(refreshToken)));
    },
  };
}
