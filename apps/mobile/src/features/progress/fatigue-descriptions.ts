import type { BaselineTrend } from '@muster/core/progress/baseline-trend';
import type { FatigueAssessment, FatigueSign } from '@muster/core/progress/fatigue';
import type { BaselineField } from '@muster/core/readiness/baseline';
import { formatDuration, formatNumber } from '@muster/core/units/format';
import { BASELINE_MEASURES } from '../readiness/measures';

export const FATIGUE_TITLE = 'Fatigue is building';

function describeTrend(field: BaselineField, trend: BaselineTrend | null): string | null {
  if (!trend?.usualRange) return null;
  const { label, unit } = BASELINE_MEASURES[field];
  const { weekMean, position, usualRange } = trend;
  return `${label} averages ${weekMean} ${unit}, ${position} your usual ${usualRange.join('–')}.`;
}

/** One sentence for each sign that is present. */
export function describeSigns({ evidence, signs }: FatigueAssessment): string[] {
  const { load, hrv, restingHr, sleep, redDayCount } = evidence;
  const sentences: Record<FatigueSign, string | null> = {
    load: load && `Your load is ${formatNumber(load.ratio, 2)} times your usual week.`,
    hrv: describeTrend('hrvMs', hrv),
    restingHr: describeTrend('restingHr', restingHr),
    sleep:
      sleep && `You are ${formatDuration(sleep.shortfallMinutes * 60)} short of sleep this week.`,
    redDays: `${redDayCount} of the last 7 days were red.`,
  };
  return signs.flatMap((sign) => sentences[sign] ?? []);
}

export function describeAdvice({ signs }: FatigueAssessment): string {
  const training = signs.includes('load')
    ? 'Skip any extra training and take the next two days easy.'
    : 'Take the next two days easy: choose the reduced or recovery workout.';
  return signs.includes('sleep') ? `${training} Get to bed an hour earlier.` : training;
}
