import { test } from '@muster/test/api-test';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

const POLL_OPTIONS = { timeout: 20_000 };

/** Stores a job as a runner leaves it when it is killed, `lockAge` after taking it. */
async function insertLockedJob(db, lockAge: string) {
  const jobId = await addJob(db, 'delete_expired_write_receipts', sql`now() + interval '1 day'`);
  await db.execute(sql`
    update graphile_worker._private_jobs
    set run_at = now(), locked_by = 'runner-' || id, locked_at = now() - ${lockAge}::interval
    where id = ${jobId}`);
  return jobId;
}

async function addJob(db, name: string, runAt = sql`now()`) {
  const { rows } = await db.execute(
    sql`select id from graphile_worker.add_job(${name}, run_at => ${runAt})`,
  );
  return rows[0].id;
}

async function findJob(db, jobId) {
  const { rows } = await db.execute(sql`select * from graphile_worker.jobs where id = ${jobId}`);
  return rows[0];
}

async function runUnlockJob(db) {
  const jobId = await addJob(db, 'unlock_abandoned_jobs');
  await expect.poll(() => findJob(db, jobId), POLL_OPTIONS).toBeUndefined();
}

test('a job whose runner was killed runs again after the lock timeout', async ({
  server: { db },
}) => {
  const jobId = await insertLockedJob(db, '3 minutes');

  await runUnlockJob(db);

  await expect.poll(() => findJob(db, jobId), POLL_OPTIONS).toBeUndefined();
});

test('a job keeps its lock within the timeout', async ({ server: { db } }) => {
  const jobId = await insertLockedJob(db, '1 minute');

  await runUnlockJob(db);

  expect(await findJob(db, jobId)).toMatchObject({ locked_by: `runner-${jobId}` });
});
