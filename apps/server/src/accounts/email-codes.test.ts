import { emailCodes } from '@muster/db/schema/email-codes';
import {
  NEW_PASSWORD,
  countStatuses,
  createEmail,
  getMe,
  logIn,
  postAuth,
  signUp,
} from '@muster/test/accounts';
import { test } from '@muster/test/api-test';
import { createAthlete } from '@muster/test/athlete';
import { sendHttpRequest } from '@muster/test/http';
import { takeMailedCode } from '@muster/test/mail';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

async function requestResetCode(server, { email }) {
  await postAuth(server, 'reset/code', { email });
  return takeMailedCode(server, email);
}

const resetPassword = (server, { email }, code: string) =>
  postAuth(server, 'reset', { email, code, password: NEW_PASSWORD });

const createWrongCode = (code: string) =>
  code.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0'));

describe('a password reset', () => {
  test('replaces the password', async ({ server, athlete }) => {
    await resetPassword(server, athlete, await requestResetCode(server, athlete));

    expect((await logIn(server, athlete.email)).status).toBe(401);
    expect((await logIn(server, athlete.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('signs this device in and the others out', async ({ server, athlete }) => {
    const reply = await resetPassword(server, athlete, await requestResetCode(server, athlete));

    expect((await getMe(server, reply.body)).status).toBe(200);
    expect((await getMe(server, athlete.session)).status).toBe(401);
  });

  test('verifies the address', async ({ server }) => {
    const athlete = await createAthlete(server, { emailVerifiedAt: null });

    const reply = await resetPassword(server, athlete, await requestResetCode(server, athlete));

    expect(reply.body.user.emailVerified).toBe(true);
  });

  test('lifts the limit on password attempts', async ({ server, athlete }) => {
    await countStatuses(10, () => logIn(server, athlete.email, 'wrong'));

    await resetPassword(server, athlete, await requestResetCode(server, athlete));

    expect((await logIn(server, athlete.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('answers an unknown address as it does a known one', async ({ server, athlete }) => {
    const stranger = { email: createEmail() };
    const wrongCode = createWrongCode(await requestResetCode(server, athlete));

    expect((await postAuth(server, 'reset/code', stranger)).status).toBe(204);
    expect((await resetPassword(server, stranger, wrongCode)).body).toEqual(
      (await resetPassword(server, athlete, wrongCode)).body,
    );
  });
});

describe('a mailed code', () => {
  test('works once, even when it is sent twice at the same time', async ({ server, athlete }) => {
    const code = await requestResetCode(server, athlete);

    expect(await countStatuses(2, () => resetPassword(server, athlete, code))).toEqual({
      200: 1,
      422: 1,
    });
  });

  test.for([
    [4, 200],
    [5, 422],
  ])(
    'after %i wrong attempts is answered with %i',
    async ([attemptCount, expectedStatus], { server, athlete }) => {
      const code = await requestResetCode(server, athlete);

      await countStatuses(attemptCount, () =>
        resetPassword(server, athlete, createWrongCode(code)),
      );

      expect((await resetPassword(server, athlete, code)).status).toBe(expectedStatus);
    },
  );

  test('expires', async ({ server, athlete }) => {
    const code = await requestResetCode(server, athlete);

    await server.db
      .update(emailCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(emailCodes.userId, athlete.id));

    expect((await resetPassword(server, athlete, code)).status).toBe(422);
  });

  test('is replaced by the next one', async ({ server, athlete }) => {
    const oldCode = await requestResetCode(server, athlete);
    const newCode = await requestResetCode(server, athlete);

    expect((await resetPassword(server, athlete, oldCode)).status).toBe(422);
    expect((await resetPassword(server, athlete, newCode)).status).toBe(200);
  });

  test('does not work for another account', async ({ server, athlete }) => {
    const otherAthlete = await createAthlete(server);
    await requestResetCode(server, otherAthlete);

    const reply = await resetPassword(
      server,
      otherAthlete,
      await requestResetCode(server, athlete),
    );

    expect(reply.status).toBe(422);
  });

  test('does not work for another purpose', async ({ server, athlete }) => {
    await requestResetCode(server, athlete);
    await athlete.request('POST', '/me/verification/code');

    const reply = await resetPassword(server, athlete, await takeMailedCode(server, athlete.email));

    expect(reply.status).toBe(422);
  });

  test('is stored only as a hash', async ({ server, athlete }) => {
    const code = await requestResetCode(server, athlete);

    expect(JSON.stringify(await server.db.select().from(emailCodes))).not.toContain(code);
  });
});

test('the code mailed at sign-up verifies the address', async ({ server }) => {
  const { body: session } = await signUp(server);
  const code = await takeMailedCode(server, session.user.email);

  await sendHttpRequest('POST', `${server.url}/me/verification`, { code }, session.accessToken);

  expect((await getMe(server, session)).body.emailVerified).toBe(true);
});
