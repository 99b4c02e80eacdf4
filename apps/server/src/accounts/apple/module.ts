import {
  APPLE_RETURN_PATH,
  appleAuthorizeEndpoint,
  appleCallbackEndpoint,
  appleSignInEndpoint,
  getSignInMethodsEndpoint,
} from '@muster/core/accounts/apple-endpoints';
import { appleIdentities } from '@muster/db/schema/apple';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { listAppUrls } from '../../lib/app-urls';
import { decryptText, deriveKey } from '../../lib/crypto';
import { parseOptionalGroup } from '../../lib/environment';
import { ApiError } from '../../lib/errors';
import { enqueueJob, handleJob } from '../../lib/jobs';
import type { AccountDeletionHook, Dependencies, ServerModule } from '../../lib/module';
import { defineRoute } from '../../lib/route';
import type { AccountLimiters } from '../rate-limits';
import { createSessionService } from '../sessions';
import { createAppleClient } from './client';
import type { AppleDependencies } from './dependencies';
import { finishAuthorization, startAuthorization } from './relay';
import { appleSettingsSchema } from './settings';
import { verifyAppleCredentials } from './sign-in';

const REVOKE_GRANT_JOB = {
  name: 'revoke_apple_grant',
  payloadSchema: z.object({ encryptedRefreshToken: z.string() }),
};

const enqueueRevocations: AccountDeletionHook = async (tx, userId) => {
  const grants = await tx
    .select({ encryptedRefreshToken: appleIdentities.encryptedRefreshToken })
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId));
  for (const grant of grants) await enqueueJob(tx, REVOKE_GRANT_JOB, grant);
};

/** Returns null without the `APPLE_*` settings. */
function createAppleDependencies(dependencies: Dependencies): AppleDependencies | null {
  const { environment, settings } = dependencies;
  const appleSettings = parseOptionalGroup(appleSettingsSchema, environment);
  if (!appleSettings) return null;
  return {
    ...dependencies,
    client: createAppleClient(appleSettings, settings.PUBLIC_URL + appleCallbackEndpoint.path),
    encryptionKey: deriveKey(settings.APP_SECRET, 'apple-refresh-token'),
    returnUrls: listAppUrls(dependencies, APPLE_RETURN_PATH),
  };
}

/** Apple returns only to a registered HTTPS address, so this server relays between it and the app. */
export function createAppleModule(dependencies: Dependencies, limiters: AccountLimiters) {
  const apple = createAppleDependencies(dependencies);
  const sessions = createSessionService(dependencies);

  function requireApple(): AppleDependencies {
    if (!apple) throw new ApiError('not_found', 'Apple sign-in is not set up on this server.');
    return apple;
  }

  return {
    routes: [
      defineRoute(getSignInMethodsEndpoint, () => ({ apple: apple !== null })),
      defineRoute(appleAuthorizeEndpoint, async ({ query, context }) => {
        await limiters.ipAddress.consume(context);
        return context.redirect(await startAuthorization(requireApple(), query), 303);
      }),
      defineRoute(appleCallbackEndpoint, async ({ body, context }) => {
        await limiters.ipAddress.consume(context);
        return context.redirect(await finishAuthorization(requireApple(), body), 303);
      }),
      defineRoute(appleSignInEndpoint, async ({ body, context }) => {
        await limiters.ipAddress.consume(context);
        return sessions.start(await verifyAppleCredentials(requireApple(), body));
      }),
    ],
    jobs: [
      handleJob(REVOKE_GRANT_JOB, async ({ encryptedRefreshToken }) => {
        const { client, encryptionKey } = requireApple();
        await client.revokeToken(await decryptText(encryptedRefreshToken, encryptionKey));
      }),
    ],
    onAccountDeletion: enqueueRevocations,
  } satisfies ServerModule;
}
