import { rateLimits } from '@muster/db/schema/rate-limits';
import { countStatuses, createEmail, logIn, postAuth, signUp } from '@muster/test/accounts';
import { test } from '@muster/test/api-test';
import { startSecondInstance } from '@muster/test/chat';
import { like } from 'drizzle-orm';
import { expect } from 'vitest';

test('an account gets ten password attempts, across instances', async ({
  server,
  athlete,
  onTestFinished,
}) => {
  const instances = [server, await startSecondInstance(server)];
  onTestFinished(() => instances[1].stop());

  const counts = await countStatuses(12, (index) =>
    logIn(instances[index % 2], athlete.email, 'wrong'),
  );

  expect(counts).toEqual({ 401: 10, 429: 2 });
});

test('past the limit, the right password is refused with Retry-After', async ({
  server,
  athlete,
}) => {
  await countStatuses(10, () => logIn(server, athlete.email, 'wrong'));

  const { status, headers } = await logIn(server, athlete.email);

  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('a successful login clears the count of attempts', async ({ server, athlete }) => {
  await countStatuses(9, () => logIn(server, athlete.email, 'wrong'));
  await logIn(server, athlete.email);

  expect((await logIn(server, athlete.email)).status).toBe(200);
});

test('an address gets five reset codes an hour, whether or not it is registered', async ({
  server,
  athlete,
}) => {
  for (const email of [athlete.email, createEmail()]) {
    const counts = await countStatuses(6, () => postAuth(server, 'reset/code', { email }));

    expect(counts).toEqual({ 204: 5, 429: 1 });
  }
});

test('an IP address gets 1,000 attempts, whichever accounts they name', async ({
  server,
  onTestFinished,
}) => {
  onTestFinished(() => server.db.delete(rateLimits));
  await signUp(server);
  await server.db
    .update(rateLimits)
    .set({ points: 999 })
    .where(like(rateLimits.key, 'auth_ip_address:%'));

  expect(await countStatuses(2, () => signUp(server))).toEqual({ 201: 1, 429: 1 });
  expect((await logIn(server, createEmail())).status).toBe(429);
});
