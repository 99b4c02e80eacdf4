import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { createSampleMetric } from '@muster/dev/sample-metrics';
import { getToday } from '@muster/test/athlete';
import { createVendorTest } from '@muster/test/vendor-test';
import {
  createVendorAccount,
  linkVendor,
  runWaitingJobs,
  waitForDueJobs,
} from '@muster/test/vendors';
import { describe, expect } from 'vitest';
import { enqueueCatchUps } from '../sync-jobs';
import { calculateSignature } from './webhook';

const test = createVendorTest('whoop').extend({
  deliverEvent: ({ server, standIn, account }, provide) =>
    provide(async (type, { id }) => {
      expect((await standIn.sendWebhook(account, type, id)).status).toBe(200);
      await waitForDueJobs(server);
    }),
});

function addNap(account) {
  const night = account.sleeps.at(-1);
  const nap = { ...night, id: randomUUID(), nap: true };
  const score = { hrv_rmssd_milli: 20, resting_heart_rate: 80 };
  account.sleeps.push(nap);
  account.recoveries.push({ ...account.recoveries.at(-1), sleep_id: nap.id, score });
  return { night, nap };
}

function reviseHrv(account, hrvMs: number) {
  account.recoveries.at(-1).score.hrv_rmssd_milli = hrvMs;
}

const getSampleMetric = () => ({ ...createSampleMetric(getToday(), 'whoop'), activeKcal: null });

describe('backfill', () => {
  test('pages through 90 days', async ({ server, athlete, stored }) => {
    await linkVendor(server, athlete, 'whoop');

    expect(await stored.getMetric(addDays(getToday(), -89))).toHaveProperty('hrvMs');
    expect(await stored.getMetric(addDays(getToday(), -93))).toBeUndefined();
  });

  test("gives today its recovery, although today's cycle began yesterday", async ({
    server,
    athlete,
    stored,
  }) => {
    await linkVendor(server, athlete, 'whoop');

    expect(await stored.getMetric()).toEqual(getSampleMetric());
  });

  test("takes the night's recovery and not a nap's", async ({ server, athlete, stored }) => {
    const account = createVendorAccount('whoop');
    addNap(account);

    await linkVendor(server, athlete, 'whoop', account);

    expect(await stored.getMetric()).toEqual(getSampleMetric());
  });

  test('keeps an imported value that the API does not supply', async ({
    server,
    athlete,
    stored,
  }) => {
    const items = [{ date: getToday(), source: 'whoop', activeKcal: 640 }];
    await athlete.request('PUT', '/metrics', { items });

    await linkVendor(server, athlete, 'whoop');

    expect(await stored.getMetric()).toEqual({ ...getSampleMetric(), activeKcal: 640 });
  });
});

describe('webhook', () => {
  test('the signature is the HMAC of the timestamp and the raw body', () => {
    expect(calculateSignature('test-secret', '1799242200000', Buffer.from('{"a":1}'))).toBe(
      'lXAe+QrILhlC1vPYk7H5ROvSQxrEQua0cv2LVLEr6KE=',
    );
  });

  test('a body that does not match its signature is refused', async ({
    server,
    standIn,
    account,
  }) => {
    const request = standIn.buildWebhookRequest(account, 'sleep.updated', randomUUID());

    const response = await fetch(`${server.url}/webhooks/whoop`, {
      ...request,
      body: `${request.body} `,
    });

    expect(response.status).toBe(401);
  });

  test("a recovery event is resolved through its sleep's id", async ({
    account,
    deliverEvent,
    stored,
  }) => {
    reviseHrv(account, 88);

    await deliverEvent('recovery.updated', account.sleeps.at(-1));

    expect(await stored.getMetric()).toMatchObject({ hrvMs: 88 });
  });

  test("a nap's event leaves the night as it was", async ({ account, deliverEvent, stored }) => {
    await deliverEvent('recovery.updated', addNap(account).nap);

    expect(await stored.getMetric()).toEqual(getSampleMetric());
  });

  test('a night that is revised after a nap keeps its own recovery', async ({
    account,
    deliverEvent,
    stored,
  }) => {
    await deliverEvent('sleep.updated', addNap(account).night);

    expect(await stored.getMetric()).toEqual(getSampleMetric());
  });

  test('the longer of two main sleeps on one date counts', async ({
    account,
    deliverEvent,
    stored,
  }) => {
    const shortSleep = { ...structuredClone(account.sleeps.at(-1)), id: randomUUID() };
    shortSleep.score.stage_summary.total_light_sleep_time_milli = 0;
    account.sleeps.push(shortSleep);

    await deliverEvent('sleep.updated', shortSleep);

    expect(await stored.getMetric()).toEqual(getSampleMetric());
  });

  test("a night's event brings yesterday's final steps", async ({
    account,
    deliverEvent,
    stored,
  }) => {
    account.cycles.at(-2).step_count = 31_000;

    await deliverEvent('sleep.updated', account.sleeps.at(-1));

    expect(await stored.getMetric(addDays(getToday(), -1))).toMatchObject({ steps: 31_000 });
  });

  test("a deleted sleep takes its recovery along and leaves the day's steps", async ({
    account,
    deliverEvent,
    stored,
  }) => {
    await deliverEvent('sleep.deleted', account.sleeps.pop());

    const { steps } = getSampleMetric();
    expect(await stored.getMetric()).toMatchObject({ sleepMinutes: null, hrvMs: null, steps });
  });

  test('an update that is delivered after the deletion does not restore the sleep', async ({
    account,
    deliverEvent,
    stored,
  }) => {
    const sleep = account.sleeps.pop();

    await deliverEvent('sleep.deleted', sleep);
    await deliverEvent('sleep.updated', sleep);

    expect(await stored.getMetric()).toMatchObject({ sleepMinutes: null });
  });

  test('a sleep that moves to another date leaves its old one', async ({
    account,
    deliverEvent,
    stored,
  }) => {
    const span = { start: '2025-03-01T22:00:00Z', end: '2025-03-02T06:00:00Z' };
    const sleep = Object.assign(account.sleeps.at(-1), span, { timezone_offset: 'Z' });

    await deliverEvent('sleep.updated', sleep);

    const { sleepMinutes } = getSampleMetric();
    expect(await stored.getMetric()).toMatchObject({ sleepMinutes: null });
    expect(await stored.getMetric('2025-03-02')).toMatchObject({ sleepMinutes });
  });

  test('a repeated workout event stores one activity', async ({
    account,
    deliverEvent,
    stored,
  }) => {
    const workout = { ...account.workouts[0], id: randomUUID(), sport_name: 'rucking' };
    account.workouts.push(workout);

    await deliverEvent('workout.updated', workout);
    await deliverEvent('workout.updated', workout);

    const rucks = (await stored.listActivities()).filter(({ kind }) => kind === 'ruck');
    expect(rucks).toMatchObject([{ id: `whoop:${workout.id}`, averageHr: 146 }]);
  });

  test('a deleted workout is removed', async ({ account, deliverEvent, stored }) => {
    await deliverEvent('workout.deleted', account.workouts.pop());

    expect(await stored.listActivities()).toHaveLength(account.workouts.length);
  });

  test('an event for a member without a link is acknowledged', async ({ standIn }) => {
    const response = await standIn.sendWebhook({ id: 1 }, 'sleep.updated', randomUUID());

    expect(response.status).toBe(200);
  });
});

describe('outage', () => {
  test('the link shows an error and keeps its last sync time', async ({
    standIn,
    account,
    deliverEvent,
    stored,
  }) => {
    const { lastSyncAt } = await stored.getLink();
    standIn.setOutage(/./);

    await deliverEvent('sleep.updated', account.sleeps.at(-1));

    expect(await stored.getLink()).toMatchObject({ status: 'error', lastSyncAt });
  });

  test('the event is applied by a retry afterwards', async ({
    server,
    standIn,
    account,
    deliverEvent,
    stored,
  }) => {
    reviseHrv(account, 88);
    standIn.setOutage(/./);
    await deliverEvent('recovery.updated', account.sleeps.at(-1));

    standIn.setOutage(null);
    await runWaitingJobs(server);

    expect(await stored.getMetric()).toMatchObject({ hrvMs: 88 });
    expect(await stored.getLink()).toMatchObject({ status: 'connected' });
  });
});

describe('catch-up', () => {
  test('the daily job applies a revision whose webhook was lost', async ({
    server,
    account,
    stored,
  }) => {
    reviseHrv(account, 88);

    await enqueueCatchUps(server.db);
    await runWaitingJobs(server);

    expect(await stored.getMetric()).toMatchObject({ hrvMs: 88 });
  });

  test('a pull applies a deletion whose webhook was lost', async ({ athlete, account }) => {
    account.workouts.shift();

    const since = addDays(getToday(), -2);
    const { body } = await athlete.request('POST', '/device-links/whoop/pulls', { since });

    expect(body.activities).toEqual([]);
  });
});
