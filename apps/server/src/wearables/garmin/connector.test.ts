import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { createSampleMetric } from '@muster/dev/sample-metrics';
import { startLoopbackServer } from '@muster/dev/server/vendors/loopback-server';
import { createAthlete, getToday } from '@muster/test/athlete';
import { sendHttpRequest } from '@muster/test/http';
import { createVendorTest } from '@muster/test/vendor-test';
import {
  createVendorAccount,
  createVendorView,
  linkVendor,
  waitForDueJobs,
} from '@muster/test/vendors';
import { Hono } from 'hono';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { summariesSchema } from './schemas';

const DATE = '2026-01-06';

const test = createVendorTest('garmin').extend({
  deliverBody: ({ server, standIn }, provide) =>
    provide(async (body) => {
      expect((await standIn.sendNotification(body)).status).toBe(200);
      await waitForDueJobs(server);
    }),
  deliverPing: ({ server, standIn, account }, provide) =>
    provide(async (type, summaries, uploadedAtSec) => {
      await standIn.sendPing({ account, type, summaries, uploadedAtSec });
      await waitForDueJobs(server);
    }),
});

function createSleep(sleepMinutes: number, fields = {}) {
  const durationInSeconds = sleepMinutes * 60;
  return { summaryId: randomUUID(), calendarDate: DATE, durationInSeconds, ...fields };
}

function createActivity(fields = {}) {
  return {
    summaryId: randomUUID(),
    activityType: 'RUCKING',
    startTimeInSeconds: Date.parse('2026-01-07T01:00:00Z') / 1000,
    startTimeOffsetInSeconds: -25_200,
    durationInSeconds: 5400,
    ...fields,
  };
}

describe('backfill', () => {
  test('fills every field, from three summary types', async ({ server, athlete, stored }) => {
    await linkVendor(server, athlete, 'garmin');

    expect(await stored.getMetric()).toEqual(createSampleMetric(getToday(), 'garmin'));
  });

  test('stays within the month that Garmin allows', async ({ server, athlete, stored }) => {
    await linkVendor(server, athlete, 'garmin');

    expect(await stored.getMetric(addDays(getToday(), -27))).toHaveProperty('sleepMinutes');
    expect(await stored.getMetric(addDays(getToday(), -30))).toBeUndefined();
  });

  test('a type that is not enabled in the portal does not stop the others', async ({
    server,
    athlete,
    standIn,
    stored,
  }) => {
    standIn.enabledTypes.delete('dailies');
    onTestFinished(() => standIn.enabledTypes.add('dailies'));

    await linkVendor(server, athlete, 'garmin');

    expect(await stored.getMetric()).toMatchObject({ steps: null, hrvMs: expect.any(Number) });
  });

  test('runs once the athlete grants the history permission', async ({
    server,
    athlete,
    deliverBody,
    stored,
  }) => {
    const account = { ...createVendorAccount('garmin'), permissions: ['HEALTH_EXPORT'] };
    await linkVendor(server, athlete, 'garmin', account);
    expect(await stored.listMetrics()).toEqual([]);

    account.permissions.push('HISTORICAL_DATA_EXPORT');
    await deliverBody({ userPermissionsChange: [{ userId: account.id }] });

    expect(await stored.getMetric()).toHaveProperty('sleepMinutes');
  });
});

describe('polling', () => {
  test('the stand-in refuses a read without a pull token', async ({ standIn, account }) => {
    const { accessToken } = standIn.oauth.findTokens(account);
    const url = `${standIn.environment.GARMIN_API_URL}/sleeps`;

    const { body } = await sendHttpRequest('GET', url, undefined, accessToken);

    expect(body).toEqual({ errorMessage: 'InvalidPullTokenException' });
  });

  test("a pull answers from Muster's own records", async ({ server, athlete }) => {
    await linkVendor(server, athlete, 'garmin');

    const { body } = await athlete.request('POST', '/device-links/garmin/pulls', {
      since: getToday(),
    });

    expect(body.metrics).toEqual([createSampleMetric(getToday(), 'garmin')]);
  });
});

describe('summaries', () => {
  test('the duration of a sleep already excludes the time awake', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('sleeps', [createSleep(430, { awakeDurationInSeconds: 2400 })]);

    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 430, awakeMin: 40 });
  });

  test('REM is read from remSleepInSeconds, and an absent stage is null', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('sleeps', [createSleep(430, { remSleepInSeconds: 6000 })]);

    expect(await stored.getMetric(DATE)).toMatchObject({ remMin: 100, deepMin: null });
  });

  test('a revised night replaces the first, even when it is shorter and has a new id', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('sleeps', [createSleep(430)], 1000);
    await deliverPing('sleeps', [createSleep(400)], 2000);

    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 400 });
  });

  test('an older upload that is delivered late does not replace a newer one', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('sleeps', [createSleep(400)], 2000);
    await deliverPing('sleeps', [createSleep(430)], 1000);

    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 400 });
  });

  test('within one upload, a final night beats a tentative one', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('sleeps', [
      createSleep(400, { validation: 'ENHANCED_FINAL' }),
      createSleep(430, { validation: 'ENHANCED_TENTATIVE' }),
    ]);

    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 400 });
  });

  test('steps come from the fullest daily, and never from intraday epochs', async ({
    account,
    deliverBody,
    stored,
  }) => {
    const createItem = (durationInSeconds, steps) => ({
      userId: account.id,
      calendarDate: DATE,
      durationInSeconds,
      steps,
    });

    await deliverBody({
      dailies: [createItem(86_400, 9000), createItem(40_000, 3000)],
      epochs: [createItem(900, 500)],
    });

    expect(await stored.getMetric(DATE)).toMatchObject({ steps: 9000 });
  });

  test('a multisport parent is left out, and its part is dated locally', async ({
    deliverPing,
    stored,
  }) => {
    await deliverPing('activities', [createActivity({ isParent: true }), createActivity()]);

    const rucks = (await stored.listActivities()).filter(({ kind }) => kind === 'ruck');
    expect(rucks).toMatchObject([{ date: DATE, durationSec: 5400 }]);
  });

  test("an activity's coordinates are dropped when it is parsed", () => {
    const activity = createActivity();
    const position = { startingLatitudeInDegree: 39.7, startingLongitudeInDegree: -105 };

    const { activities } = summariesSchema.parse({ activities: [{ ...activity, ...position }] });

    expect(activities).toEqual([activity]);
  });
});

describe('notifications', () => {
  test('each item of a batch goes to its own user', async ({
    server,
    account,
    deliverBody,
    stored,
  }) => {
    const teammate = await createAthlete(server);
    const teammateAccount = await linkVendor(server, teammate, 'garmin');

    await deliverBody({
      sleeps: [
        createSleep(300, { userId: 'not-linked' }),
        createSleep(400, { userId: account.id }),
        createSleep(500, { userId: teammateAccount.id }),
      ],
    });

    const teammateView = createVendorView(server, teammate, 'garmin');
    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 400 });
    expect(await teammateView.getMetric(DATE)).toMatchObject({ sleepMinutes: 500 });
  });

  test('a malformed item does not block the rest of its batch', async ({
    account,
    deliverBody,
    stored,
  }) => {
    const userId = account.id;

    await deliverBody({
      sleeps: [null, { userId, calendarDate: 'soon' }, createSleep(400, { userId })],
    });

    expect(await stored.getMetric(DATE)).toMatchObject({ sleepMinutes: 400 });
  });

  test('a push without the secret is refused', async ({ server, account }) => {
    const body = { sleeps: [createSleep(400, { userId: account.id })] };

    const { status } = await sendHttpRequest('POST', `${server.url}/webhooks/garmin/wrong`, body);

    expect(status).toBe(404);
  });

  test('a callback on another origin is not followed', async ({ account, deliverBody }) => {
    const handleRequest = vi.fn((context) => context.json([]));
    const otherServer = await startLoopbackServer(new Hono().all('*', handleRequest));
    onTestFinished(otherServer.stop);

    const callbackURL = `${otherServer.url}/wellness-api/rest/sleeps?token=1`;
    await deliverBody({ sleeps: [{ userId: account.id, callbackURL }] });

    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('withdrawing the health permission marks the link as denied', async ({
    account,
    deliverBody,
    stored,
  }) => {
    account.permissions = ['ACTIVITY_EXPORT'];

    await deliverBody({ userPermissionsChange: [{ userId: account.id }] });

    expect(await stored.getLink()).toMatchObject({ status: 'denied' });
  });

  test('an activity does not end the denied status', async ({
    account,
    deliverBody,
    deliverPing,
    stored,
  }) => {
    account.permissions = ['ACTIVITY_EXPORT'];
    await deliverBody({ userPermissionsChange: [{ userId: account.id }] });

    await deliverPing('activities', [createActivity()]);

    expect(await stored.getLink()).toMatchObject({ status: 'denied' });
  });

  test('a deregistration marks the link as revoked', async ({
    standIn,
    account,
    deliverBody,
    stored,
  }) => {
    standIn.oauth.revokeTokens(account);

    await deliverBody({ deregistrations: [{ userId: account.id }] });

    expect(await stored.getLink()).toMatchObject({ status: 'revoked' });
  });

  test('a deregistration that arrives after a new link is ignored', async ({
    account,
    deliverBody,
    stored,
  }) => {
    await deliverBody({ deregistrations: [{ userId: account.id }] });

    expect(await stored.getLink()).toMatchObject({ status: 'connected' });
  });
});
