import { randomUUID } from 'node:crypto';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { saveLog } from '@muster/mobile/sync/writes';
import { expect } from 'vitest';
import { test } from '../support/phone-test';
import { createLogContent } from '../support/records';

test('a log saved offline survives a kill and syncs on reconnection', async ({ phone }) => {
  phone.emit('offline');
  await phone.dispatch(saveLog(randomUUID(), createLogContent()));
  await phone.relaunch();
  expect(phone.select(selectLogs)).toMatchObject([{ syncState: 'pending' }]);

  phone.emit('online');

  await expect
    .poll(() => phone.select(selectLogs), { timeout: 10_000 })
    .toMatchObject([{ syncState: 'synced' }]);
});
