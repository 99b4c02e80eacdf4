import { createBenchmark } from '@muster/test/programs';
import { expect, test } from 'vitest';
import { formatClock } from '../units/format';
import { calculatePersonalPace, predictRunTime } from './pace';

const FIVE_KM_IN_25_MIN = createBenchmark();
const RUCK_AT_9_MIN_PER_KM = createBenchmark({
  kind: 'ruck',
  distanceM: 6000,
  valueSec: 3240,
  packKg: 16,
});

function calculateStepPace(kind, benchmarks, fields = {}) {
  const step = { kind: 'steady', movementId: kind, zone: 2, durationSec: 1800, ...fields };
  return calculatePersonalPace(step, kind, benchmarks);
}

test('20:00 for 5 km predicts 41:42 for 10 km', () => {
  expect(formatClock(predictRunTime(createBenchmark({ valueSec: 1200 }), 10_000))).toBe('41:42');
});

test('run zones are multiples of the 5 km pace', () => {
  const paces = [1, 2, 3, 4, 5].map((zone) =>
    calculateStepPace('run', [FIVE_KM_IN_25_MIN], { zone }),
  );
  expect(paces.map(formatClock)).toEqual(['7:15', '6:30', '5:48', '5:21', '4:57']);
});

test('a race takes the pace predicted for its own distance', () => {
  const pace = calculateStepPace('run', [FIVE_KM_IN_25_MIN], { zone: 4, distanceM: 21_097.5 });
  expect(formatClock(pace)).toBe('5:27');
});

test('the latest benchmark counts, even when it is slower', () => {
  const later = createBenchmark({ date: '2027-02-01', valueSec: 1800 });
  expect(calculateStepPace('run', [later, FIVE_KM_IN_25_MIN])).toBe(468);
});

test('two benchmarks of one date give the same pace in either order', () => {
  const benchmarks = [FIVE_KM_IN_25_MIN, createBenchmark({ valueSec: 1800 })];
  expect(calculateStepPace('run', benchmarks)).toBe(
    calculateStepPace('run', benchmarks.toReversed()),
  );
});

test.for([
  ['a sprint', { distanceM: 400, valueSec: 70 }],
  ['a marathon', { distanceM: 42_195, valueSec: 15_000 }],
  ['minutes typed as seconds', { valueSec: 25 }],
  ['a run without a distance', { distanceM: null }],
  ['a run with a heavy pack', { packKg: 15 }],
])('%s sets no run pace', ([, fields]) => {
  expect(calculateStepPace('run', [createBenchmark(fields)])).toBeUndefined();
});

test('a ruck takes its pace from a benchmark with a like pack', () => {
  expect(formatClock(calculateStepPace('ruck', [RUCK_AT_9_MIN_PER_KM], { packKg: 18 }))).toBe(
    '10:05',
  );
});

test('a 16 kg benchmark sets no pace for a 25 kg ruck', () => {
  expect(calculateStepPace('ruck', [RUCK_AT_9_MIN_PER_KM], { packKg: 25 })).toBeUndefined();
});

test('a step with gain has no pace', () => {
  expect(calculateStepPace('run', [FIVE_KM_IN_25_MIN], { gainM: 200 })).toBeUndefined();
});
