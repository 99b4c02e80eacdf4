import { expect, test } from 'vitest';
import { logContentSchema } from '../training/log';
import { buildActivityLog, buildPlannedActivityLog, matchesPrescription } from './activity-log';

const FIGURES = { durationSec: 5430, distanceM: 9000, gainM: 240, averageHr: 131 };
const HIKE = {
  id: 'garmin:1',
  source: 'garmin',
  kind: 'hike',
  date: '2027-01-06',
  startedAt: '2027-01-06T07:00:00Z',
  ...FIGURES,
};

const RUCK_STEP = { kind: 'steady', movementId: 'ruck', movementKind: 'ruck', durationSec: 3600 };
const WALK_STEP = { kind: 'steady', movementId: 'walk', movementKind: 'cardio', durationSec: 7200 };
const SQUAT_STEP = { kind: 'sets', movementId: 'back-squat', movementKind: 'barbell', sets: 5 };

function createPrescription(...mainSteps) {
  const blocks = [
    { role: 'warmup', steps: [WALK_STEP] },
    { role: 'main', steps: mainSteps },
  ];
  return { title: 'Long ruck', blocks };
}

test('an outing becomes a valid log with one endurance set', () => {
  expect(logContentSchema.parse(buildActivityLog(HIKE, { sessionRpe: 5 }))).toMatchObject({
    activityId: 'garmin:1',
    date: '2027-01-06',
    kind: 'hike',
    durationMin: 91,
    sets: [{ movementId: 'hike', isEndurance: true, ...FIGURES }],
  });
});

test('a hike with a pack is logged as a ruck', () => {
  expect(buildActivityLog(HIKE, { sessionRpe: 5, packKg: 20 })).toMatchObject({
    kind: 'ruck',
    sets: [{ movementId: 'ruck', packKg: 20 }],
  });
});

test('a strength session adds nothing to the endurance totals', () => {
  expect(buildActivityLog({ ...HIKE, kind: 'strength' }, { sessionRpe: 7 }).sets).toEqual([]);
});

test('a planned workout takes the figures on its main step and not on its warm-up', () => {
  const planned = {
    plannedWorkoutId: 'w1',
    prescription: createPrescription(SQUAT_STEP, RUCK_STEP),
  };

  expect(buildPlannedActivityLog(HIKE, { sessionRpe: 5 }, planned)).toMatchObject({
    title: 'Long ruck',
    plannedWorkoutId: 'w1',
    sets: [{ movementId: 'ruck', ...FIGURES }],
  });
});

test('a hike matches a planned ruck', () => {
  expect(matchesPrescription(HIKE, createPrescription(RUCK_STEP))).toBe(true);
});

test('a run does not match a planned ruck', () => {
  expect(matchesPrescription({ ...HIKE, kind: 'run' }, createPrescription(RUCK_STEP))).toBe(false);
});

test('a hike does not match a workout that also has lifts', () => {
  expect(matchesPrescription(HIKE, createPrescription(SQUAT_STEP, RUCK_STEP))).toBe(false);
});
