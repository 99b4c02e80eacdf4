import { randomUUID } from 'node:crypto';
import { createDraft } from '@muster/core/player/create-draft';
import { prescribeWorkout } from '@muster/core/training/prescription';

export const START_MS = Date.parse('2027-01-07T18:00:00Z');

export const STEPS = {
  squat: { kind: 'sets', movementId: 'back-squat', sets: 3, reps: 5, pctOfMax: 75, restSec: 150 },
  pushUp: { kind: 'sets', movementId: 'push-up', sets: 2, reps: 10 },
  swing: { kind: 'sets', movementId: 'kettlebell-swing', sets: 2, reps: 15, loadKg: 20 },
  sidePlank: {
    kind: 'sets',
    movementId: 'side-plank',
    sets: 2,
    durationSec: 30,
    isPerSide: true,
    restSec: 15,
  },
  jog: { kind: 'steady', movementId: 'run', zone: 1, durationSec: 600 },
  ruck: { kind: 'steady', movementId: 'ruck', zone: 2, distanceM: 4000, packKg: 12 },
  hillRepeats: {
    kind: 'intervals',
    movementId: 'uphill-hike',
    sets: 5,
    zone: 4,
    durationSec: 240,
    restSec: 180,
    gainM: 45,
    packKg: 16,
  },
  trackRepeats: {
    kind: 'intervals',
    movementId: 'run',
    sets: 4,
    zone: 5,
    distanceM: 400,
    restSec: 90,
  },
};

export const MOVEMENTS = [
  { id: 'back-squat', name: 'Back squat', kind: 'barbell', isMaxTracked: true },
  { id: 'front-squat', name: 'Front squat', kind: 'barbell', isMaxTracked: true },
  { id: 'kettlebell-swing', name: 'Kettlebell swing', kind: 'implement', isMaxTracked: false },
  { id: 'push-up', name: 'Push-up', kind: 'bodyweight', isMaxTracked: false },
  { id: 'side-plank', name: 'Side plank', kind: 'bodyweight', isMaxTracked: false },
  { id: 'run', name: 'Run', kind: 'run', isMaxTracked: false },
  { id: 'ruck', name: 'Ruck', kind: 'ruck', isMaxTracked: false },
  { id: 'uphill-hike', name: 'Uphill hike', kind: 'climb', isMaxTracked: false },
];

export const ATHLETE_CONTEXT = {
  units: 'metric',
  movementsById: new Map(MOVEMENTS.map((movement) => [movement.id, movement])),
  maxesByMovementId: new Map([
    ['back-squat', { valueKg: 140 }],
    ['front-squat', { valueKg: 100 }],
  ]),
  benchmarks: [],
};

export function createBlock(steps, fields = {}) {
  return { title: 'Main work', role: 'main', format: 'straight', steps, ...fields };
}

export function createWorkout(blocks, fields = {}) {
  return {
    id: 'test-workout',
    title: 'Test workout',
    purpose: 'Exercise the player.',
    isKey: false,
    isTest: false,
    blocks,
    ...fields,
  };
}

/** A draft of `blocks`, started at `START_MS` by an athlete with `ATHLETE_CONTEXT`. */
export function createTestDraft(blocks, { adjustment = 'none', ...workoutFields } = {}) {
  const workout = createWorkout(blocks, workoutFields);
  const snapshot = {
    date: '2027-01-07',
    startedAt: new Date(START_MS).toISOString(),
    adjustment,
    prescription: prescribeWorkout(
      { workout, recoveryWorkout: workout },
      adjustment,
      ATHLETE_CONTEXT,
    ),
  };
  return createDraft({ logId: randomUUID(), planLabel: 'Test program, week 1', snapshot });
}

/** The instant `elapsedSec` after `START_MS`. */
export function getInstantMs(elapsedSec: number) {
  return START_MS + elapsedSec * 1000;
}
