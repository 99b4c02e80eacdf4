import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { selectMetrics, selectTodayReadiness } from '@muster/mobile/features/readiness/selectors';
import { selectIsClockWrong } from '@muster/mobile/features/sync/selectors';
import { selectIsStorageFailing } from '@muster/mobile/store/app-slice';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { saveLog } from '@muster/mobile/sync/writes';
import { expect, vi } from 'vitest';
import { getToday, seedTraining } from '../support/athlete';
import { test } from '../support/phone-test';
import { createLogContent } from '../support/records';

const saveNewLog = (phone, fields) =>
  phone.dispatch(saveLog(randomUUID(), createLogContent(fields)));
const getUsedBytes = ({ values }) => Buffer.byteLength([...values.values()].join(''));

test.for([
  ['rejects', () => Promise.reject(new Error('I/O error'))],
  ['returns corrupt JSON', async () => '{"entries":'],
  ['returns an unknown shape', async () => JSON.stringify({ entries: '[1]', draft: 'null' })],
])(
  'a queue whose read %s is not overwritten, and opens on retry',
  async ([, readQueue], { phone }) => {
    phone.emit('offline');
    await saveNewLog(phone);
    const { storage } = phone.ports;
    const { getItem } = storage;
    storage.getItem = (key) => (key.endsWith('.queue') ? readQueue() : getItem(key));

    await phone.relaunch();
    expect(phone.manager.getState().status).toBe('unreadable');
    // redux-persist writes on a timer after it rehydrates.
    await new Promise((resolve) => setTimeout(resolve, 50));
    storage.getItem = getItem;
    await phone.manager.restore();

    expect(phone.select(selectLogs)).toHaveLength(1);
  },
);

test('a read that takes a minute is awaited', async ({ phone, onTestFinished }) => {
  phone.emit('offline');
  await saveNewLog(phone);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const { getItem } = phone.ports.storage;
  phone.ports.storage.getItem = async (key) => {
    if (key.endsWith('.queue')) await new Promise((resolve) => setTimeout(resolve, 60_000));
    return getItem(key);
  };

  await Promise.all([phone.relaunch(), vi.advanceTimersByTimeAsync(60_000)]);

  expect(phone.select(selectLogs)).toHaveLength(1);
});

test('a nearly full disk gives up its caches to save a log', async ({ server, athlete, phone }) => {
  await seedTraining(server, athlete, { band: 'green' });
  await phone.synchronize();
  await phone.session.services.persistState();
  phone.emit('offline');
  phone.ports.storage.capacityBytes = getUsedBytes(phone.ports.storage);

  expect(await saveNewLog(phone, { title: 'Last' })).toBe(true);

  await phone.relaunch();
  expect(phone.select(selectLogs).at(-1)).toMatchObject({ title: 'Last', syncState: 'pending' });
});

test('a save that cannot reach the disk is not called saved, and is sent from memory', async ({
  phone,
}) => {
  phone.ports.storage.capacityBytes = 0;

  expect(await saveNewLog(phone)).toBe(false);
  expect(phone.select(selectIsStorageFailing)).toBe(true);

  await phone.synchronize();
  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'synced' }]);
});

test('a queue never grows into a row that Android cannot read back', async ({ phone }) => {
  phone.emit('offline');
  const sets = Array.from({ length: 500 }, () => ({
    movementId: 'a'.repeat(80),
    movementName: '語'.repeat(80),
  }));
  const results = [];
  for (let index = 0; index < 12; index += 1) results.push(await saveNewLog(phone, { sets }));

  await phone.relaunch();

  expect(results).toContain(false);
  expect(phone.select(selectLogs)).toHaveLength(results.filter(Boolean).length);
});

test('the pull after a write does not store the cache a second time', async ({ phone }) => {
  // Every pull of an empty account is a snapshot, which replaces the caches.
  await saveNewLog(phone);
  await phone.synchronize();
  await phone.session.services.persistState();
  const setItem = vi.spyOn(phone.ports.storage, 'setItem');

  await saveNewLog(phone);
  await phone.synchronize();
  await phone.session.services.persistState();

  expect(setItem.mock.calls.filter(([key]) => key.endsWith('.logsCache'))).toHaveLength(1);
});

test('a cache that was dropped is pulled again', async ({ athlete, phone }) => {
  await saveNewLog(phone);
  await phone.synchronize();
  await phone.session.services.persistState();
  await phone.kill();
  expect(phone.ports.storage.values.delete(`user.${athlete.id}.logsCache`)).toBe(true);

  await phone.relaunch();
  await phone.synchronize();

  expect(phone.select(selectLogs)).toHaveLength(1);
});

test('records evicted by a clock that was a year fast return when it is corrected', async ({
  server,
  athlete,
  phone,
}) => {
  await seedTraining(server, athlete, { band: 'green', dayCount: 20 });
  phone.ports.getCurrentTime = () => new Date(addDays(getToday(), 365));
  phone.emit('foreground');
  await phone.synchronize();
  expect(phone.select(selectIsClockWrong)).toBe(true);
  expect(phone.select(selectMetrics)).toHaveLength(0);

  phone.ports.getCurrentTime = () => new Date();
  phone.emit('foreground');
  await phone.synchronize();

  expect(phone.select(selectMetrics)).toHaveLength(20);
});

test('offline, the phone scores queued logs as the server will', async ({
  server,
  athlete,
  phone,
}) => {
  await seedTraining(server, athlete, { band: 'amber', dayCount: 10 });
  await phone.synchronize();
  phone.emit('offline');
  await saveNewLog(phone, { date: addDays(getToday(), -14) });
  await saveNewLog(phone, { date: addDays(getToday(), -1), durationMin: 200 });
  const offlineReadiness = phone.select(selectTodayReadiness);

  phone.emit('online');
  await phone.synchronize();

  const { body } = await athlete.request('GET', `/readiness?from=${getToday()}&to=${getToday()}`);
  expect(offlineReadiness.loadComponent).toBeLessThan(100);
  expect(offlineReadiness).toMatchObject(body.items[0]);
});
