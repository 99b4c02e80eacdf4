import { createBenchmark } from '@muster/test/programs';
import {
  ATHLETE_CONTEXT,
  MOVEMENTS,
  START_MS,
  STEPS,
  createBlock,
  createTestDraft,
  getInstantMs,
} from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import type { WorkoutDraft } from '../training/draft';
import { activateExercise, listReplacements, skipExercise, swapExercise } from './draft-exercises';
import { findExercise, isSetCompleted } from './draft-queries';
import { adjustRest } from './draft-rest';
import { addSets, completeSet, editSet, removeSet, undoSet } from './draft-sets';
import { formatDraftProgress, formatExerciseDetail, getExerciseLetter } from './exercise-format';

const FIRST_SET = { exerciseId: 0, setIndex: 0 };
const squatDraft = createTestDraft([createBlock([STEPS.squat, STEPS.pushUp])]);

function completeNextSet(draft: WorkoutDraft) {
  const { id, sets } = findExercise(draft, draft.activeExerciseId);
  const setIndex = sets.findIndex((set) => !isSetCompleted(set));
  return completeSet(draft, { exerciseId: id, setIndex }, START_MS);
}

/** Ticks every set in the order offered. Returns each one's movement and the rest that follows it. */
function listSetOrder(draft: WorkoutDraft): string[] {
  const exercise = findExercise(draft, draft.activeExerciseId);
  if (!exercise) return [];
  const updated = completeNextSet(draft);
  const restSec = updated.restClock?.periods[0].durationSec ?? 0;
  return [`${exercise.step.movementId} ${restSec}`, ...listSetOrder(updated)];
}

function typeValue(draft: WorkoutDraft, setIndex: number, field, value: number) {
  return editSet(draft, { exerciseId: 0, setIndex }, { field, value }, START_MS);
}

function listValues(draft: WorkoutDraft, field) {
  return draft.exercises[0].sets.map(({ values }) => values[field]);
}

function swapFirstExercise(draft: WorkoutDraft, movementId: string) {
  return swapExercise(draft, 0, ATHLETE_CONTEXT.movementsById.get(movementId), ATHLETE_CONTEXT);
}

describe('set order', () => {
  test('straight sets finish one movement first, and the last set has no rest', () => {
    expect(listSetOrder(squatDraft)).toEqual([
      'back-squat 150',
      'back-squat 150',
      'back-squat 150',
      'push-up 90',
      'push-up 0',
    ]);
  });

  test('a superset alternates until each movement is done', () => {
    const draft = createTestDraft([
      createBlock([STEPS.pushUp, STEPS.squat], { format: 'superset' }),
    ]);
    expect(listSetOrder(draft)).toEqual([
      'push-up 0',
      'back-squat 150',
      'push-up 0',
      'back-squat 150',
      'back-squat 0',
    ]);
  });

  test('a run in a circuit is ticked once a round', () => {
    const run = { ...STEPS.trackRepeats, sets: 2, restSec: undefined };
    const draft = createTestDraft([createBlock([run, STEPS.pushUp], { format: 'circuit' })]);
    expect(listSetOrder(draft)).toEqual(['run 0', 'push-up 90', 'run 0', 'push-up 0']);
  });

  test('a warm-up set starts no rest', () => {
    const draft = createTestDraft([createBlock([STEPS.pushUp], { role: 'warmup' })]);
    expect(completeNextSet(draft).restClock).toBeNull();
  });
});

test('undoing a set restores the draft', () => {
  expect(undoSet(completeNextSet(squatDraft), FIRST_SET)).toEqual(squatDraft);
});

test('undoing an earlier set leaves the current rest running', () => {
  const draft = completeSet(
    completeNextSet(squatDraft),
    { exerciseId: 0, setIndex: 1 },
    getInstantMs(200),
  );
  expect(undoSet(draft, FIRST_SET).restClock).toBe(draft.restClock);
});

test('rest cannot be shortened below zero', () => {
  expect(adjustRest(completeNextSet(squatDraft), -500).restClock.periods[0].durationSec).toBe(0);
});

describe('editSet', () => {
  test('a load carries forward to later sets', () => {
    expect(listValues(typeValue(squatDraft, 1, 'loadKg', 100), 'loadKg')).toEqual([105, 100, 100]);
  });

  test('a load does not overwrite one that was typed', () => {
    const draft = typeValue(typeValue(squatDraft, 2, 'loadKg', 110), 0, 'loadKg', 100);
    expect(listValues(draft, 'loadKg')).toEqual([100, 100, 110]);
  });

  test('reps stay with their own set', () => {
    expect(listValues(typeValue(squatDraft, 0, 'reps', 4), 'reps')).toEqual([4, 5, 5]);
  });

  test.each([Number.NaN, 2.5, 1001, Number.POSITIVE_INFINITY])(
    '%d reps are stored as blank',
    (reps) => {
      expect(listValues(typeValue(squatDraft, 0, 'reps', reps), 'reps')[0]).toBeNull();
    },
  );

  test.each([
    ['durationSec', true],
    ['packKg', false],
  ])('typing %s on a ruck completes it: %s', (field, isCompleted) => {
    const draft = typeValue(createTestDraft([createBlock([STEPS.ruck])]), 0, field, 20);
    expect(isSetCompleted(draft.exercises[0].sets[0])).toBe(isCompleted);
  });
});

test('an added set copies the last one', () => {
  const draft = addSets(typeValue(squatDraft, 2, 'loadKg', 110), 0, 1);
  expect(listValues(draft, 'loadKg')).toEqual([105, 105, 110, 110]);
});

test('removing a set never takes a completed one', () => {
  const draft = removeSet(completeSet(squatDraft, { exerciseId: 0, setIndex: 2 }, START_MS), 0);
  expect(draft.exercises[0].sets.map(isSetCompleted)).toEqual([false, true]);
});

describe('skipExercise', () => {
  const skipped = skipExercise(completeNextSet(squatDraft), 0);

  test('moves on and drops the pending sets from the total', () => {
    expect(skipped.activeExerciseId).toBe(1);
    expect(formatDraftProgress(skipped)).toBe('1 of 3 sets');
  });

  test('is undone by opening the exercise again', () => {
    expect(formatDraftProgress(activateExercise(skipped, 0))).toBe('1 of 5 sets');
  });
});

describe('swapExercise', () => {
  test('takes the load from the max of the new movement', () => {
    expect(listValues(swapFirstExercise(squatDraft, 'front-squat'), 'loadKg')).toEqual([
      75, 75, 75,
    ]);
  });

  test('reduces the new load on a reduced day', () => {
    const draft = createTestDraft([createBlock([STEPS.squat])], { adjustment: 'reduced' });
    expect(listValues(swapFirstExercise(draft, 'front-squat'), 'loadKg')).toEqual([67.5, 67.5]);
  });

  test('sets no pace target on a reduced day', () => {
    const draft = createTestDraft([createBlock([STEPS.ruck])], { adjustment: 'reduced' });
    const run = MOVEMENTS.find(({ id }) => id === 'run');
    const athlete = { ...ATHLETE_CONTEXT, benchmarks: [createBenchmark()] };
    expect(swapExercise(draft, 0, run, athlete).exercises[0].step.paceSecPerKm).toBeUndefined();
  });

  test('does not hand the old load to a movement without a max', () => {
    expect(
      listValues(swapFirstExercise(squatDraft, 'kettlebell-swing'), 'loadKg')[0],
    ).toBeUndefined();
  });

  test('leaves completed sets with the movement that was done', () => {
    const { exercises } = swapFirstExercise(completeNextSet(squatDraft), 'front-squat');
    expect(exercises.map(({ step, sets }) => `${step.movementId} ${sets.length}`)).toEqual([
      'back-squat 1',
      'front-squat 2',
      'push-up 2',
    ]);
  });

  test('offers only endurance movements in place of a ruck', () => {
    const { step } = createTestDraft([createBlock([STEPS.ruck])]).exercises[0];
    expect(listReplacements(step, MOVEMENTS).map(({ id }) => id)).toEqual(['run', 'uphill-hike']);
  });
});

test('main exercises are lettered, and a superset shares its letter', () => {
  const draft = createTestDraft([
    createBlock([STEPS.jog], { role: 'warmup' }),
    createBlock([STEPS.squat]),
    createBlock([STEPS.pushUp, STEPS.swing], { format: 'superset' }),
  ]);
  expect(draft.exercises.map(({ id }) => getExerciseLetter(draft, id))).toEqual([
    '',
    'A',
    'B1',
    'B2',
  ]);
});

test('a reduced lift says where its load came from', () => {
  const [exercise] = createTestDraft([createBlock([{ ...STEPS.squat, sets: 5 }])], {
    adjustment: 'reduced',
  }).exercises;
  expect(formatExerciseDetail(exercise, true, 'metric')).toBe(
    '4×5 · 75% of 140 kg, less 10% · rest 2:30',
  );
});
