import { expect, test } from 'vitest';
import { formatWeight } from '../units/format';
import { suggestAdjustment } from './adjustment';
import { prescribeWorkout } from './prescription';
import { formatStepLoad } from './step-format';

const KG_PER_POUND = 0.45359237;
const SQUAT = { kind: 'sets', movementId: 'squat', sets: 5, reps: 5, pctOfMax: 75 };
const RUCK = {
  kind: 'steady',
  movementId: 'ruck',
  zone: 3,
  distanceM: 6000,
  gainM: 200,
  packKg: 16,
  paceSecPerKm: 560,
};
const MOVEMENTS = new Map([
  ['squat', { name: 'Squat', kind: 'barbell' }],
  ['ruck', { name: 'Ruck', kind: 'ruck' }],
]);

function prescribeBlock(block, adjustment, { maxKg = 140, units = 'metric', isTest = false } = {}) {
  const workouts = {
    workout: { isTest, blocks: [{ role: 'main', ...block }] },
    recoveryWorkout: { blocks: [{ role: 'main', title: 'Recovery', steps: [] }] },
  };
  const maxesByMovementId = new Map(maxKg ? [['squat', { valueKg: maxKg }]] : []);
  const athlete = { units, movementsById: MOVEMENTS, maxesByMovementId, benchmarks: [] };
  return prescribeWorkout(workouts, adjustment, athlete).blocks[0];
}

const prescribeOneStep = (step, ...options) =>
  prescribeBlock({ steps: [step] }, ...options).steps[0];

test.for([
  [75, 140, 'none', 105],
  [70, 87.5, 'none', 62.5],
  [75, 140, 'reduced', 95],
  [70, 120, 'reduced', 75],
])('%d percent of %d kg, adjustment %s, is %d kg', ([pctOfMax, maxKg, adjustment, expectedKg]) => {
  expect(prescribeOneStep({ ...SQUAT, pctOfMax }, adjustment, { maxKg }).loadKg).toBe(expectedKg);
});

test('an imperial load is rounded once, to 5 lb', () => {
  const step = prescribeOneStep(SQUAT, 'none', { maxKg: 315 * KG_PER_POUND, units: 'imperial' });
  expect(formatWeight(step.loadKg, 'imperial')).toBe('235 lb');
});

test('a lift without a max says "choose load"', () => {
  expect(formatStepLoad(prescribeOneStep(SQUAT, 'none', { maxKg: null }), 'metric')).toBe(
    'choose load',
  );
});

test('a reduced steady effort is shorter, lighter and one zone easier, without a pace', () => {
  expect(prescribeOneStep(RUCK, 'reduced')).toMatchObject({
    distanceM: 4800,
    gainM: 160,
    packKg: 14.5,
    zone: 2,
    paceSecPerKm: undefined,
  });
});

test('reduced intervals lose repeats but keep their length', () => {
  const intervals = { ...RUCK, kind: 'intervals', sets: 5, distanceM: 800, zone: 2 };
  expect(prescribeOneStep(intervals, 'reduced')).toMatchObject({
    sets: 4,
    distanceM: 800,
    zone: 2,
  });
});

test('a reduced AMRAP loses time, in whole minutes, and no sets', () => {
  const block = prescribeBlock(
    { clock: { type: 'amrap', durationSec: 720 }, steps: [SQUAT] },
    'reduced',
  );
  expect(block).toMatchObject({ clock: { durationSec: 600 }, steps: [{ sets: 5, loadKg: 95 }] });
});

test.for(['warmup', 'cooldown', 'mobility'])('a %s block is never reduced', (role) => {
  expect(prescribeBlock({ role, steps: [SQUAT, RUCK] }, 'reduced').steps).toMatchObject([
    { sets: 5, loadKg: 105 },
    RUCK,
  ]);
});

test('a test is never reduced', () => {
  expect(prescribeOneStep(RUCK, 'reduced', { isTest: true })).toMatchObject(RUCK);
});

test('the recovery version is the recovery workout', () => {
  expect(prescribeBlock({ steps: [SQUAT] }, 'recovery').title).toBe('Recovery');
});

test.for([
  ['green', false, 'none'],
  ['unknown', false, 'none'],
  ['amber', false, 'reduced'],
  ['amber', true, 'none'],
  ['red', true, 'recovery'],
])('band %s with isTest %s suggests %s', ([band, isTest, expected]) => {
  expect(suggestAdjustment(band, { isTest })).toBe(expected);
});
