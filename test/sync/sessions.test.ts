import { randomUUID } from 'node:crypto';
import { getMeEndpoint } from '@muster/core/accounts/endpoints';
import { logVersions, records } from '@muster/db/schema/records';
import { sessions } from '@muster/db/schema/sessions';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { saveLog } from '@muster/mobile/sync/writes';
import { rotateEpochs } from '@muster/server/sync/epochs';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { createAthlete, seedTraining } from '../support/athlete';
import { test } from '../support/phone-test';
import { createLogContent } from '../support/records';
import {
  createErrorResponse,
  dropReply,
  expireAccessToken,
  interceptRequests,
} from '../support/transport';

const REFRESH_ROUTE = 'POST /auth/refresh';

async function queueLogOffline(phone) {
  phone.emit('offline');
  await phone.dispatch(saveLog(randomUUID(), createLogContent()));
}

test('requests that draw 401 together share one refresh', async ({ athlete, phone }) => {
  const handleRefresh = vi.fn((send) => send());
  interceptRequests(phone, REFRESH_ROUTE, handleRefresh);
  expireAccessToken(phone);

  const users = await Promise.all(
    [1, 2, 3].map(() => phone.session.services.api.request(getMeEndpoint, {})),
  );

  expect(users.map((user) => user.id)).toEqual([athlete.id, athlete.id, athlete.id]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test.for([
  ['loses its reply', dropReply],
  ['meets a restarting database', () => createErrorResponse(503, 'unavailable')],
])('a refresh that %s does not end the sign-in', async ([, handleRefresh], { phone }) => {
  expireAccessToken(phone);
  const endInterception = interceptRequests(phone, REFRESH_ROUTE, handleRefresh);
  expect(await phone.synchronize()).toBe(false);

  endInterception();
  await phone.relaunch();

  expect(await phone.synchronize()).toBe(true);
});

test('queued logs outlive an expired session and sync after the next sign-in', async ({
  server,
  athlete,
  phone,
}) => {
  await queueLogOffline(phone);
  await server.db.delete(sessions).where(eq(sessions.userId, athlete.id));
  phone.emit('online');
  await expect
    .poll(phone.manager.getState, { timeout: 10_000 })
    .toEqual({ status: 'signedOut', reason: 'expired' });

  await phone.signIn(athlete);

  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced' }]);
});

test('a phone whose token is newer than a restored backup returns its logs after a sign-in', async ({
  server,
  athlete,
  phone,
}) => {
  await phone.dispatch(saveLog(randomUUID(), createLogContent()));
  await phone.synchronize();
  for (const table of [records, logVersions, sessions]) {
    await server.db.delete(table).where(eq(table.userId, athlete.id));
  }
  await rotateEpochs(server.db);
  await phone.synchronize();
  await expect
    .poll(phone.manager.getState, { timeout: 10_000 })
    .toEqual({ status: 'signedOut', reason: 'expired' });

  await phone.signIn(athlete);
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced' }]);
});

test("one user's queued logs are neither shown to nor sent as the next user", async ({
  server,
  athlete,
  phone,
}) => {
  await queueLogOffline(phone);
  await phone.session.services.endSession('signed_out');
  phone.emit('online');

  await phone.signIn(await createAthlete(server));
  expect(phone.select(selectLogs)).toEqual([]);

  await phone.session.services.endSession('signed_out');
  await phone.signIn(athlete);
  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced' }]);
});

test('signing out leaves only the queue on the phone', async ({ server, athlete, phone }) => {
  await seedTraining(server, athlete, { band: 'green', dayCount: 10 });
  await phone.synchronize();

  await phone.session.services.endSession('signed_out');

  expect([...phone.ports.storage.values.keys()]).toEqual([
    'muster.installed',
    `user.${athlete.id}.queue`,
  ]);
  expect(phone.ports.tokenStorage.values.size).toBe(0);
});

test("a refresh that returns after the next user's sign-in is discarded", async ({
  server,
  phone,
}) => {
  const nextAthlete = await createAthlete(server);
  expireAccessToken(phone);
  const handleRefresh = vi.fn(async (send) => {
    const response = await send({ signal: undefined });
    await phone.session.services.endSession('signed_out');
    await phone.signIn(nextAthlete);
    return response;
  });
  interceptRequests(phone, REFRESH_ROUTE, handleRefresh);

  await phone.synchronize();
  await vi.waitFor(() => expect(handleRefresh).toHaveResolved(), { timeout: 10_000 });
  await phone.relaunch();

  expect(phone.session.services.userId).toBe(nextAthlete.id);
});
