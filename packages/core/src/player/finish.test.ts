import { START_MS, STEPS, createBlock, createTestDraft, getInstantMs } from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import { skipExercise } from './draft-exercises';
import { completeSet, editSet } from './draft-sets';
import { startExerciseTimer } from './draft-timer';
import { buildLogContent, isTestResultMissing, isUnusualDuration, previewFinish } from './finish';

const FIRST_SET = { exerciseId: 0, setIndex: 0 };
const FORM = { sessionRpe: 7, durationMin: 50, includesPendingSets: false };
const NEXT_MORNING_MS = getInstantMs(15 * 3600);

const liftDraft = completeSet(
  createTestDraft([createBlock([STEPS.squat, STEPS.pushUp])]),
  FIRST_SET,
  getInstantMs(48 * 60),
);
const ruckDraft = createTestDraft([createBlock([STEPS.ruck])], {
  isTest: true,
  benchmarkName: '4 km ruck',
});

describe('the suggested duration', () => {
  test('ends at the last set when Finish is forgotten until the morning', () => {
    expect(previewFinish(liftDraft, NEXT_MORNING_MS).durationMin).toBe(48);
  });

  test('ends where a forgotten clock ran out', () => {
    const draft = startExerciseTimer(
      createTestDraft([createBlock([STEPS.hillRepeats])]),
      0,
      START_MS,
    );
    expect(previewFinish(draft, NEXT_MORNING_MS).durationMin).toBe(32);
  });

  test('covers an outing that is typed in afterwards', () => {
    const draft = editSet(ruckDraft, FIRST_SET, { field: 'durationSec', value: 2520 }, START_MS);
    expect(previewFinish(draft, START_MS).durationMin).toBe(42);
  });

  test('is the typed time of an outing that was cut short', () => {
    const draft = editSet(ruckDraft, FIRST_SET, { field: 'durationSec', value: 600 }, START_MS);
    expect(previewFinish(draft, START_MS).durationMin).toBe(10);
  });

  test('is estimated for a set that is ticked afterwards without a time', () => {
    const draft = completeSet(ruckDraft, FIRST_SET, getInstantMs(5));
    // 4 km at the default ruck pace of 10:30 a km.
    expect(previewFinish(draft, getInstantMs(10))).toMatchObject({
      durationMin: 42,
      isDurationEstimated: true,
    });
  });

  test('includes the planned time of unticked sets that are logged', () => {
    const draft = createTestDraft([createBlock([STEPS.jog, STEPS.ruck])]);
    expect(previewFinish(draft, START_MS, { includesPendingSets: true }).durationMin).toBe(52);
  });
});

describe('isUnusualDuration', () => {
  test('queries 900 minutes of lifting', () => {
    expect(isUnusualDuration(900, liftDraft.snapshot.prescription)).toBe(true);
  });

  test('accepts eight hours for a 40 km ruck', () => {
    const { snapshot } = createTestDraft([createBlock([{ ...STEPS.ruck, distanceM: 40_000 }])]);
    expect(isUnusualDuration(480, snapshot.prescription)).toBe(false);
  });
});

describe('buildLogContent', () => {
  test('logs only the ticked sets of a partial workout', () => {
    expect(buildLogContent(liftDraft, FORM, NEXT_MORNING_MS).sets).toEqual([
      { movementId: 'back-squat', movementName: 'Back squat', loadKg: 105, reps: 5 },
    ]);
  });

  test('adds unticked sets on request, but not skipped ones', () => {
    const form = { ...FORM, includesPendingSets: true };
    expect(buildLogContent(skipExercise(liftDraft, 1), form, START_MS).sets).toHaveLength(3);
  });

  test('takes the time from a clock that is still running', () => {
    const draft = startExerciseTimer(ruckDraft, 0, START_MS);
    expect(buildLogContent(draft, FORM, getInstantMs(3130)).sets).toMatchObject([
      { isEndurance: true, durationSec: 3130, distanceM: 4000 },
    ]);
  });

  test('limits a clock that ran overnight to the confirmed duration', () => {
    const draft = startExerciseTimer(ruckDraft, 0, START_MS);
    expect(buildLogContent(draft, FORM, NEXT_MORNING_MS).sets[0].durationSec).toBe(3000);
  });
});

test('a test that was ticked without a time is reported as missing its result', () => {
  expect(isTestResultMissing(completeSet(ruckDraft, FIRST_SET, START_MS), false, START_MS)).toBe(
    true,
  );
});
