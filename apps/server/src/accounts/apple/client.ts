import { emailSchema } from '@muster/core/accounts/credentials';
import { SignJWT, createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../lib/errors';
import type { AppleSettings } from './settings';

const REQUEST_TIMEOUT_MS = 10_000;
const CLIENT_SECRET_LIFETIME = '5m';

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: emailSchema.optional(),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleIdentity {
  subject: string;
  nonce: string;
  /** Absent unless Apple has verified the address. */
  verifiedEmail?: string;
}

export interface AppleClient {
  buildAuthorizationUrl(request: { state: string; nonce: string }): string;
  /** Returns the refresh token. */
  exchangeCode(code: string): Promise<string>;
  /** Returns null unless the signature, issuer, audience and expiry are all valid. */
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity | null>;
  revokeToken(refreshToken: string): Promise<void>;
}

/** Tells a failure to fetch Apple's keys from a token that names an unknown key. */
function createKeyResolver(issuerUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(`${issuerUrl}/auth/keys`));
  return (header, token) =>
    resolveKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw new ApiError('unavailable', 'Apple could not be reached. Try again shortly.');
    });
}

function signClientSecret(settings: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(settings.APPLE_CLIENT_ID)
    .setAudience(settings.APPLE_ISSUER_URL)
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(settings.APPLE_PRIVATE_KEY);
}

async function postForm(settings: AppleSettings, path: string, fields: Record<string, string>) {
  const response = await fetch(settings.APPLE_ISSUER_URL + path, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: settings.APPLE_CLIENT_ID,
      client_secret: await signClientSecret(settings),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Apple answered POST ${path} with status ${response.status}.`);
  return body;
}

export function createAppleClient(settings: AppleSettings, callbackUrl: string): AppleClient {
  const { APPLE_ISSUER_URL: issuer, APPLE_CLIENT_ID: clientId } = settings;
  const resolveKey = createKeyResolver(issuer);

  return {
    buildAuthorizationUrl({ state, nonce }) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: 'code id_token',
        response_mode: 'form_post',
        scope: 'name email',
        state,
        nonce,
      });
      // Apple requires spaces to be percent-encoded.
      return `${issuer}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
    },

    async exchangeCode(code) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const body = await postForm(settings, '/auth/token', fields);
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },

    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, resolveKey, {
          algorithms: ['RS256'],
          issuer,
          audience: clientId,
          requiredClaims: ['exp', 'sub', 'nonce'],
        });
        const { sub, nonce, email, email_verified } = claimsSchema.parse(payload);
        return { subject: sub, nonce, verifiedEmail: email_verified ? email : undefined };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },

    async revokeToken(token) {
      await postForm(settings, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
