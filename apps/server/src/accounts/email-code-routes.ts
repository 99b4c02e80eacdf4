import {
  requestPasswordResetEndpoint,
  requestVerificationEndpoint,
  resetPasswordEndpoint,
  verifyEmailEndpoint,
} from '@muster/core/accounts/endpoints';
import type { Dependencies } from '../lib/module';
import { defineRoute, type Route } from '../lib/route';
import { enqueueCodeMail } from './code-mail';
import { redeemEmailCode, type CodePurpose } from './email-codes';
import { replacePassword } from './passwords';
import { markEmailVerified } from './profile';
import type { AccountLimiters } from './rate-limits';
import { createSessionService } from './sessions';

export function createEmailCodeRoutes(
  dependencies: Dependencies,
  limiters: AccountLimiters,
): Route[] {
  const sessions = createSessionService(dependencies);

  async function requestCode(email: string, purpose: CodePurpose) {
    await limiters.codeRequests.consume(`${purpose}:${email}`);
    await enqueueCodeMail(dependencies.db, email, purpose);
  }

  return [
    defineRoute(requestPasswordResetEndpoint, async ({ body, context }) => {
      await limiters.ipAddress.consume(context);
      await requestCode(body.email, 'reset_password');
    }),
    defineRoute(resetPasswordEndpoint, async ({ body: { email, code, password }, context }) => {
      await limiters.ipAddress.consume(context);
      const attempt = { email, code, purpose: 'reset_password' } as const;
      const userId = await redeemEmailCode(dependencies, attempt, async (write) => {
        await replacePassword(write, password);
        await markEmailVerified(write);
      });
      await limiters.passwordAttempts.reset(email);
      return sessions.start(userId);
    }),
    defineRoute(requestVerificationEndpoint, async ({ user, context }) => {
      await limiters.ipAddress.consume(context);
      await requestCode(user.email, 'verify_email');
    }),
    defineRoute(verifyEmailEndpoint, async ({ user, body, context }) => {
      await limiters.ipAddress.consume(context);
      const attempt = { email: user.email, code: body.code, purpose: 'verify_email' } as const;
      await redeemEmailCode(dependencies, attempt, markEmailVerified);
    }),
  ];
}
