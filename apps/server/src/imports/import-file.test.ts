import { readFileSync } from 'node:fs';
import { test } from '@muster/test/api-test';
import { expect } from 'vitest';
import groups from './fixtures/expected.json';

const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const samples = groups.flatMap(({ files, ...expected }) =>
  files.map((name) => ({ name, ...expected })),
);
const indexByDate = (items) => Object.fromEntries(items.map((item) => [item.date, item]));
const listYear = async (athlete, path) =>
  (await athlete.request('GET', `${path}?from=2026-01-01&to=2026-12-31`)).body.items;

test.for(samples.filter((sample) => !sample.refused))(
  '$name gives the expected metrics and scores',
  async ({ name, metrics, readiness }, { athlete }) => {
    const reply = await athlete.request('POST', '/imports', readFixture(name));

    const scores = readiness.map(({ date, score, band }) => ({ date, score, band }));
    expect(reply.body.source).toBe(metrics[0].source);
    expect(indexByDate(await listYear(athlete, '/metrics'))).toMatchObject(indexByDate(metrics));
    expect(indexByDate(await listYear(athlete, '/readiness'))).toMatchObject(indexByDate(scores));
  },
);

test.for(samples.filter((sample) => sample.refused))(
  '$name is refused and stores nothing',
  async ({ name }, { athlete }) => {
    const reply = await athlete.request('POST', '/imports', readFixture(name));

    expect(reply.status).toBe(422);
    expect(await listYear(athlete, '/metrics')).toEqual([]);
  },
);

test('an import erases no stored value', async ({ athlete }) => {
  await athlete.request('PUT', '/metrics', {
    items: [{ date: '2026-03-01', source: 'manual', hrvMs: 50, restingHr: 48 }],
  });

  await athlete.request('POST', '/imports', Buffer.from('date,hrv,resting hr\n2026-03-01,61,'));

  expect(await listYear(athlete, '/metrics')).toMatchObject([{ hrvMs: 61, restingHr: 48 }]);
});

test('importing a file again gives phones nothing to pull', async ({ athlete }) => {
  await athlete.request('POST', '/imports', readFixture('sheet.csv'));
  const { cursor, epoch } = (await athlete.request('GET', '/changes?cursor=0&today=2026-03-10'))
    .body;

  await athlete.request('POST', '/imports', readFixture('sheet.csv'));

  const pull = await athlete.request(
    'GET',
    `/changes?cursor=${cursor}&epoch=${epoch}&today=2026-03-10`,
  );
  expect(pull.body.changes).toEqual([]);
});
