import type { GoalEvent, ProgramCategory, ProgramSummary } from '@muster/core/catalogue/program';
import type { Phase } from '@muster/core/catalogue/workout';
import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { formatCount, formatList, joinDetails } from '@muster/core/lib/text';
import type { Prescription } from '@muster/core/training/prescription';
import { formatStep, formatWorkoutTotals } from '@muster/core/training/step-format';
import { roundPackWeight } from '@muster/core/training/weights';
import {
  formatDistance,
  formatElevation,
  formatPace,
  formatWeight,
} from '@muster/core/units/format';
import type { UnitSystem } from '@muster/core/units/units';

export const CATEGORY_LABELS: Record<ProgramCategory, string> = {
  endurance: 'Endurance',
  mountain: 'Mountain',
  selection: 'Selection',
  strength: 'Strength',
  conditioning: 'Conditioning',
  hybrid: 'Hybrid',
};

const LEVEL_LABELS: Record<ProgramSummary['level'], string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const PHASE_LABELS: Record<Phase, string> = {
  base: 'Base',
  build: 'Build',
  peak: 'Peak',
  taper: 'Taper',
};

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name }));

/** "Mon, Thu and Sat". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const selected = WEEKDAYS.filter(({ weekday }) => weekdays.includes(weekday));
  return formatList(selected.map(({ name }) => name.slice(0, 3)));
}

/** "Sat 27 Feb". */
export function formatPlanDate(date: LocalDate): string {
  return formatDate(date, 'ddd D MMM');
}

/** "Endurance · Intermediate". */
export function formatProgramKind({ category, level }: ProgramSummary): string {
  return joinDetails(CATEGORY_LABELS[category], LEVEL_LABELS[level]);
}

/** "12 weeks · 4 days a week". */
export function formatProgramLength({ weeks, daysPerWeek }: ProgramSummary): string {
  return joinDetails(formatCount(weeks, 'week'), `${formatCount(daysPerWeek, 'day')} a week`);
}

/** "19.3 km with 16 kg". */
export function formatGoalEvent(
  { distanceM, gainM, packKg }: GoalEvent,
  units: UnitSystem,
): string {
  const course = [
    distanceM && formatDistance(distanceM, units),
    gainM && `${formatElevation(gainM, units)} up`,
  ];
  const pack = packKg ? ` with ${formatWeight(roundPackWeight(packKg, units), units)}` : '';
  return course.filter(Boolean).join(', ') + pack;
}

/** "14 km · 18 kg · 9:45 /km" for a workout that opens with an outing, and otherwise its totals. */
export function summarizeWorkout(prescription: Prescription, units: UnitSystem): string {
  const firstStep = prescription.blocks.find(({ role }) => role === 'main')?.steps[0];
  if (!firstStep || firstStep.kind === 'sets') return formatWorkoutTotals(prescription, units);
  const { paceSecPerKm, zone } = firstStep;
  return joinDetails(
    formatStep(firstStep, units),
    paceSecPerKm ? formatPace(paceSecPerKm, units) : `zone ${zone}`,
  );
}
