import { formatSet } from '../history/log-format';
import { groupBy } from '../lib/arrays';
import { roundHalfUp, sumBy } from '../lib/math';
import { formatCount, joinDetails } from '../lib/text';
import type { Exercise, WorkoutDraft } from '../training/draft';
import type { PrescribedBlock, PrescribedStep } from '../training/prescription';
import { REDUCED_LOAD_FACTOR } from '../training/reduction';
import { formatStep, formatStepLoad, formatStepVolume } from '../training/step-format';
import { formatClock, formatWeight } from '../units/format';
import type { UnitSystem } from '../units/units';
import type { ClockType } from './clock';
import {
  countCompletedSets,
  countPendingSets,
  getExerciseBlock,
  hasPack,
  isSetCompleted,
  listWorkingExercises,
} from './draft-queries';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const CLOCK_INSTRUCTIONS: Partial<Record<ClockType, string>> = {
  stopwatch: 'For time.',
  countdown: 'Get through it before the time runs out.',
  emom: 'One set at the top of each minute. Rest for what is left of it.',
  amrap: 'As many rounds as you can in the time.',
};

const FORMAT_INSTRUCTIONS: Partial<Record<PrescribedBlock['format'], string>> = {
  superset: 'Superset: change movement after every set.',
  circuit: 'Circuit: one set of each, then go round again.',
};

/** How to work through the block. Undefined for straight sets without a clock. */
export function describeBlock({ clock, format }: PrescribedBlock): string | undefined {
  return (clock && CLOCK_INSTRUCTIONS[clock.type]) ?? FORMAT_INSTRUCTIONS[format];
}

/** "A", or "B1" and "B2" in a superset or circuit. Empty outside the main blocks. */
export function getExerciseLetter(draft: WorkoutDraft, exerciseId: number): string {
  const mainExercises = draft.exercises.filter(
    (exercise) => getExerciseBlock(draft, exercise).role === 'main',
  );
  const groups = groupBy(mainExercises, (exercise) => {
    const block = getExerciseBlock(draft, exercise);
    return block.format === 'straight' ? exercise : block;
  });

  for (const [groupIndex, members] of [...groups.values()].entries()) {
    const memberIndex = members.findIndex(({ id }) => id === exerciseId);
    if (memberIndex === -1) continue;
    const letter = LETTERS.charAt(groupIndex % LETTERS.length);
    return members.length > 1 ? `${letter}${memberIndex + 1}` : letter;
  }
  return '';
}

export function formatExerciseTitle(step: PrescribedStep): string {
  return step.kind === 'sets' ? step.movementName : `${step.movementName}, zone ${step.zone}`;
}

/** The step with its set count as it now stands, after sets were added or removed. */
function getCurrentStep({ step, sets, isGuided }: Exercise): PrescribedStep {
  return isGuided || step.kind === 'steady' ? step : { ...step, sets: sets.length };
}

/** The plan, as in "4×6 · 80 kg", until a set is logged. From then on, what was done. */
export function formatExerciseSummary(exercise: Exercise, units: UnitSystem): string {
  const { sets, isSkipped } = exercise;
  const step = getCurrentStep(exercise);
  const lastSet = sets.findLast(isSetCompleted);
  if (lastSet) {
    return joinDetails(
      sets.length > 1 && `${countCompletedSets(exercise)} of ${sets.length} sets`,
      formatSet({ ...lastSet.values, isEndurance: step.kind !== 'sets' }, units),
    );
  }
  if (isSkipped) return 'Skipped';
  return `${formatStep(step, units)}${hasPack(exercise) ? ' pack' : ''}`;
}

function formatLoadOrigin(step: PrescribedStep, isReduced: boolean, units: UnitSystem) {
  if (step.kind !== 'sets') return undefined;
  if (step.pctOfMax === undefined) return formatStepLoad(step, units);
  const max = step.maxKg === undefined ? 'your max' : formatWeight(step.maxKg, units);
  const reduction = isReduced ? `, less ${roundHalfUp((1 - REDUCED_LOAD_FACTOR) * 100)}%` : '';
  return `${step.pctOfMax}% of ${max}${reduction}`;
}

/** "4×5 · 75% of 140 kg, less 10% · rest 2:30". */
export function formatExerciseDetail(exercise: Exercise, isReduced: boolean, units: UnitSystem) {
  const step = getCurrentStep(exercise);
  return joinDetails(
    formatStepVolume(step, units),
    formatLoadOrigin(step, isReduced, units),
    step.kind !== 'steady' && step.restSec ? `rest ${formatClock(step.restSec)}` : undefined,
  );
}

/** "2 of 12 sets", or the place in the program when there are no sets to count. */
export function formatDraftProgress(draft: WorkoutDraft): string {
  const exercises = listWorkingExercises(draft);
  const completedCount = sumBy(exercises, countCompletedSets);
  const totalCount = completedCount + sumBy(exercises, countPendingSets);
  if (totalCount === 0 || draft.timer?.isExpanded) return draft.planLabel;
  return `${completedCount} of ${formatCount(totalCount, 'set')}`;
}
