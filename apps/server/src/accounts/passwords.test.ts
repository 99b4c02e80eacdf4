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
import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { runUserWrite } from '../sync/user-write';
import { replacePassword } from './passwords';
import { findUserRow } from './users';

describe('sign-up', () => {
  test('creates an unverified athlete without a subscription', async ({ server }) => {
    const { body: session } = await signUp(server);

    expect((await getMe(server, session)).body).toMatchObject({
      role: 'athlete',
      emailVerified: false,
      subscriptionActive: false,
    });
  });

  test('stores the password as an argon2id hash', async ({ server }) => {
    const { body } = await signUp(server);

    expect((await findUserRow(server.db, body.user.email)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('refuses a registered address typed in another case', async ({ server, athlete }) => {
    const { body } = await signUp(server, ` ${athlete.email.toUpperCase()} `);

    expect(body.error.code).toBe('email_taken');
  });

  test('makes one account from concurrent repeats', async ({ server }) => {
    const email = createEmail();

    expect(await countStatuses(3, () => signUp(server, email))).toEqual({ 201: 1, 409: 2 });
  });

  test.for([
    [9, 400],
    [10, 201],
    [128, 201],
    [129, 400],
  ])(
    'answers a password of %i characters with %i',
    async ([length, expectedStatus], { server }) => {
      const reply = await postAuth(server, 'signup', {
        email: createEmail(),
        password: 'x'.repeat(length),
      });

      expect(reply.status).toBe(expectedStatus);
    },
  );
});

describe('login', () => {
  test('ignores the case and padding of the address', async ({ server, athlete }) => {
    const { body } = await logIn(server, ` ${athlete.email.toUpperCase()} `);

    expect(body.user.id).toBe(athlete.id);
  });

  test('refuses a wrong password and an unknown address alike', async ({ server, athlete }) => {
    const wrongPassword = await logIn(server, athlete.email, 'wrong');
    const unknownAddress = await logIn(server, createEmail());

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('refuses a password that is replaced while it is being verified', async ({
    server,
    athlete,
  }) => {
    const selectLockWaiters = () =>
      server.db.execute(sql`
        select 1 from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);

    const { pendingLogin } = await runUserWrite(server.db, athlete.id, async (write) => {
      await replacePassword(write, NEW_PASSWORD);
      const login = logIn(server, athlete.email);
      await expect.poll(selectLockWaiters, { timeout: 10_000 }).toMatchObject({ rowCount: 1 });
      return { pendingLogin: login };
    });

    expect((await pendingLogin).status).toBe(401);
  });
});

describe('a password change', () => {
  const changePassword = (athlete, currentPassword = athlete.password) =>
    athlete.request('POST', '/me/password', { currentPassword, newPassword: NEW_PASSWORD });

  test('replaces the password', async ({ server, athlete }) => {
    await changePassword(athlete);

    expect((await logIn(server, athlete.email)).status).toBe(401);
    expect((await logIn(server, athlete.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('requires the current password', async ({ athlete }) => {
    const { body } = await changePassword(athlete, 'wrong');

    expect(body.error.code).toBe('invalid_credentials');
  });

  test('revokes every session but its own', async ({ server, athlete }) => {
    const otherSession = await athlete.startSession();

    await changePassword(athlete);

    expect((await getMe(server, otherSession)).status).toBe(401);
    expect((await getMe(server, athlete.session)).status).toBe(200);
  });
});
