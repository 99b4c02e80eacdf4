import { emailCodes } from '@muster/db/schema/email-codes';
import { refreshTokens, sessions } from '@muster/db/schema/sessions';
import { getMe, postAuth } from '@muster/test/accounts';
import { test } from '@muster/test/api-test';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { expect, vi } from 'vitest';
import { issueEmailCode } from './email-codes';
import { createExpiryJob } from './expiry';

const refreshSession = (server, { refreshToken }) => postAuth(server, 'refresh', { refreshToken });

function setExpiry(server, table, athlete, dayOffset: number) {
  const expiresAt = dayjs().add(dayOffset, 'day').toDate();
  return server.db.update(table).set({ expiresAt }).where(eq(table.userId, athlete.id));
}

test('a refresh token keeps working while its replies are lost', async ({ server, athlete }) => {
  await refreshSession(server, athlete.session);

  const { body: session } = await refreshSession(server, athlete.session);

  expect((await getMe(server, session)).status).toBe(200);
});

test('using a successor retires its parent and its siblings', async ({ server, athlete }) => {
  const { body: sibling } = await refreshSession(server, athlete.session);
  const { body: successor } = await refreshSession(server, athlete.session);

  await refreshSession(server, successor);

  expect((await refreshSession(server, athlete.session)).status).toBe(401);
  expect((await refreshSession(server, sibling)).status).toBe(401);
});

test('refresh tokens are stored only as hashes', async ({ server, athlete }) => {
  const rows = await server.db.select().from(refreshTokens);

  expect(JSON.stringify(rows)).not.toContain(athlete.session.refreshToken);
});

test('a refresh extends the session to 90 days', async ({ server, athlete }) => {
  await setExpiry(server, sessions, athlete, 1);

  await refreshSession(server, athlete.session);

  const [{ expiresAt }] = await server.db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, athlete.id));
  expect(dayjs(expiresAt).diff(dayjs(), 'day', true)).toBeCloseTo(90, 0);
});

test('an expired session cannot be refreshed', async ({ server, athlete }) => {
  await setExpiry(server, sessions, athlete, -1);

  expect((await refreshSession(server, athlete.session)).status).toBe(401);
});

test('an access token expires after 15 minutes', async ({ server, athlete, onTestFinished }) => {
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(dayjs().add(15, 'minute').toDate());

  expect((await getMe(server, athlete.session)).body.error.code).toBe('unauthenticated');
});

test('an unsigned access token is refused', async ({ server, athlete }) => {
  const accessToken = new UnsecuredJWT(decodeJwt(athlete.session.accessToken)).encode();

  expect((await getMe(server, { accessToken })).status).toBe(401);
});

test('logout revokes both tokens of that session only', async ({ server, athlete }) => {
  const otherSession = await athlete.startSession();

  await postAuth(server, 'logout', athlete.session);

  expect((await getMe(server, athlete.session)).status).toBe(401);
  expect((await refreshSession(server, athlete.session)).status).toBe(401);
  expect((await getMe(server, otherSession)).status).toBe(200);
});

test('the expiry job deletes only expired sessions and codes', async ({ server, athlete }) => {
  await issueEmailCode(server.dependencies, athlete.id, 'verify_email');
  await setExpiry(server, sessions, athlete, -1);
  await setExpiry(server, emailCodes, athlete, -1);
  await athlete.startSession();
  await issueEmailCode(server.dependencies, athlete.id, 'reset_password');

  await createExpiryJob(server.db).run();

  expect(await server.db.$count(sessions, eq(sessions.userId, athlete.id))).toBe(1);
  expect(await server.db.$count(emailCodes, eq(emailCodes.userId, athlete.id))).toBe(1);
});
