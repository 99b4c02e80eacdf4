import { randomUUID } from 'node:crypto';
import { addDays } from '@muster/core/lib/dates';
import { test } from '@muster/test/api-test';
import { getToday } from '@muster/test/athlete';
import { createLogVersion, createMax } from '@muster/test/records';
import { expect } from 'vitest';
import { listRecords, putRecords } from './records';
import { claimWriteId, runUserWrite } from './user-write';

async function pullPage(athlete, { cursor, epoch } = { cursor: 0 }) {
  const query = new URLSearchParams({ cursor, today: getToday(), ...(epoch && { epoch }) });
  return (await athlete.request('GET', `/changes?${query.toString()}`)).body;
}

const listIds = (page) => page.changes.map((change) => change.id);

test('a slow write is not skipped by a pull that overtakes it', async ({ server, athlete }) => {
  const [slowMax, laterMax] = [createMax(), createMax()];

  const { overtakingPage, laterWrite } = await runUserWrite(
    server.db,
    athlete.id,
    async (write) => {
      await putRecords(write, 'maxes', [slowMax]);
      const pendingWrite = athlete.request('PUT', '/maxes', { items: [laterMax] });
      return { overtakingPage: await pullPage(athlete), laterWrite: pendingWrite };
    },
  );
  await laterWrite;

  expect(listIds(await pullPage(athlete, overtakingPage))).toEqual([slowMax.id, laterMax.id]);
});

test('a write that fails after recording its id is applied by the retry', async ({
  server,
  athlete,
}) => {
  const body = { writeId: randomUUID(), items: [createMax()] };
  const failedWrite = runUserWrite(server.db, athlete.id, async (write) => {
    await claimWriteId(write, body.writeId);
    throw new Error('Simulated crash');
  });
  await expect(failedWrite).rejects.toThrow('Simulated crash');

  await athlete.request('PUT', '/maxes', body);

  expect(await listRecords(server.db, athlete.id, 'maxes')).toEqual(body.items);
});

test('a late duplicate does not undo a newer write', async ({ athlete }) => {
  const max = createMax({ valueKg: 100 });
  const firstBody = { writeId: randomUUID(), items: [max] };
  await athlete.request('PUT', '/maxes', firstBody);
  await athlete.request('PUT', '/maxes', { items: [{ ...max, valueKg: 110 }] });

  const reply = await athlete.request('PUT', '/maxes', firstBody);

  expect(reply.body.changes).toMatchObject([{ data: { valueKg: 110 } }]);
});

test('a deletion beats a later edit of the same id', async ({ athlete }) => {
  const max = createMax();
  await athlete.request('PUT', '/maxes', { items: [], deletedIds: [max.id] });

  const reply = await athlete.request('PUT', '/maxes', { items: [max] });

  expect(reply.body.changes).toMatchObject([{ id: max.id, data: null }]);
});

test('the last enrollment to arrive is active and the other is paused', async ({
  server,
  athlete,
}) => {
  for (const programId of ['first', 'second']) {
    const enrollment = {
      id: randomUUID(),
      programId,
      status: 'active',
      startDate: getToday(),
      trainingWeekdays: [1],
    };
    await athlete.request('PUT', '/enrollments', { items: [enrollment] });
  }

  const enrollments = await listRecords(server.db, athlete.id, 'enrollments');
  expect(
    Object.fromEntries(enrollments.map(({ programId, status }) => [programId, status])),
  ).toEqual({ first: 'paused', second: 'active' });
});

test('pages deliver every record once and never split a write', async ({ athlete }) => {
  const batches = [1, 2, 3].map(() => Array.from({ length: 300 }, () => createMax()));
  for (const items of batches) await athlete.request('PUT', '/maxes', { items });

  const first = await pullPage(athlete);
  const second = await pullPage(athlete, first);

  expect([first, second].map((page) => [page.changes.length, page.hasMore])).toEqual([
    [600, true],
    [300, false],
  ]);
  expect(new Set([first, second].flatMap(listIds))).toEqual(
    new Set(batches.flat().map(({ id }) => id)),
  );
});

test.for([
  [14, { versions: [expect.anything()] }],
  [100, expect.not.objectContaining({ versions: expect.anything() })],
  [500, null],
])(
  'a log that is uploaded %d days late is pulled with the detail that phones cache',
  async ([ageDays, data], { athlete }) => {
    await athlete.request('PUT', '/maxes', { items: [createMax()] });
    const position = await pullPage(athlete);
    const date = addDays(getToday(), -ageDays);

    await athlete.request(
      'PUT',
      `/logs/${randomUUID()}`,
      createLogVersion({ date, updatedAt: `${date}T08:00:00Z` }),
    );

    expect((await pullPage(athlete, position)).changes).toMatchObject([
      { collection: 'logs', data },
    ]);
  },
);
