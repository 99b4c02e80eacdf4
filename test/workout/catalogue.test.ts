import { randomUUID } from 'node:crypto';
import { buildLogBenchmark } from '@muster/core/history/log-benchmark';
import { createDraft } from '@muster/core/player/create-draft';
import { startExerciseTimer } from '@muster/core/player/draft-timer';
import { buildLogContent } from '@muster/core/player/finish';
import { logContentSchema } from '@muster/core/training/log';
import { prescribeWorkout } from '@muster/core/training/prescription';
import { getProgram, listMovements, listPrograms } from '@muster/server/catalogue/queries';
import { expect } from 'vitest';
import { ATHLETE_CONTEXT, START_MS, getInstantMs } from '../support/workouts';
import { test as playerTest } from './player-test';

const FORM = { sessionRpe: 7, durationMin: 60, includesPendingSets: true };

/** A draft of every workout in the catalogue. */
const test = playerTest.extend({
  async drafts({ server: { db } }, provide) {
    const movements = await listMovements(db);
    const athlete = {
      ...ATHLETE_CONTEXT,
      movementsById: new Map(movements.map((movement) => [movement.id, movement])),
    };
    const programs = await Promise.all(
      (await listPrograms(db)).map(({ id }) => getProgram(db, id)),
    );
    const snapshot = {
      date: '2027-01-07',
      startedAt: new Date(START_MS).toISOString(),
      adjustment: 'none',
    };

    await provide(
      programs.flatMap(({ title, workouts, recoveryWorkout }) =>
        workouts.map((workout) => {
          const prescription = prescribeWorkout({ workout, recoveryWorkout }, 'none', athlete);
          return createDraft({
            logId: randomUUID(),
            planLabel: title,
            snapshot: { ...snapshot, prescription },
          });
        }),
      ),
    );
  },
});

function getWorkoutId(draft) {
  return draft.snapshot.prescription.id;
}

test('every workout of the catalogue can be started and logged', ({ drafts }) => {
  const unsaveable = drafts.filter(
    (draft) => !logContentSchema.safeParse(buildLogContent(draft, FORM, START_MS)).success,
  );
  expect(unsaveable.map(getWorkoutId)).toEqual([]);
});

test('every test of the catalogue gives its benchmark when its clock is run', ({ drafts }) => {
  const testDrafts = drafts.filter(({ snapshot }) => snapshot.prescription.benchmarkName);

  const withoutBenchmark = testDrafts.filter((draft) => {
    const { blocks } = draft.snapshot.prescription;
    const timed = draft.exercises.find(
      ({ step, blockIndex }) => step.kind === 'steady' && blocks[blockIndex].role === 'main',
    );
    const content = buildLogContent(
      startExerciseTimer(draft, timed.id, START_MS),
      FORM,
      getInstantMs(3000),
    );
    return buildLogBenchmark(draft.logId, content) === null;
  });

  expect(testDrafts).not.toHaveLength(0);
  expect(withoutBenchmark.map(getWorkoutId)).toEqual([]);
});
