import { expect, test } from 'vitest';
import { fillLogFromActivity } from './activity-fill';

const RUN = { movementId: 'run', isEndurance: true };
const ACTIVITY = { id: 'garmin:1', durationSec: 2200, distanceM: 6100, gainM: 40, averageHr: 141 };

function fillSets(sets, activity = ACTIVITY) {
  return fillLogFromActivity({ sets }, activity)?.filledContent.sets;
}

test('a run by time takes its distance and time together', () => {
  expect(fillSets([{ ...RUN, durationSec: 2100 }])).toMatchObject([
    { durationSec: 2200, distanceM: 6100 },
  ]);
});

test('a timed course keeps its result and gains the heart rate', () => {
  const result = { durationSec: 1400, distanceM: 5000 };
  expect(fillSets([{ ...RUN, ...result }])).toMatchObject([{ ...result, averageHr: 141 }]);
});

test('a recording without a distance leaves the logged one', () => {
  const sets = fillSets([{ ...RUN, distanceM: 5000 }], { ...ACTIVITY, distanceM: null });
  expect(sets).toMatchObject([{ durationSec: 2200, distanceM: 5000 }]);
});

test.each([
  ['only a warm-up', [{ ...RUN, isPreparatory: true }]],
  ['the runs of a circuit', [RUN, { ...RUN }]],
  ['no blank figure', [{ ...RUN, durationSec: 1400, distanceM: 5000, gainM: 10, averageHr: 170 }]],
])('a log with %s is not filled', (_description, sets) => {
  expect(fillSets(sets)).toBeUndefined();
});
