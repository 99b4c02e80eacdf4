import { randomUUID } from 'node:crypto';
import { STEPS, createBlock, createTestDraft } from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import { indexPossibleDuplicates } from './duplicates';
import { buildLogBenchmark } from './log-benchmark';
import { collapseEqualSets, formatSet } from './log-format';
import { listLogHighlights } from './log-highlights';
import { buildQuickLogContent } from './quick-log';
import { compareVersions } from './version-comparison';

describe('buildLogBenchmark', () => {
  const logId = randomUUID();
  const { snapshot } = createTestDraft([createBlock([STEPS.ruck])], {
    isTest: true,
    benchmarkName: '4 km ruck',
  });
  const result = { movementId: 'ruck', durationSec: 2400, distanceM: 4000, packKg: 14 };
  const buildBenchmark = (fields) =>
    buildLogBenchmark(logId, { ...snapshot, sets: [{ ...result, ...fields }] });

  test('takes the time and the pack that were logged', () => {
    expect(buildBenchmark({})).toEqual({
      id: logId,
      name: '4 km ruck',
      kind: 'ruck',
      valueSec: 2400,
      date: snapshot.date,
      distanceM: 4000,
      packKg: 14,
    });
  });

  test('takes a watch distance close to the course as the course', () => {
    expect(buildBenchmark({ distanceM: 4070 }).distanceM).toBe(4000);
  });

  test.each([
    ['without a time', { durationSec: null }],
    ['that was cut short', { distanceM: 3000 }],
    ['of which only the warm-up was done', { isPreparatory: true }],
  ])('gives none for a test %s', (_description, fields) => {
    expect(buildBenchmark(fields)).toBeNull();
  });
});

describe('indexPossibleDuplicates', () => {
  const log = {
    id: 'first',
    date: '2027-01-07',
    adjustment: 'none',
    enrollmentId: 'enrollment',
    plannedWorkoutId: 'legs',
  };

  test.each([
    ['on the next day', { date: '2027-01-08' }, true],
    ['a week later, after stepping back', { date: '2027-01-14' }, false],
    ['as recovery on the day before', { date: '2027-01-06', adjustment: 'recovery' }, false],
    ['in another enrollment', { enrollmentId: 'other' }, false],
  ])('a second log %s is flagged: %o, %s', (_description, fields, expected) => {
    expect(indexPossibleDuplicates([log, { ...log, id: 'second', ...fields }]).has('first')).toBe(
      expected,
    );
  });
});

test('a comparison marks the changed field and the set that only one version has', () => {
  const set = { movementId: 'back-squat', loadKg: 100, reps: 5 };
  const version = { date: '2027-01-07', durationMin: 60, sessionRpe: 6, sets: [set] };

  const rows = compareVersions(
    [version, { ...version, sessionRpe: 8, sets: [set, set] }],
    'metric',
  );

  expect(rows.filter((row) => row.isDifferent)).toMatchObject([
    { label: 'Session RPE', values: ['6', '8'] },
    { label: 'Back squat, set 2', values: [undefined, '100 kg × 5'] },
  ]);
});

describe('listLogHighlights', () => {
  const log = { id: 'new', distanceM: 12_000, gainM: 100 };

  test('names the totals that beat every other log', () => {
    const logs = [log, { id: 'old', distanceM: 10_000, gainM: 300 }];
    expect(listLogHighlights(log, { logs, benchmarks: [], units: 'metric' })).toMatchObject([
      { title: 'Longest distance: 12 km' },
    ]);
  });

  test('finds no record in a first log', () => {
    expect(listLogHighlights(log, { logs: [log], benchmarks: [], units: 'metric' })).toEqual([]);
  });

  test('compares a test with the best earlier one', () => {
    const benchmarks = [
      { id: 'new', name: '5 km run', valueSec: 1400 },
      { id: 'old', name: '5 km run', valueSec: 1465 },
    ];
    expect(listLogHighlights(log, { logs: [], benchmarks, units: 'metric' })).toEqual([
      { title: '5 km run: 23:20', detail: '1:05 faster than your best benchmark.', isRecord: true },
    ]);
  });

  test('does not compare a ruck with one that had another pack', () => {
    const ruck = { name: '12-mile ruck', distanceM: 19_312 };
    const benchmarks = [
      { ...ruck, id: 'new', packKg: 16, valueSec: 10_500 },
      { ...ruck, id: 'old', packKg: 25, valueSec: 11_400 },
    ];
    expect(listLogHighlights(log, { logs: [], benchmarks, units: 'metric' })).toMatchObject([
      { detail: 'Your first benchmark for this test.', isRecord: false },
    ]);
  });
});

test('a quick ruck counts toward the endurance totals', () => {
  const { sets } = buildQuickLogContent({
    date: '2027-01-07',
    kind: 'ruck',
    durationMin: 90,
    sessionRpe: 5,
    outing: { distanceM: 9000 },
  });
  expect(sets).toMatchObject([{ isEndurance: true, durationSec: 5400, distanceM: 9000 }]);
});

test.each([
  [{ loadKg: 101.25, reps: 5, rpe: 8 }, 'metric', '101.25 kg × 5 · RPE 8'],
  [{ loadKg: 102.5, reps: 5 }, 'imperial', '226 lb × 5'],
  [{ loadKg: 24, distanceM: 40 }, 'metric', '24 kg × 40 m'],
  [{ durationSec: 45 }, 'metric', '45 s'],
  [
    { isEndurance: true, distanceM: 6437.376, durationSec: 3600 },
    'imperial',
    '4 mi · 1:00:00 · 15:00 /mi',
  ],
])('%o in %s units reads "%s"', (set, units, expected) => {
  expect(formatSet(set, units)).toBe(expected);
});

test('equal neighbouring sets are shown as one line', () => {
  expect(collapseEqualSets(['95 × 5', '95 × 5', '95 × 4'])).toEqual(['2 sets of 95 × 5', '95 × 4']);
});
