import { randomUUID, subtle } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { deriveKey } from '../lib/crypto';
import type { Settings } from '../lib/settings';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

export interface AccessTokens {
  sign(sessionId: string): Promise<string>;
  /** Returns the session id, or null for an invalid or expired token. */
  verify(accessToken: string): Promise<string | null>;
}

export function createAccessTokens(settings: Settings): AccessTokens {
  const keyBytes = deriveKey(settings.APP_SECRET, 'access-token');
  const key = subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  return {
    async sign(sessionId) {
      return new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(sessionId)
        .setJti(randomUUID())
        .setExpirationTime(ACCESS_TOKEN_LIFETIME)
        .sign(await key);
    },
    async verify(accessToken) {
      try {
        const { payload } = await jwtVerify(accessToken, await key, { algorithms: [ALGORITHM] });
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
