import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { addDays } from '@muster/core/lib/dates';
import { runMaintenanceQuery } from '@muster/dev/server/database';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { saveLog } from '@muster/mobile/sync/writes';
import { sql } from 'drizzle-orm';
import { execa } from 'execa';
import { test as baseTest, expect } from 'vitest';
import { getToday } from '../support/athlete';
import { createScratchDatabase } from '../support/database';
import { sendHttpRequest } from '../support/http';
import { createPhone } from '../support/phone';
import { createLogContent, createLogVersion } from '../support/records';
import { runNpmScript, startReleaseServer } from '../support/release-server';
import { getFreePort } from '../support/server';

const WRITER_COUNT = 6;
const MAX_WRITES_PER_WRITER = 2000;
const POLL_OPTIONS = { timeout: 30_000 };

/** Two instances that start, and so migrate, at the same moment. */
const test = baseTest.extend({
  async cluster({}, provide) {
    const database = await createScratchDatabase();
    const instances = await Promise.all(
      [1, 2].map(() => startReleaseServer({ DATABASE_URL: database.url })),
    );
    const credentials = { email: 'athlete@example.test', password: 'a long enough password' };
    const { body: session } = await sendHttpRequest(
      'POST',
      `${instances[0].url}/auth/signup`,
      credentials,
    );

    await provide({ database, instances, session });
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await database.drop();
  },
});

/** Writes logs to both instances, applying `injectFault` after the first hundred. */
async function writeThroughFault({ instances, session }, injectFault) {
  const acknowledgedIds = [];
  const statuses = new Set();
  let isStopped = false;

  async function writeLogs(url: string) {
    for (let count = 0; count < MAX_WRITES_PER_WRITER && !isStopped; count += 1) {
      const id = randomUUID();
      const { status } = await sendHttpRequest(
        'PUT',
        `${url}/logs/${id}`,
        createLogVersion(),
        session.accessToken,
      ).catch(() => ({ status: 'no reply' }));
      statuses.add(status);
      if (status === 200) acknowledgedIds.push(id);
      else await delay(20);
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, (_, index) =>
    writeLogs(instances[index % 2].url),
  );
  const waitForMoreWrites = () =>
    expect
      .poll(() => acknowledgedIds.length, POLL_OPTIONS)
      .toBeGreaterThan(acknowledgedIds.length + 100);
  try {
    await waitForMoreWrites();
    await injectFault();
    await waitForMoreWrites();
  } finally {
    isStopped = true;
    await Promise.all(writers);
  }

  const listUrl = `${instances[1].url}/logs?from=${addDays(getToday(), -1)}&to=${getToday()}`;
  const { body } = await sendHttpRequest('GET', listUrl, undefined, session.accessToken);
  const storedIds = new Set(body.items.map((log) => log.id));
  return { statuses: [...statuses], lostIds: acknowledgedIds.filter((id) => !storedIds.has(id)) };
}

function cutConnections({ url }) {
  const name = new URL(url).pathname.slice(1);
  return runMaintenanceQuery(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`,
  );
}

test('killing an instance under load loses no acknowledged write', async ({ cluster }) => {
  const { lostIds } = await writeThroughFault(cluster, () => cluster.instances[0].stop('SIGKILL'));

  expect(lostIds).toEqual([]);
});

test('cutting every database connection under load shows only as 503s', async ({ cluster }) => {
  const { lostIds, statuses } = await writeThroughFault(cluster, () =>
    cutConnections(cluster.database),
  );

  expect(lostIds).toEqual([]);
  expect(statuses.filter((status) => status !== 503)).toEqual([200]);
});

const ADD_JOB = `select graphile_worker.add_job('delete_expired_write_receipts')`;

async function runQuery({ url }, query: string) {
  return (await execa('psql', [url, '-Atc', query])).stdout;
}

async function expectNewJobToRun(database) {
  const jobId = await runQuery(database, `select (add_job).id from (${ADD_JOB}) as added`);
  const countJobs = () =>
    runQuery(database, `select count(*) from graphile_worker.jobs where id = ${jobId}`);
  await expect.poll(countJobs, POLL_OPTIONS).toBe('0');
}

test('jobs resume after every database connection is cut', async ({ cluster: { database } }) => {
  await cutConnections(database);

  await expectNewJobToRun(database);
});

test("jobs resume after a job's result could not be written", async ({
  cluster: { database, instances },
}) => {
  await instances[1].stop();
  // A sequence counts the refusals, because it is not rolled back with them.
  await runQuery(
    database,
    `create sequence refusals;
    create function refuse() returns trigger language plpgsql as
      $$ begin perform nextval('refusals'); raise 'refused'; end $$;
    create trigger refuse before delete on graphile_worker._private_jobs execute function refuse();
    ${ADD_JOB}`,
  );
  await expect
    .poll(() => runQuery(database, 'select is_called from refusals'), POLL_OPTIONS)
    .toBe('t');

  await runQuery(database, 'drop function refuse cascade');

  await expectNewJobToRun(database);
  expect(await instances[0].stop()).toBe(0);
});

test('SIGTERM under load drains and exits cleanly', async ({ cluster }) => {
  const { lostIds, statuses } = await writeThroughFault(cluster, async () => {
    expect(await cluster.instances[0].stop('SIGTERM')).toBe(0);
  });

  expect(lostIds).toEqual([]);
  expect(statuses.filter((status) => status !== 'no reply')).toEqual([200]);
});

test('SIGTERM does not wait indefinitely for a stalled upload', async ({ cluster }) => {
  const [instance] = cluster.instances;
  const headers = { 'Content-Length': 100, Expect: '100-continue' };
  const upload = request(`${instance.url}/auth/login`, { method: 'POST', headers });
  await once(upload, 'continue');

  const [exitCode] = await Promise.all([instance.stop('SIGTERM'), once(upload, 'error')]);

  expect(exitCode).toBe(0);
});

test('after a restore from pg_dump, a phone stays signed in and returns the newer log', async ({
  cluster,
  onTestFinished,
}) => {
  const phone = createPhone(cluster.instances[0]);
  const restoredDatabase = await createScratchDatabase();
  onTestFinished(restoredDatabase.drop);
  async function syncNewLog() {
    await phone.dispatch(saveLog(randomUUID(), createLogContent()));
    await phone.synchronize();
  }
  await phone.signIn({ startSession: () => cluster.session });
  await syncNewLog();
  const backup = await execa('pg_dump', ['--format=custom', cluster.database.url], {
    encoding: 'buffer',
  });
  await syncNewLog();

  const settings = { DATABASE_URL: restoredDatabase.url };
  await execa('pg_restore', ['--dbname', restoredDatabase.url], { input: backup.stdout });
  await runNpmScript('admin', ['sync', 'reset'], settings);
  const restoredServer = await startReleaseServer(settings);
  onTestFinished(() => Promise.all([phone.kill(), restoredServer.stop()]));
  phone.ports.apiUrl = restoredServer.url;
  await phone.synchronize();
  await phone.synchronize();

  expect(phone.select(selectLogs)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
  expect(await runQuery(restoredDatabase, 'select count(*) from log_versions')).toBe('2');
});

test('an unreachable database stops the server with one sentence', async () => {
  const settings = { DATABASE_URL: `postgres://127.0.0.1:${await getFreePort()}/muster` };

  await expect(startReleaseServer(settings)).rejects.toThrow(
    /: Cannot connect to PostgreSQL .* set DATABASE_URL .*\.$/,
  );
});

test('a port that is in use stops the server with one sentence', async ({ cluster }) => {
  const PORT = new URL(cluster.instances[0].url).port;

  await expect(startReleaseServer({ DATABASE_URL: cluster.database.url, PORT })).rejects.toThrow(
    /: Cannot listen on .* \(EADDRINUSE\): change HOST or PORT\.$/,
  );
});

test('every invalid setting is named at start', async () => {
  await expect(startReleaseServer({ DATABASE_URL: '', APP_SECRET: 'short' })).rejects.toThrow(
    'DATABASE_URL is not set.\nAPP_SECRET is invalid: must have 32 characters or more.',
  );
});
