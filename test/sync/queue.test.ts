import { randomUUID } from 'node:crypto';
import { runBackgroundSync } from '@muster/mobile/session/background-sync';
import { selectQueueEntries } from '@muster/mobile/sync/queue-slice';
import { retryEntry } from '@muster/mobile/sync/rejections';
import { createRecordsSelector, selectLogs, selectUser } from '@muster/mobile/sync/selectors';
import { saveLog, saveProfile, saveRecords } from '@muster/mobile/sync/writes';
import { rotateEpochs } from '@muster/server/sync/epochs';
import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../support/phone-test';
import { createLogContent, createMax } from '../support/records';
import { createErrorResponse, dropReply, interceptRequests } from '../support/transport';

const LOG_ID = '00000000-0000-4000-8000-000000000001';
const LOG_ROUTE = `PUT /logs/${LOG_ID}`;

/** Saves a version of the log `LOG_ID` that replaces whatever the phone shows of it. */
function saveDuration(phone, durationMin: number) {
  const shown = phone.select(selectLogs).find((log) => log.id === LOG_ID);
  return phone.dispatch(saveLog(LOG_ID, createLogContent({ durationMin }), shown?.versionIds));
}

const listSyncStates = (phone) => phone.select(selectLogs).map((log) => log.syncState);

test('a log saved offline survives a kill and syncs on reconnection', async ({ phone }) => {
  phone.emit('offline');
  await saveDuration(phone, 60);
  await phone.relaunch();
  expect(listSyncStates(phone)).toEqual(['pending']);

  phone.emit('online');

  await expect.poll(() => listSyncStates(phone), { timeout: 10_000 }).toEqual(['synced']);
});

test('logs are sent oldest first', async ({ phone }) => {
  phone.emit('offline');
  for (const durationMin of [1, 2, 3])
    await phone.dispatch(saveLog(randomUUID(), createLogContent({ durationMin })));
  await phone.synchronize();
  const sentDurations = [];
  interceptRequests(phone, 'PUT /logs', (send, { body }) => {
    sentDurations.push(JSON.parse(body).durationMin);
    return send();
  });

  phone.emit('online');
  await phone.synchronize();

  expect(sentDurations).toEqual([1, 2, 3]);
});

test('an edit made after a lost reply wins without a conflict', async ({ phone }) => {
  const endInterception = interceptRequests(phone, LOG_ROUTE, dropReply);
  await saveDuration(phone, 60);
  await phone.synchronize();
  await saveDuration(phone, 70);

  endInterception();
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ durationMin: 70, syncState: 'synced' }]);
});

test('an edit made while the first version is in flight is still sent', async ({ phone }) => {
  const endInterception = interceptRequests(phone, LOG_ROUTE, async (send) => {
    endInterception();
    await saveDuration(phone, 70);
    return send();
  });

  await saveDuration(phone, 60);
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ durationMin: 70, syncState: 'synced' }]);
});

test('a pull that began before an edit does not hide the edit', async ({ phone }) => {
  interceptRequests(phone, 'GET /changes', async (send) => {
    const response = await send();
    phone.emit('offline');
    await saveDuration(phone, 70);
    return response;
  });

  await saveDuration(phone, 60);
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ durationMin: 70, syncState: 'pending' }]);
});

test('edits on two phones are a conflict on both until one version is chosen', async ({
  phone,
  openPhone,
}) => {
  await saveDuration(phone, 60);
  await phone.synchronize();
  const otherPhone = await openPhone();
  const synchronizeBoth = async () => {
    for (const each of [phone, otherPhone, phone]) await each.synchronize();
  };

  await Promise.all([saveDuration(phone, 41), saveDuration(otherPhone, 42)]);
  await synchronizeBoth();
  expect([phone, otherPhone].flatMap(listSyncStates)).toEqual(['conflict', 'conflict']);

  await saveDuration(phone, 41);
  await synchronizeBoth();
  expect(otherPhone.select(selectLogs)).toMatchObject([{ durationMin: 41, syncState: 'synced' }]);
});

test.for([
  ['a login page', () => new Response('<html>Gym Wi-Fi</html>')],
  ['a reply for another version', () => Response.json({ versionId: randomUUID(), versions: [] })],
  ["a proxy's 403", () => new Response('Forbidden', { status: 403 })],
  ['429', () => createErrorResponse(429, 'rate_limited')],
  ['503', () => createErrorResponse(503, 'unavailable')],
])('%s leaves the log pending', async ([, createResponse], { phone }) => {
  interceptRequests(phone, LOG_ROUTE, createResponse);

  await saveDuration(phone, 60);
  await phone.synchronize();

  expect(phone.select(selectQueueEntries)).toMatchObject([{ rejection: null }]);
});

test('a request that hangs is aborted and leaves the log pending', async ({
  phone,
  onTestFinished,
}) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const signals = [];
  interceptRequests(phone, LOG_ROUTE, (_send, { signal }) => {
    signals.push(signal);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });

  await saveDuration(phone, 60);
  await vi.advanceTimersByTimeAsync(20_000);

  expect(signals).toMatchObject([{ aborted: true }]);
  expect(listSyncStates(phone)).toEqual(['pending']);
});

test.for([
  [422, 'unprocessable'],
  [500, 'internal_error'],
])(
  'an entry that always draws %d is kept and does not hold up other records',
  async ([status, code], { phone }) => {
    interceptRequests(phone, LOG_ROUTE, () => createErrorResponse(status, code));
    await saveDuration(phone, 60);
    await phone.dispatch(saveLog(randomUUID(), createLogContent()));

    for (let passCount = 0; passCount < 3; passCount += 1) await phone.synchronize();

    expect(listSyncStates(phone)).toEqual(['pending', 'synced']);
  },
);

async function saveRejectedEdit(phone) {
  await saveDuration(phone, 60);
  await phone.synchronize();
  const endInterception = interceptRequests(phone, LOG_ROUTE, () =>
    createErrorResponse(422, 'unprocessable', 'Too long'),
  );
  await saveDuration(phone, 900);
  await phone.synchronize();
  endInterception();
}

test('a rejected entry keeps its reason until it is retried', async ({ phone }) => {
  await saveRejectedEdit(phone);
  await phone.synchronize();
  const [entry] = phone.select(selectQueueEntries);
  expect(entry.rejection).toBe('Too long');

  phone.dispatch(retryEntry(entry.id));
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ durationMin: 900, syncState: 'synced' }]);
});

test('a correction replaces a rejected entry and takes over its parents', async ({ phone }) => {
  await saveRejectedEdit(phone);

  await saveDuration(phone, 90);
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([{ durationMin: 90, syncState: 'synced' }]);
});

test('two phones that change different profile fields keep both changes', async ({
  phone,
  openPhone,
}) => {
  const otherPhone = await openPhone();
  await otherPhone.dispatch(saveProfile({ heightCm: 190 }));
  await phone.dispatch(saveProfile({ weightKg: 90 }));

  await otherPhone.synchronize();
  await phone.synchronize();

  expect(phone.select(selectUser)).toMatchObject({ heightCm: 190, weightKg: 90 });
});

test('the background task sends the queue without a screen', async ({ phone }) => {
  const endInterception = interceptRequests(phone, LOG_ROUTE, dropReply);
  await saveDuration(phone, 60);
  await phone.synchronize();
  endInterception();

  expect(await runBackgroundSync(phone.manager)).toBe(true);
  expect(listSyncStates(phone)).toEqual(['synced']);
});

test('a phone returns what a restored database lost', async ({
  server,
  athlete,
  phone,
  openPhone,
}) => {
  const max = createMax();
  await saveDuration(phone, 60);
  await phone.dispatch(saveRecords('maxes', [max]));
  await phone.synchronize();
  await server.db.execute(sql`delete from records where user_id = ${athlete.id}`);
  await server.db.execute(sql`delete from log_versions where user_id = ${athlete.id}`);
  await server.db.execute(sql`update users set revision = 0 where id = ${athlete.id}`);
  await rotateEpochs(server.db);

  await phone.synchronize();
  await phone.synchronize();

  const newPhone = await openPhone();
  expect(newPhone.select(selectLogs)).toMatchObject([{ id: LOG_ID, syncState: 'synced' }]);
  expect(newPhone.select(createRecordsSelector('maxes'))).toEqual([max]);
});
