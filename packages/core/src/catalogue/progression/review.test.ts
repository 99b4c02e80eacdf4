import { readCatalogue } from '@muster/test/catalogue';
import { expect, test } from 'vitest';
import { findTimedStep } from '../workout';
import { CHECK_NAMES, reviewProgression } from './review';

const { getProgram, movementsById } = await readCatalogue();

function getWorkout(program, dayId) {
  return program.workouts.find(({ id }) => id === `${program.id}-${dayId}`);
}

function changeOuting(dayId, fields) {
  return (program) => Object.assign(findTimedStep(getWorkout(program, dayId)), fields);
}

function reviewChangedProgram(change, waivers = []) {
  const program = structuredClone(getProgram('twelve-mile-ruck'));
  change(program);
  return reviewProgression(program, waivers, movementsById);
}

const MISTAKES = [
  { check: 'entry', week: 1, change: ({ entry }) => (entry.weeklyDurationSec = 3600) },
  {
    check: 'first-workout',
    week: 1,
    change: ({ workouts }) => (workouts[0].blocks[1].steps[0].sets = 4),
  },
  { check: 'warm-up', week: 2, change: (program) => getWorkout(program, 'run-2').blocks.shift() },
  { check: 'intensity', week: 3, change: changeOuting('ruck-3', { zone: 3 }) },
  { check: 'longest-run', week: 2, change: changeOuting('run-2', { durationSec: 45 * 60 }) },
  { check: 'longest-ruck', week: 3, change: changeOuting('ruck-3', { distanceM: 11_500 }) },
  { check: 'pack-step', week: 5, change: changeOuting('ruck-5', { packKg: 17 }) },
  { check: 'heavy-pack', week: 12, change: changeOuting('event', { packKg: 30 }) },
  { check: 'one-change', week: 5, change: changeOuting('ruck-5', { distanceM: 12_000 }) },
  { check: 'ruck-frequency', week: 7, change: changeOuting('legs-7', { distanceM: 10_000 }) },
  { check: 'climb', week: 6, change: changeOuting('ruck-6', { gainM: 300 }) },
  { check: 'deload', week: 4, change: changeOuting('ruck-4', { distanceM: 11_000 }) },
  { check: 'deload', week: 8, change: ({ deloadWeeks }) => deloadWeeks.pop() },
  { check: 'phases', week: 1, change: ({ phases }) => phases.pop() },
  { check: 'taper', week: 11, change: changeOuting('test-11', { distanceM: 10_000 }) },
  { check: 'tests', week: 6, change: (program) => (getWorkout(program, 'test-8').isTest = false) },
  { check: 'honest-length', week: 12, change: changeOuting('event', { distanceM: 40_000 }) },
];

test.for(MISTAKES)('the $check check finds a mistake in week $week', ({ check, week, change }) => {
  expect(reviewChangedProgram(change).failures).toContainEqual(
    expect.objectContaining({ check, week }),
  );
});

test('every check has a mistake that it finds', () => {
  expect(new Set(MISTAKES.map(({ check }) => check))).toEqual(new Set(CHECK_NAMES));
});

test('a waiver covers its check', () => {
  const waiver = { check: 'heavy-pack', reason: 'The course sets this load.' };
  expect(reviewChangedProgram(changeOuting('event', { packKg: 30 }), [waiver]).failures).toEqual(
    [],
  );
});

test('a waiver for other weeks covers nothing', () => {
  const waiver = { check: 'heavy-pack', weeks: [3], reason: 'The course sets this load.' };
  expect(reviewChangedProgram(changeOuting('event', { packKg: 30 }), [waiver])).toMatchObject({
    failures: [{ check: 'heavy-pack' }],
    waivers: [{ isUsed: false }],
  });
});
