import { roundHalfUp } from '../../lib/math';
import type { ProgramMeasures, WorkoutMeasures } from './measures';

/** Absorbs the rounding of converted units, so that a step of exactly 5 lb or 1 mi passes. */
const RELATIVE_TOLERANCE = 1.001;

export interface Finding {
  week: number;
  /** Omitted when the finding is about the whole week. */
  day?: number;
  message: string;
}

export type ProgressionCheck = (measures: ProgramMeasures) => Iterable<Finding>;

export function createFinding(
  { workout: { week, day } }: WorkoutMeasures,
  message: string,
): Finding {
  return { week, day, message };
}

export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit * RELATIVE_TOLERANCE;
}

export function formatPercent(fraction: number): string {
  return `${roundHalfUp(fraction * 100)}%`;
}
