import {
  workoutDraftSchema,
  type DraftSet,
  type Exercise,
  type WorkoutDraft,
} from '../training/draft';
import { sanitizeSetValue, type SetValues } from '../training/log';
import type { PrescribedBlock, PrescribedStep } from '../training/prescription';
import { isFixedTimeBlock } from '../training/reduction';
import { getSetCount } from '../training/totals';
import { EMOM_PERIOD_SEC } from './clock-settings';

function getPrescribedValues(step: PrescribedStep): SetValues {
  const { distanceM, durationSec } = step;
  return step.kind === 'sets'
    ? { distanceM, durationSec, reps: step.reps, loadKg: step.loadKg }
    : { distanceM, durationSec, gainM: step.gainM, packKg: step.packKg };
}

/** The totals of `repeatCount` repeats of an endurance step. */
export function calculateRepeatTotals(step: PrescribedStep, repeatCount: number): SetValues {
  const totals = getPrescribedValues(step);
  if (step.kind !== 'intervals') return totals;

  for (const field of ['distanceM', 'durationSec', 'gainM'] as const) {
    const value = totals[field];
    if (value) totals[field] = sanitizeSetValue(field, value * repeatCount);
  }
  return { ...totals, reps: repeatCount };
}

export function createPendingSets(values: SetValues, setCount: number): DraftSet[] {
  return Array.from({ length: setCount }, () => ({ values, typedFields: [], completedAtMs: null }));
}

export function createExercise(
  fields: Pick<Exercise, 'id' | 'blockIndex' | 'step' | 'isGuided'>,
  setCount: number,
): Exercise {
  const { step, isGuided } = fields;
  const sets = isGuided
    ? createPendingSets(calculateRepeatTotals(step, getSetCount(step)), 1)
    : createPendingSets(getPrescribedValues(step), setCount);
  return { ...fields, isSkipped: false, sets };
}

/** A run that alternates with lifts, or is part of an EMOM or AMRAP, is ticked repeat by repeat. */
function isGuidedStep(step: PrescribedStep, block: PrescribedBlock): boolean {
  if (step.kind === 'sets' || isFixedTimeBlock(block)) return false;
  return block.format === 'straight' || block.steps.every(({ kind }) => kind !== 'sets');
}

function getInitialSetCount(step: PrescribedStep, { clock, steps }: PrescribedBlock): number {
  if (clock?.type === 'amrap') return 1;
  if (clock?.type !== 'emom') return getSetCount(step);
  const minuteCount = Math.ceil(clock.durationSec / EMOM_PERIOD_SEC);
  return Math.max(1, Math.ceil((minuteCount - steps.indexOf(step)) / steps.length));
}

/** Throws if `snapshot` is invalid, because a stored draft that cannot be parsed blocks the launch. */
export function createDraft(
  fields: Pick<WorkoutDraft, 'logId' | 'planLabel' | 'snapshot'>,
): WorkoutDraft {
  const exercises = fields.snapshot.prescription.blocks
    .flatMap((block, blockIndex) => block.steps.map((step) => ({ block, blockIndex, step })))
    .map(({ block, blockIndex, step }, id) =>
      createExercise(
        { id, blockIndex, step, isGuided: isGuidedStep(step, block) },
        getInitialSetCount(step, block),
      ),
    );

  return workoutDraftSchema.parse({
    ...fields,
    exercises,
    activeExerciseId: exercises[0]?.id ?? null,
    restClock: null,
    timer: null,
    clockResults: [],
  } satisfies WorkoutDraft);
}
