import type { LocalDate } from '../lib/dates';
import { calculateMean, calculateStandardDeviation } from '../lib/math';
import { SOURCES, type DailyMetric, type Source } from './metric';

export const BASELINE_WINDOW_DAYS = 30;
export const MIN_BASELINE_DAYS = 7;

export type BaselineField = 'hrvMs' | 'restingHr';

/** One source's value on a date, with that same source's statistics over the window. */
export interface BaselineReading {
  source: Source;
  value: number;
  mean: number;
  standardDeviation: number;
  zScore: number;
  sampleCount: number;
}

/**
 * Returns a reading for each source with a value on `date`, in priority order. Sources never share
 * a baseline, because Apple reports HRV as SDNN and the others as RMSSD.
 */
export function listBaselineReadings(
  windowMetrics: readonly DailyMetric[],
  field: BaselineField,
  date: LocalDate,
): BaselineReading[] {
  return SOURCES.flatMap((source) => {
    const sourceMetrics = windowMetrics.filter((metric) => metric.source === source);
    const value = sourceMetrics.find((metric) => metric.date === date)?.[field] ?? null;
    if (value === null) return [];

    const samples = sourceMetrics.flatMap((metric) => metric[field] ?? []);
    const mean = calculateMean(samples);
    const standardDeviation = calculateStandardDeviation(samples);
    const zScore = standardDeviation === 0 ? 0 : (value - mean) / standardDeviation;
    return { source, value, mean, standardDeviation, zScore, sampleCount: samples.length };
  });
}

export function hasBaseline(reading: BaselineReading): boolean {
  return reading.sampleCount >= MIN_BASELINE_DAYS;
}
