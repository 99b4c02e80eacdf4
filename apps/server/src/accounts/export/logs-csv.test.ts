import { randomUUID } from 'node:crypto';
import { test } from '@muster/test/api-test';
import { createLogVersion } from '@muster/test/records';
import Papa from 'papaparse';
import { expect } from 'vitest';

const putLog = (athlete, fields, logId = randomUUID()) =>
  athlete.request('PUT', `/logs/${logId}`, createLogVersion(fields));

async function fetchCsvRows(athlete) {
  const { body } = await athlete.request('GET', '/me/export/logs');
  return Papa.parse(body.csv, { header: true, skipEmptyLines: true }).data;
}

test('each set is a row, oldest log first', async ({ athlete }) => {
  const squat = { movementId: 'back-squat', movementName: 'Back squat', reps: 5, loadKg: 102.5 };
  await putLog(athlete, { date: '2026-05-02', sets: [squat, { ...squat, reps: 4 }] });
  await putLog(athlete, { date: '2026-05-01', sets: [{ movementId: 'ruck', distanceM: 8000 }] });

  expect(await fetchCsvRows(athlete)).toMatchObject([
    { date: '2026-05-01', set: '1', movement: 'ruck', distance_m: '8000' },
    { date: '2026-05-02', set: '1', movement: 'Back squat', reps: '5', load_kg: '102.5' },
    { date: '2026-05-02', set: '2', reps: '4' },
  ]);
});

test('only the winning version of a conflict is exported', async ({ athlete }) => {
  const logId = randomUUID();
  await putLog(athlete, { title: 'Newer', updatedAt: '2026-05-02T00:00:00Z' }, logId);
  await putLog(athlete, { title: 'Older', updatedAt: '2026-05-01T00:00:00Z' }, logId);

  expect(await fetchCsvRows(athlete)).toMatchObject([{ workout: 'Newer' }]);
});

test('commas, quotes and line breaks stay in their cell', async ({ athlete }) => {
  const notes = 'Wet, "heavy"\n=and slow';
  await putLog(athlete, { notes });

  expect(await fetchCsvRows(athlete)).toMatchObject([{ notes }]);
});

test.for(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\n2'])(
  'the note %j does not become a formula',
  async (notes, { athlete }) => {
    await putLog(athlete, { notes });

    expect(await fetchCsvRows(athlete)).toMatchObject([{ notes: `'${notes}` }]);
  },
);
