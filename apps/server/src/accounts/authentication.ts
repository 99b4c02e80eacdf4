import type { Database } from '@muster/db/client';
import { sessions } from '@muster/db/schema/sessions';
import { users } from '@muster/db/schema/users';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import type { Principal } from '../lib/route';
import type { Settings } from '../lib/settings';
import { createAccessTokens } from './access-tokens';
import { createAccountDeletedError, mapUser, userColumns } from './users';

export function createSessionEndedError(): ApiError {
  return new ApiError('unauthenticated', 'Your sign-in has expired. Sign in again.');
}

/** Reads the session on every call, so that a sign-out, a lapse or a deletion applies at once. */
export function createAuthenticator(db: Database, settings: Settings) {
  const accessTokens = createAccessTokens(settings);
  const selectSessionUser = db
    .select(userColumns)
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user');

  return async function authenticate(accessToken: string): Promise<Principal> {
    const sessionId = await accessTokens.verify(accessToken);
    if (sessionId === null) throw createSessionEndedError();

    const [selection] = await selectSessionUser.execute({ sessionId });
    if (!selection) throw createSessionEndedError();
    const { row, firstLogDate } = selection;
    if (!row) throw createAccountDeletedError();
    return {
      user: mapUser({ row, firstLogDate }),
      sessionId,
      revision: row.revision,
      epoch: row.epoch,
    };
  };
}
