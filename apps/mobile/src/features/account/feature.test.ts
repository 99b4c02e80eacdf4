import { randomUUID } from 'node:crypto';
import { setPaidUntil } from '@muster/server/accounts/subscriptions';
import { createReceipt, endSubscription } from '@muster/test/accounts';
import { createAthlete } from '@muster/test/athlete';
import { test as phoneTest } from '@muster/test/phone-test';
import { createLogContent } from '@muster/test/records';
import { dropReply, interceptRequests } from '@muster/test/transport';
import dayjs from 'dayjs';
import { describe, expect } from 'vitest';
import { selectLogs } from '../../sync/selectors';
import { saveLog } from '../../sync/writes';
import { deleteAccount, exportData } from './account-actions';
import { accountFeature } from './feature';
import { notificationPreferencesChanged } from './notification-slice';
import { selectAccessStatus } from './selectors';
import { refreshSubscription } from './subscription-actions';

const POLL_OPTIONS = { timeout: 10_000 };

/** The state of the phone outside the app's store, with the ports that act on it. */
function createDevice() {
  const device = { entitlement: null, clockOffsetDays: 0, notices: new Map(), sharedFiles: [] };
  const ports = {
    getCurrentTime: () => dayjs().add(device.clockOffsetDays, 'day').toDate(),
    billing: { getEntitlement: async () => device.entitlement },
    push: {
      schedule: async (notice) => device.notices.set(notice.id, notice),
      cancel: async (id) => device.notices.delete(id),
      unregister: async () => device.notices.clear(),
    },
    shareFile: async (file) => device.sharedFiles.push(file),
    deleteSharedFiles: () => device.sharedFiles.splice(0),
  };
  return Object.assign(device, { ports });
}

const test = phoneTest.extend({
  device: ({}, provide) => provide(createDevice()),
  phone: async ({ openPhone, device }, provide) =>
    provide(await openPhone({ features: [accountFeature], ports: device.ports })),
});

const listUserKeys = (phone) =>
  [...phone.ports.storage.values.keys()].filter((key) => key.startsWith('user.'));

describe('the subscription', () => {
  test('lapses without stopping queued logs from syncing', async ({ server, athlete, phone }) => {
    phone.emit('offline');
    await phone.dispatch(saveLog(randomUUID(), createLogContent()));
    await endSubscription(server, athlete);

    phone.emit('online');
    await phone.synchronize();

    expect(phone.select(selectAccessStatus)).toBe('lapsed');
    expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced' }]);
  });

  test.for([
    [14, 'active'],
    [40, 'unconfirmed'],
  ])(
    'that renews tomorrow is, after %i days offline, %s',
    async ([dayCount, expectedStatus], { server, athlete, phone, device }) => {
      await setPaidUntil(server.db, [athlete.email], dayjs().add(1, 'day').toDate());
      await phone.synchronize();
      await phone.session.services.persistState();
      phone.emit('offline');

      device.clockOffsetDays = dayCount;
      await phone.relaunch();

      expect(phone.select(selectAccessStatus)).toBe(expectedStatus);
    },
  );

  test('that was bought just before a kill is delivered at the next launch', async ({
    server,
    athlete,
    phone,
    device,
  }) => {
    await endSubscription(server, athlete);
    await phone.synchronize();
    await phone.session.services.persistState();
    device.entitlement = { receipt: createReceipt() };

    await phone.relaunch();

    await expect.poll(() => phone.select(selectAccessStatus), POLL_OPTIONS).toBe('active');
  });

  test("of the phone's previous user cannot be restored", async ({ server, phone }) => {
    const entitlement = { receipt: createReceipt() };
    await (await createAthlete(server)).request('POST', '/me/purchases', entitlement);

    await expect(phone.dispatch(refreshSubscription(entitlement))).rejects.toThrow(
      'another Muster account',
    );
  });
});

describe('the morning reminder', () => {
  test.beforeEach(async ({ phone, device }) => {
    const reminderTime = { hour: 5, minute: 15 };
    phone.dispatch(notificationPreferencesChanged({ morningReminder: true, reminderTime }));
    await expect.poll(() => device.notices.size).toBe(1);
  });

  test('is scheduled daily at the chosen time', ({ device }) => {
    expect([...device.notices.values()]).toMatchObject([
      { trigger: { type: 'daily', hour: 5, minute: 15 } },
    ]);
  });

  test('is cancelled when it is switched off', async ({ phone, device }) => {
    phone.dispatch(notificationPreferencesChanged({ morningReminder: false }));

    await expect.poll(() => device.notices.size).toBe(0);
  });

  test('is cancelled at sign-out', async ({ phone, device }) => {
    await phone.session.services.endSession('signed_out');

    expect(device.notices.size).toBe(0);
  });
});

describe('an export', () => {
  test('holds a log that was still queued', async ({ phone, device }) => {
    void phone.dispatch(saveLog(randomUUID(), createLogContent({ title: 'Night ruck' })));

    await phone.dispatch(exportData('csv'));

    expect(device.sharedFiles[0].content).toContain('Night ruck');
  });

  test('is removed from the phone at sign-out', async ({ phone, device }) => {
    await phone.dispatch(exportData('json'));

    await phone.session.services.endSession('signed_out');

    expect(device.sharedFiles).toEqual([]);
  });
});

describe('account deletion', () => {
  const waitUntilDeleted = (phone) =>
    expect.poll(() => phone.manager.getState().reason, POLL_OPTIONS).toBe('account_deleted');

  test('erases the phone', async ({ phone }) => {
    await phone.dispatch(deleteAccount());

    expect(listUserKeys(phone)).toEqual([]);
    expect(phone.ports.tokenStorage.values.size).toBe(0);
  });

  test('fails offline and is not sent later', async ({ athlete, phone }) => {
    phone.emit('offline');
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('could not be reached');

    phone.emit('online');
    await phone.synchronize();

    expect((await athlete.request('GET', '/me')).status).toBe(200);
  });

  test('erases a second phone, queue included, when it comes online', async ({
    athlete,
    phone,
  }) => {
    phone.emit('offline');
    await phone.dispatch(saveLog(randomUUID(), createLogContent()));
    await athlete.request('DELETE', '/me');

    phone.emit('online');
    await waitUntilDeleted(phone);

    expect(listUserKeys(phone)).toEqual([]);
  });

  test('whose reply is lost erases the phone at the next request', async ({ phone }) => {
    interceptRequests(phone, 'DELETE /me', dropReply);
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('could not be reached');

    phone.emit('foreground');
    await waitUntilDeleted(phone);

    expect(listUserKeys(phone)).toEqual([]);
  });
});

describe('stored credentials', () => {
  test('survive a launch at which the secure store cannot be read', async ({ phone }) => {
    const { tokenStorage } = phone.ports;
    phone.ports.tokenStorage = {
      ...tokenStorage,
      getItem: () => Promise.reject(new Error('Locked')),
    };
    await phone.relaunch();
    expect(phone.manager.getState().status).toBe('unreadable');

    phone.ports.tokenStorage = tokenStorage;
    await phone.manager.restore();

    expect(phone.manager.getState().status).toBe('signedIn');
  });

  test('are discarded after a reinstall', async ({ phone }) => {
    await phone.kill();
    phone.ports.storage.values.clear();

    await phone.relaunch();

    expect(phone.manager.getState().status).toBe('signedOut');
  });
});
