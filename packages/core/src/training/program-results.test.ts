import { readCatalogue } from '@muster/test/catalogue';
import { createBenchmark } from '@muster/test/programs';
import { createMax } from '@muster/test/records';
import { expect, test } from 'vitest';
import { compareMaxes, compareTests, findGoalProgress } from './program-results';

const { getProgram } = await readCatalogue();
const ruckProgram = getProgram('twelve-mile-ruck');
const RANGE = { from: '2027-01-04', to: '2027-03-27' };

function createRuckTest(date, valueSec) {
  return createBenchmark({
    name: '4-mile ruck',
    kind: 'ruck',
    distanceM: 6437.376,
    date,
    valueSec,
  });
}

test('a ruck test is scaled to the event and held against the standard', () => {
  const { gapSec } = findGoalProgress(ruckProgram, [createRuckTest('2027-01-09', 64 * 60)]);
  expect(gapSec).toBeCloseTo(12 * 60);
});

test('a climb test is scaled by gain', () => {
  const climb = createBenchmark({
    name: 'Climb test',
    kind: 'other',
    distanceM: null,
    valueSec: 1800,
  });
  expect(findGoalProgress(getProgram('mountain-ascent'), [climb]).projectedSec).toBe(6000);
});

test('a run test says nothing about a ruck standard', () => {
  const run = createBenchmark({ name: '2-mile run' });
  expect(findGoalProgress(getProgram('selection-preparation'), [run])).toBeUndefined();
});

test('results compare the first and last test within the enrollment', () => {
  const benchmarks = [
    createRuckTest('2027-03-20', 3400),
    createRuckTest('2026-06-01', 4200),
    createRuckTest('2027-01-09', 3800),
    createRuckTest('2027-02-27', 3600),
  ];
  expect(compareTests(ruckProgram, benchmarks, RANGE)).toMatchObject([
    { first: { valueSec: 3800 }, last: { valueSec: 3400 } },
  ]);
});

test('results do not compare tests that had different packs', () => {
  const benchmarks = [
    { ...createRuckTest('2027-01-09', 3800), packKg: 20 },
    { ...createRuckTest('2027-03-20', 3400), packKg: 10 },
  ];
  expect(compareTests(ruckProgram, benchmarks, RANGE)).toMatchObject([
    { first: { packKg: 20 }, last: undefined },
    { first: { packKg: 10 }, last: undefined },
  ]);
});

test('results compare the max at the start with the max at the end', () => {
  const maxes = [
    createMax({ date: '2026-01-01', valueKg: 120 }),
    createMax({ date: '2026-12-01', valueKg: 140 }),
    createMax({ date: '2027-03-01', valueKg: 150 }),
    createMax({ date: '2027-05-01', valueKg: 160 }),
  ];
  expect(compareMaxes(ruckProgram, maxes, RANGE)).toMatchObject([
    { first: { valueKg: 140 }, last: { valueKg: 150 } },
  ]);
});
