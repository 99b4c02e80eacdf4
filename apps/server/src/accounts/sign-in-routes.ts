import type { Credentials } from '@muster/core/accounts/credentials';
import {
  changePasswordEndpoint,
  logInEndpoint,
  logOutEndpoint,
  refreshEndpoint,
  signUpEndpoint,
} from '@muster/core/accounts/endpoints';
import type { Dependencies } from '../lib/module';
import { defineRoute, type Route } from '../lib/route';
import type { UserWrite } from '../sync/user-write';
import { enqueueCodeMail } from './code-mail';
import { createPasswordAccount, replacePassword, runWithCredentials } from './passwords';
import type { AccountLimiters } from './rate-limits';
import { createSessionService } from './sessions';

export function createSignInRoutes(dependencies: Dependencies, limiters: AccountLimiters): Route[] {
  const { db } = dependencies;
  const sessions = createSessionService(dependencies);

  /** Counts the attempt first, so that parallel guesses cannot pass the limit together. */
  async function attemptPassword<Result>(
    credentials: Credentials,
    operation: (write: UserWrite) => Promise<Result>,
  ) {
    await limiters.passwordAttempts.consume(credentials.email);
    const result = await runWithCredentials(db, credentials, operation);
    await limiters.passwordAttempts.reset(credentials.email);
    return result;
  }

  return [
    defineRoute(signUpEndpoint, async ({ body, context }) => {
      await limiters.ipAddress.consume(context);
      const userId = await createPasswordAccount(db, body);
      await enqueueCodeMail(db, body.email, 'verify_email');
      return sessions.start(userId);
    }),
    defineRoute(logInEndpoint, async ({ body, context }) => {
      await limiters.ipAddress.consume(context);
      return attemptPassword(body, ({ tx, userId }) => sessions.startInTransaction(tx, userId));
    }),
    defineRoute(refreshEndpoint, ({ body }) => sessions.refresh(body.refreshToken)),
    defineRoute(logOutEndpoint, ({ body }) => sessions.revoke(body.refreshToken)),
    defineRoute(changePasswordEndpoint, ({ user, sessionId, body }) =>
      attemptPassword({ email: user.email, password: body.currentPassword }, (write) =>
        replacePassword(write, body.newPassword, sessionId),
      ),
    ),
  ];
}
