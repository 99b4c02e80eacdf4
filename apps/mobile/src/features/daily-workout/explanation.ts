import { sortBy } from '@muster/core/lib/arrays';
import { roundHalfUp, sumBy } from '@muster/core/lib/math';
import { formatList } from '@muster/core/lib/text';
import type { FatigueAssessment } from '@muster/core/progress/fatigue';
import {
  calculateShortfall,
  listWeightedComponents,
  type Factor,
  type ReadinessReport,
} from '@muster/core/readiness/score';
import type { Adjustment } from '@muster/core/training/adjustment';
import type { PrescribedStep, Prescription } from '@muster/core/training/prescription';
import {
  REDUCED_LOAD_FACTOR,
  REDUCED_VOLUME_FACTOR,
  isFixedTimeBlock,
} from '@muster/core/training/reduction';
import { calculateWorkoutTotals } from '@muster/core/training/totals';
import type { DailyWorkout } from './selectors';

export const ADJUSTMENT_LABELS: Record<Adjustment, string> = {
  none: 'As written',
  reduced: 'Reduced',
  recovery: 'Recovery',
};

const CAUSES: Record<Factor, string> = {
  hrv: 'Your HRV is lower than usual',
  rhr: 'Your resting heart rate is higher than usual',
  sleep: 'You are short of sleep',
  load: 'You have trained more than usual this week',
};

const REST_DAY_OPENING = 'training today would mean';

function describeMainCause(readiness: ReadinessReport): string {
  const [mainComponent] = sortBy(
    listWeightedComponents(readiness),
    (component) => -calculateShortfall(component) * component.weight,
  );
  const hasShortfall = mainComponent && calculateShortfall(mainComponent) > 0;
  return hasShortfall ? CAUSES[mainComponent.factor] : `Your score is ${readiness.band}`;
}

function formatReduction(factor: number): string {
  return `${roundHalfUp((1 - factor) * 100)}%`;
}

function sumOverSteps(
  { blocks }: Prescription,
  getValue: (step: PrescribedStep) => number,
): number {
  return sumBy(
    blocks.flatMap((block) => block.steps),
    getValue,
  );
}

/** Names only the reductions that change this workout. */
function describeReduction({ none, reduced }: DailyWorkout['prescriptions']): string {
  const isLower = (getValue: (step: PrescribedStep) => number) =>
    sumOverSteps(reduced, getValue) < sumOverSteps(none, getValue);
  const setFactor =
    calculateWorkoutTotals(reduced).workingSetCount / calculateWorkoutTotals(none).workingSetCount;
  const hasContinuousWork = none.blocks.some(
    (block) =>
      block.role === 'main' &&
      (isFixedTimeBlock(block) || block.steps.some((step) => step.kind === 'steady')),
  );

  const changes: string[] = [];
  if (setFactor < 1) changes.push(`${formatReduction(setFactor)} fewer sets`);
  else if (hasContinuousWork) changes.push(`${formatReduction(REDUCED_VOLUME_FACTOR)} less volume`);
  if (isLower((step) => (step.kind === 'sets' ? step.loadKg : step.packKg) ?? 0)) {
    changes.push(`${formatReduction(REDUCED_LOAD_FACTOR)} less load`);
  }
  if (isLower((step) => (step.kind === 'sets' ? 0 : step.zone))) changes.push('an easier effort');
  return changes.length > 0 ? formatList(changes) : 'an easy effort';
}

/** What a recovery session does to the planned workout. */
function describeReplacement({ title, isKey, isTest }: DailyWorkout['workout']): string {
  return isKey || isTest ? `${title} waits for your next training day.` : `It replaces ${title}.`;
}

function explainOverride({ workout, adjustment, suggestedAdjustment }: DailyWorkout): string {
  const choice = `You chose “${ADJUSTMENT_LABELS[adjustment]}” in place of “${ADJUSTMENT_LABELS[suggestedAdjustment]}”.`;
  return adjustment === 'recovery' ? `${choice} ${describeReplacement(workout)}` : choice;
}

/** Says why the workout is, or is not, adjusted. */
export function explainAdjustment(
  daily: DailyWorkout,
  { isFatigued }: Pick<FatigueAssessment, 'isFatigued'>,
): string {
  const { readiness, workout, isDueToday } = daily;
  if (daily.adjustment !== daily.suggestedAdjustment) return explainOverride(daily);
  if (readiness.band === 'unknown') return 'There is no score today, so the workout is as written.';
  if (readiness.band === 'green') {
    if (isFatigued) return 'Today is green, but your week shows fatigue. Tap Change to go easier.';
    return isDueToday
      ? 'You are ready. Train as written.'
      : 'If you train today, do it as written.';
  }

  const cause = describeMainCause(readiness);
  if (readiness.band === 'red') {
    const opening = isDueToday ? 'today is' : REST_DAY_OPENING;
    return `${cause}, so ${opening} a recovery session. ${describeReplacement(workout)}`;
  }
  if (workout.isTest) {
    const advice = isDueToday
      ? 'Do it as written, or tap Change to leave it for your next training day.'
      : 'It is best left for its own day.';
    return `${cause}, and a test is never scaled. ${advice}`;
  }
  const opening = isDueToday ? 'today has' : REST_DAY_OPENING;
  return `${cause}, so ${opening} ${describeReduction(daily.prescriptions)}.`;
}
