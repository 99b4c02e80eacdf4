import { countDaysBetween, type LocalDate } from '@muster/core/lib/dates';
import { roundHalfUp } from '@muster/core/lib/math';
import type { DailyMetric, Source } from '@muster/core/readiness/metric';

/** Nights that put an athlete with the ordinary history into each band. */
const NIGHTS_BY_BAND = {
  green: { hrvMs: 71, restingHr: 49, sleepMinutes: 492 },
  amber: { hrvMs: 56, restingHr: 52, sleepMinutes: 384 },
  red: { hrvMs: 38, restingHr: 60, sleepMinutes: 215 },
};
export type SampleBand = keyof typeof NIGHTS_BY_BAND;

/** A value from -1 to 1 that looks irregular and is always the same for a date. */
export function calculateDailyVariation(date: LocalDate, phase = 0): number {
  const dayIndex = countDaysBetween('2020-01-01', date);
  return (Math.sin(dayIndex * 0.9 + phase) * 2 + Math.sin(dayIndex * 2.3 + phase * 3)) / 3;
}

export function createSampleMetric(
  date: LocalDate,
  source: Source,
  band?: SampleBand,
): DailyMetric {
  const vary = (mean: number, amplitude: number, phase: number) =>
    roundHalfUp(mean + amplitude * calculateDailyVariation(date, phase));
  const night = band
    ? NIGHTS_BY_BAND[band]
    : { hrvMs: vary(62, 11, 0), restingHr: vary(51, -3, 0.4), sleepMinutes: vary(450, 55, 1) };
  const deepMin = roundHalfUp(night.sleepMinutes * 0.18);
  const remMin = roundHalfUp(night.sleepMinutes * 0.22);

  return {
    date,
    source,
    ...night,
    deepMin,
    remMin,
    lightMin: night.sleepMinutes - deepMin - remMin,
    awakeMin: vary(34, 14, 2),
    sleepScore: roundHalfUp(night.sleepMinutes / 5.2),
    steps: vary(9800, 4200, 3),
    activeKcal: vary(720, 310, 3),
  };
}
