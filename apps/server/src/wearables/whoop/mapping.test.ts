import { expect, test } from 'vitest';
import { mapCycle, mapNight, mapWorkout } from './mapping';
import { cycleSchema, sleepSchema, workoutSchema } from './schemas';

function createSleep(fields = {}) {
  return sleepSchema.parse({
    id: 'night',
    cycle_id: 7001,
    start: '2027-01-06T05:40:00.000Z',
    end: '2027-01-06T13:30:00.000Z',
    timezone_offset: '-07:00',
    nap: false,
    score: {
      sleep_performance_percentage: 84,
      stage_summary: {
        total_awake_time_milli: 2_400_000,
        total_light_sleep_time_milli: 14_424_000,
        total_slow_wave_sleep_time_milli: 5_424_000,
        total_rem_sleep_time_milli: 6_000_000,
      },
    },
    ...fields,
  });
}

const RECOVERY = { sleep_id: 'night', score: { hrv_rmssd_milli: 63.437, resting_heart_rate: 52 } };

test('a night sums its stages before rounding', () => {
  expect(mapNight(createSleep(), [RECOVERY]).values).toEqual({
    hrvMs: 63.4,
    restingHr: 52,
    sleepMinutes: 431,
    deepMin: 90,
    remMin: 100,
    lightMin: 240,
    awakeMin: 40,
    sleepScore: 84,
  });
});

test.each([
  ['2027-01-05T20:00:00.000Z', '+11:00', '2027-01-06'],
  ['2027-01-05T18:30:00.000Z', '+05:30', '2027-01-06'],
  ['2027-01-07T01:00:00.000Z', '-07:00', '2027-01-06'],
  ['2027-01-06T06:00:00.000Z', 'Z', '2027-01-06'],
])('a night that ends at %s with offset %s is dated %s', (end, offset, expectedDate) => {
  expect(mapNight(createSleep({ end, timezone_offset: offset }), []).date).toBe(expectedDate);
});

test('bedtimes of 00:01 and 23:34 on one date give cycles on consecutive dates', () => {
  const cycles = ['2027-01-06T00:01:00Z', '2027-01-06T23:34:00Z'].map((start, id) =>
    cycleSchema.parse({ id, start, timezone_offset: 'Z' }),
  );

  expect(cycles.map((cycle) => mapCycle(cycle, []).date)).toEqual(['2027-01-06', '2027-01-07']);
});

test("a cycle that begins with a daytime sleep takes that sleep's waking date", () => {
  const span = { start: '2027-01-06T13:00:00Z', timezone_offset: 'Z' };
  const sleep = createSleep({ ...span, end: '2027-01-06T20:00:00Z' });

  expect(mapCycle(cycleSchema.parse({ ...span, id: 7001 }), [sleep]).date).toBe('2027-01-06');
});

test('a night that is not scored yet has no values', () => {
  const { values } = mapNight(createSleep({ score: null }), [{ sleep_id: 'night', score: null }]);

  expect(values).toEqual({ hrvMs: null, restingHr: null });
});

test('an implausible value is dropped and the rest of the night is kept', () => {
  const recovery = { ...RECOVERY, score: { hrv_rmssd_milli: 0, resting_heart_rate: 52 } };

  expect(mapNight(createSleep(), [recovery]).values).toMatchObject({ hrvMs: null, restingHr: 52 });
});

test('an unscored workout of an unknown sport keeps its local date and duration', () => {
  const workout = workoutSchema.parse({
    id: 'w1',
    sport_name: 'a-new-sport',
    start: '2027-01-07T01:00:00Z',
    end: '2027-01-07T01:40:00Z',
    timezone_offset: '-07:00',
  });

  expect(mapWorkout(workout)).toMatchObject({
    kind: 'other',
    date: '2027-01-06',
    durationSec: 2400,
    distanceM: null,
  });
});
