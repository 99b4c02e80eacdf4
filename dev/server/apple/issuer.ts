import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { hashSha256 } from '@muster/server/lib/crypto';
import { SignJWT, exportJWK, generateKeyPair, jwtVerify, type JWTPayload } from 'jose';

export const CLIENT_ID = 'app.muster.sign-in';
const TEAM_ID = 'DEVTEAM';

/** The keys and tokens of the Apple stand-in. Keys are made anew at each start. */
export function createAppleIssuer(issuerUrl: string) {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signingKeys = generateKeyPair('RS256');
  const keyHeader = { alg: 'RS256', kid: randomUUID() };
  const emailsByCode = new Map<string, string>();
  const emailsByRefreshToken = new Map<string, string>();
  const grantedEmails = new Set<string>();

  const hasGrant = (email: string) => grantedEmails.has(email);

  async function signIdentityToken(claims: JWTPayload) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: issuerUrl, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader(keyHeader)
      .sign((await signingKeys).privateKey);
  }

  return {
    environment: {
      APPLE_ISSUER_URL: issuerUrl,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY',
      APPLE_PRIVATE_KEY: clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    hasGrant,
    signIdentityToken,

    async getKeySet() {
      return { keys: [{ ...(await exportJWK((await signingKeys).publicKey)), ...keyHeader }] };
    },

    isClientSecretValid(clientSecret: string): Promise<boolean> {
      const expectedClaims = { issuer: TEAM_ID, subject: CLIENT_ID, audience: issuerUrl };
      return jwtVerify(clientSecret, clientKeys.publicKey, expectedClaims).then(
        () => true,
        () => false,
      );
    },

    /** The fields that Apple posts after consent. `user` comes only with the first one. */
    async grantConsent(email: string, nonce: string): Promise<Record<string, string>> {
      const code = randomUUID();
      emailsByCode.set(code, email);
      const claims = { sub: hashSha256(email), email, email_verified: 'true', nonce };
      const user = { email, name: { firstName: 'Apple', lastName: 'Athlete' } };
      return {
        code,
        id_token: await signIdentityToken(claims),
        ...(!hasGrant(email) && { user: JSON.stringify(user) }),
      };
    },

    /** Returns a refresh token, or null for an unknown or used code. */
    redeemCode(code: string): string | null {
      const email = emailsByCode.get(code);
      if (email === undefined) return null;
      emailsByCode.delete(code);
      const refreshToken = randomUUID();
      emailsByRefreshToken.set(refreshToken, email);
      grantedEmails.add(email);
      return refreshToken;
    },

    revokeToken(refreshToken: string): void {
      const email = emailsByRefreshToken.get(refreshToken);
      if (email !== undefined) grantedEmails.delete(email);
    },
  };
}

export type AppleIssuer = ReturnType<typeof createAppleIssuer>;
