import { randomUUID } from 'node:crypto';
import { putRecords } from '@muster/server/sync/records';
import { runUserWrite } from '@muster/server/sync/user-write';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { postAuth, signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { signInWithApple } from '../support/apple';
import { seedTraining } from '../support/athlete';
import { createTestTeam } from '../support/chat';
import { createLogVersion, createMax } from '../support/records';
import { createAthleteWithData, selectUserRows } from './user-rows';

/** Searches whole rows, so it also finds a copy in a column that has no foreign key. */
async function listTablesContaining({ db }, text: string) {
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const matchingNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await db.execute(sql`
      select 1 from ${sql.identifier(tablename)} as stored where strpos(stored::text, ${text}) > 0`);
    if (rowCount > 0) matchingNames.push(tablename);
  }
  return matchingNames;
}

test('the test athlete has a row in every table that refers to a user', async ({ server }) => {
  const athlete = await createAthleteWithData(server);

  const rowsByTable = await selectUserRows(server, athlete.id);

  expect(Object.keys(rowsByTable).filter((table) => rowsByTable[table].length === 0)).toEqual([]);
});

test("no table keeps a deleted user's id, address, text or photo", async ({ server }) => {
  const athlete = await createAthleteWithData(server);

  await athlete.request('DELETE', '/me');

  for (const text of [athlete.id, athlete.email, athlete.privateText, athlete.photo.id]) {
    expect(await listTablesContaining(server, text)).toEqual([]);
  }
});

test("another user's rows are untouched", async ({ server }) => {
  const athlete = await createAthleteWithData(server);
  const otherAthlete = await createAthleteWithData(server);
  const expectedRows = await selectUserRows(server, otherAthlete.id);

  await athlete.request('DELETE', '/me');

  expect(await selectUserRows(server, otherAthlete.id)).toEqual(expectedRows);
});

test("a teammate's reply to a deleted user is kept", async ({ server, athlete }) => {
  const team = await createTestTeam(server, [athlete]);
  const question = await team.postMessage(athlete, 'How heavy?');
  await team.postMessage(team.coach, '20 kg', { replyToId: question.id });

  await athlete.request('DELETE', '/me');

  expect((await selectUserRows(server, team.coach.id)).messages).toMatchObject([{ text: '20 kg' }]);
});

test('the Apple grant is revoked', async ({ server, athlete }) => {
  const { apple } = server.accountStandIns;
  await signInWithApple(server, athlete.email);
  expect(apple.hasGrant(athlete.email)).toBe(true);

  await athlete.request('DELETE', '/me');

  await expect.poll(() => apple.hasGrant(athlete.email), { timeout: 10_000 }).toBe(false);
});

test('both tokens of a deleted account are answered with account_deleted', async ({
  server,
  athlete,
}) => {
  await athlete.request('DELETE', '/me');

  const write = await athlete.request('PUT', `/logs/${randomUUID()}`, createLogVersion());
  const refresh = await postAuth(server, 'refresh', athlete.session);

  expect(write.body.error.code).toBe('account_deleted');
  expect(refresh.body.error.code).toBe('account_deleted');
});

test('a write that was authorised before the deletion is refused', async ({ server, athlete }) => {
  await athlete.request('DELETE', '/me');

  const lateWrite = runUserWrite(server.db, athlete.id, (write) =>
    putRecords(write, 'maxes', [createMax()]),
  );

  await expect(lateWrite).rejects.toMatchObject({ code: 'account_deleted' });
});

test('the address can sign up again, to an empty account', async ({ server, athlete }) => {
  await seedTraining(server, athlete, { dayCount: 7 });
  await athlete.request('DELETE', '/me');

  const { user } = (await signUp(server, athlete.email)).body;

  expect(user.id).not.toBe(athlete.id);
  expect((await selectUserRows(server, user.id)).records).toEqual([]);
});
