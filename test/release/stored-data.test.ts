import { readFileSync, readdirSync } from 'node:fs';
import { startDevServer } from '@muster/dev/server/dev-server';
import { TEST_PASSWORD } from '@muster/dev/server/seed';
import { FEATURES } from '@muster/mobile/features/index';
import { selectTodayReadiness } from '@muster/mobile/features/readiness/selectors';
import { selectDraft, selectQueueEntries } from '@muster/mobile/sync/queue-slice';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { execa } from 'execa';
import { describe, expect, test as baseTest } from 'vitest';
import { createScratchDatabase } from '../support/database';
import { sendHttpRequest } from '../support/http';
import { createPhone } from '../support/phone';
import { getFreePort } from '../support/server';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

// Each release's phone is offline, with a finished workout and a morning entry queued and the
// next workout open. Its database holds the same athlete.
describe.for(readdirSync(FIXTURE_DIRECTORY))('data stored by release %s', (release) => {
  const readFixture = (name) =>
    readFileSync(new URL(`${release}/${name}`, FIXTURE_DIRECTORY), 'utf8');
  const account = JSON.parse(readFixture('account.json'));
  const storedPhone = JSON.parse(readFixture('phone.json'));

  const test = baseTest.extend({
    async server({}, provide) {
      const database = await createScratchDatabase();
      await execa('psql', ['--set=ON_ERROR_STOP=1', database.url], {
        input: readFixture('database.sql'),
      });
      const server = await startDevServer({ databaseUrl: database.url, port: await getFreePort() });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    async session({ server }, provide) {
      const credentials = { email: account.user.email, password: TEST_PASSWORD };
      await provide((await sendHttpRequest('POST', `${server.url}/auth/login`, credentials)).body);
    },
    async phone({ server, session }, provide) {
      const phone = createPhone(server, {
        features: FEATURES.map(({ slices }) => ({ slices })),
        ports: { getCurrentTime: () => new Date(`${storedPhone.savedAt.slice(0, 10)}T12:00`) },
      });
      for (const [key, value] of Object.entries(storedPhone.storage))
        await phone.ports.storage.setItem(key, value);
      phone.emit('offline');
      await phone.signIn({ startSession: () => session });
      await provide(phone);
      await phone.kill();
    },
  });

  test('the database opens with everything that the athlete had', async ({ server, session }) => {
    const reply = await sendHttpRequest(
      'GET',
      `${server.url}/me/export`,
      undefined,
      session.accessToken,
    );

    expect(reply.body).toMatchObject(account);
  });

  test('the phone opens offline with its score, queued log and open workout', ({ phone }) => {
    expect(phone.select(selectTodayReadiness).band).toBe('amber');
    expect(phone.select(selectLogs).at(-1)).toMatchObject({
      syncState: 'pending',
      versions: [{ sets: [{ movementId: 'back-squat', loadKg: 95 }] }],
    });
    expect(phone.select(selectDraft).snapshot.prescription.title).toBe('Easy run');
  });

  test("the phone's queue is accepted by this server", async ({ phone }) => {
    expect(phone.select(selectQueueEntries)).toHaveLength(2);

    phone.emit('online');
    await phone.synchronize();

    expect(phone.select(selectQueueEntries)).toEqual([]);
  });
});
