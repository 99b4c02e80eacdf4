import { randomUUID } from 'node:crypto';
import { test } from '@muster/test/api-test';
import { createAthlete } from '@muster/test/athlete';
import { createLogVersion } from '@muster/test/records';
import { expect } from 'vitest';

const DATE = '2026-06-01';

function createVersion(fields = {}, parents = []) {
  const replaces = parents.map((parent) => parent.versionId);
  return createLogVersion({ date: DATE, updatedAt: `${DATE}T18:00:00Z`, replaces, ...fields });
}

function createLogClient(athlete, id = randomUUID()) {
  return {
    id,
    putVersion: (version) => athlete.request('PUT', `/logs/${id}`, version),
    listLogs: async () =>
      (await athlete.request('GET', `/logs?from=${DATE}&to=${DATE}`)).body.items,
  };
}

test('a version delivered many times at once is stored once', async ({ athlete }) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  const version = createVersion({ durationMin: 50, sessionRpe: 7 });

  await Promise.all(Array.from({ length: 12 }, () => putVersion(version)));

  expect(await listLogs()).toMatchObject([{ load: 350, syncState: 'synced' }]);
});

test('a correction from a slow clock replaces its parent without a conflict', async ({
  athlete,
}) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  const original = createVersion();
  await putVersion(original);

  await putVersion(
    createVersion({ durationMin: 70, updatedAt: '2020-01-01T00:00:00Z' }, [original]),
  );

  expect(await listLogs()).toMatchObject([
    { durationMin: 70, syncState: 'synced', updatedAt: `${DATE}T18:00:00.001Z` },
  ]);
});

test('a version that arrives after its successor stays replaced', async ({ athlete }) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  const original = createVersion();
  await putVersion(createVersion({ durationMin: 70 }, [original]));

  await putVersion(original);

  expect(await listLogs()).toMatchObject([{ durationMin: 70, syncState: 'synced' }]);
});

test.for(['older first', 'newer first'])(
  'rival edits are both kept, newer first: %s',
  async (order, { athlete }) => {
    const { putVersion } = createLogClient(athlete);
    const original = createVersion();
    const older = createVersion({ durationMin: 41, updatedAt: `${DATE}T19:00:00Z` }, [original]);
    const newer = createVersion({ durationMin: 42, updatedAt: `${DATE}T20:00:00Z` }, [original]);
    const [first, second] = order === 'older first' ? [older, newer] : [newer, older];
    await putVersion(original);
    await putVersion(first);

    const reply = await putVersion(second);

    expect(reply).toMatchObject({
      status: 409,
      body: { versionId: second.versionId, versions: [{ durationMin: 42 }, { durationMin: 41 }] },
    });
  },
);

test('a clock that is years fast does not win against a later edit', async ({ athlete }) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  await putVersion(createVersion({ durationMin: 1, updatedAt: '2090-01-01T00:00:00Z' }));
  await listLogs();

  await putVersion(createVersion({ durationMin: 2, updatedAt: new Date().toISOString() }));

  expect(await listLogs()).toMatchObject([{ durationMin: 2, syncState: 'conflict' }]);
});

test('an edit survives a deletion that did not see it', async ({ athlete }) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  const original = createVersion();
  await putVersion(original);
  await putVersion(createVersion({ isDeleted: true }, [original]));
  expect(await listLogs()).toEqual([]);

  await putVersion(createVersion({ durationMin: 70 }, [original]));

  expect(await listLogs()).toMatchObject([{ durationMin: 70 }]);
});

test('a version that closes a replacement cycle is refused', async ({ athlete }) => {
  const { putVersion, listLogs } = createLogClient(athlete);
  const versionId = randomUUID();
  const first = createVersion({}, [{ versionId }]);
  await putVersion(first);

  const reply = await putVersion(createVersion({ versionId }, [first]));

  expect(reply.status).toBe(422);
  expect(await listLogs()).toMatchObject([{ versionId: first.versionId }]);
});

test("another athlete's log does not exist", async ({ server, athlete }) => {
  const { id, putVersion } = createLogClient(athlete);
  await putVersion(createVersion());

  const reply = await (await createAthlete(server)).request('GET', `/logs/${id}`);

  expect(reply.status).toBe(404);
});

test('summary pages cover every log once, even when they share a date', async ({ athlete }) => {
  const clients = Array.from({ length: 60 }, () => createLogClient(athlete));
  await Promise.all(clients.map(({ putVersion }) => putVersion(createVersion())));

  const first = (await athlete.request('GET', '/log-summaries?beforeDate=2026-06-02')).body.items;
  const query = `beforeDate=${DATE}&beforeId=${first.at(-1).id}`;
  const second = (await athlete.request('GET', `/log-summaries?${query}`)).body.items;

  expect([first.length, second.length]).toEqual([50, 10]);
  expect(new Set([...first, ...second].map(({ id }) => id))).toEqual(
    new Set(clients.map(({ id }) => id)),
  );
});
