import { START_MS, STEPS, createBlock, createTestDraft, getInstantMs } from '@muster/test/workouts';
import { describe, expect, test } from 'vitest';
import type { WorkoutDraft } from '../training/draft';
import { endPeriod } from './clock';
import { countCompletedSets } from './draft-queries';
import { completeSet, editSet } from './draft-sets';
import {
  changeRoundCount,
  controlTimer,
  startBlockTimer,
  startCustomTimer,
  startExerciseTimer,
} from './draft-timer';
import { stopTimer } from './stop-timer';

const FIRST_SET = { exerciseId: 0, setIndex: 0 };
const WARM_UP = createBlock([STEPS.jog], { role: 'warmup' });
const COOL_DOWN = createBlock([STEPS.jog], { role: 'cooldown' });

function startGuided(blocks, workoutFields?) {
  return startExerciseTimer(createTestDraft(blocks, workoutFields), 0, START_MS);
}

function startCircuit(clock, steps = [STEPS.pushUp, STEPS.swing]) {
  return startBlockTimer(
    createTestDraft([createBlock(steps, { format: 'circuit', clock })]),
    0,
    START_MS,
  );
}

function listPeriods({ timer }: WorkoutDraft) {
  return timer.clock.periods.map(({ name, durationSec }) => `${name} ${durationSec ?? 'open'}`);
}

function stopAndGetValues(draft: WorkoutDraft, elapsedSec: number) {
  return stopTimer(draft, getInstantMs(elapsedSec)).exercises[0].sets[0].values;
}

function stopAndCountSets(draft: WorkoutDraft, elapsedSec: number) {
  return stopTimer(draft, getInstantMs(elapsedSec)).exercises.map(countCompletedSets);
}

describe('a guided clock', () => {
  test('runs from the warm-up through the repeats to the cool-down', () => {
    const draft = startGuided([
      WARM_UP,
      createBlock([{ ...STEPS.trackRepeats, sets: 2 }]),
      COOL_DOWN,
    ]);
    expect(listPeriods(draft)).toEqual([
      'Run 600',
      'Run open',
      'Recovery 90',
      'Run open',
      'Recovery 90',
      'Run 600',
    ]);
  });

  test('does not run on into a test', () => {
    const draft = startGuided([WARM_UP, createBlock([STEPS.trackRepeats])], { isTest: true });
    expect(listPeriods(draft)).toEqual(['Run 600']);
  });

  test('ends where a pack must be put on', () => {
    expect(listPeriods(startGuided([WARM_UP, createBlock([STEPS.ruck])]))).toEqual(['Run 600']);
  });

  test('logs the totals of all repeats, without recoveries', () => {
    const draft = startGuided([createBlock([STEPS.hillRepeats])]);
    expect(stopAndGetValues(draft, 9000)).toEqual({
      reps: 5,
      durationSec: 1200,
      gainM: 225,
      packKg: 16,
    });
  });

  test('logs only the repeats that were done when it is stopped early', () => {
    const draft = startGuided([createBlock([STEPS.hillRepeats])]);
    expect(stopAndGetValues(draft, 2 * 420 + 10)).toMatchObject({
      reps: 2,
      durationSec: 490,
      gainM: 90,
    });
  });

  test('times a repeat by distance until the athlete ends it', () => {
    const draft = controlTimer(
      startGuided([createBlock([STEPS.trackRepeats])]),
      endPeriod,
      getInstantMs(88),
    );
    expect(stopAndGetValues(draft, 88 + 90 + 92)).toEqual({
      reps: 2,
      durationSec: 180,
      distanceM: 800,
    });
  });

  test('keeps a figure that was typed', () => {
    const started = startGuided([createBlock([STEPS.hillRepeats])]);
    const draft = editSet(started, FIRST_SET, { field: 'gainM', value: 260 }, START_MS);
    expect(stopAndGetValues(draft, 9000).gainM).toBe(260);
  });

  test('logs nothing for a step that was skipped at once', () => {
    const draft = controlTimer(startGuided([WARM_UP, COOL_DOWN]), endPeriod, getInstantMs(2));
    expect(stopAndCountSets(draft, 700)).toEqual([0, 1]);
  });

  test('is logged when another clock takes its place', () => {
    const draft = startCustomTimer(
      startGuided([createBlock([STEPS.ruck])]),
      { type: 'stopwatch' },
      getInstantMs(2400),
    );
    expect(stopAndGetValues(draft, 3000).durationSec).toBe(2400);
  });
});

describe('an EMOM', () => {
  const draft = startCircuit({ type: 'emom', durationSec: 180 });

  test('takes one movement a minute, in rotation', () => {
    expect(listPeriods(draft)).toEqual([
      'Get ready 10',
      'Push-up 60',
      'Kettlebell swing 60',
      'Push-up 60',
    ]);
  });

  test('logs a set for each minute', () => {
    expect(stopAndCountSets(draft, 600)).toEqual([2, 1]);
  });

  test('does not log again a set that was ticked while it ran', () => {
    expect(stopAndCountSets(completeSet(draft, FIRST_SET, getInstantMs(40)), 130)).toEqual([1, 1]);
  });
});

test('an AMRAP logs each round as a set of every movement', () => {
  const draft = [1, 1, 1, 1, -1].reduce(
    changeRoundCount,
    startCircuit({ type: 'amrap', durationSec: 600 }),
  );
  expect(stopAndCountSets(draft, 700)).toEqual([3, 3]);
});

test('a block for time keeps its result', () => {
  const { clockResults } = stopTimer(startCircuit({ type: 'stopwatch' }), getInstantMs(512));
  expect(clockResults).toMatchObject([{ title: 'Main work', type: 'stopwatch', durationSec: 512 }]);
});

test('an interval block takes its work and rest from its steps', () => {
  const steps = [STEPS.pushUp, STEPS.swing].map((step) => ({
    ...step,
    sets: 1,
    durationSec: 30,
    restSec: 15,
  }));
  expect(listPeriods(startCircuit({ type: 'interval' }, steps))).toEqual([
    'Get ready 10',
    'Push-up 30',
    'Rest 15',
    'Kettlebell swing 30',
  ]);
});

test('both sides of a timed hold make one set', () => {
  expect(
    stopAndCountSets(startGuided([createBlock([STEPS.sidePlank])]), 10 + 60 + 15 + 30),
  ).toEqual([1]);
});
