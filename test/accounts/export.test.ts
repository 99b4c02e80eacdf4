import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES } from '@muster/core/sync/collections';
import { expect } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { createAthleteWithData, selectUserRows } from './user-rows';

const SECTIONS_BY_TABLE = {
  records: COLLECTION_NAMES,
  log_versions: ['logVersions'],
  purchases: ['purchases'],
  apple_identities: ['appleIdentities'],
  vendor_grants: ['vendorAccounts'],
  vendor_records: ['vendorRecords'],
  room_members: ['rooms'],
  messages: ['messages'],
  photos: ['photos'],
};
/** Credentials and bookkeeping, which say nothing about the user. */
const OMITTED_TABLES = ['sessions', 'email_codes', 'vendor_authorizations', 'write_receipts'];
const SECRET_COLUMN_NAME = /hash|token|verifier/;
const TEAMMATE_TEXT = randomUUID();

const test = apiTest.extend({
  exported: [
    async ({ server }, provide) => {
      const athlete = await createAthleteWithData(server);
      await athlete.team.postMessage(athlete.team.coach, TEAMMATE_TEXT);
      const { body } = await athlete.request('GET', '/me/export');
      await provide({ athlete, body, rowsByTable: await selectUserRows(server, athlete.id) });
    },
    { scope: 'file' },
  ],
});

test('every table that refers to a user is exported or listed as omitted', ({ exported }) => {
  const expectedTables = ['users', ...Object.keys(SECTIONS_BY_TABLE), ...OMITTED_TABLES];

  expect(Object.keys(exported.rowsByTable).toSorted()).toEqual(expectedTables.toSorted());
});

test.for(Object.entries(SECTIONS_BY_TABLE))(
  'every row of %s is exported',
  ([table, sections], { exported }) => {
    const items = sections.flatMap((section) => exported.body.data[section]);

    expect(items).toHaveLength(exported.rowsByTable[table].length);
  },
);

test('a message is exported with its text and photo', ({ exported: { athlete, body } }) => {
  expect(body.data.messages).toMatchObject([
    { text: athlete.privateText, photoId: athlete.photo.id },
  ]);
  expect(body.data.photos).toEqual([{ id: athlete.photo.id, path: `/media/${athlete.photo.id}` }]);
});

test('no hash, token or join code is exported', ({ exported: { athlete, body, rowsByTable } }) => {
  const secrets = Object.values(rowsByTable)
    .flat()
    .flatMap(Object.entries)
    .filter(([column]) => SECRET_COLUMN_NAME.test(column))
    .map(([, value]) => value);

  expect(secrets).not.toEqual([]);
  for (const secret of [...secrets, athlete.team.joinCode]) {
    expect(JSON.stringify(body)).not.toContain(secret);
  }
});

test("a teammate's message is not exported", ({ exported }) => {
  expect(JSON.stringify(exported.body)).not.toContain(TEAMMATE_TEXT);
});
