import { countStatuses, createEmail, logIn, postAuth } from '@muster/test/accounts';
import { test } from '@muster/test/api-test';
import {
  authorizeWithApple,
  getRedirectParameters,
  postCallback,
  requestAuthorization,
  signInWithApple,
} from '@muster/test/apple';
import { createAthlete } from '@muster/test/athlete';
import { SignJWT, decodeJwt, decodeProtectedHeader, generateKeyPair } from 'jose';
import { describe, expect } from 'vitest';

/** Signs in with a token that Apple has signed, in which `claims` replace the usual ones. */
async function signInWithClaims(server, claims, email = createEmail()) {
  const credentials = await authorizeWithApple(server, email);
  const { apple } = server.accountStandIns;
  const identityToken = await apple.signIdentityToken({
    ...decodeJwt(credentials.identityToken),
    ...claims,
  });
  return postAuth(server, 'apple', { ...credentials, identityToken });
}

describe('the account', () => {
  test('is created with the name and the verified address', async ({ server }) => {
    const email = createEmail();

    const { body } = await signInWithApple(server, email);

    expect(body.user).toMatchObject({
      email,
      emailVerified: true,
      hasPassword: false,
      displayName: 'Apple Athlete',
    });
  });

  test('accepts no password', async ({ server }) => {
    const { body } = await signInWithApple(server, createEmail());

    expect((await logIn(server, body.user.email)).status).toBe(401);
  });

  test.for([
    ['another address', 'relay@example.test'],
    ['no address', undefined],
  ])('is found by subject when a later token has %s', async ([, email], { server }) => {
    const { user } = (await signInWithApple(server, createEmail())).body;

    const { body } = await signInWithClaims(server, { email }, user.email);

    expect(body.user.id).toBe(user.id);
  });

  test('is joined to a password account whose address is verified', async ({ server, athlete }) => {
    expect((await signInWithApple(server, athlete.email)).body.user.id).toBe(athlete.id);
  });

  test('is not joined to a password account whose address is unverified', async ({ server }) => {
    const athlete = await createAthlete(server, { emailVerifiedAt: null });

    expect((await signInWithApple(server, athlete.email)).body.error.code).toBe('email_taken');
  });

  test.for([false, 'false'])(
    'is not joined when email_verified is %j',
    async (value, { server, athlete }) => {
      const reply = await signInWithClaims(server, { email_verified: value }, athlete.email);

      expect(reply.status).toBe(422);
    },
  );
});

describe('an identity token', () => {
  test.for([
    ['from another issuer', { iss: 'https://issuer.example.test' }],
    ['for another audience', { aud: 'another.app' }],
    ['that has expired', { exp: 1 }],
    ['without an expiry', { exp: undefined }],
    ['with another nonce', { nonce: 'another' }],
    ['without a nonce', { nonce: undefined }],
  ])('%s is refused', async ([, claims], { server }) => {
    expect((await signInWithClaims(server, claims)).status).toBe(401);
  });

  test('signed by another key is refused', async ({ server }) => {
    const credentials = await authorizeWithApple(server, createEmail());
    const identityToken = await new SignJWT(decodeJwt(credentials.identityToken))
      .setProtectedHeader(decodeProtectedHeader(credentials.identityToken))
      .sign((await generateKeyPair('RS256')).privateKey);

    expect((await postAuth(server, 'apple', { ...credentials, identityToken })).status).toBe(401);
  });

  test("is refused with another sign-in's secret", async ({ server }) => {
    const { identityToken } = await authorizeWithApple(server, createEmail());
    const { nonceSecret } = await authorizeWithApple(server, createEmail());

    expect((await postAuth(server, 'apple', { identityToken, nonceSecret })).status).toBe(401);
  });

  test('works once', async ({ server }) => {
    const credentials = await authorizeWithApple(server, createEmail());

    expect(await countStatuses(2, () => postAuth(server, 'apple', credentials))).toEqual({
      200: 1,
      401: 1,
    });
  });

  test('stays used after a new authorization with the same secret', async ({ server }) => {
    const credentials = await authorizeWithApple(server, createEmail());
    await postAuth(server, 'apple', credentials);

    await authorizeWithApple(server, createEmail(), credentials.nonceSecret);

    expect((await postAuth(server, 'apple', credentials)).status).toBe(401);
  });
});

describe('the relay', () => {
  test('refuses a return address outside the app', async ({ server }) => {
    const query = { redirect_uri: 'https://elsewhere.example.test/sign-in-return' };

    expect((await requestAuthorization(server, query)).status).toBe(400);
  });

  test('refuses a callback with an unknown state', async ({ server }) => {
    const fields = { state: 'unknown', code: 'code', id_token: 'token' };

    expect((await postCallback(server, fields)).status).toBe(400);
  });

  test("passes Apple's error on with the app's state", async ({ server }) => {
    const { state } = getRedirectParameters(await requestAuthorization(server));

    const callback = await postCallback(server, { state, error: 'user_cancelled_authorize' });

    expect(callback.headers.get('Location')).toBe(
      'muster://sign-in-return#error=user_cancelled_authorize&state=app-state',
    );
  });

  test('passes on no token when Apple refuses the code', async ({ server }) => {
    const { state } = getRedirectParameters(await requestAuthorization(server));

    const callback = await postCallback(server, { state, code: 'unknown', id_token: 'token' });

    expect(getRedirectParameters(callback)).toEqual({ error: 'server_error', state: 'app-state' });
  });
});
