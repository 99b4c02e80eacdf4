import type { BlockClock } from '../catalogue/workout';
import { groupBy, sortBy } from '../lib/arrays';
import { roundHalfUp } from '../lib/math';
import type { Exercise, WorkoutDraft } from '../training/draft';
import { getSetCount } from '../training/totals';
import type { Period } from './clock';
import { EMOM_PERIOD_SEC, LEAD_IN_PERIOD, formatPosition } from './clock-settings';
import { countPendingSets, getBlock, hasPendingSets, listBlockExercises } from './draft-queries';

/** One set or repeat that is still to be done. */
interface Effort {
  exercise: Exercise;
  index: number;
  totalCount: number;
}

function listExerciseEfforts(exercise: Exercise): Effort[] {
  const totalCount = exercise.isGuided ? getSetCount(exercise.step) : exercise.sets.length;
  const efforts = Array.from({ length: totalCount }, (_, index) => ({
    exercise,
    index,
    totalCount,
  }));
  return exercise.isGuided ? efforts : efforts.slice(totalCount - countPendingSets(exercise));
}

function listEfforts(exercises: readonly Exercise[], isAlternating: boolean): Effort[] {
  const efforts = exercises.filter(hasPendingSets).flatMap(listExerciseEfforts);
  return isAlternating ? sortBy(efforts, ({ index }) => index) : efforts;
}

function buildWorkPeriods({ exercise: { id, step }, index, totalCount }: Effort): Period[] {
  const work: Period = {
    kind: 'work',
    name: step.movementName,
    position: formatPosition(index, totalCount),
    durationSec: step.durationSec === undefined ? null : roundHalfUp(step.durationSec),
  };
  const isTimedPerSide = step.kind === 'sets' && step.isPerSide && work.durationSec !== null;
  // Only the second side has `exerciseId`, so that both sides count as one set.
  return isTimedPerSide
    ? [work, { ...work, name: 'Other side', exerciseId: id }]
    : [{ ...work, exerciseId: id }];
}

function buildRestPeriods({ exercise: { id, step, isGuided } }: Effort): Period[] {
  if (step.kind === 'steady' || !step.restSec) return [];
  const name = isGuided ? 'Recovery' : 'Rest';
  return [{ kind: 'rest', name, durationSec: roundHalfUp(step.restSec), exerciseId: id }];
}

/** Work and rest for each pending set or repeat. An effort without a duration is open-ended. */
export function buildIntervalPeriods(
  draft: WorkoutDraft,
  exercises: readonly Exercise[],
): Period[] {
  const periods = [...groupBy(exercises, (exercise) => exercise.blockIndex)]
    .flatMap(([blockIndex, blockExercises]) => {
      const { format } = getBlock(draft.snapshot.prescription, blockIndex);
      return listEfforts(blockExercises, format !== 'straight');
    })
    .flatMap((effort) => [...buildWorkPeriods(effort), ...buildRestPeriods(effort)]);
  return periods.at(-1)?.kind === 'rest' ? periods.slice(0, -1) : periods;
}

function buildEmomPeriods(exercises: readonly Exercise[]): Period[] {
  return listEfforts(exercises, true).map(({ exercise }, index, efforts) => ({
    kind: 'work',
    name: exercise.step.movementName,
    position: formatPosition(index, efforts.length),
    durationSec: EMOM_PERIOD_SEC,
    exerciseId: exercise.id,
  }));
}

export function buildBlockPeriods(
  draft: WorkoutDraft,
  blockIndex: number,
  clock: BlockClock,
): Period[] {
  const exercises = listBlockExercises(draft, blockIndex);
  const name = getBlock(draft.snapshot.prescription, blockIndex).title;
  switch (clock.type) {
    case 'stopwatch':
      return [{ kind: 'work', name, durationSec: null }];
    case 'countdown':
      return [{ kind: 'work', name, durationSec: clock.durationSec }];
    case 'amrap':
      return [LEAD_IN_PERIOD, { kind: 'work', name, durationSec: clock.durationSec }];
    case 'emom':
      return [LEAD_IN_PERIOD, ...buildEmomPeriods(exercises)];
    case 'interval':
      return [LEAD_IN_PERIOD, ...buildIntervalPeriods(draft, exercises)];
  }
}
