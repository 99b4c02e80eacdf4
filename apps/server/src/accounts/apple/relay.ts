import {
  oauthStateSchema,
  type appleAuthorizeEndpoint,
} from '@muster/core/accounts/apple-endpoints';
import { profileSchema } from '@muster/core/accounts/user';
import { appleRequests } from '@muster/db/schema/apple';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createRandomToken, encryptText } from '../../lib/crypto';
import { ApiError } from '../../lib/errors';
import { parseInput } from '../../lib/route';
import type { AppleDependencies } from './dependencies';

const REQUEST_EXPIRY = sql`now() + interval '15 minutes'`;

const grantSchema = z.object({
  state: oauthStateSchema,
  code: z.string(),
  id_token: z.string(),
  /** JSON, sent only at the first consent. It is not signed, so only the name is taken from it. */
  user: z.string().optional(),
});
const callbackSchema = z.union([
  grantSchema,
  z.object({ state: oauthStateSchema, error: z.string().max(100) }),
]);
const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

function parseDisplayName(userJson = ''): string | null {
  try {
    const { firstName, lastName } = appleUserSchema.parse(JSON.parse(userJson)).name;
    return profileSchema.shape.displayName.parse(`${firstName} ${lastName}`);
  } catch {
    return null;
  }
}

/** Stores the app's request, and returns the URL of Apple's consent page. */
export async function startAuthorization(
  { db, client, returnUrls }: AppleDependencies,
  { redirect_uri: redirectUri, state, nonce }: z.infer<typeof appleAuthorizeEndpoint.query>,
): Promise<string> {
  if (!returnUrls.includes(redirectUri)) {
    throw new ApiError('invalid_request', 'redirect_uri is not an address of the app.');
  }
  // Apple gets a nonce of the server's own, so that a consumed one cannot be registered again.
  const relayNonce = createRandomToken();
  const relayState = createRandomToken();
  await db.insert(appleRequests).values({
    relayNonce,
    relayState,
    appNonce: nonce,
    appState: state,
    redirectUri,
    expiresAt: REQUEST_EXPIRY,
  });
  return client.buildAuthorizationUrl({ state: relayState, nonce: relayNonce });
}

/** Keeps the name and the refresh token. Returns the parameters to pass on to the app. */
async function acceptGrant(
  { db, client, encryptionKey, logger }: AppleDependencies,
  grant: z.infer<typeof grantSchema>,
): Promise<Record<string, string>> {
  try {
    const refreshToken = await client.exchangeCode(grant.code);
    await db
      .update(appleRequests)
      .set({
        displayName: parseDisplayName(grant.user),
        encryptedRefreshToken: await encryptText(refreshToken, encryptionKey),
      })
      .where(eq(appleRequests.relayState, grant.state));
    return { id_token: grant.id_token };
  } catch (err) {
    logger.error({ err }, 'Apple code exchange failed');
    return { error: 'server_error' };
  }
}

/** Takes Apple's form post, and returns the app URL that carries the result in its fragment. */
export async function finishAuthorization(
  dependencies: AppleDependencies,
  formBody: Uint8Array,
): Promise<string> {
  const form = new URLSearchParams(new TextDecoder().decode(formBody));
  const callback = parseInput(callbackSchema, Object.fromEntries(form));
  const [request] = await dependencies.db
    .select()
    .from(appleRequests)
    .where(
      and(
        eq(appleRequests.relayState, callback.state),
        isNull(appleRequests.encryptedRefreshToken),
        gt(appleRequests.expiresAt, sql`now()`),
      ),
    );
  if (!request) {
    throw new ApiError('invalid_request', 'This sign-in has expired. Start again in Muster.');
  }

  const result =
    'error' in callback ? { error: callback.error } : await acceptGrant(dependencies, callback);
  const fragment = new URLSearchParams({ ...result, state: request.appState });
  return `${request.redirectUri}#${fragment.toString()}`;
}
