import {
  ATHLETE_CONTEXT,
  MOVEMENTS,
  START_MS,
  STEPS,
  createBlock,
  createTestDraft,
} from '@muster/test/workouts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { workoutDraftSchema } from '../training/draft';
import { logContentSchema, setFieldSchema } from '../training/log';
import { endPeriod, pauseClock, resumeClock, rewindPeriod } from './clock';
import { activateExercise, addExercise, skipExercise, swapExercise } from './draft-exercises';
import { adjustRest } from './draft-rest';
import { addSets, completeSet, editSet, removeSet, undoSet } from './draft-sets';
import {
  changeRoundCount,
  controlTimer,
  startBlockTimer,
  startCustomTimer,
  startExerciseTimer,
} from './draft-timer';
import { buildLogContent, previewFinish } from './finish';
import { stopTimer } from './stop-timer';

const RUN_COUNT = 400;
const YEAR_MS = 365 * 86_400_000;

const block = fc
  .record({
    steps: fc.array(
      fc.constantFrom(
        ...Object.values(STEPS),
        // Its totals are beyond what one logged set can hold.
        { ...STEPS.hillRepeats, sets: 50, durationSec: 172_800, distanceM: 200_000, gainM: 10_000 },
      ),
      { minLength: 1, maxLength: 3 },
    ),
    role: fc.constantFrom('warmup', 'main'),
    format: fc.constantFrom('straight', 'superset', 'circuit'),
    clock: fc.constantFrom(
      undefined,
      { type: 'stopwatch' },
      { type: 'interval' },
      { type: 'countdown', durationSec: 300 },
      { type: 'emom', durationSec: 600 },
      { type: 'amrap', durationSec: 600 },
    ),
  })
  .map(({ steps, ...fields }) => createBlock(steps, fields));

const exerciseId = fc.nat(4);
const setKey = fc.record({ exerciseId, setIndex: fc.nat(2) });
const movement = fc.constantFrom(...MOVEMENTS);
const athlete = fc.constant(ATHLETE_CONTEXT);
const edit = fc.record({
  field: fc.constantFrom(...setFieldSchema.options),
  value: fc.oneof(fc.double(), fc.nat(2000), fc.constantFrom(null, Number.NaN, 9_999_999_999)),
});

/** An operation with generated arguments. It is called with the draft first and the time last. */
function generateCall(operation, ...argumentArbitraries) {
  return fc.record({ operation: fc.constant(operation), args: fc.tuple(...argumentArbitraries) });
}

const call = fc.oneof(
  { weight: 5, arbitrary: generateCall(editSet, setKey, edit) },
  { weight: 3, arbitrary: generateCall(completeSet, setKey) },
  generateCall(undoSet, setKey),
  generateCall(addSets, exerciseId, fc.constantFrom(1, 1, 1, 600)),
  generateCall(removeSet, exerciseId),
  generateCall(activateExercise, exerciseId),
  generateCall(skipExercise, exerciseId),
  generateCall(swapExercise, exerciseId, movement, athlete),
  generateCall(addExercise, movement, athlete),
  generateCall(adjustRest, fc.constantFrom(-15, 15)),
  generateCall(startBlockTimer, fc.nat(2)),
  generateCall(startExerciseTimer, exerciseId),
  generateCall(
    startCustomTimer,
    fc.constantFrom({ type: 'stopwatch' }, { type: 'amrap', minuteCount: 5 }),
  ),
  generateCall(controlTimer, fc.constantFrom(pauseClock, resumeClock, endPeriod, rewindPeriod)),
  generateCall(changeRoundCount, fc.constantFrom(1, -1)),
  generateCall(stopTimer),
);

/** Mostly minutes, but the phone may also lie idle for months or have its clock set back. */
const delayMs = fc.oneof(
  { weight: 5, arbitrary: fc.nat(600_000) },
  fc.integer({ min: -YEAR_MS, max: YEAR_MS }),
);

/** Every state of a draft during a random session, each with its time. */
const session = fc
  .tuple(
    fc.array(block, { minLength: 1, maxLength: 3 }),
    fc.array(fc.tuple(call, delayMs), { maxLength: 30, size: 'max' }),
  )
  .map(([blocks, timedCalls]) => {
    const states = [{ draft: createTestDraft(blocks), nowMs: START_MS }];
    for (const [{ operation, args }, elapsedMs] of timedCalls) {
      const previous = states.at(-1);
      const nowMs = previous.nowMs + elapsedMs;
      states.push({ draft: operation(previous.draft, ...args, nowMs), nowMs });
    }
    return states;
  });

function findStoredError(schema, value) {
  return schema.safeParse(JSON.parse(JSON.stringify(value))).error;
}

test('no input makes the stored draft unparsable', () => {
  fc.assert(
    fc.property(session, (states) => {
      for (const { draft } of states)
        expect(findStoredError(workoutDraftSchema, draft)).toBeUndefined();
    }),
    { numRuns: RUN_COUNT },
  );
});

test('no input makes a Finish unsaveable', () => {
  fc.assert(
    fc.property(session, fc.boolean(), (states, includesPendingSets) => {
      for (const { draft, nowMs } of states) {
        const { durationMin } = previewFinish(draft, nowMs, { includesPendingSets });
        const content = buildLogContent(
          draft,
          { sessionRpe: 5, durationMin, includesPendingSets },
          nowMs,
        );
        expect(logContentSchema.safeParse(content).error).toBeUndefined();
      }
    }),
    { numRuns: RUN_COUNT },
  );
});
