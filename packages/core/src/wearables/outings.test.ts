import { expect, test } from 'vitest';
import { findLogOuting, listUnloggedOutings } from './outings';

const TODAY = '2027-01-06';

function createActivity(source: string, fields = {}) {
  return {
    id: `${source}:1`,
    source,
    kind: 'run',
    date: TODAY,
    startedAt: `${TODAY}T07:00:00Z`,
    durationSec: 3600,
    distanceM: 10_000,
    gainM: null,
    averageHr: null,
    ...fields,
  };
}

function listOutings(activities, inputs = {}) {
  return listUnloggedOutings({ activities, logs: [], dismissedIds: [], today: TODAY, ...inputs });
}

const TWO_RECORDS = [
  createActivity('apple_health', { startedAt: `${TODAY}T07:02:00Z` }),
  createActivity('garmin'),
];

test('the same outing from two sources is offered once, from the dedicated wearable', () => {
  expect(listOutings(TWO_RECORDS)).toMatchObject([{ source: 'garmin' }]);
});

test('the record with a distance leads, and the other supplies what it lacks', () => {
  const strap = createActivity('whoop', { distanceM: null, durationSec: 4000, averageHr: 150 });

  expect(listOutings([strap, createActivity('garmin')])).toMatchObject([
    { distanceM: 10_000, durationSec: 3600, averageHr: 150 },
  ]);
});

test('outings that follow each other stay separate, newest first', () => {
  const later = createActivity('garmin', { id: 'garmin:2', startedAt: `${TODAY}T07:59:00Z` });

  const outings = listOutings([createActivity('garmin'), later]);

  expect(outings.map(({ id }) => id)).toEqual(['garmin:2', 'garmin:1']);
});

test("an outing that was logged from one source is not offered when another's record arrives", () => {
  const logs = [{ date: TODAY, durationMin: 5, activityId: 'apple_health:1' }];

  expect(listOutings(TWO_RECORDS, { logs })).toEqual([]);
});

test('an outing during a logged workout is not offered', () => {
  const logs = [{ date: TODAY, durationMin: 110, startedAt: `${TODAY}T06:15:00Z` }];

  expect(listOutings(TWO_RECORDS, { logs })).toEqual([]);
});

test.each([
  { kind: 'run', durationMin: 55, expectedCount: 0 },
  { kind: 'run', durationMin: 20, expectedCount: 1 },
  { kind: 'strength', durationMin: 60, expectedCount: 1 },
])('a typed $kind log of $durationMin min leaves $expectedCount of a 60 min run', (row) => {
  const logs = [{ date: TODAY, kind: row.kind, durationMin: row.durationMin }];

  expect(listOutings(TWO_RECORDS, { logs })).toHaveLength(row.expectedCount);
});

test('a dismissal of either record hides the outing', () => {
  expect(listOutings(TWO_RECORDS, { dismissedIds: ['apple_health:1'] })).toEqual([]);
});

test('an outing from three days ago is not offered', () => {
  expect(listOutings([createActivity('garmin', { date: '2027-01-03' })])).toEqual([]);
});

test('a recording of under five minutes is not offered', () => {
  expect(listOutings([createActivity('garmin', { durationSec: 40 })])).toEqual([]);
});

test("of a lift and a run within one log, the run is the log's outing", () => {
  const startedAt = `${TODAY}T06:00:00Z`;
  const lift = createActivity('whoop', { kind: 'strength', startedAt, distanceM: null });

  const outing = findLogOuting({ date: TODAY, startedAt, durationMin: 120 }, [
    lift,
    ...TWO_RECORDS,
  ]);

  expect(outing).toMatchObject({ id: 'garmin:1' });
});
