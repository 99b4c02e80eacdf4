import type { LocalDate } from '../lib/dates';
import { calculateMean, sumBy } from '../lib/math';
import { SLEEP_TARGET_MINUTES, type ReadinessReport } from '../readiness/score';

export interface SleepWeek {
  nights: { date: LocalDate; minutes: number | null }[];
  recordedNightCount: number;
  meanMinutes: number;
  /** The sum of each recorded night's minutes under the target. A long night repays nothing. */
  shortfallMinutes: number;
}

/** Takes each night from the source that its score used. Null when no night was recorded. */
export function summarizeSleep(weekReports: readonly ReadinessReport[]): SleepWeek | null {
  const nights = weekReports.map(({ date, evidence }) => ({
    date,
    minutes: evidence.sleep?.sleepMinutes ?? null,
  }));
  const durations = nights.flatMap(({ minutes }) => minutes ?? []);
  if (durations.length === 0) return null;

  return {
    nights,
    recordedNightCount: durations.length,
    meanMinutes: calculateMean(durations),
    shortfallMinutes: sumBy(durations, (minutes) => Math.max(0, SLEEP_TARGET_MINUTES - minutes)),
  };
}
