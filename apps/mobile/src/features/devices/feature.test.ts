import { addDays, filterByDateRange } from '@muster/core/lib/dates';
import { createSampleMetric } from '@muster/dev/sample-metrics';
import { putRecords } from '@muster/server/sync/records';
import { runUserWrite } from '@muster/server/sync/user-write';
import { createAthlete, getToday } from '@muster/test/athlete';
import { test as phoneTest } from '@muster/test/phone-test';
import { createVendorAccount, linkVendor } from '@muster/test/vendors';
import { describe, expect, vi } from 'vitest';
import { selectQueueEntries } from '../../sync/queue-slice';
import { selectMetrics } from '../readiness/selectors';
import { selectIsSyncing } from './devices-slice';
import { devicesFeature } from './feature';
import { connectSource, disconnectAndDeleteData, disconnectSource } from './link-actions';
import { selectLink } from './selectors';

const SOURCE = 'apple_health';
const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

function createFakeSource(source: string) {
  const metrics = [createSampleMetric(getToday(), source)];
  const status = vi.fn(async () => 'connected');
  const pull = vi.fn(async (from: string) => ({
    metrics: filterByDateRange(metrics, { from, to: getToday() }),
    activities: [],
  }));
  return { source, metrics, status, pull, connect: status, disconnect: async () => {} };
}

function buildPhoneOptions(healthSource) {
  return {
    features: [devicesFeature],
    ports: { createHealthSources: () => [healthSource] },
  };
}

const test = phoneTest.extend({
  store: ({}, provide) => provide(createFakeSource(SOURCE)),
  phone: async ({ openPhone, store }, provide) =>
    provide(await openPhone(buildPhoneOptions(store))),
});

const getLink = (phone) => phone.select((state) => selectLink(state, SOURCE));

async function waitForPull(phone) {
  await vi.waitUntil(() => !phone.select((state) => selectIsSyncing(state, SOURCE)), 10_000);
}

async function returnToApp(phone) {
  phone.emit('foreground');
  await waitForPull(phone);
}

describe('a phone health store', () => {
  test('is read offline, and its days reach the server later', async ({
    phone,
    store,
    athlete,
  }) => {
    phone.emit('offline');
    await phone.dispatch(connectSource(store));
    expect(phone.select(selectMetrics)).toEqual(store.metrics);

    phone.emit('online');
    await phone.synchronize();

    const { body } = await athlete.request('GET', `/metrics?from=${getToday()}&to=${getToday()}`);
    expect(body.items).toEqual(store.metrics);
  });

  test('delivers a night that a watch uploads three days late', async ({ phone, store }) => {
    await phone.dispatch(connectSource(store));
    const lateMetric = createSampleMetric(addDays(getToday(), -3), SOURCE);
    store.metrics.push(lateMetric);

    await returnToApp(phone);

    expect(phone.select(selectMetrics)).toContainEqual(lateMetric);
  });

  test('is read again at launch', async ({ phone, store }) => {
    await phone.dispatch(connectSource(store));
    store.metrics[0] = { ...store.metrics[0], hrvMs: 99 };

    await phone.relaunch();
    await waitForPull(phone);

    expect(phone.select(selectMetrics)).toMatchObject([{ hrvMs: 99 }]);
  });

  test('queues nothing for days that have not changed', async ({ phone, store }) => {
    phone.emit('offline');
    await phone.dispatch(connectSource(store));

    await returnToApp(phone);

    expect(phone.select(selectQueueEntries)).toHaveLength(1);
  });

  test('keeps its last sync time when a pull fails', async ({ phone, store }) => {
    await phone.dispatch(connectSource(store));
    const { lastSyncAt } = getLink(phone);
    store.pull.mockRejectedValue(new Error('Query failed'));

    await returnToApp(phone);

    expect(getLink(phone)).toMatchObject({ status: 'error', lastSyncAt });
  });

  test('gets no sync time until its days are on disk', async ({ phone, store }) => {
    vi.spyOn(phone.ports.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await phone.dispatch(connectSource(store));

    expect(getLink(phone)).toMatchObject({ lastSyncAt: null });
  });

  test('keeps its status while the phone is locked', async ({ phone, store }) => {
    await phone.dispatch(connectSource(store));
    const expectedLink = getLink(phone);
    store.status.mockResolvedValue('locked');

    await returnToApp(phone);

    expect(getLink(phone)).toEqual(expectedLink);
  });

  test('recovers from a denial once access is granted in the settings', async ({
    phone,
    store,
  }) => {
    store.status.mockResolvedValue('denied');
    await phone.dispatch(connectSource(store));
    expect(getLink(phone)).toMatchObject({ status: 'denied' });

    store.status.mockResolvedValue('connected');
    await returnToApp(phone);

    expect(getLink(phone)).toMatchObject({ status: 'connected', lastSyncAt: expect.any(String) });
  });

  test('is not read for another user of the same phone', async ({ server, phone, store }) => {
    await phone.dispatch(connectSource(store));
    await phone.session.services.endSession('signed_out');

    await phone.signIn(await createAthlete(server));
    await returnToApp(phone);

    expect(getLink(phone)).toBeUndefined();
    expect(phone.select(selectMetrics)).toEqual([]);
  });

  test('stays linked when the same user signs in again', async ({ athlete, phone, store }) => {
    await phone.dispatch(connectSource(store));
    await phone.session.services.endSession('expired');

    await phone.signIn(athlete);

    expect(getLink(phone)).toMatchObject({ status: 'connected' });
  });

  test('saves nothing from a pull that a disconnection overtook', async ({ phone, store }) => {
    store.pull.mockImplementation(async () => {
      await phone.dispatch(disconnectSource(store));
      return { metrics: store.metrics, activities: [] };
    });

    await phone.dispatch(connectSource(store));

    expect(phone.select(selectMetrics)).toEqual([]);
  });

  test('can have its data deleted, including days that were still queued', async ({
    phone,
    store,
  }) => {
    await phone.dispatch(connectSource(store));

    await phone.dispatch(disconnectAndDeleteData(store));

    expect(phone.select(selectMetrics)).toEqual([]);
  });
});

describe('a vendor', () => {
  /** Moves the link's last sync back, because moving the phone's clock on could cross midnight. */
  async function linkThreeHoursAgo(server, athlete, account) {
    await linkVendor(server, athlete, 'whoop', account);
    const lastSyncAt = new Date(Date.now() - THREE_HOURS_MS).toISOString();
    await runUserWrite(server.db, athlete.id, (write) =>
      putRecords(write, 'deviceLinks', [{ source: 'whoop', status: 'connected', lastSyncAt }]),
    );
  }

  async function countPullsOverTwoReturns(openPhone) {
    const whoop = createFakeSource('whoop');
    const phone = await openPhone(buildPhoneOptions(whoop));
    for (let index = 0; index < 2; index += 1) {
      phone.emit('foreground');
      await phone.synchronize();
      await phone.synchronize();
    }
    return whoop.pull.mock.calls.length;
  }

  test('is asked once when last night has not arrived', async ({ server, athlete, openPhone }) => {
    const account = createVendorAccount('whoop');
    account.sleeps.pop();
    await linkThreeHoursAgo(server, athlete, account);

    expect(await countPullsOverTwoReturns(openPhone)).toBe(1);
  });

  test('is not asked when last night has arrived', async ({ server, athlete, openPhone }) => {
    await linkThreeHoursAgo(server, athlete, createVendorAccount('whoop'));

    expect(await countPullsOverTwoReturns(openPhone)).toBe(0);
  });
});
