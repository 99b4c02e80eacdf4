import { createAthlete } from '@muster/test/athlete';
import { startTestServer } from '@muster/test/server';
import { createVendorView, linkVendor, waitForDueJobs } from '@muster/test/vendors';
import { expect, onTestFinished, test } from 'vitest';

/** Each test has its own server, because a server remembers that the quota is low. */
async function startWithLimit(limit: { maxCount: number; windowSec: number }) {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { whoop } = server.vendorStandIns;
  const athlete = await createAthlete(server);
  const account = await linkVendor(server, athlete, 'whoop');
  whoop.rateLimiter.reset([limit]);

  /** Sends one event for each workout, each of which costs one request. */
  async function deleteWorkouts(count: number) {
    for (const { id } of account.workouts.splice(0, count)) {
      await whoop.sendWebhook(account, 'workout.deleted', id);
      await waitForDueJobs(server);
    }
  }
  return {
    server,
    whoop,
    account,
    deleteWorkouts,
    stored: createVendorView(server, athlete, 'whoop'),
  };
}

test('jobs stop before the quota runs out', async () => {
  const { whoop, deleteWorkouts } = await startWithLimit({ maxCount: 2, windowSec: 60 });

  await deleteWorkouts(4);

  expect(whoop.rateLimiter.getRefusalCount()).toBe(0);
});

test('an athlete can still link while jobs are postponed', async () => {
  const { server, deleteWorkouts } = await startWithLimit({ maxCount: 2, windowSec: 60 });
  await deleteWorkouts(4);
  const newcomer = await createAthlete(server);

  await linkVendor(server, newcomer, 'whoop');

  const link = await createVendorView(server, newcomer, 'whoop').getLink();
  expect(link).toMatchObject({ status: 'connected', lastSyncAt: null });
});

test('an event that meets a 429 is applied after the reset, with no error shown', async () => {
  const { whoop, account, deleteWorkouts, stored } = await startWithLimit({
    maxCount: 0,
    windowSec: 1,
  });
  await deleteWorkouts(1);
  expect(whoop.rateLimiter.getRefusalCount()).toBeGreaterThan(0);
  expect(await stored.getLink()).toMatchObject({ status: 'connected' });

  whoop.rateLimiter.reset();

  await expect
    .poll(stored.listActivities, { timeout: 15_000 })
    .toHaveLength(account.workouts.length);
});
