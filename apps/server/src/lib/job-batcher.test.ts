import { randomUUID } from 'node:crypto';
import { test as apiTest } from '@muster/test/api-test';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createJobBatcher } from './job-batcher';

const test = apiTest.extend({
  // No handler has this name, so the jobs stay in the queue.
  async queue({ server: { db } }, provide) {
    const name = randomUUID();
    const query = sql`select 1 from graphile_worker.jobs where task_identifier = ${name}`;
    await provide({
      enqueueJobs: createJobBatcher(db, { name }),
      countJobs: async () => (await db.execute(query)).rowCount,
    });
  },
});

test('a call that arrives during an insert resolves only after its own jobs are stored', async ({
  queue,
}) => {
  void queue.enqueueJobs([{ index: 0 }]);
  await Promise.resolve();

  await queue.enqueueJobs([{ index: 1 }, { index: 2 }]);

  expect(await queue.countJobs()).toBe(3);
});

test('a failed insert rejects its caller and does not block the next', async ({ queue }) => {
  await expect(queue.enqueueJobs([{ unserializable: 1n }])).rejects.toThrow();

  await queue.enqueueJobs([{ index: 0 }]);

  expect(await queue.countJobs()).toBe(1);
});
