import { listDates, type DateRange } from '../lib/dates';
import { calculateMean, roundHalfUp } from '../lib/math';
import {
  calculateReadiness,
  type Band,
  type Readiness,
  type ReadinessInputs,
  type ReadinessReport,
} from '../readiness/score';

export function listReadinessReports(range: DateRange, inputs: ReadinessInputs): ReadinessReport[] {
  return listDates(range).map((date) => calculateReadiness(date, inputs));
}

/** Ignores days without a score. Null when no day has one. */
export function calculateMeanScore(days: readonly Readiness[]): number | null {
  const scores = days.flatMap(({ score }) => score ?? []);
  return scores.length === 0 ? null : roundHalfUp(calculateMean(scores));
}

export function countDaysInBand(days: readonly Readiness[], band: Band): number {
  return days.filter((day) => day.band === band).length;
}
