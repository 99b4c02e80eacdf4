import { isExternallyLoaded } from '../catalogue/movement';
import type { BlockClock } from '../catalogue/workout';
import { roundToIncrement } from '../lib/math';
import { formatCount, joinDetails } from '../lib/text';
import { formatDistance, formatDuration, formatElevation, formatWeight } from '../units/format';
import type { UnitSystem } from '../units/units';
import type { PrescribedStep, Prescription } from './prescription';
import { calculateWorkoutTotals } from './totals';

const ESTIMATE_INCREMENT_SEC = 300;

export const CLOCK_NAMES: Record<BlockClock['type'], string> = {
  stopwatch: 'Stopwatch',
  countdown: 'Countdown',
  emom: 'EMOM',
  amrap: 'AMRAP',
  interval: 'Intervals',
};

function formatSetAmount(step: PrescribedStep, units: UnitSystem): string | undefined {
  if (step.kind === 'sets' && step.reps !== undefined) return String(step.reps);
  if (step.distanceM !== undefined) return formatDistance(step.distanceM, units);
  if (step.durationSec !== undefined) return formatDuration(step.durationSec);
  return undefined;
}

/** How much: "4×5", "5×3 min" or "4.8 km · 300 m up". */
export function formatStepVolume(step: PrescribedStep, units: UnitSystem): string {
  const amount = formatSetAmount(step, units);
  if (step.kind === 'sets') {
    return `${step.sets}×${amount ?? 'max'}${step.isPerSide ? ' a side' : ''}`;
  }
  const gain = step.gainM !== undefined && `${formatElevation(step.gainM, units)} up`;
  const volume = joinDetails(amount, gain);
  return step.kind === 'intervals' ? `${step.sets}×${volume}` : volume;
}

/** How heavy: "95 kg" or "choose load". Undefined for an unloaded step. */
export function formatStepLoad(step: PrescribedStep, units: UnitSystem): string | undefined {
  const weightKg = step.kind === 'sets' ? step.loadKg : step.packKg;
  if (weightKg !== undefined) return formatWeight(weightKg, units);
  return isExternallyLoaded(step.movementKind) ? 'choose load' : undefined;
}

export function formatStep(step: PrescribedStep, units: UnitSystem): string {
  return joinDetails(formatStepVolume(step, units), formatStepLoad(step, units));
}

export function formatBlockClock(clock: BlockClock): string {
  const name = CLOCK_NAMES[clock.type];
  return 'durationSec' in clock ? `${name} ${formatDuration(clock.durationSec)}` : name;
}

/** "about 95 min". */
export function formatEstimatedDuration(prescription: Prescription): string {
  const { durationSec } = calculateWorkoutTotals(prescription);
  return `about ${formatDuration(roundToIncrement(durationSec, ESTIMATE_INCREMENT_SEC))}`;
}

/** "12 sets · 4.8 km · about 95 min". */
export function formatWorkoutTotals(prescription: Prescription, units: UnitSystem): string {
  const { workingSetCount, distanceM, gainM } = calculateWorkoutTotals(prescription);
  return joinDetails(
    workingSetCount > 0 && formatCount(workingSetCount, 'set'),
    distanceM > 0 && formatDistance(distanceM, units),
    gainM > 0 && `${formatElevation(gainM, units)} up`,
    formatEstimatedDuration(prescription),
  );
}
